import { useWindowDimensions } from "react-native";

/**
 * `relativeWidth` is the width in units of the user's text size. `isNarrow` holds on a 320 pt phone, and `isStacked`
 * when text is so large that side-by-side content has to go one below the other. `isTextOnly` holds when even one long
 * word needs the whole width, so decorative icons are left out.
 */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const relativeWidth = width / fontScale;
  return {
    relativeWidth,
    isNarrow: relativeWidth < 360,
    isStacked: relativeWidth < 290,
    isTextOnly: relativeWidth < 230,
  };
}
