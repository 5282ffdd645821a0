import {
  filterOptions,
  getCountryName,
  describeCurrency,
  isCountryCode,
  listCountryOptions,
  listCurrencyOptions,
} from "../../src/i18n/regionOptions";

const getCodes = (options) => options.map((option) => option.code);

test("the preferred currencies come first, and the rest by name", () => {
  expect(getCodes(listCurrencyOptions("en", ["TRY", "GBP"])).slice(0, 4)).toEqual(["TRY", "GBP", "AFN", "ALL"]);
});

test("a preferred code that is null or unknown adds no option", () => {
  expect(listCurrencyOptions("en", [null, "XXX"])).toEqual(listCurrencyOptions("en", []));
});

test.each(["try", "turk lirasi", "Turkish"])("the search %j finds the Turkish lira", (query) => {
  expect(getCodes(filterOptions(listCurrencyOptions("en", []), query))).toEqual(["TRY"]);
});

test("countries are in the alphabetical order of the language", () => {
  const codes = getCodes(listCountryOptions("tr", []));
  expect(codes.indexOf("CN")).toBeGreaterThan(codes.indexOf("DJ"));
});

test("names follow the language", () => {
  expect([describeCurrency("GBP", "tr"), getCountryName("DE", "tr")]).toEqual(["GBP · İngiliz sterlini", "Almanya"]);
});

test("a region such as Latin America is not a country", () => {
  expect(isCountryCode("419")).toBe(false);
});
