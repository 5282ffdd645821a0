import { Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useColors } from "../theme/useTheme";

/** A button with pressed feedback: "scale" for cards and buttons, "highlight" for rows. */
export function Touchable({ feedback = "scale", isDisabled = false, style, ...props }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const scaleStyle = isMotionReduced ? styles.dimmed : styles.scaled;
  const pressedStyle = feedback === "scale" ? scaleStyle : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  dimmed: { opacity: 0.7 },
});
