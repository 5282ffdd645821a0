import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { sizes, spacing } from "../../theme/tokens";

/** A labelled amount, with its rate as a chip. It is a button if it has `onPress`. */
export function TotalsRow({ label, rate, note, amount, amountColor, onPress }) {
  const content = (
    <>
      <View style={styles.label}>
        <Text color="textSecondary" style={styles.shrink}>
          {label}
        </Text>
        {Boolean(rate) && <Chip label={rate} tone={onPress ? "accent" : "neutral"} />}
        {Boolean(note) && (
          <Text variant="secondary" style={styles.shrink}>
            {note}
          </Text>
        )}
      </View>
      <Text variant="amount" color={amountColor} isFigure style={styles.shrink}>
        {amount}
      </Text>
    </>
  );
  const props = {
    "aria-label": `${[label, rate].filter(Boolean).join(" ")}: ${amount}`,
    style: [styles.row, onPress && styles.button],
  };
  if (!onPress)
    return (
      <View accessible {...props}>
        {content}
      </View>
    );
  return (
    <Touchable feedback="highlight" onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
  },
  button: { minHeight: sizes.touchTarget },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 110,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  shrink: { flexShrink: 1 },
});
