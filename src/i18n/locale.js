export const LANGUAGES = ["en", "tr"];

/**
 * Returns the `language` of the app's text and the `locale` of its numbers and dates.
 * `preferredLanguage` is the override from Settings, or null to follow `deviceLocale`.
 */
export function resolveLocale(preferredLanguage, deviceLocale) {
  const language = [preferredLanguage, deviceLocale.languageCode].find((code) => LANGUAGES.includes(code)) ?? "en";
  return { language, locale: deviceLocale.regionCode ? `${language}-${deviceLocale.regionCode}` : language };
}
