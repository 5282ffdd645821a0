import { ActivityIndicator, StyleSheet, View } from "react-native";
import { MAX_FONT_SCALE, radii, sizes, spacing } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { useColors } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const BORDER_WIDTH = 1;

function getAppearance(variant, colors) {
  return {
    primary: { fill: colors.accentFill, color: "onFill" },
    secondary: { fill: colors.tones.accent.fill, color: "accent", borderColor: colors.accentBorder },
    plain: { fill: "transparent", color: "accent" },
    danger: { fill: colors.dangerFill, color: "onFill" },
    dangerPlain: { fill: "transparent", color: "danger" },
    disabled: { fill: colors.track, color: "textSecondary" },
  }[variant];
}

/** `variant` is "primary", "secondary", "plain", "danger" or "dangerPlain". `onPress` gets no event. */
export function Button({
  label,
  icon,
  variant = "primary",
  isSmall,
  isDisabled,
  isBusy,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  onPress,
  style,
  ...props
}) {
  const colors = useColors();
  const { isTextOnly } = useLayout();
  // At the largest text sizes a label of several words needs the width of the icon.
  const hasIcon = Boolean(icon) && !(isTextOnly && label.includes(" "));
  const { fill, color, borderColor = "transparent" } = getAppearance(isDisabled ? "disabled" : variant, colors);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isSmall && styles.small, { backgroundColor: fill, borderColor }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && hasIcon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} isInline />}
      <Text
        variant={isSmall ? "label" : "button"}
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays out buttons side by side. With large text, those that do not fit wrap. Give each `style={BUTTON_GROW}`. */
export function ButtonRow({ children, style }) {
  const { isStacked } = useLayout();
  return <View style={[styles.row, isStacked && styles.wrapping, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md - BORDER_WIDTH,
    paddingVertical: spacing.xs - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, gap: 6, borderRadius: radii.field },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", gap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
  grow: { flexGrow: 1, flexShrink: 1 },
});

export const BUTTON_GROW = styles.grow;
