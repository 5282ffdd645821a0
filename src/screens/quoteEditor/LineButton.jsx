import { StyleSheet, View } from "react-native";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { sizes, spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

/** A line's title and amount above its `children`. A long amount wraps below the title. Read-only without `onPress`. */
export function LineButton({ title, amount, color, amountColor = color, onPress, children }) {
  const { isStacked } = useLayout();
  const content = (
    <>
      <View style={!isStacked && styles.heading}>
        <Text variant="row" color={color} numberOfLines={onPress ? 4 : undefined} style={!isStacked && styles.title}>
          {title}
        </Text>
        <Text variant="row" color={amountColor} isFigure style={styles.amount}>
          {amount}
        </Text>
      </View>
      {children}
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
  amount: { flexShrink: 1 },
});
