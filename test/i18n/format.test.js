import { createFormat } from "../../src/i18n/format";
import { resolveLocale } from "../../src/i18n/locale";

const english = createFormat({ language: "en", locale: "en-GB" });
const turkish = createFormat({ language: "tr", locale: "tr-TR" });

test("half a cent rounds up", () => {
  expect(english.formatAmount("15.045")).toBe("15.05");
});

test("an amount beyond binary floating point keeps every digit", () => {
  expect(english.formatAmount("123456789012345678.905")).toBe("123,456,789,012,345,678.91");
});

test("an amount that rounds to zero has no sign", () => {
  expect(english.formatAmount("-0.004")).toBe("0.00");
});

test.each([
  [english, "TRY", "₺14,143.20"],
  [turkish, "TRY", "₺14.143,20"],
  [english, "GBP", "£14,143.20"],
  [english, "JPY", "JP¥14,143.20"],
])("money follows the locale and the currency (%#)", (format, currency, expected) => {
  expect(format.formatMoney("14143.2", currency)).toBe(expected);
});

test("Turkish writes the percent sign first", () => {
  expect(turkish.formatPercent("17.5")).toBe("%17,5");
});

test.each([
  ["9", "m2", "9.000\u00a0m²"],
  ["1", "hour", "1\u00a0hour"],
  ["2.5", "hour", "2.5\u00a0hours"],
])("%s of %s is written %s", (quantity, unit, expected) => {
  expect(english.formatQuantity(quantity, unit)).toBe(expected);
});

test("a calendar date keeps its day west of UTC", () => {
  globalThis.setTimeZone("America/Los_Angeles");
  expect(english.formatDate("2027-01-26")).toBe("26 Jan 2027");
});

test("an unsupported phone language falls back to English with the phone's region", () => {
  expect(resolveLocale(null, { languageCode: "de", regionCode: "DE" })).toEqual({ language: "en", locale: "en-DE" });
});

test("the language from Settings overrides the phone's", () => {
  expect(resolveLocale("tr", { languageCode: "en", regionCode: "TR" })).toEqual({ language: "tr", locale: "tr-TR" });
});
