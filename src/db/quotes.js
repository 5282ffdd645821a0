import { AppError } from "../domain/appError";
import { addCalendarDays, toCalendarDate } from "../domain/calendarDate";
import { buildQuoteNumber, formatQuoteNumber } from "../domain/quoteNumber";
import { calculateTotalsFromSubtotal, isQuoteComplete } from "../domain/quoteTotals";
import { buildSearchKey } from "../domain/searchText";
import { pickFields } from "./pickFields";
import { createRowDecoder, insertRows, updateRow } from "./rows";
import { getSettings, updateSettings } from "./settings";

/** The fields that the user edits on a draft, and that a revision or a duplicate copies. */
export const QUOTE_OPTION_FIELDS = [
  "marginPct",
  "discountType",
  "discountValue",
  "deliveryAmount",
  "vatPct",
  "terms",
  "depositType",
  "depositValue",
  "documentLanguage",
  "isSummary",
  "hasSignature",
];

export const QUOTE_TABLES_SQL = `
  quotes CROSS JOIN customers ON customers.id = quotes.customerId LEFT JOIN jobs ON jobs.id = quotes.jobId`;

export const QUOTE_CONTEXT_COLUMNS_SQL = `
  customers.name AS customerName, customers.phone AS customerPhone,
  jobs.title AS jobTitle, jobs.reference AS jobReference`;

export const decodeQuote = createRowDecoder({ booleans: ["superseded", "isSummary", "hasSignature"] });

/** Returns the quote with customerName, customerPhone, jobTitle and jobReference, or null. Lines are not loaded. */
export async function getQuote(db, id) {
  const sql = `SELECT quotes.*, ${QUOTE_CONTEXT_COLUMNS_SQL} FROM ${QUOTE_TABLES_SQL} WHERE quotes.id = ?`;
  return decodeQuote(await db.getFirst(sql, [id]));
}

export async function requireQuote(db, id) {
  const quote = await getQuote(db, id);
  if (!quote) throw new AppError("quoteErrors.missing");
  return quote;
}

/** Returns the quote if it can be edited. The schema's triggers enforce the same lock, without a message for users. */
export async function requireDraft(db, id) {
  const quote = await requireQuote(db, id);
  if (quote.status !== "draft") throw new AppError("quoteErrors.locked");
  return quote;
}

/** Writes `changes` to `draft` with the total that results, so that lists never read lines. */
export function saveDraftChanges(tx, draft, changes) {
  const quote = { ...draft, ...changes };
  const totalAmount = isQuoteComplete(quote)
    ? calculateTotalsFromSubtotal(quote.subtotal, quote).totalAmount.toFixed()
    : null;
  return updateRow(tx, "quotes", draft.id, { ...changes, totalAmount, updatedAt: tx.getNow().getTime() });
}

export function getDefaultValidUntil(settings, now) {
  return addCalendarDays(toCalendarDate(now), settings.defaultValidityDays);
}

async function allocateQuoteNumber(tx, settings) {
  await updateSettings(tx, { nextQuoteSeq: settings.nextQuoteSeq + 1 });
  return buildQuoteNumber(tx.getNow().getFullYear(), settings.nextQuoteSeq);
}

/**
 * Inserts a draft without lines and returns its id. `fields` holds customerId and overrides the defaults from
 * settings. The next quote number is taken unless `fields` has a number, as a revision does.
 */
export async function insertDraft(tx, fields) {
  const settings = await getSettings(tx);
  const id = tx.createId();
  const now = tx.getNow();
  const number = fields.number ?? (await allocateQuoteNumber(tx, settings));
  const revision = fields.revision ?? 1;
  const row = {
    id,
    number,
    revision,
    rootId: id,
    status: "draft",
    validUntil: getDefaultValidUntil(settings, now),
    currency: settings.currency,
    marginPct: settings.lastMarginPct,
    discountType: "pct",
    discountValue: "0",
    deliveryAmount: "0",
    vatPct: settings.defaultVatPct,
    terms: settings.defaultTerms,
    searchKey: buildSearchKey(formatQuoteNumber({ number, revision })),
    createdAt: now.getTime(),
    updatedAt: now.getTime(),
    ...fields,
  };
  await insertRows(tx, "quotes", [row]);
  return id;
}

export function createDraft(db, { customerId, jobId = null }) {
  return db.runInTransaction((tx) => insertDraft(tx, { customerId, jobId }));
}

async function getJobCustomerId(db, jobId) {
  const job = await db.getFirst("SELECT customerId FROM jobs WHERE id = ?", [jobId]);
  if (!job) throw new AppError("quoteErrors.jobMissing");
  return job.customerId;
}

/** A quote's job always belongs to its customer: a job sets the customer, and another customer clears the job. */
async function getOwnerChanges(tx, draft, { customerId = draft.customerId, jobId }) {
  if (jobId) return { customerId: await getJobCustomerId(tx, jobId), jobId };
  const shouldKeepJob = jobId === undefined && customerId === draft.customerId;
  return { customerId, jobId: shouldKeepJob ? draft.jobId : null };
}

/** @param changes any of QUOTE_OPTION_FIELDS, validUntil, customerId and jobId */
export function updateDraft(db, id, changes) {
  return db.runInTransaction(async (tx) => {
    const draft = await requireDraft(tx, id);
    const ownerChanges = await getOwnerChanges(tx, draft, changes);
    await saveDraftChanges(tx, draft, {
      ...pickFields(changes, [...QUOTE_OPTION_FIELDS, "validUntil"]),
      ...ownerChanges,
    });
    // The chosen photos belong to the previous job.
    if (ownerChanges.jobId !== draft.jobId) await tx.run("DELETE FROM quotePhotos WHERE quoteId = ?", [id]);
    const isMarginChanged = changes.marginPct !== undefined && changes.marginPct !== draft.marginPct;
    if (isMarginChanged) await updateSettings(tx, { lastMarginPct: changes.marginPct });
  });
}

/** Returns the id of the job's newest draft, which is created if the job has none. */
export function findOrCreateJobDraft(db, jobId) {
  return db.runInTransaction(async (tx) => {
    const draft = await tx.getFirst(
      "SELECT id FROM quotes WHERE jobId = ? AND status = 'draft' ORDER BY createdAt DESC, number DESC LIMIT 1",
      [jobId],
    );
    return draft?.id ?? insertDraft(tx, { customerId: await getJobCustomerId(tx, jobId), jobId });
  });
}
