const CURRENCY_BY_REGION = { DE: "EUR", GB: "GBP", TR: "TRY", US: "USD" };

function parseLanguageTag(languageTag) {
  const [languageCode, regionCode = null] = languageTag.split("-");
  return { languageTag, languageCode, regionCode, currencyCode: CURRENCY_BY_REGION[regionCode] ?? null };
}

/** `locale` is a language tag such as "tr-TR", or the object that getLocale returns. */
export function createFakeDevice(locale) {
  const device = {
    calledPhones: [],
    openSettingsCount: 0,
    isSplashHidden: false,
    screenReaderTarget: null,
    getLocale: () => (typeof locale === "string" ? parseLanguageTag(locale) : locale),
    getAppVersion: () => "1.0.0",
    async openSettings() {
      device.openSettingsCount += 1;
    },
    async callPhone(text) {
      device.calledPhones.push(text);
    },
    focusScreenReader(view) {
      device.screenReaderTarget = view;
    },
    async hideSplash() {
      device.isSplashHidden = true;
    },
  };
  return device;
}
