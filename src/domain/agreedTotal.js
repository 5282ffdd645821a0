import Big from "big.js";
import { getPctFactor, roundMoney } from "./decimal";
import { calculateTotalsFromSubtotal } from "./quoteTotals";

function calculateDiscountedTotals(quote, discountType, discountValue) {
  return calculateTotalsFromSubtotal(quote.subtotal, { ...quote, discountType, discountValue });
}

/** Returns what `totals` leave above the user's own prices, which may be negative. */
export function calculateRemainingMargin({ marginAmount, discountAmount }) {
  return marginAmount.minus(discountAmount);
}

export function isBelowOwnPrices(totals) {
  return roundMoney(calculateRemainingMargin(totals)).lt(0);
}

/** Returns the totals, as displayed, with a 100% discount (delivery with its VAT) and with no discount. */
export function getAgreedTotalRange(quote) {
  return {
    minimumTotal: roundMoney(calculateDiscountedTotals(quote, "pct", 100).totalAmount),
    maximumTotal: roundMoney(calculateDiscountedTotals(quote, "pct", 0).totalAmount),
  };
}

/**
 * Finds the amount discount at which the quote's total, VAT included, displays as `agreedTotal`.
 *
 * @param quote `{ subtotal, marginPct, deliveryAmount, vatPct }`
 * @returns `{ errorCode: "aboveTotal" | "belowDelivery", limit }`, or `{ changes, totals, remainingMargin }`:
 * the discount fields to store, the resulting totals, and the margin after the discount, which may be negative.
 */
export function calculateAgreedTotal(quote, agreedTotal) {
  const targetTotal = roundMoney(agreedTotal);
  const { minimumTotal, maximumTotal } = getAgreedTotalRange(quote);
  if (targetTotal.gt(maximumTotal)) return { errorCode: "aboveTotal", limit: maximumTotal };
  if (targetTotal.lt(minimumTotal)) return { errorCode: "belowDelivery", limit: minimumTotal };

  const targetNet = targetTotal.div(getPctFactor(quote.vatPct));
  const discount = calculateDiscountedTotals(quote, "pct", 0).netAmount.minus(targetNet);
  // The range is rounded, so its ends can need a discount slightly below zero or above the cap that totals apply.
  const totals = calculateDiscountedTotals(quote, "amount", discount.lt(0) ? new Big(0) : discount);
  return {
    changes: { discountType: "amount", discountValue: totals.discountAmount.toFixed() },
    totals,
    remainingMargin: calculateRemainingMargin(totals),
  };
}
