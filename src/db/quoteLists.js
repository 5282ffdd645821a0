import { joinConditions } from "./conditions";
import { decodeQuote, QUOTE_CONTEXT_COLUMNS_SQL, QUOTE_TABLES_SQL } from "./quotes";
import { buildSearchCondition } from "./search";

const LIST_COLUMNS_SQL = `
  quotes.id, number, revision, superseded, status, validUntil, currency, totalAmount, unpricedLineCount, updatedAt,
  quotes.customerId, jobId, ${QUOTE_CONTEXT_COLUMNS_SQL}`;

const SEARCH_KEY_SQL = "quotes.searchKey || ' ' || customers.searchKey || ' ' || coalesce(jobs.searchKey, '')";

/** Sent and expired quotes are two ranges of one index on validUntil, so a quote is never in both. */
function getStatusFilter(status, today) {
  if (status === "sent" || status === "expired") {
    const sql = `status = 'sent' AND validUntil ${status === "sent" ? ">=" : "<"} ?`;
    return { sql, params: [today], sortColumn: "validUntil" };
  }
  return { sql: status ? "status = ?" : "1", params: status ? [status] : [], sortColumn: "updatedAt" };
}

/**
 * Returns a page of current revisions, newest first.
 *
 * @param filter `{ status?, today?, query?, customerId?, jobId?, after?, limit }`. `status` is a stored status or
 * "expired"; "sent" and "expired" need `today` as YYYY-MM-DD. `after` is the last row of the previous page.
 */
export async function listQuotes(db, { status, today, query, customerId, jobId, after, limit }) {
  const { sortColumn, ...statusCondition } = getStatusFilter(status, today);
  const { sql, params } = joinConditions([
    statusCondition,
    buildSearchCondition(SEARCH_KEY_SQL, query),
    customerId && { sql: "quotes.customerId = ?", params: [customerId] },
    jobId && { sql: "jobId = ?", params: [jobId] },
    after && { sql: `(${sortColumn}, number) < (?, ?)`, params: [after[sortColumn], after.number] },
  ]);
  const rows = await db.getAll(
    `SELECT ${LIST_COLUMNS_SQL} FROM ${QUOTE_TABLES_SQL}
     WHERE superseded = 0 AND ${sql}
     ORDER BY ${sortColumn} DESC, number DESC LIMIT ?`,
    [...params, limit],
  );
  return rows.map(decodeQuote);
}

/** Returns `{ draft, sent, expired }`, the numbers of current revisions that listQuotes gives for those statuses. */
export function countOpenQuotes(db, today) {
  const statuses = ["draft", "sent", "expired"];
  const filters = statuses.map((status) => getStatusFilter(status, today));
  const columns = filters.map(
    (filter, index) => `(SELECT count(*) FROM quotes WHERE superseded = 0 AND ${filter.sql}) AS ${statuses[index]}`,
  );
  return db.getFirst(
    `SELECT ${columns.join(", ")}`,
    filters.flatMap((filter) => filter.params),
  );
}

/**
 * Returns the current revisions that were sent at or after `startTime`, with the fields that
 * calculateResults reads.
 */
export function listSentQuoteTotals(db, startTime) {
  return db.getAll("SELECT status, currency, totalAmount, sentAt FROM quotes WHERE superseded = 0 AND sentAt >= ?", [
    startTime,
  ]);
}
