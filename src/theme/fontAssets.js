import { fonts } from "./tokens";

// The package's index would bundle all 18 styles.
export const FONT_ASSETS = {
  [fonts.regular]: require("@expo-google-fonts/inter/400Regular").Inter_400Regular,
  [fonts.medium]: require("@expo-google-fonts/inter/500Medium").Inter_500Medium,
  [fonts.semibold]: require("@expo-google-fonts/inter/600SemiBold").Inter_600SemiBold,
  [fonts.bold]: require("@expo-google-fonts/inter/700Bold").Inter_700Bold,
  [fonts.extrabold]: require("@expo-google-fonts/inter/800ExtraBold").Inter_800ExtraBold,
};
