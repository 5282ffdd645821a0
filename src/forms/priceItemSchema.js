import { z } from "zod";
import { MAX_QUANTITY } from "../domain/limits";
import { ITEM_KINDS } from "../domain/priceItem";
import { UNITS } from "../domain/units";
import { createDecimalRule, createTextRule, createUnitPriceRule, createWasteRule } from "./fieldRules";

export function createPriceItemSchema(format) {
  return z.object({
    name: createTextRule(format, { isRequired: true }),
    kind: z.enum(ITEM_KINDS),
    unit: z.enum(UNITS),
    unitPrice: createUnitPriceRule(format),
    wastePct: createWasteRule(format),
    minimumQuantity: createDecimalRule(format, { max: MAX_QUANTITY, isPositive: true, emptyValue: null }),
    active: z.boolean(),
  });
}

export function createQuickPriceSchema(format) {
  return z.object({ unitPrice: createDecimalRule(format) });
}
