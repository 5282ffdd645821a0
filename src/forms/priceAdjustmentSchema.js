import { z } from "zod";
import { MAX_MARKUP_PCT } from "../domain/limits";
import { createDecimalRule } from "./fieldRules";

// Lowering by 100 % would turn every selected price into zero, which no later raise can undo.
const MAX_REDUCTION_PCT = "99";

/** Gives `{ pct, changePct }`, where `changePct` is negative when `direction` is "lower". */
export function createPriceAdjustmentSchema(format, direction) {
  const isLowering = direction === "lower";
  const max = isLowering ? MAX_REDUCTION_PCT : MAX_MARKUP_PCT;
  return z
    .object({ pct: createDecimalRule(format, { max, isPositive: true }) })
    .transform(({ pct }) => ({ pct, changePct: isLowering ? `-${pct}` : pct }));
}
