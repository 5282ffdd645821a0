import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../theme/tokens";
import { useColors } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DEFAULT_ICONS = {
  warning: "warning-outline",
  danger: "alert-circle-outline",
  success: "checkmark-circle-outline",
};

/** A tinted notice. `actions` are `{ label, onPress }`. */
export function Banner({ tone = "info", icon, title, message, actions = [], style }) {
  const { tones } = useColors();
  return (
    <View
      style={[styles.banner, actions.length > 0 && styles.withActions, { backgroundColor: tones[tone].fill }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? "information-circle-outline"} tone={tone} />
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
        <View style={styles.actions}>
          {actions.map((action) => (
            <Touchable key={action.label} onPress={() => action.onPress()} style={styles.action}>
              <Text variant="label" tone={tone} style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 10, padding: spacing.md, borderRadius: radii.button },
  withActions: { paddingBottom: 0 },
  body: { flex: 1, paddingTop: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl },
  action: { minHeight: 44, minWidth: 44, maxWidth: "100%", justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
