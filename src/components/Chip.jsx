import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../theme/tokens";
import { useColors } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Chip({ label, tone = "neutral", icon, style }) {
  const { tones } = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].fill }, style]}>
      {icon && <Icon name={icon} size={12} tone={tone} isInline />}
      <Text variant="chip" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
