import Big from "big.js";

export function roundMoney(value) {
  return new Big(value).round(2, Big.roundHalfUp);
}

export function roundQuantity(value) {
  return new Big(value).round(3, Big.roundHalfUp);
}

export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(value), new Big(0));
}

const ONE_PERCENT = new Big("0.01");

/** Returns 1 + pct / 100. Multiplication is exact in big.js, while division rounds and is slower. */
export function getPctFactor(pct) {
  return ONE_PERCENT.times(pct).plus(1);
}
