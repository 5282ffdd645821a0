import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "../theme/useTheme";

export const ICON_FONT = Ionicons.font;

/** A decorative Ionicons glyph. `color` and `tone` are as in Text. */
export function Icon({ name, size = 20, color = "text", tone, style }) {
  const colors = useColors();
  const glyphColor = tone ? colors.tones[tone].text : colors[color];
  return <Ionicons aria-hidden name={name} size={size} color={glyphColor} style={style} />;
}
