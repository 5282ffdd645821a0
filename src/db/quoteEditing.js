import { resolveCustomerId } from "./customers";
import { countJobRecords, createJob, deleteEmptyImplicitJob, getJob, moveImplicitJob } from "./jobs";
import { listQuoteMeasurements } from "./measurements";
import { getPriceItem, setItemPrice } from "./priceItems";
import { addQuoteLines, listQuoteLines, updateQuoteLine } from "./quoteLines";
import { listQuotePhotos } from "./quotePhotos";
import { getQuote, requireDraft, updateDraft } from "./quotes";
import { getQuoteSnapshot } from "./quoteSnapshots";

/** Returns all that the quote editor shows, or null. A locked quote's customer and job are named as they were sent. */
export async function getQuoteDetails(db, quoteId) {
  const quote = await getQuote(db, quoteId);
  if (!quote) return null;
  const [lines, measurements, photos, job, jobCounts, snapshot] = await Promise.all([
    listQuoteLines(db, quoteId),
    listQuoteMeasurements(db, quoteId),
    listQuotePhotos(db, quoteId),
    getJob(db, quote.jobId),
    countJobRecords(db, quote.jobId),
    quote.status === "draft" ? null : getQuoteSnapshot(db, quoteId),
  ]);
  return {
    quote: { ...quote, customerName: snapshot?.customer.name ?? quote.customerName },
    lines,
    measurements,
    job: job && { ...job, ...jobCounts, ...snapshot?.job },
    chosenPhotoCount: photos.length,
  };
}

/** An empty price never erases the item's, and a price for another unit is not the item's price. */
async function copyPriceToList(tx, line, currency) {
  const priceItem = await getPriceItem(tx, line.priceItemId);
  if (line.unitPrice !== null && priceItem?.unit === line.unit) {
    await setItemPrice(tx, priceItem.id, line.unitPrice, currency);
  }
}

/** Adds a line and, if `shouldUpdateList`, saves its price to its price item. */
export function addEditedLine(db, quoteId, line, { shouldUpdateList }) {
  return db.runInTransaction(async (tx) => {
    await addQuoteLines(tx, quoteId, [line]);
    if (shouldUpdateList) await copyPriceToList(tx, line, (await getQuote(tx, quoteId)).currency);
  });
}

/**
 * Updates a line and, if `shouldUpdateList`, saves its price to its price item.
 * Returns the stored `{ line, quote }`.
 */
export function saveLineEdit(db, lineId, changes, { shouldUpdateList = false } = {}) {
  return db.runInTransaction(async (tx) => {
    const line = await updateQuoteLine(tx, lineId, changes);
    const quote = await getQuote(tx, line.quoteId);
    if (shouldUpdateList) await copyPriceToList(tx, line, quote.currency);
    return { line, quote };
  });
}

/**
 * Gives a draft to the customer in `selection` (see resolveCustomerId). Its implicit job goes with it, so that it keeps
 * its measurements and photos. Any other job stays with its customer, and the draft gets a new one.
 */
export function moveDraftToCustomer(db, quoteId, selection) {
  return db.runInTransaction(async (tx) => {
    const customerId = await resolveCustomerId(tx, selection);
    const draft = await requireDraft(tx, quoteId);
    if (customerId === draft.customerId) return;
    const isJobMoved = await moveImplicitJob(tx, draft.jobId, { quoteId, customerId });
    await updateDraft(tx, quoteId, { jobId: isJobMoved ? draft.jobId : await createJob(tx, { customerId }) });
  });
}

/** Unless `shouldKeepJob`, an implicit job that the draft leaves empty is deleted. */
export function moveDraftToJob(db, quoteId, jobId, { shouldKeepJob }) {
  return db.runInTransaction(async (tx) => {
    const draft = await requireDraft(tx, quoteId);
    await updateDraft(tx, quoteId, { jobId });
    if (!shouldKeepJob) await deleteEmptyImplicitJob(tx, draft.jobId);
  });
}
