import { createMeasurement, deleteMeasurementRow, getMeasurement, updateMeasurement } from "../db/measurements";
import { addQuoteLines } from "../db/quoteLines";
import { findOrCreateJobDraft, requireDraft } from "../db/quotes";
import { updateSettings } from "../db/settings";
import { AppError } from "../domain/appError";
import { buildMeasurementLines } from "../domain/measurementLines";
import { getNextLabel } from "../domain/nextLabel";
import { unlinkAnnotations } from "./photoAnnotations";

export async function requireMeasurement(db, id) {
  const measurement = await getMeasurement(db, id);
  if (!measurement) throw new AppError("errors.missingTitle");
  return measurement;
}

async function storeMeasurement(tx, measurement) {
  if (measurement.id) {
    await requireMeasurement(tx, measurement.id);
    await updateMeasurement(tx, measurement.id, measurement);
    return measurement.id;
  }
  await updateSettings(tx, { lastShape: measurement.shape });
  return createMeasurement(tx, measurement);
}

/** Creates `measurement`, or updates it if it has an `id`. Returns the id. No quote line changes. */
export function saveMeasurement({ db }, measurement) {
  return db.runInTransaction((tx) => storeMeasurement(tx, measurement));
}

/** Copies the stored measurement into its job under the next label, and returns the copy's id. */
export function duplicateMeasurement({ db }, id) {
  return db.runInTransaction(async (tx) => {
    const measurement = await requireMeasurement(tx, id);
    return createMeasurement(tx, { ...measurement, label: getNextLabel(measurement.label) });
  });
}

/** Deletes the measurement. Its quote lines stay, and its photo labels become plain text. */
export function deleteMeasurement({ db, format }, id) {
  return db.runInTransaction(async (tx) => {
    await unlinkAnnotations(tx, await requireMeasurement(tx, id), format);
    await deleteMeasurementRow(tx, id);
  });
}

/**
 * Saves `measurement` and adds a line for each of `rules`, in one transaction, and returns the quote's id.
 * The quote is `quoteId`, or else the newest draft of the measurement's job, which is created if there is none.
 */
export function addMeasurementToQuote({ db }, { measurement, rules, quoteId }) {
  return db.runInTransaction(async (tx) => {
    const id = await storeMeasurement(tx, measurement);
    const draft = await requireDraft(tx, quoteId ?? (await findOrCreateJobDraft(tx, measurement.jobId)));
    await addQuoteLines(tx, draft.id, buildMeasurementLines(await getMeasurement(tx, id), rules, draft.currency));
    return draft.id;
  });
}
