// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ı: "i", ß: "ss", ø: "o", ł: "l", đ: "d" };
const NON_ASCII = /[^ -~]/;
const SEPARATORS = /[\s!-/:-@[-`{-~‘’“”–—·]/g;

function removeAccents(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[ıßøłđ]/g, (letter) => BASE_LETTERS[letter]);
}

/** Folds case and accents, dotted and dotless i included, and collapses white space. */
export function normalizeSearchText(text) {
  const foldedText = NON_ASCII.test(text) ? removeAccents(text) : text.toLowerCase();
  return foldedText.replace(/\s+/g, " ").trim();
}

function compactText(text) {
  return normalizeSearchText(text).replace(SEPARATORS, "");
}

/** Builds a stored search column. Spaces and punctuation are removed, so that `34abc` finds `34 ABC 123`. */
export function buildSearchKey(...fields) {
  return fields.filter(Boolean).map(compactText).join(" ");
}

/** Splits `query` into the terms that a search key must all contain. */
export function getSearchTerms(query) {
  return query.split(/\s+/).map(compactText).filter(Boolean);
}

/** Returns the `rows` whose `getSearchKey(row)` contains every term of `query`, for a list that is held in memory. */
export function filterBySearch(rows, query, getSearchKey) {
  const terms = getSearchTerms(query);
  return rows.filter((row) => terms.every((term) => getSearchKey(row).includes(term)));
}

/** Builds a stored sort column, in which numbers compare by value: `8 mm` sorts before `10 mm`. */
export function buildSortKey(name) {
  return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(6, "0"));
}
