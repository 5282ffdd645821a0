import { z } from "zod";
import { MAX_AMOUNT, MAX_MARKUP_PCT, MAX_QUANTITY, MAX_RATE_PCT, MAX_TEXT_LENGTH } from "../domain/limits";
import { createDecimalRule, createTextRule } from "./fieldRules";

export function createUnitPriceRule(format) {
  return createDecimalRule(format, { emptyValue: null });
}

export function createLineSchema(format) {
  return z.object({
    description: createTextRule(format, { isRequired: true, maxLength: MAX_TEXT_LENGTH }),
    quantity: createDecimalRule(format, { isPositive: true, max: MAX_QUANTITY, maxDecimals: 3 }),
    unit: z.string(),
    unitPrice: createUnitPriceRule(format),
    wastePct: createDecimalRule(format, { max: MAX_MARKUP_PCT, emptyValue: "0" }),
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

export function createVatRule(format) {
  return createDecimalRule(format, { max: MAX_RATE_PCT, emptyValue: "0" });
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
