import { View } from "react-native";
import { radii, sizes, spacing } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { createStyleHook, useColors } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DEFAULT_ICONS = {
  warning: "warning-outline",
  danger: "alert-circle-outline",
  success: "checkmark-circle-outline",
};

/** A button whose visible height is less than its touch target. */
function BannerAction({ label, tone, onPress }) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <View style={styles.pill}>
        <Text variant="label" tone={tone} isCentered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A tinted notice. `actions` are `{ label, onPress }`. */
export function Banner({ tone = "info", icon, title, message, actions = [], style }) {
  const styles = useStyles();
  const { tones } = useColors();
  const { isTextOnly } = useLayout();
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].fill }, style]}>
      <View style={styles.notice}>
        {!isTextOnly && (
          <Icon name={icon ?? DEFAULT_ICONS[tone] ?? "information-circle-outline"} tone={tone} isInline />
        )}
        <View style={styles.body}>
          {Boolean(title) && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="secondary" tone={tone}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <BannerAction key={action.label} tone={tone} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { gap: 6, padding: spacing.md - 1, borderRadius: radii.button, borderWidth: 1, borderColor: colors.card },
  notice: { flexDirection: "row", gap: 10 },
  body: { flex: 1, gap: 2, paddingTop: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginBottom: -spacing.xs },
  action: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
  pill: { paddingHorizontal: 10, paddingVertical: spacing.sm, borderRadius: 10, backgroundColor: colors.card },
}));
