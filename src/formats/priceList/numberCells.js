import Big from "big.js";

const MAX_CELL_LENGTH = 60;
const PLACEHOLDER = /^([-–—]+|n\/?a|#n\/a|null|yok|#yok|poa|sorunuz)?$/i;
// Prices are entered before VAT, so a "+ VAT" note changes nothing. "350,-" is 350 with no fraction.
const IGNORED_SUFFIX = /\s*\+\s*(kdv|vat)$|[.,][-–]+(?=\D*$)/i;
const NUMBER_PARTS = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?(?:e[+-]?\d{1,2})?)(\D*)$/i;
const NEGATIVE_SIGN = /[-−–(]/;

// The integer part is plain, or grouped in threes, or in the Indian way (1,23,456).
const PATTERNS_BY_SEPARATOR = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d+))?(e[+-]?\d+)?$/i,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$/i,
};

function readDigits(digits, decimalSeparator) {
  const match = PATTERNS_BY_SEPARATOR[decimalSeparator].exec(digits);
  if (!match) return undefined;
  const [, integer, fraction = "0", exponent = ""] = match;
  return new Big(`0${integer.replace(/\D/g, "")}.${fraction}${exponent}`).toFixed();
}

function parseWorkbookNumber({ number, symbol }) {
  if (number.startsWith("-")) return { errorCode: "negativeNumber" };
  const value = symbol === "%" ? new Big(number).times(100).toFixed() : number;
  return { readings: { ".": value, ",": value }, symbol };
}

/**
 * Returns null for an empty cell, `{ errorCode }`, or `{ readings, symbol }`. `readings` maps each decimal separator
 * to the value that it would give, or to undefined. `symbol` is the text around the digits, such as "TL" or "%".
 */
export function parseNumberCell(cell = "") {
  if (typeof cell !== "string") return parseWorkbookNumber(cell);
  if (PLACEHOLDER.test(cell)) return null;
  const match = cell.length <= MAX_CELL_LENGTH && NUMBER_PARTS.exec(cell.replace(IGNORED_SUFFIX, ""));
  if (!match) return { errorCode: "invalidNumber" };

  const [, prefix, groupedDigits, suffix] = match;
  if (NEGATIVE_SIGN.test(prefix) || suffix.trim() === "-") return { errorCode: "negativeNumber" };
  const digits = groupedDigits.replace(/['’\s]/g, " ");
  const readings = { ".": readDigits(digits, "."), ",": readDigits(digits, ",") };
  if (readings["."] === undefined && readings[","] === undefined) return { errorCode: "invalidNumber" };
  return { readings, symbol: (prefix.replace(/^['+]/, "") + suffix).trim() };
}

/** Returns the decimal separator that `parsedCell` proves, or undefined when both could be meant. */
export function getProvenSeparator(parsedCell) {
  if (!parsedCell?.readings) return undefined;
  if (parsedCell.readings[","] === undefined) return ".";
  return parsedCell.readings["."] === undefined ? "," : undefined;
}

/** Returns the cell's value, or undefined when it is ambiguous, like 1.250, and `columnSeparator` is unknown. */
export function resolveNumber(parsedCell, columnSeparator) {
  const { readings } = parsedCell;
  if (readings["."] === readings[","]) return readings["."];
  return readings[getProvenSeparator(parsedCell) ?? columnSeparator];
}
