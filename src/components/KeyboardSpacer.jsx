import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

/** The end of a list, which lets its last rows scroll above the keyboard. The keyboard does not resize the window. */
export function KeyboardSpacer() {
  const height = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return <View testID="keyboardSpacer" style={{ height }} />;
}
