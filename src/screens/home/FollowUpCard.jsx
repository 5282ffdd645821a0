import { StyleSheet, View } from "react-native";
import { CardList } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { QuoteRow } from "../../components/QuoteRow";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useFormat } from "../../state/appContext";
import { sizes, spacing } from "../../theme/tokens";
import { useFollowUp } from "../quotes/useFollowUp";

/** An expired quote in the warning colour, over a button that opens its prepared WhatsApp follow-up. */
export function FollowUpCard({ quote }) {
  const { t, formatShortDate } = useFormat();
  const sendFollowUp = useFollowUp(quote.id);
  return (
    <CardList isWarning>
      <QuoteRow quote={quote} />
      <Touchable
        feedback="highlight"
        aria-label={t("followUp.actionFor", { customerName: quote.customerName })}
        onPress={() => sendFollowUp()}
        style={styles.button}
      >
        <Text variant="secondary">{t("followUp.validUntil", { date: formatShortDate(quote.validUntil) })}</Text>
        <View style={styles.action}>
          <Icon name="logo-whatsapp" size={18} tone="warning" isInline />
          <Text variant="label" tone="warning">
            {t("followUp.action")}
          </Text>
        </View>
      </Touchable>
    </CardList>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  action: { flexDirection: "row", alignItems: "center", gap: 6 },
});
