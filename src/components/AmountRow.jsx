import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { Text } from "./Text";

/** A label, followed by `children`, and its formatted `amount`, which wraps if it needs over half of the row. */
export function AmountRow({ leading, label, amount, amountColor, isStrong, children, ...props }) {
  return (
    <View accessible style={styles.row} {...props}>
      <View style={styles.label}>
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
      <Text variant={isStrong ? "row" : "amount"} color={amountColor} isFigure style={styles.amount}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", columnGap: spacing.md },
  label: { flexGrow: 1, flexBasis: "45%", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  labelParts: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  labelText: { flexShrink: 1 },
  amount: { flexShrink: 1, marginLeft: "auto" },
});
