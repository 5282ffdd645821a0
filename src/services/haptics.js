import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

// Feedback is optional: a phone without a vibrator must not fail the action that asked for it.
function playImpact(style) {
  return impactAsync(style).catch(() => {});
}

export const haptics = {
  tapLight: () => playImpact(ImpactFeedbackStyle.Light),
  tapMedium: () => playImpact(ImpactFeedbackStyle.Medium),
};
