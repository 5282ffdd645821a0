import { z } from "zod";
import { MAX_MARKUP_PCT, MAX_QUANTITY } from "../domain/limits";
import { ITEM_KINDS } from "../domain/priceItem";
import { UNITS } from "../domain/units";
import { createDecimalRule, createTextRule } from "./fieldRules";

export function createPriceItemSchema(format) {
  return z.object({
    name: createTextRule(format, { isRequired: true }),
    kind: z.enum(ITEM_KINDS),
    unit: z.enum(UNITS),
    unitPrice: createDecimalRule(format, { emptyValue: null }),
    wastePct: createDecimalRule(format, { max: MAX_MARKUP_PCT, emptyValue: "0" }),
    minimumQuantity: createDecimalRule(format, { max: MAX_QUANTITY, isPositive: true, emptyValue: null }),
    active: z.boolean(),
  });
}

export function createItemPriceSchema(format) {
  return z.object({ unitPrice: createDecimalRule(format) });
}
