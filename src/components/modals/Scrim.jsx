import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { DOUBLE_TAP_MS } from "../../state/useAction";
import { useColors } from "../../theme/useTheme";
import { useBackButton } from "./useBackButton";

const FADE_IN = FadeIn.duration(150);

/** The dark layer behind a modal. Tapping it, or Android's back button, calls `onDismiss`. */
export function Scrim({ onDismiss }) {
  const colors = useColors();
  const [openTime] = useState(() => performance.now());

  useBackButton(onDismiss);

  function dismissUnlessDoubleTap() {
    if (performance.now() - openTime > DOUBLE_TAP_MS) onDismiss();
  }

  return (
    <Animated.View aria-hidden entering={FADE_IN} style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={dismissUnlessDoubleTap} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
