import { Text as NativeText, StyleSheet } from "react-native";
import { MAX_FONT_SCALE, typography } from "../theme/tokens";
import { useColors } from "../theme/useTheme";

/** `variant` is a key of `typography`. `color` is a key of the theme's colours, and `tone` a key of its tones. */
export function Text({ variant = "body", color, tone, isFigure, isCentered, style, ...props }) {
  const colors = useColors();
  const defaultColor = variant === "secondary" ? "textSecondary" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: tone ? colors.tones[tone].text : colors[color ?? defaultColor] },
        isFigure && styles.figure,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
