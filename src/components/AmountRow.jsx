import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { AmountText } from "./AmountText";
import { Text } from "./Text";

/**
 * A label, followed by `children`, and its formatted `amount`. The amount wraps if it needs over 60 % of the row or,
 * with large text, if it does not fit beside the whole label.
 */
export function AmountRow({ leading, label, amount, amountColor, isStrong, children, ...props }) {
  const { isStacked } = useLayout();
  return (
    <View accessible style={styles.row} {...props}>
      <View style={[styles.label, !isStacked && styles.sharedLine]}>
        {leading}
        <View style={styles.labelParts}>
          <Text
            variant={isStrong ? "row" : "body"}
            color={isStrong ? "text" : "textSecondary"}
            style={styles.labelText}
          >
            {label}
          </Text>
          {children}
        </View>
      </View>
      {Boolean(amount) && (
        <AmountText amount={amount} variant={isStrong ? "row" : "amount"} color={amountColor} style={styles.amount} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", columnGap: spacing.md },
  label: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  sharedLine: { flexGrow: 1, flexBasis: "40%" },
  labelParts: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  labelText: { flexShrink: 1 },
  amount: { flexShrink: 1, marginLeft: "auto" },
});
