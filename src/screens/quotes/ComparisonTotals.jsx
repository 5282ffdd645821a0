import { StyleSheet, View } from "react-native";
import { AmountRow } from "../../components/AmountRow";
import { AmountText } from "../../components/AmountText";
import { Card, Divider } from "../../components/Card";
import { Text } from "../../components/Text";
import { formatQuoteTotal } from "../../i18n/quoteText";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";

function formatDifference(difference, currency, format) {
  if (difference === null) return format.t("comparison.unknownDifference");
  if (difference.eq(0)) return format.t("comparison.noDifference");
  return (difference.gt(0) ? "+" : "") + format.formatMoney(difference, currency);
}

export function ComparisonTotals({ before, after, totalDifference }) {
  const format = useFormat();
  const { t } = format;
  return (
    <Card>
      <View accessible style={styles.difference}>
        <Text variant="secondary">{t("comparison.difference")}</Text>
        <AmountText
          variant={totalDifference === null ? "heading" : "figure"}
          amount={formatDifference(totalDifference, after.currency, format)}
        />
      </View>
      <Divider />
      {[before, after].map((quote) => (
        <AmountRow
          key={quote.id}
          label={t("revisions.name", { revision: quote.revision })}
          amount={formatQuoteTotal(quote, format)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  difference: { gap: spacing.xs },
});
