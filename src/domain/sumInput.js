import Big from "big.js";

const MAX_SUM_LENGTH = 60;
const MAX_TERM_DECIMALS = 3;
const OPERATORS = ["+", "-"];

/**
 * Returns the value of keypad text such as `120+85.5-10` as a decimal string, or null if it is empty.
 * The text always has a dot as its separator. A trailing operator adds nothing, so a sum has a value while it is typed.
 */
export function evaluateSum(text) {
  const terms = text.match(/-?\d+(\.\d+)?/g);
  return terms && terms.reduce((sum, term) => sum.plus(term), Big(0)).toFixed();
}

export function hasOperator(text) {
  return /[+-]/.test(text);
}

/** Returns `text` after the key "0" to "9", ".", "+", "-" or "backspace". A key that would break the sum is ignored. */
export function applyKeypadKey(text, key) {
  if (key === "backspace") return text.slice(0, -1);
  if (text.length >= MAX_SUM_LENGTH) return text;
  if (OPERATORS.includes(key)) return text === "" ? text : text.replace(/[.+-]$/, "") + key;

  const term = text.split(/[+-]/).pop();
  const [, decimals] = term.split(".");
  if (key === ".") return decimals === undefined ? text + (term === "" ? "0." : ".") : text;
  if (decimals?.length === MAX_TERM_DECIMALS) return text;
  return (term === "0" ? text.slice(0, -1) : text) + key;
}

/** True for the keys that begin a number, and so replace the contents of a field that has just been selected. */
export function isNumberKey(key) {
  return /^[\d.]$/.test(key);
}
