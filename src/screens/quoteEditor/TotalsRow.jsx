import { StyleSheet, View } from "react-native";
import { AmountRow } from "../../components/AmountRow";
import { Chip } from "../../components/Chip";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { sizes, spacing } from "../../theme/tokens";

/** An AmountRow as a row of a card, with its `rate` as a chip. It is a button if it has `onPress`. */
export function TotalsRow({ label, rate, note, amount, amountColor, isStrong, onPress }) {
  const accessibleName = `${[label, rate].filter(Boolean).join(" ")}: ${amount}`;
  const content = (
    <AmountRow label={label} amount={amount} amountColor={amountColor} isStrong={isStrong} accessible={false}>
      {Boolean(rate) && <Chip label={rate} tone={onPress ? "accent" : "neutral"} />}
      {onPress && !rate && <Icon name="create-outline" size={17} color="accent" isInline />}
      {Boolean(note) && <Text variant="secondary">{note}</Text>}
    </AmountRow>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibleName} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable feedback="highlight" aria-label={accessibleName} onPress={onPress} style={[styles.row, styles.button]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, justifyContent: "center", paddingHorizontal: spacing.lg, paddingVertical: 6 },
  button: { minHeight: sizes.touchTarget },
});
