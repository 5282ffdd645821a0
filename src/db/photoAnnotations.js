import { insertRows, updateRow } from "./rows";

const COLUMNS = "id, kind, text, lengthCm, caption, measurementId, dimensionKey, colorIndex, x, y, endX, endY";

/** Returns the photo's annotations in drawing order, the topmost last. */
export function listPhotoAnnotations(db, photoId) {
  return db.getAll(`SELECT ${COLUMNS} FROM photoAnnotations WHERE photoId = ? ORDER BY position`, [photoId]);
}

/** Returns the annotations of all the job's photos, each with its `photoId`. */
export function listJobAnnotations(db, jobId) {
  return db.getAll(
    `SELECT photoId, ${COLUMNS} FROM photoAnnotations
     WHERE photoId IN (SELECT id FROM photos WHERE jobId = ?) ORDER BY photoId, position`,
    [jobId],
  );
}

export function listMeasurementAnnotations(db, measurementId) {
  return db.getAll(`SELECT ${COLUMNS} FROM photoAnnotations WHERE measurementId = ?`, [measurementId]);
}

export function replacePhotoAnnotations(db, photoId, annotations) {
  return db.runInTransaction(async (tx) => {
    await tx.run("DELETE FROM photoAnnotations WHERE photoId = ?", [photoId]);
    const rows = annotations.map((annotation, position) => ({ ...annotation, photoId, position }));
    await insertRows(tx, "photoAnnotations", rows);
  });
}

export function updateAnnotationRow(db, id, changes) {
  return updateRow(db, "photoAnnotations", id, changes);
}
