import { StyleSheet, View } from "react-native";
import { AmountRow } from "../../components/AmountRow";
import { AmountText } from "../../components/AmountText";
import { Card, CardList, Divider } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { OUTCOMES } from "../../domain/quoteResults";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { OutcomeRows } from "./OutcomeRows";
import { ResultsChart } from "./ResultsChart";

function WinRateCard({ result: { winRatePct, approved, lost } }) {
  const { t, formatPercent } = useFormat();
  const hasClosedQuotes = winRatePct !== null;
  return (
    <Card style={styles.winRate}>
      <View accessible style={styles.winRateHeading}>
        <Text variant="row">{t("results.winRate")}</Text>
        <Text variant="figure" color={hasClosedQuotes ? "accent" : "textSecondary"} isFigure>
          {hasClosedQuotes ? formatPercent(winRatePct) : "–"}
        </Text>
      </View>
      {hasClosedQuotes && <ProgressBar label={t("results.winRate")} progress={winRatePct / 100} />}
      <Text variant="secondary">
        {hasClosedQuotes
          ? t("results.winRateDetail", { approvedCount: approved.count, count: approved.count + lost.count })
          : t("results.noAnswers")}
      </Text>
    </Card>
  );
}

function ValueCard({ result }) {
  const { t, formatMoney } = useFormat();
  return (
    <Card>
      <View accessible>
        <Text variant="secondary">{t("results.sent", { count: result.sent.count })}</Text>
        <AmountText variant="figure" amount={formatMoney(result.sent.amount, result.currency)} />
      </View>
      <ResultsChart months={result.months} currency={result.currency} />
      <Divider />
      <OutcomeRows summary={result} outcomes={OUTCOMES} currency={result.currency} />
    </Card>
  );
}

function MonthSummary({ month, currency }) {
  const { formatMoney, formatMonthAndYear } = useFormat();
  return (
    <View style={styles.month}>
      <AmountRow label={formatMonthAndYear(month.month)} amount={formatMoney(month.sent.amount, currency)} isStrong />
      <OutcomeRows summary={month} outcomes={OUTCOMES.filter((name) => month[name].count > 0)} currency={currency} />
    </View>
  );
}

/** One currency's entry of calculateResults. */
export function ResultCards({ result }) {
  const { t } = useFormat();
  const activeMonths = result.months.filter((month) => month.sent.count > 0).reverse();
  return (
    <>
      <ValueCard result={result} />
      <WinRateCard result={result} />
      <Section title={t("results.byMonth")}>
        <CardList>
          {activeMonths.map((month) => (
            <MonthSummary key={month.month} month={month} currency={result.currency} />
          ))}
        </CardList>
        <Text variant="secondary">{t("results.footnote")}</Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  winRate: { gap: spacing.sm },
  winRateHeading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  month: { gap: spacing.sm, padding: spacing.lg },
});
