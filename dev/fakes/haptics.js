export function createFakeHaptics() {
  const taps = [];
  return {
    taps,
    tapLight: async () => void taps.push("light"),
    tapMedium: async () => void taps.push("medium"),
  };
}
