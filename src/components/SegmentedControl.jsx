import { View } from "react-native";
import { useServices } from "../state/appContext";
import { radii, shadows, sizes, spacing } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * `options` are `{ value, label, icon }`, where `icon` is a glyph name or a function of the colour key.
 * Beside other content it needs `isFitted`: on a phone, unlike in a browser, growing segments take the whole row.
 */
export function SegmentedControl({ label, options, value, onChange, isFitted, style }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectOption(option) {
    haptics.tapLight();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "accent" : "textSecondary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => selectOption(option)}
            style={[
              styles.segment,
              !isFitted && styles.growing,
              option.icon ? styles.iconSegment : styles.textSegment,
              isSelected && styles.selected,
            ]}
          >
            {typeof option.icon === "string" ? <Icon name={option.icon} color={color} /> : option.icon?.(color)}
            <Text variant={option.icon ? "chip" : "label"} color={color} isCentered maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: "row", padding: 3, borderRadius: radii.button, backgroundColor: colors.track },
  segment: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.field,
  },
  growing: { flexGrow: 1 },
  iconSegment: { minWidth: 52, paddingHorizontal: 2 },
  textSegment: { paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: shadows.glow },
}));
