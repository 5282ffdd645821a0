import currencies from "../../data/currencies.json";
import { buildSearchKey, normalizeSearchText } from "../../domain/searchText";

/** Returns a function from a cell's text to the key of `aliasesByValue` that lists it, or undefined. */
function createLookup(aliasesByValue) {
  const valuesByAlias = new Map(
    Object.entries(aliasesByValue).flatMap(([value, aliases]) => aliases.split(" ").map((alias) => [alias, value])),
  );
  return (text) => valuesByAlias.get(buildSearchKey(text));
}

// Aliases are in the form of buildSearchKey: lower case, without accents, spaces or punctuation.
const findUnitByAlias = createLookup({
  m: "m mt mtr metre metres meter meters lm linm linearmetre linearmeter runningmetre mtul metretul",
  m2: "m2 mt2 sqm squaremetre squaremetres squaremeter squaremeters metrekare",
  piece: "piece pieces pc pcs each ea nr adet ad adt tane",
  hour: "hour hours h hr hrs saat sa",
  set: "set sets takim tk tkm",
  kg: "kg kgs kilo kilogram kilograms",
  litre: "litre litres liter liters l lt ltr",
  sheet: "sheet sheets sht plaka levha tabaka",
  day: "day days gun yevmiye",
});

export function findUnit(text) {
  return findUnitByAlias(text.replace(/^per /i, ""));
}

export const findKind = createLookup({
  material: "material materials malzeme malzemeler",
  labour: "labour labor service services iscilik hizmet",
});

export const findStatus = createLookup({
  active: "yes true 1 active evet dogru aktif",
  inactive: "no false 0 inactive hayir yanlis pasif",
});

// A sign that several currencies share lists the most common one first.
const CURRENCY_CODES_BY_ALIAS = new Map(
  Object.entries({
    tl: ["TRY"],
    "₺": ["TRY"],
    "€": ["EUR"],
    eur: ["EUR"],
    euro: ["EUR"],
    euros: ["EUR"],
    avro: ["EUR"],
    "£": ["GBP"],
    gbp: ["GBP"],
    sterlin: ["GBP"],
    $: ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN"],
    usd: ["USD"],
    us$: ["USD"],
    dolar: ["USD"],
    dollar: ["USD"],
    dollars: ["USD"],
    "¥": ["JPY", "CNY"],
    "₹": ["INR"],
    "₽": ["RUB"],
    "₼": ["AZN"],
    kr: ["SEK", "NOK", "DKK", "ISK"],
    zl: ["PLN"],
  }),
);

// Excel writes "?" for a sign that the file's code page lacks, such as the lira's.
const CURRENCY_SIGN = /^[?¢¤\u20a0-\u20cf]$/;
const CURRENCY_TOKENS = /[$¢-¥\u20a0-\u20cf]|[A-Za-z\u00c0-\u017f]+/g;
const CODES_THAT_ARE_WORDS = ["ALL", "CUP", "GEL", "MOP", "PEN", "TOP"];

/**
 * Returns the ISO code that `text` stands for, the sign itself for an unknown currency sign, or undefined.
 * A shared sign is read as `preferredCode` when that currency uses it.
 */
export function findCurrency(text, preferredCode) {
  const codes = CURRENCY_CODES_BY_ALIAS.get(normalizeSearchText(text).replace(/\./g, ""));
  if (codes) return codes.includes(preferredCode) ? preferredCode : codes[0];
  if (text.toUpperCase() in currencies) return text.toUpperCase();
  return CURRENCY_SIGN.test(text) ? text : undefined;
}

/** Returns the first currency that a title or header mentions, as in "Price (€)" or "All prices in USD". */
export function findCurrencyInText(text, preferredCode) {
  // In running text an ISO code counts only in capitals: "Ron's prices" are not in Romanian lei.
  const isCandidate = (token) =>
    CURRENCY_CODES_BY_ALIAS.has(normalizeSearchText(token)) ||
    (token === token.toUpperCase() && !CODES_THAT_ARE_WORDS.includes(token));
  return (text.match(CURRENCY_TOKENS) ?? [])
    .filter(isCandidate)
    .map((token) => findCurrency(token, preferredCode))
    .find(Boolean);
}

/** Of conflicting `codes`, one that differs from `expectedCode` is returned, so that the user is asked about it. */
export function selectCurrency(codes, expectedCode) {
  return codes.find((code) => code !== expectedCode) ?? codes[0];
}
