import Big from "big.js";
import { parseCalendarDate } from "../domain/calendarDate";
import { roundMoney, roundQuantity } from "../domain/decimal";
import { memoizeByKey } from "../domain/memoize";
import { formatDecimalInput, getSeparators } from "../domain/numberInput";
import { hasFixedDecimals } from "../domain/units";
import { getTranslator } from "./translator";

const MINUS_SIGN = "−";
const NO_BREAK_SPACE = "\u00a0";

// Intl.NumberFormat takes binary floating point, so it supplies only the separators and the currency's position.
function createNumberFormats(locale) {
  const separators = getSeparators(locale);
  const getCurrencyPattern = memoizeByKey((currency) => {
    const sample = new Intl.NumberFormat(locale, { style: "currency", currency }).format(1);
    // Intl writes the lira's code instead of its sign in every language but Turkish.
    return sample.replace(/1([.,]0+)?/, "{amount}").replace(/TRY\s?/, "₺");
  });
  const percentPattern = new Intl.NumberFormat(locale, { style: "percent" }).format(0.01);

  function formatDigits(value, decimalCount) {
    const [integer, fraction] = value.abs().toFixed(decimalCount).split(".");
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, separators.group);
    return fraction ? groupedInteger + separators.decimal + fraction : groupedInteger;
  }

  function addSign(value, text) {
    return value.lt(0) ? MINUS_SIGN + text : text;
  }

  /** Shows all the decimals of `value`, or exactly `decimalCount`. */
  function formatDecimal(value, decimalCount) {
    const decimal = new Big(value);
    return addSign(decimal, formatDigits(decimal, decimalCount));
  }

  return {
    formatDecimal,
    formatAmount: (value) => formatDecimal(roundMoney(value), 2),
    formatMoney(value, currency) {
      const amount = roundMoney(value);
      return addSign(amount, getCurrencyPattern(currency).replace("{amount}", formatDigits(amount, 2)));
    },
    formatPercent: (value) => percentPattern.replace("1", formatDecimal(value)),
    formatInput: (value) => formatDecimalInput(value, locale),
  };
}

const DATE_OPTIONS = {
  full: { day: "numeric", month: "short", year: "numeric" },
  short: { day: "numeric", month: "short" },
  month: { month: "short" },
  monthAndYear: { month: "long", year: "numeric" },
};

// Each function takes a calendar date, a Date or epoch milliseconds.
function createDateFormats(locale) {
  // Formatting the local day in UTC keeps a cached formatter correct after the phone changes time zone.
  const getFormatter = memoizeByKey(
    (style) => new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS[style], timeZone: "UTC" }),
  );

  function formatInStyle(style, value) {
    const date = typeof value === "string" ? parseCalendarDate(value) : new Date(value);
    return getFormatter(style).format(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  }

  return {
    formatDate: (value) => formatInStyle("full", value),
    formatShortDate: (value) => formatInStyle("short", value),
    formatMonth: (value) => formatInStyle("month", value),
    formatMonthAndYear: (value) => formatInStyle("monthAndYear", value),
  };
}

/** Returns the translator for `language` with the number and date formats of `locale`. */
export function createFormat({ language, locale }) {
  const t = getTranslator(language);
  const numberFormats = createNumberFormats(locale);
  const getSingularUnit = memoizeByKey((unit) => t(`units.${unit}`, { count: 1 }));
  const getPluralUnit = memoizeByKey((unit) => t(`units.${unit}`, { count: 2 }));

  function formatQuantity(value, unit) {
    const quantity = roundQuantity(value);
    const digits = numberFormats.formatDecimal(quantity, hasFixedDecimals(unit) ? 3 : undefined);
    return digits + NO_BREAK_SPACE + (quantity.eq(1) ? getSingularUnit(unit) : getPluralUnit(unit));
  }

  return {
    t,
    language,
    locale,
    ...numberFormats,
    ...createDateFormats(locale),
    formatUnit: getSingularUnit,
    formatQuantity,
  };
}
