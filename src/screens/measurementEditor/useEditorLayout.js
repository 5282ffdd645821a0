import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// The keypad, the active field and the quantity must share the screen, so their text, already large, scales less.
export const MAX_EDITOR_FONT_SCALE = 1.4;

// The combined height of the lines of text that grow with the font scale.
const TEXT_HEIGHT = 150;

/**
 * Describes the height that the editor has. `isCompact` shrinks the keypad to the smallest touch targets.
 * `isShort`, as on a 320 × 568 phone, also puts the quantity beside the diagram and the options in the menu.
 */
export function useEditorLayout() {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const extraTextHeight = TEXT_HEIGHT * (Math.min(fontScale, MAX_EDITOR_FONT_SCALE) - 1);
  const usableHeight = height - insets.top - insets.bottom - extraTextHeight;
  return { isCompact: usableHeight < 720, isShort: usableHeight < 630 };
}
