import { AppError } from "../domain/appError";
import { findPriceDifferences } from "../domain/priceDifferences";
import { canCloseQuote, canReviseQuote } from "../domain/quoteStatus";
import { assertQuoteComplete } from "../domain/quoteTotals";
import { deleteEmptyImplicitJob } from "./jobs";
import { pickFields } from "./pickFields";
import { insertQuoteLines, listQuoteLines } from "./quoteLines";
import { copyQuotePhotos } from "./quotePhotos";
import { decodeQuote, insertDraft, QUOTE_OPTION_FIELDS, requireDraft, requireQuote } from "./quotes";
import { insertQuoteSnapshot } from "./quoteSnapshots";
import { updateRow } from "./rows";

/** Locks a complete draft and stores `snapshot`, from which its document is built from then on. */
export function markQuoteSent(db, id, snapshot) {
  return db.runInTransaction(async (tx) => {
    assertQuoteComplete(await requireDraft(tx, id));
    const now = tx.getNow().getTime();
    await insertQuoteSnapshot(tx, id, snapshot);
    await updateRow(tx, "quotes", id, { status: "sent", sentAt: now, updatedAt: now });
  });
}

/** @param status "approved" or "lost" */
export function closeQuote(db, id, status) {
  return db.runInTransaction(async (tx) => {
    if (!canCloseQuote(await requireQuote(tx, id))) throw new AppError("quoteErrors.notSent");
    const now = tx.getNow().getTime();
    await updateRow(tx, "quotes", id, { status, closedAt: now, updatedAt: now });
  });
}

async function findListPriceDifferences(db, quote, lines) {
  const priceItems = await db.getAll(
    `SELECT id, unit, unitPrice, currency FROM priceItems
     WHERE id IN (SELECT priceItemId FROM quoteLines WHERE quoteId = ?) AND active`,
    [quote.id],
  );
  return findPriceDifferences(lines, priceItems, quote.currency);
}

/** Returns `[{ line, listPrice }]` for the quote's lines whose active price item now has another price. */
export async function listPriceDifferences(db, id) {
  return findListPriceDifferences(db, await requireQuote(db, id), await listQuoteLines(db, id));
}

async function listLinesToCopy(tx, quote, shouldUseListPrices) {
  const lines = await listQuoteLines(tx, quote.id);
  if (!shouldUseListPrices) return lines;
  const differences = await findListPriceDifferences(tx, quote, lines);
  const listPrices = new Map(differences.map(({ line, listPrice }) => [line.id, listPrice]));
  return lines.map((line) => ({ ...line, unitPrice: listPrices.get(line.id) ?? line.unitPrice }));
}

/**
 * Supersedes a sent, approved or lost quote with a draft copy, and returns the draft's id.
 *
 * @param options `acceptedLineIds` are optional lines of the quote that count in the new revision
 */
export function createRevision(db, id, { acceptedLineIds = [], shouldUseListPrices = false } = {}) {
  return db.runInTransaction(async (tx) => {
    const quote = await requireQuote(tx, id);
    if (!canReviseQuote(quote)) throw new AppError("quoteErrors.notRevisable");
    await updateRow(tx, "quotes", id, { superseded: true });
    const revisionId = await insertDraft(tx, {
      ...pickFields(quote, [...QUOTE_OPTION_FIELDS, "currency", "number", "rootId", "customerId", "jobId"]),
      revision: quote.revision + 1,
    });
    const lines = await listLinesToCopy(tx, quote, shouldUseListPrices);
    await insertQuoteLines(
      tx,
      revisionId,
      lines.map((line) => (acceptedLineIds.includes(line.id) ? { ...line, isOptional: false } : line)),
    );
    await copyQuotePhotos(tx, id, revisionId);
    return revisionId;
  });
}

/** Copies any quote to a draft with a new number, and returns its id. Measurements and photos stay with their job. */
export function duplicateQuote(db, id, { customerId, jobId = null, shouldUseListPrices = false }) {
  return db.runInTransaction(async (tx) => {
    const quote = await requireQuote(tx, id);
    const isSameJob = jobId !== null && jobId === quote.jobId;
    const duplicateId = await insertDraft(tx, {
      ...pickFields(quote, [...QUOTE_OPTION_FIELDS, "currency"]),
      customerId,
      jobId,
    });
    const lines = await listLinesToCopy(tx, quote, shouldUseListPrices);
    const clearedFields = isSameJob ? {} : { measurementId: null, measurementSource: null };
    await insertQuoteLines(
      tx,
      duplicateId,
      lines.map((line) => ({ ...line, lineageId: null, ...clearedFields })),
    );
    if (isSameJob) await copyQuotePhotos(tx, id, duplicateId);
    return duplicateId;
  });
}

/**
 * Deletes a draft with its lines and, unless `shouldKeepJob`, an implicit job that it leaves empty.
 * Returns the id of the previous revision, which is current again, or null.
 */
export function deleteDraft(db, id, { shouldKeepJob = false } = {}) {
  return db.runInTransaction(async (tx) => {
    const draft = await requireDraft(tx, id);
    await tx.run("DELETE FROM quotes WHERE id = ?", [id]);
    if (!shouldKeepJob) await deleteEmptyImplicitJob(tx, draft.jobId);
    const previousRevision = await tx.getFirst("SELECT id FROM quotes WHERE number = ? AND revision = ?", [
      draft.number,
      draft.revision - 1,
    ]);
    if (!previousRevision) return null;
    await updateRow(tx, "quotes", previousRevision.id, { superseded: false });
    return previousRevision.id;
  });
}

/** Returns every revision of the quote `id`, itself included, oldest first. */
export async function listRevisions(db, id) {
  const rows = await db.getAll(
    "SELECT * FROM quotes WHERE number = (SELECT number FROM quotes WHERE id = ?) ORDER BY revision",
    [id],
  );
  return rows.map(decodeQuote);
}
