import { z } from "zod";
import { MAX_AMOUNT, MAX_MARKUP_PCT, MAX_RATE_PCT, MAX_TEXT_LENGTH } from "../domain/limits";
import {
  createDecimalRule,
  createQuantityRule,
  createTextRule,
  createUnitPriceRule,
  createVatRule,
  createWasteRule,
} from "./fieldRules";

export function createLineSchema(format) {
  return z.object({
    description: createTextRule(format, { isRequired: true, maxLength: MAX_TEXT_LENGTH }),
    quantity: createQuantityRule(format),
    unit: z.string(),
    unitPrice: createUnitPriceRule(format),
    wastePct: createWasteRule(format),
    isOptional: z.boolean(),
    shouldUpdateList: z.boolean(),
  });
}

export function createSectionSchema(format) {
  return z.object({ description: createTextRule(format, { isRequired: true }) });
}

/** The rule for a discount or a deposit, whose range depends on its `type`, "pct" or "amount". */
function createPortionRule(format, type) {
  return createDecimalRule(format, { max: type === "pct" ? MAX_RATE_PCT : MAX_AMOUNT, emptyValue: "0" });
}

export function createPricingSchema(format, discountType) {
  return z.object({
    marginPct: createDecimalRule(format, { max: MAX_MARKUP_PCT, emptyValue: "0" }),
    discountValue: createPortionRule(format, discountType),
    deliveryAmount: createDecimalRule(format, { emptyValue: "0" }),
    vatPct: createVatRule(format),
  });
}

export function createTermsSchema(format, depositType) {
  return z.object({
    terms: createTextRule(format, { maxLength: MAX_TEXT_LENGTH }),
    depositValue: createPortionRule(format, depositType),
  });
}

export function createAgreedTotalRule(format) {
  return createDecimalRule(format, { maxDecimals: 2 });
}
