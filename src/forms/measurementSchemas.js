import { z } from "zod";
import { MAX_TEXT_LENGTH } from "../domain/limits";
import { createQuantityRule, createTextRule } from "./fieldRules";

export function createMeasurementDetailsSchema(format) {
  return z.object({ label: createTextRule(format), note: createTextRule(format, { maxLength: MAX_TEXT_LENGTH }) });
}

export function createTemplateSchema(format) {
  return z.object({ name: createTextRule(format, { isRequired: true }) });
}

/** With `isKit`, an empty quantity gives null, which omits that item. */
export function createTypedQuantitiesSchema(format, isKit) {
  return z.object({ quantities: z.array(createQuantityRule(format, { emptyValue: isKit ? null : undefined })) });
}
