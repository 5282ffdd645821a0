import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { AccessibilityInfo, Linking } from "react-native";

// The splash screen stays until the fonts and the database are ready.
SplashScreen.preventAutoHideAsync();

function getLocale() {
  const [{ languageTag, languageCode, regionCode, currencyCode }] = getLocales();
  return { languageTag, languageCode, regionCode, currencyCode };
}

export const device = {
  getLocale,
  getAppVersion: () => Constants.expoConfig.version,
  openSettings: () => Linking.openSettings(),
  callPhone: (text) => Linking.openURL(`tel:${text.replace(/[^\d+]/g, "")}`),
  focusScreenReader: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
  hideSplash: () => SplashScreen.hideAsync(),
};
