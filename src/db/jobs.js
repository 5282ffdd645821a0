import { buildSearchKey } from "../domain/searchText";
import { joinConditions } from "./conditions";
import { insertRows, updateRow } from "./rows";
import { buildSearchCondition } from "./search";

const SELECT_JOBS = `
  SELECT jobs.id, jobs.customerId, jobs.title, jobs.siteAddress, jobs.reference, jobs.createdAt,
    customers.name AS customerName
  FROM jobs CROSS JOIN customers ON customers.id = jobs.customerId`;
const NEWEST_FIRST = "ORDER BY jobs.createdAt DESC, jobs.id DESC";

// An implicit job was created together with a quote, and the user has not described it since.
const IS_IMPLICIT = "title = '' AND reference = '' AND siteAddress = ''";

function buildJobRow({ title = "", siteAddress = "", reference = "" }) {
  return { title, siteAddress, reference, searchKey: buildSearchKey(title, reference, siteAddress) };
}

/** @param {{ customerId: string, title?: string, siteAddress?: string, reference?: string }} fields */
export async function createJob(db, { customerId, ...fields }) {
  const id = db.createId();
  await insertRows(db, "jobs", [{ id, customerId, ...buildJobRow(fields), createdAt: db.getNow().getTime() }]);
  return id;
}

/** Replaces all of `title`, `siteAddress` and `reference`. */
export async function updateJob(db, id, fields) {
  await updateRow(db, "jobs", id, buildJobRow(fields));
}

export function getJob(db, id) {
  return db.getFirst(`${SELECT_JOBS} WHERE jobs.id = ?`, [id]);
}

export function listCustomerJobs(db, customerId) {
  return db.getAll(`${SELECT_JOBS} WHERE jobs.customerId = ? ${NEWEST_FIRST}`, [customerId]);
}

/** One page, newest first: the jobs of `customerId`, or without it those of all customers who are not archived. */
export function listJobs(db, { customerId, query = "", after, limit }) {
  const { sql, params } = joinConditions([
    customerId ? { sql: "jobs.customerId = ?", params: [customerId] } : { sql: "customers.archived = 0", params: [] },
    buildSearchCondition("(jobs.searchKey || ' ' || customers.searchKey)", query),
    after && { sql: "(jobs.createdAt, jobs.id) < (?, ?)", params: [after.createdAt, after.id] },
  ]);
  return db.getAll(`${SELECT_JOBS} WHERE ${sql} ${NEWEST_FIRST} LIMIT ?`, [...params, limit]);
}

/** Returns `{ quoteCount, measurementCount, photoCount }`. The revisions of a quote count as one. */
export function countJobRecords(db, id) {
  return db.getFirst(
    `SELECT
      (SELECT COUNT(DISTINCT number) FROM quotes WHERE jobId = ?) AS quoteCount,
      (SELECT COUNT(*) FROM measurements WHERE jobId = ?) AS measurementCount,
      (SELECT COUNT(*) FROM photos WHERE jobId = ?) AS photoCount`,
    [id, id, id],
  );
}

/** Gives an implicit job to `customerId` if `quoteId` is its only quote. Returns whether it did. */
export async function moveImplicitJob(db, id, { quoteId, customerId }) {
  const { changes } = await db.run(
    `UPDATE jobs SET customerId = ? WHERE id = ? AND ${IS_IMPLICIT}
       AND NOT EXISTS (SELECT 1 FROM quotes WHERE jobId = jobs.id AND quotes.id <> ?)`,
    [customerId, id, quoteId],
  );
  return changes > 0;
}

/** Deletes an implicit job that has no quote, measurement or photo. */
export async function deleteEmptyImplicitJob(db, id) {
  const { quoteCount, measurementCount, photoCount } = await countJobRecords(db, id);
  if (quoteCount + measurementCount + photoCount > 0) return;
  await db.run(`DELETE FROM jobs WHERE id = ? AND ${IS_IMPLICIT}`, [id]);
}

/** Cascades to measurements and photos. A foreign key refuses it while the job has a quote. */
export async function deleteJobRow(db, id) {
  await db.run("DELETE FROM jobs WHERE id = ?", [id]);
}
