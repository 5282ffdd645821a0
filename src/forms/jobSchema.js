import { z } from "zod";
import { MAX_TEXT_LENGTH } from "../domain/limits";
import { createTextRule } from "./fieldRules";

// The title is optional because a job that is created together with a quote has none.
export function createJobSchema(format) {
  return z.object({
    title: createTextRule(format),
    reference: createTextRule(format),
    siteAddress: createTextRule(format, { maxLength: MAX_TEXT_LENGTH }),
  });
}
