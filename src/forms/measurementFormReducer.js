import { getOpeningField } from "../domain/measurementValidation";
import { getNextLabel } from "../domain/nextLabel";
import { getDimensionKeys, isRunShape } from "../domain/shapes";
import { applyKeypadKey, isNumberKey } from "../domain/sumInput";
import { createMeasurementForm, listFormFields, OPENING_PARTS } from "./measurementForm";

function selectField(form, field) {
  return { ...form, activeField: field, isReplacing: true };
}

function selectFirstEmptyDimension(form) {
  const keys = getDimensionKeys(form.shape, form.hasHeight);
  return selectField(form, keys.find((key) => !form.texts[key]) ?? keys[0]);
}

function setText(form, field, text) {
  return { ...form, texts: { ...form.texts, [field]: text } };
}

function removeOpening(form, removedIndex) {
  const texts = { ...form.texts };
  for (let index = removedIndex; index < form.openingCount; index += 1) {
    for (const part of OPENING_PARTS) texts[getOpeningField(index, part)] = texts[getOpeningField(index + 1, part)];
  }
  return selectFirstEmptyDimension({ ...form, texts, openingCount: form.openingCount - 1 });
}

const REDUCERS = {
  pressKey(form, { key }) {
    const text = form.isReplacing && isNumberKey(key) ? "" : (form.texts[form.activeField] ?? "");
    return { ...setText(form, form.activeField, applyKeypadKey(text, key)), isReplacing: false };
  },
  clearField: (form) => setText(form, form.activeField, ""),
  selectField: (form, { field }) => selectField(form, field),
  selectNextField(form) {
    const fields = listFormFields(form).map(({ field }) => field);
    return selectField(form, fields[(fields.indexOf(form.activeField) + 1) % fields.length]);
  },
  selectShape(form, { shape }) {
    if (shape === form.shape) return form;
    const hasHeight = form.hasHeight && isRunShape(shape);
    return selectFirstEmptyDimension({ ...form, shape, hasHeight, unit: null, templateId: null, wasSubmitted: false });
  },
  // A label that the app suggested is replaced, while one that the user typed is kept.
  applyTemplate(form, { template }) {
    const { id: templateId, name, shape, unit, hasHeight } = template;
    const label = form.label === "" || form.label === form.suggestedLabel ? name : form.label;
    const changes = { templateId, suggestedLabel: name, label, shape, unit, hasHeight, wasSubmitted: false };
    return selectFirstEmptyDimension({ ...form, ...changes });
  },
  unlinkTemplate: (form, { templateId }) => (form.templateId === templateId ? { ...form, templateId: null } : form),
  selectUnit: (form, { unit }) => ({ ...form, unit }),
  toggleHeight: (form) => selectFirstEmptyDimension({ ...form, hasHeight: !form.hasHeight, unit: null }),
  addOpening(form) {
    const index = form.openingCount;
    const withOpening = { ...form, openingCount: index + 1, wasSubmitted: false };
    return selectField(setText(withOpening, getOpeningField(index, "count"), "1"), getOpeningField(index, "width"));
  },
  removeOpening: (form, { openingIndex }) => removeOpening(form, openingIndex),
  setDetails: (form, { label, note }) => ({ ...form, label, note }),
  showErrors: (form, { errors }) => selectField({ ...form, wasSubmitted: true }, Object.keys(errors)[0]),
};

/** Applies `{ type, ...params }`, where `type` is a key of `REDUCERS`. */
export function reduceMeasurementForm(form, action) {
  return REDUCERS[action.type](form, action);
}

/** Returns an empty form for the next consecutive measurement: same shape and template, next label. */
export function createNextForm({ shape, unit, hasHeight, templateId, label }) {
  const suggestedLabel = getNextLabel(label);
  return createMeasurementForm({ shape, unit, hasHeight, templateId, label: suggestedLabel, suggestedLabel });
}
