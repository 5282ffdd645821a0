import Big from "big.js";
import { AppError } from "./appError";
import { getPctFactor } from "./decimal";
import { memoizeByKey } from "./memoize";

const ZERO = new Big(0);

// Lines share a few waste percentages, and a factor costs more to calculate than the rest of a line.
const getWasteFactor = memoizeByKey(getPctFactor);

/** Multiplies instead of dividing by 100, because big.js rounds quotients and never rounds products. */
function calculatePercentage(amount, pct) {
  return new Big(amount).times(pct).times("0.01");
}

export function isSection(line) {
  return line.kind === "section";
}

export function isUnpricedLine(line) {
  return !isSection(line) && (line.unitPrice === null || line.unitPrice === undefined);
}

/** Whether the line's total is part of the subtotal. */
function isCountedLine(line) {
  return !isSection(line) && !line.isOptional && !isUnpricedLine(line);
}

/** Returns quantity × (1 + waste) × unit price, or null for a section or a line without a price. */
export function calculateLineTotal(line) {
  if (isSection(line) || isUnpricedLine(line)) return null;
  const amount = new Big(line.quantity).times(line.unitPrice);
  const hasWaste = Number(line.wastePct ?? 0) !== 0;
  return hasWaste ? amount.times(getWasteFactor(String(line.wastePct))) : amount;
}

/** Resolves a discount or deposit, of type "pct" or "amount", to an amount of at most `baseAmount`. */
export function calculatePortion(baseAmount, type, value) {
  const amount = type === "amount" ? new Big(value) : calculatePercentage(baseAmount, value);
  return amount.gt(baseAmount) ? new Big(baseAmount) : amount;
}

/** Applies margin, discount, delivery and VAT, in that order. Every result is an unrounded Big. */
export function calculateTotalsFromSubtotal(subtotal, quote) {
  const { marginPct = 0, discountType = "pct", discountValue = 0, deliveryAmount = 0, vatPct = 0 } = quote;
  const marginAmount = calculatePercentage(subtotal, marginPct);
  const amountWithMargin = marginAmount.plus(subtotal);
  const discountAmount = calculatePortion(amountWithMargin, discountType, discountValue);
  const netAmount = amountWithMargin.minus(discountAmount).plus(deliveryAmount);
  const vatAmount = calculatePercentage(netAmount, vatPct);
  return {
    subtotal: new Big(subtotal),
    marginAmount,
    amountWithMargin,
    discountAmount,
    netAmount,
    vatAmount,
    totalAmount: netAmount.plus(vatAmount),
  };
}

/** A quote can be previewed and sent when at least one line counts and no line, optional or not, lacks a price. */
export function isQuoteComplete({ pricedLineCount, unpricedLineCount }) {
  return pricedLineCount > 0 && unpricedLineCount === 0;
}

/** Throws an AppError that says why the quote is incomplete. */
export function assertQuoteComplete(quote) {
  if (isQuoteComplete(quote)) return;
  throw new AppError(quote.unpricedLineCount > 0 ? "quoteErrors.missingPrice" : "quoteErrors.noLines");
}

/** Returns each line's total, in the order of `lines`, with the subtotal and the counts that isQuoteComplete reads. */
export function summarizeLines(lines) {
  const summary = { lineTotals: [], subtotal: ZERO, pricedLineCount: 0, unpricedLineCount: 0 };
  for (const line of lines) {
    const lineTotal = calculateLineTotal(line);
    summary.lineTotals.push(lineTotal);
    if (isCountedLine(line)) {
      summary.subtotal = summary.subtotal.plus(lineTotal);
      summary.pricedLineCount += 1;
    } else if (isUnpricedLine(line)) {
      summary.unpricedLineCount += 1;
    }
  }
  return summary;
}

/** @param quote `{ lines, marginPct, discountType, discountValue, deliveryAmount, vatPct }` */
export function calculateQuoteTotals(quote) {
  const summary = summarizeLines(quote.lines);
  return {
    lineTotals: summary.lineTotals,
    ...calculateTotalsFromSubtotal(summary.subtotal, quote),
    isComplete: isQuoteComplete(summary),
  };
}

/**
 * Returns `[{ section, lines, subtotal }]`. A section holds the lines that follow it; lines before the first section
 * form a group whose `section` is null.
 */
export function groupLinesBySection(lines) {
  const groups = [];
  for (const line of lines) {
    if (isSection(line)) groups.push({ section: line, lines: [] });
    else if (groups.length === 0) groups.push({ section: null, lines: [line] });
    else groups[groups.length - 1].lines.push(line);
  }
  return groups.map((group) => ({ ...group, subtotal: summarizeLines(group.lines).subtotal }));
}
