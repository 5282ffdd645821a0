import * as SplashScreen from "expo-splash-screen";
import { AccessibilityInfo, Linking } from "react-native";
import { device } from "../../src/services/device";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "tr-TR", languageCode: "tr", regionCode: "TR", currencyCode: "TRY", textDirection: "ltr" },
    { languageTag: "en-GB", languageCode: "en", regionCode: "GB", currencyCode: "GBP", textDirection: "ltr" },
  ],
}));

test("getLocale returns the first preferred locale", () => {
  expect(device.getLocale()).toEqual({
    languageTag: "tr-TR",
    languageCode: "tr",
    regionCode: "TR",
    currencyCode: "TRY",
  });
});

test("callPhone dials without the number's formatting", async () => {
  await device.callPhone("+90 (555) 000-00 00");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+905550000000");
});

test("focusScreenReader sends the view a focus event", () => {
  const view = {};
  device.focusScreenReader(view);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, "focus");
});

test("the splash screen is held from the start", () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});
