import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE, typography } from "../theme/tokens";
import { Text } from "./Text";

// The mean width of an amount's digits and separators, as a share of the font size.
const CHARACTER_WIDTH_RATIO = 0.57;
// The most that margins, card padding and a leading icon take from the window's width.
const RESERVED_WIDTH = 104;

/** A formatted `amount`. It follows the text size only as far as it fits on one line, so its digits never split. */
export function AmountText({ amount, variant = "row", maxFontSizeMultiplier = MAX_FONT_SCALE, ...props }) {
  const { width } = useWindowDimensions();
  const unscaledWidth = amount.length * typography[variant].fontSize * CHARACTER_WIDTH_RATIO;
  const fittingScale = Math.max((width - RESERVED_WIDTH) / unscaledWidth, 1);
  return (
    <Text variant={variant} isFigure maxFontSizeMultiplier={Math.min(fittingScale, maxFontSizeMultiplier)} {...props}>
      {amount}
    </Text>
  );
}
