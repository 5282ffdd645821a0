import { MAX_DIMENSION_CM, MAX_PIECE_COUNT } from "../../domain/measurementValidation";
import { getSeparators } from "../../domain/numberInput";
import { getDimensionName } from "../../i18n/measurementText";

const MAX_VALUE_BY_ERROR_CODE = { dimensionRange: MAX_DIMENSION_CM, countRange: MAX_PIECE_COUNT };

/** Names an entry of `listFormFields`. */
export function getFieldName({ field, openingIndex, part }, shape, format) {
  if (part) return format.t(`measurementEditor.openingParts.${part}`, { number: openingIndex + 1 });
  return field === "pieceCount" ? format.t("measurementEditor.pieces") : getDimensionName(shape, field, format);
}

export function describeFieldError(errorCode, fieldName, format) {
  const max = MAX_VALUE_BY_ERROR_CODE[errorCode] && format.formatDecimal(MAX_VALUE_BY_ERROR_CODE[errorCode]);
  return format.t(`measurementEditor.errors.${errorCode}`, { name: fieldName, max });
}

/** Shows keypad text, or one key, with the locale's decimal separator and a true minus sign. */
export function formatKeypadText(text, locale) {
  return text.replace(/\./g, getSeparators(locale).decimal).replace(/-/g, "−");
}
