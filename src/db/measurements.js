import { calculateQuantity, getPrimaryBasis } from "../domain/quantity";
import { buildSearchKey } from "../domain/searchText";
import { joinConditions } from "./conditions";
import { createRowDecoder, insertRows, updateRow } from "./rows";
import { buildSearchCondition } from "./search";

const decodeMeasurement = createRowDecoder({ json: ["dimensions", "openings"] });

// Sorts after every job's key, so that the descending list starts with the measurements that have no job.
const NO_JOB_SORT_KEY = "~";

/**
 * Returns the columns that put a measurement last in its job.
 * The job's order is copied so one index serves the list.
 */
async function getListColumns(tx, jobId) {
  const job = jobId ? await tx.getFirst("SELECT createdAt FROM jobs WHERE id = ?", [jobId]) : null;
  const jobSortKey = job ? `${String(job.createdAt).padStart(15, "0")} ${jobId}` : NO_JOB_SORT_KEY;
  const { lastPosition } = await tx.getFirst(
    "SELECT max(position) AS lastPosition FROM measurements WHERE jobSortKey = ?",
    [jobSortKey],
  );
  return { jobId, jobSortKey, position: (lastPosition ?? 0) + 1 };
}

function buildContentColumns(fields) {
  const { templateId = null, shape, label = "", note = "", dimensions, openings = [], pieceCount = 1 } = fields;
  return {
    templateId,
    shape,
    label,
    note,
    dimensions,
    openings,
    pieceCount,
    quantity: calculateQuantity(fields).toFixed(),
    unit: getPrimaryBasis(fields) === "area" ? "m2" : "m",
    searchKey: buildSearchKey(label, note),
  };
}

/**
 * Stores `{ jobId?, templateId?, shape, label?, note?, dimensions, openings?, pieceCount?, unit? }`;
 * returns the id.
 */
export function createMeasurement(db, fields) {
  return db.runInTransaction(async (tx) => {
    const id = db.createId();
    const listColumns = await getListColumns(tx, fields.jobId ?? null);
    await insertRows(tx, "measurements", [
      { id, ...buildContentColumns(fields), ...listColumns, createdAt: db.getNow().getTime() },
    ]);
    return id;
  });
}

/** Replaces the measurement's contents with `fields`. A `jobId` that differs moves it to the end of that job. */
export function updateMeasurement(db, id, fields) {
  return db.runInTransaction(async (tx) => {
    const stored = await tx.getFirst("SELECT jobId FROM measurements WHERE id = ?", [id]);
    const isMoved = fields.jobId !== undefined && fields.jobId !== stored.jobId;
    const listColumns = isMoved ? await getListColumns(tx, fields.jobId) : {};
    await updateRow(tx, "measurements", id, { ...buildContentColumns(fields), ...listColumns });
  });
}

export async function deleteMeasurementRow(db, id) {
  await db.run("DELETE FROM measurements WHERE id = ?", [id]);
}

export async function getMeasurement(db, id) {
  return decodeMeasurement(await db.getFirst("SELECT * FROM measurements WHERE id = ?", [id]));
}

export async function listJobMeasurements(db, jobId) {
  const rows = await db.getAll("SELECT * FROM measurements WHERE jobId = ? ORDER BY position", [jobId]);
  return rows.map(decodeMeasurement);
}

/** Returns the measurements that the quote's lines came from, each once, in the order that they were taken. */
export async function listQuoteMeasurements(db, quoteId) {
  const rows = await db.getAll(
    `SELECT * FROM measurements WHERE id IN (SELECT measurementId FROM quoteLines WHERE quoteId = ?)
     ORDER BY jobSortKey, position`,
    [quoteId],
  );
  return rows.map(decodeMeasurement);
}

/** Returns the measurements that the photo's annotations are linked to. */
export async function listPhotoMeasurements(db, photoId) {
  const rows = await db.getAll(
    "SELECT * FROM measurements WHERE id IN (SELECT measurementId FROM photoAnnotations WHERE photoId = ?)",
    [photoId],
  );
  return rows.map(decodeMeasurement);
}

/** Returns the measurements that an annotation on any of the job's photos is linked to. */
export async function listJobPhotoMeasurements(db, jobId) {
  const rows = await db.getAll(
    `SELECT * FROM measurements
     WHERE id IN (SELECT measurementId FROM photos JOIN photoAnnotations ON photoId = photos.id WHERE photos.jobId = ?)`,
    [jobId],
  );
  return rows.map(decodeMeasurement);
}

/** Returns a page of all measurements, newest job first, with the fields that name the job and customer. */
export async function listMeasurements(db, { query, after, limit }) {
  const { sql, params } = joinConditions([
    buildSearchCondition(
      "(m.searchKey || ' ' || coalesce(j.searchKey, '') || ' ' || coalesce(c.searchKey, ''))",
      query,
    ),
    after && { sql: "(m.jobSortKey, m.position) < (?, ?)", params: [after.jobSortKey, after.position] },
  ]);
  const rows = await db.getAll(
    `SELECT m.*, j.title AS jobTitle, j.reference AS jobReference, j.createdAt AS jobCreatedAt, c.name AS customerName
     FROM measurements m LEFT JOIN jobs j ON j.id = m.jobId LEFT JOIN customers c ON c.id = j.customerId
     WHERE ${sql}
     ORDER BY m.jobSortKey DESC, m.position DESC LIMIT ?`,
    [...params, limit],
  );
  return rows.map(decodeMeasurement);
}
