import Big from "big.js";
import { getPctFactor } from "./decimal";

const MONEY_DECIMALS = 2;

/** Changes `unitPrice` by the signed `changePct`, rounded to cents or to the finer precision that it already has. */
export function adjustPrice(unitPrice, changePct) {
  const decimalCount = Math.max(MONEY_DECIMALS, unitPrice.split(".")[1]?.length ?? 0);
  return getPctFactor(changePct).times(unitPrice).round(decimalCount, Big.roundHalfUp).toFixed();
}
