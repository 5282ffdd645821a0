import { StyleSheet, View } from "react-native";
import { AmountText } from "../../components/AmountText";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";

/** A label and a large figure above a bar's buttons. The figure wraps below the label rather than truncating. */
export function TotalSummary({ label, text, isWarning }) {
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.summary}>
      <Text variant="secondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <AmountText
        amount={text}
        variant={isWarning ? "heading" : "figure"}
        color={isWarning ? "warning" : "text"}
        maxFontSizeMultiplier={1.3}
        style={styles.figure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 34,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  // With flexShrink too, Yoga would shrink a long figure beside the label and break it between its digits.
  figure: { flexGrow: 1, textAlign: "right" },
});
