import { StyleSheet, View } from "react-native";
import { AmountText } from "../../components/AmountText";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { sizes, spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

/**
 * A line's title and amount above its `children`. A long amount wraps below the title, and with large text it ends the
 * line, as the result of the calculation above it. Read-only without `onPress`.
 */
export function LineButton({ title, amount, color, amountColor = color, onPress, children }) {
  const { isStacked } = useLayout();
  const amountText = <AmountText amount={amount} color={amountColor} style={styles.amount} />;
  const content = (
    <>
      <View style={styles.heading}>
        <Text variant="row" color={color} numberOfLines={onPress ? 4 : undefined} style={styles.title}>
          {title}
        </Text>
        {!isStacked && amountText}
      </View>
      {children}
      {isStacked && amountText}
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.line}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touchTarget, gap: 2, paddingVertical: spacing.md, paddingRight: spacing.lg },
  heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  amount: { flexShrink: 1, textAlign: "right" },
});
