import Big from "big.js";
import fc from "fast-check";

/** Generates decimal strings from 0 to `max` with at most `decimalCount` decimals. */
export function createDecimalArbitrary(max, decimalCount) {
  const scale = 10n ** BigInt(decimalCount);
  return fc.bigInt({ min: 0n, max: BigInt(max) * scale }).map((n) => new Big(`${n}e-${decimalCount}`).toFixed());
}
