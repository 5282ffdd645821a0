import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// The `leading` of such a row may show whether it is chosen, so it stays at every text size.
const CHOICE_ROLES = ["radio", "checkbox"];

/**
 * A list row: `leading`, a title over a subtitle and `children`, then `trailing`, which is never truncated.
 * `trailing` moves below the text when that is large, or with `shouldStack`. `accessory`, a mark or a switch, does not.
 * `action` is a separate control at the end, such as an IconButton. Other props go to the row's own button.
 */
export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  accessory,
  action,
  hasChevron,
  shouldStack,
  onPress,
  children,
  ...props
}) {
  const layout = useLayout();
  const isStacked = layout.isStacked || shouldStack;
  const hasLeading = !layout.isTextOnly || CHOICE_ROLES.includes(props.role);
  const maxLineCount = layout.isStacked ? 6 : 3;
  const content = (
    <>
      {hasLeading && leading}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View style={isStacked ? styles.stackedText : styles.text}>
          <Text variant="row" color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {Boolean(trailing) && <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>}
      </View>
      {accessory}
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
  stackedTrailing: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: spacing.xs,
    columnGap: spacing.md,
  },
});
