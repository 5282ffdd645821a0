import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

/** Returns the `fontSize` and `lineHeight` that a phone gives a Text or TextInput with these props. */
function scaleTextStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  if (!allowFontScaling || !fontSize) return null;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  return { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

/**
 * Emulates the phone's text size setting. react-native-web always reports a `fontScale` of 1 and ignores the scaling
 * props, so its Dimensions, Text and TextInput are patched. Call this before the app mounts.
 */
export function emulateFontScale(fontScale) {
  const applyToDimensions = () => Object.assign(Dimensions.get("window"), { fontScale });
  applyToDimensions();
  // A resize replaces the dimensions object. This listener runs before those that the app adds later.
  Dimensions.addEventListener("change", applyToDimensions);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, scaleTextStyle(props, fontScale)] }, ref);
  }
}
