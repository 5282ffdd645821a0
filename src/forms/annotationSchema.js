import { z } from "zod";
import { MAX_DIMENSION_CM } from "../domain/measurementValidation";
import { MAX_ANNOTATION_TEXT_LENGTH } from "../domain/photoLimits";
import { createDecimalRule, createTextRule } from "./fieldRules";

/** Returns the schema of the typed content of an annotation of `kind`: "label" or "dimension". */
export function createAnnotationSchema(kind, format) {
  const maxLength = MAX_ANNOTATION_TEXT_LENGTH;
  const caption = createTextRule(format, { maxLength });
  return kind === "label"
    ? z.object({ text: createTextRule(format, { isRequired: true, maxLength }), caption })
    : z.object({ lengthCm: createDecimalRule(format, { isPositive: true, max: MAX_DIMENSION_CM }), caption });
}
