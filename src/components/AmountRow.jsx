import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { Text } from "./Text";

/** A label and its formatted `amount`, which moves to the next line if it needs over half of the row. */
export function AmountRow({ leading, label, amount, isStrong }) {
  const variant = isStrong ? "row" : "body";
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        {leading}
        <Text variant={variant} color={isStrong ? "text" : "textSecondary"} style={styles.labelText}>
          {label}
        </Text>
      </View>
      <Text variant={variant} isFigure style={styles.amount}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", columnGap: spacing.md },
  label: { flexGrow: 1, flexBasis: "45%", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  labelText: { flexShrink: 1 },
  amount: { marginLeft: "auto" },
});
