import { roundMoney } from "./decimal";
import { calculatePortion } from "./quoteTotals";

/**
 * Splits the displayed total into `{ depositAmount, balanceAmount }`, both rounded, so that the two add up to it.
 * Returns null when the quote asks for no deposit.
 */
export function calculateDeposit({ depositType, depositValue }, totalAmount) {
  if (Number(depositValue ?? 0) === 0) return null;
  const displayedTotal = roundMoney(totalAmount);
  const depositAmount = roundMoney(calculatePortion(displayedTotal, depositType, depositValue));
  return { depositAmount, balanceAmount: displayedTotal.minus(depositAmount) };
}
