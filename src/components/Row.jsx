import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A list row: `leading`, a title over a subtitle and `children`, then `trailing`, which is never truncated.
 * `action` is a separate control at the end, such as an IconButton. Other props go to the row's own button.
 */
export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  action,
  hasChevron,
  onPress,
  children,
  ...props
}) {
  const { isStacked } = useLayout();
  const content = (
    <>
      {leading}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View style={isStacked ? styles.stackedText : styles.text}>
          <Text variant="row" color={titleColor} numberOfLines={3}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {Boolean(trailing) && <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  const rowStyle = [styles.row, action && styles.rowBeforeAction];
  const row = onPress ? (
    <Touchable feedback="highlight" onPress={() => onPress()} style={rowStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} {...props}>
      {content}
    </View>
  );
  if (!action) return row;
  return (
    <View style={styles.withAction}>
      {row}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowBeforeAction: { flex: 1, paddingRight: spacing.xs },
  withAction: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  stackedBody: { flexDirection: "column", alignItems: "stretch", gap: spacing.xs },
  text: { flex: 1, gap: 2 },
  stackedText: { gap: 2 },
  trailing: { alignItems: "flex-end", gap: spacing.xs },
  stackedTrailing: { alignItems: "flex-start", gap: spacing.xs },
});
