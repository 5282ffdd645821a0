import { z } from "zod";
import { MAX_TEXT_LENGTH } from "../domain/limits";
import { createTextRule } from "./fieldRules";

export function createCustomerSchema(format) {
  return z.object({
    name: createTextRule(format, { isRequired: true }),
    phone: createTextRule(format),
    address: createTextRule(format, { maxLength: MAX_TEXT_LENGTH }),
    note: createTextRule(format, { maxLength: MAX_TEXT_LENGTH }),
  });
}
