import countries from "../data/countries.json";
import currencies from "../data/currencies.json";
import { buildSearchKey, filterBySearch } from "../domain/searchText";

function listOptions(namesByCode, language, firstCodes) {
  const { compare } = new Intl.Collator(language);
  const options = Object.entries(namesByCode).map(([code, names]) => ({
    code,
    name: names[language],
    searchKey: buildSearchKey(code, ...Object.values(names)),
  }));
  const getRank = ({ code }) => (firstCodes.includes(code) ? firstCodes.indexOf(code) : firstCodes.length);
  return options.sort((a, b) => getRank(a) - getRank(b) || compare(a.name, b.name));
}

/** Returns `[{ code, name, searchKey }]`: `firstCodes` in their order, then the rest by name. */
export function listCurrencyOptions(language, firstCodes) {
  return listOptions(currencies, language, firstCodes);
}

export function listCountryOptions(language, firstCodes) {
  return listOptions(countries, language, firstCodes);
}

/** Matches the code and the name in every language. */
export function filterOptions(options, query) {
  return filterBySearch(options, query, (option) => option.searchKey);
}

/** Returns text such as "TRY · Turkish Lira". */
export function describeCurrency(code, language) {
  return [code, currencies[code]?.[language]].filter(Boolean).join(" · ");
}

/** False for a region that has no dialling prefix, such as "419" (Latin America). */
export function isCountryCode(code) {
  return code in countries;
}

export function getCountryName(code, language) {
  return countries[code]?.[language] ?? null;
}
