import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// The keypad must stay on screen, so its text and that of the fields above it scale less than the rest.
export const MAX_DOCKED_FONT_SCALE = 1.4;

/**
 * Describes the height that the editor has. `isCompact` shrinks the keypad to the smallest touch targets.
 * `isShort`, as on a 320 × 568 phone, also puts the quantity beside the diagram and the options in the menu.
 */
export function useEditorLayout() {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const usableHeight = height - insets.top - insets.bottom;
  return { isCompact: usableHeight < 720, isShort: usableHeight < 630 };
}
