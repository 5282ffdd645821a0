import { getOpeningField, validateMeasurement } from "../domain/measurementValidation";
import { getDimensionKeys, getShapeUnits, hasRunHeight, resolveShapeUnit } from "../domain/shapes";
import { evaluateSum } from "../domain/sumInput";

export const OPENING_PARTS = ["width", "height", "count"];

/**
 * Returns the state of the measurement editor. `texts` maps a field to its keypad text, and `unit` is null until the
 * user chooses one. `isReplacing` is true until the first key after a field is selected.
 */
export function createMeasurementForm(fields) {
  return {
    templateId: null,
    suggestedLabel: null,
    label: "",
    note: "",
    unit: null,
    hasHeight: false,
    openingCount: 0,
    texts: { pieceCount: "1" },
    activeField: "a",
    isReplacing: true,
    wasSubmitted: false,
    ...fields,
  };
}

export function loadMeasurementForm(measurement) {
  const { shape, templateId, label, note, unit, dimensions, openings, pieceCount } = measurement;
  const entries = [
    ...Object.entries({ ...dimensions, pieceCount }),
    ...openings.flatMap((opening, index) => OPENING_PARTS.map((part) => [getOpeningField(index, part), opening[part]])),
  ];
  return createMeasurementForm({
    shape,
    templateId,
    label,
    note,
    unit,
    hasHeight: hasRunHeight(measurement),
    openingCount: openings.length,
    texts: Object.fromEntries(entries.map(([field, value]) => [field, String(value)])),
  });
}

export function canHaveOpenings({ shape, hasHeight }) {
  return getShapeUnits(shape, hasHeight).includes("m2");
}

// Openings stay in the form while the shape has no area, so that switching shapes loses nothing.
function listOpeningIndexes(form) {
  return Array.from({ length: canHaveOpenings(form) ? form.openingCount : 0 }, (_, index) => index);
}

/** Returns `[{ field, openingIndex?, part? }]` for the form's keypad fields, in the order that Next visits them. */
export function listFormFields(form) {
  return [
    ...getDimensionKeys(form.shape, form.hasHeight).map((field) => ({ field })),
    { field: "pieceCount" },
    ...listOpeningIndexes(form).flatMap((openingIndex) =>
      OPENING_PARTS.map((part) => ({ field: getOpeningField(openingIndex, part), openingIndex, part })),
    ),
  ];
}

/** Returns the form's `measurement`, with empty fields left undefined, and its `errors` by field. */
export function readMeasurementForm(form) {
  const { shape, hasHeight, templateId, label, note, texts } = form;
  const readDecimal = (field) => evaluateSum(texts[field] ?? "") ?? undefined;
  const readCount = (field) => readDecimal(field) && Number(readDecimal(field));
  const dimensionEntries = getDimensionKeys(shape, hasHeight).map((key) => [key, readDecimal(key)]);

  const measurement = {
    shape,
    templateId,
    label,
    note,
    unit: resolveShapeUnit(form),
    dimensions: Object.fromEntries(dimensionEntries.filter(([, value]) => value !== undefined)),
    pieceCount: readCount("pieceCount"),
    openings: listOpeningIndexes(form).map((index) => ({
      width: readDecimal(getOpeningField(index, "width")),
      height: readDecimal(getOpeningField(index, "height")),
      count: readCount(getOpeningField(index, "count")),
    })),
  };
  return { measurement, errors: validateMeasurement({ ...measurement, hasHeight }) };
}

/** Returns the errors to show. An empty field is an error only after a submit, and a lone 0 may still become 0.5. */
export function getVisibleErrors(form, errors) {
  if (form.wasSubmitted) return errors;
  const isBeingTyped = (field) => field === form.activeField && /^0[.0]*$/.test(form.texts[field]);
  return Object.fromEntries(
    Object.entries(errors).filter(([field, errorCode]) => errorCode !== "required" && !isBeingTyped(field)),
  );
}

/** True if `form` differs from `savedForm`. A shape or a template that is chosen before any input does not count. */
export function hasUnsavedChanges(form, savedForm) {
  const [current, saved] = [form, savedForm].map((state) => readMeasurementForm(state).measurement);
  const isBlank = ({ dimensions, openings, note }) =>
    Object.keys(dimensions).length === 0 && openings.every(({ width, height }) => !width && !height) && note === "";
  const isLabelTyped = form.label !== savedForm.label && form.label !== form.suggestedLabel;
  if (isBlank(current) && isBlank(saved)) return isLabelTyped;
  return JSON.stringify(current) !== JSON.stringify(saved);
}
