import Big from "big.js";
import { z } from "zod";
import {
  MAX_AMOUNT,
  MAX_INPUT_DECIMALS,
  MAX_MARKUP_PCT,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_RATE_PCT,
} from "../domain/limits";
import { parseDecimalInput } from "../domain/numberInput";

/** Builds a zod rule for typed text from `parseText(text)`, which returns `{ value }` or `{ message }`. */
function createRule(parseText) {
  return z.string().transform((text, context) => {
    const { value, message } = parseText(text.trim());
    if (message === undefined) return value;
    context.addIssue({ code: z.ZodIssueCode.custom, message });
    return z.NEVER;
  });
}

/** A rule for text, which it trims. */
export function createTextRule({ t, formatDecimal }, { isRequired = false, maxLength = MAX_NAME_LENGTH } = {}) {
  return createRule((text) => {
    if (isRequired && text === "") return { message: t("validation.required") };
    if (text.length > maxLength) {
      return {
        message: t("validation.tooLong", { max: formatDecimal(maxLength), length: formatDecimal(text.length) }),
      };
    }
    return { value: text };
  });
}

/** Returns the message for a failed result of `parseDecimalInput`. */
function describeNumberError({ errorCode, readings }, { t, formatInput }) {
  if (errorCode === "empty") return t("validation.required");
  if (errorCode === "negative") return t("validation.negativeNumber");
  if (errorCode === "ambiguous") {
    return t("validation.ambiguousNumber", { grouped: readings.grouped, decimal: formatInput(readings.decimal) });
  }
  return t("validation.invalidNumber", { example: formatInput("12.5") });
}

function describeRangeError(value, format, { min = "0", max = MAX_AMOUNT, isPositive, maxDecimals }) {
  const { t, formatDecimal } = format;
  if (isPositive && value.eq(0)) return t("validation.notPositive");
  if (value.lt(min) || value.gt(max)) {
    return t("validation.outOfRange", { min: formatDecimal(min), max: formatDecimal(max) });
  }
  if (value.round(maxDecimals).eq(value)) return undefined;
  return maxDecimals === 0 ? t("validation.notInteger") : t("validation.tooManyDecimals", { max: maxDecimals });
}

/**
 * A rule for a number, which gives a decimal string. `options` are `{ min, max, isPositive, maxDecimals, emptyValue }`.
 * An empty field is an error unless `emptyValue`, such as null or "0", is given.
 */
export function createDecimalRule(format, options = {}) {
  return createRule((text) => {
    if (text === "" && options.emptyValue !== undefined) return { value: options.emptyValue };
    const result = parseDecimalInput(text, format.locale);
    if (result.errorCode) return { message: describeNumberError(result, format) };
    const message = describeRangeError(new Big(result.value), format, { maxDecimals: MAX_INPUT_DECIMALS, ...options });
    return { value: result.value, message };
  });
}

/** A rule for a whole number from `min` to `max`, which gives a JavaScript number. */
export function createIntegerRule(format, { min, max }) {
  return createDecimalRule(format, { min, max, maxDecimals: 0 }).transform(Number);
}

/** An empty unit price is a missing price, which differs from zero. */
export function createUnitPriceRule(format) {
  return createDecimalRule(format, { emptyValue: null });
}

export function createWasteRule(format) {
  return createDecimalRule(format, { max: MAX_MARKUP_PCT, emptyValue: "0" });
}

export function createVatRule(format) {
  return createDecimalRule(format, { max: MAX_RATE_PCT, emptyValue: "0" });
}

/** A rule for the quantity of a quote line. `emptyValue` is as in createDecimalRule. */
export function createQuantityRule(format, { emptyValue } = {}) {
  return createDecimalRule(format, { isPositive: true, max: MAX_QUANTITY, maxDecimals: 3, emptyValue });
}
