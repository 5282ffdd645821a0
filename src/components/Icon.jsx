import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "../theme/useTheme";

export const ICON_FONT = Ionicons.font;

const MAX_ICON_SCALE = 1.5;

/** A decorative Ionicons glyph. `color` and `tone` are as in Text. With `isInline` it grows with the text beside it. */
export function Icon({ name, size = 20, color = "text", tone, isInline = false, style }) {
  const colors = useColors();
  const glyphColor = tone ? colors.tones[tone].text : colors[color];
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={glyphColor}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_ICON_SCALE}
      style={style}
    />
  );
}
