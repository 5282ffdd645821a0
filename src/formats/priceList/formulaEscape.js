// A spreadsheet runs a cell that starts with one of these characters, and treats it as text after an apostrophe.
// Leading apostrophes are matched too, so that escaping can always be undone.
export const FORMULA_START = /^'*[=+\-@]/;

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
