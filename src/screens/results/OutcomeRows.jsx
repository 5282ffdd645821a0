import { StyleSheet, View } from "react-native";
import { AmountRow } from "../../components/AmountRow";
import { useFormat } from "../../state/appContext";
import { chartColors } from "../../theme/chartColors";

/** The count and value of each of `outcomes` in `summary`, a result or one of its months, with its chart colour. */
export function OutcomeRows({ summary, outcomes, currency }) {
  const { t, formatMoney } = useFormat();
  return outcomes.map((outcome) => (
    <AmountRow
      key={outcome}
      leading={<View style={[styles.swatch, { backgroundColor: chartColors[outcome] }]} />}
      label={t(`results.outcomes.${outcome}`, { total: summary[outcome].count })}
      amount={formatMoney(summary[outcome].amount, currency)}
    />
  ));
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
