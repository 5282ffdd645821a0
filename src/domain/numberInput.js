import Big from "big.js";

const MAX_INPUT_LENGTH = 60;
const separatorsByLocale = new Map();

/** Returns the `{ group, decimal }` separators of `locale`. Hermes on iOS has no `formatToParts`. */
export function getSeparators(locale) {
  if (!separatorsByLocale.has(locale)) {
    const separators = new Intl.NumberFormat(locale, { numberingSystem: "latn" }).format(1234567.5).match(/\D/g);
    separatorsByLocale.set(locale, { group: separators[0], decimal: separators[separators.length - 1] });
  }
  return separatorsByLocale.get(locale);
}

const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;

function buildResult(integerText, fractionText) {
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  const hasDigits = integerText !== "" || fractionText !== "";
  if (!isIntegerValid || !hasDigits || !/^\d*$/.test(fractionText)) return { errorCode: "invalid" };
  return { value: new Big(`0${integerText.replace(/\D/g, "")}.${fractionText}0`).toFixed() };
}

/**
 * Parses a non-negative number typed with either decimal separator. Returns `{ value }`, a decimal string, or
 * `{ errorCode }`: "empty", "negative", "invalid" or "ambiguous". An ambiguous result has both `readings`.
 */
export function parseDecimalInput(text, locale) {
  const input = String(text ?? "")
    .trim()
    .replace(/\s/g, " ");
  if (input === "") return { errorCode: "empty" };
  if (input.length > MAX_INPUT_LENGTH) return { errorCode: "invalid" };
  if (/^[-−][\d., ]+$/.test(input)) return { errorCode: "negative" };

  const separatorIndex = Math.max(input.lastIndexOf("."), input.lastIndexOf(","));
  const separator = input[separatorIndex];
  const isRepeated = input.indexOf(separator) !== separatorIndex;
  if (separatorIndex === -1 || isRepeated) return buildResult(input, "");

  const asDecimal = buildResult(input.slice(0, separatorIndex), input.slice(separatorIndex + 1));
  if (separator === getSeparators(locale).group && GROUPED_INTEGER.test(input)) {
    return { errorCode: "ambiguous", readings: { grouped: buildResult(input, "").value, decimal: asDecimal.value } };
  }
  return asDecimal;
}

/** Formats `value` for a text field: no grouping, so that it parses back to itself. Null gives an empty field. */
export function formatDecimalInput(value, locale) {
  if (value === null || value === undefined) return "";
  return new Big(value).toFixed().replace(".", getSeparators(locale).decimal);
}
