import { resolveCustomerId } from "./customers";
import { countJobRecords, createJob, getJob } from "./jobs";
import { listQuoteMeasurements } from "./measurements";
import { getPriceItem, setItemPrice } from "./priceItems";
import { addQuoteLines, listQuoteLines, updateQuoteLine } from "./quoteLines";
import { listQuotePhotos } from "./quotePhotos";
import { getQuote, updateDraft } from "./quotes";

/** Returns all that the quote editor shows, or null if the quote does not exist. */
export async function getQuoteDetails(db, quoteId) {
  const quote = await getQuote(db, quoteId);
  if (!quote) return null;
  const [lines, measurements, photos, job, jobCounts] = await Promise.all([
    listQuoteLines(db, quoteId),
    listQuoteMeasurements(db, quoteId),
    listQuotePhotos(db, quoteId),
    getJob(db, quote.jobId),
    countJobRecords(db, quote.jobId),
  ]);
  return { quote, lines, measurements, job: job && { ...job, ...jobCounts }, chosenPhotoCount: photos.length };
}

/** An empty price never erases the item's, and a price for another unit is not the item's price. */
async function copyPriceToList(tx, line, currency) {
  const priceItem = await getPriceItem(tx, line.priceItemId);
  if (line.unitPrice !== null && priceItem?.unit === line.unit)
    await setItemPrice(tx, priceItem.id, line.unitPrice, currency);
}

/** Adds a line and, if `shouldUpdateList`, saves its price to its price item. */
export function addEditedLine(db, quoteId, line, { shouldUpdateList }) {
  return db.runInTransaction(async (tx) => {
    await addQuoteLines(tx, quoteId, [line]);
    if (shouldUpdateList) await copyPriceToList(tx, line, (await getQuote(tx, quoteId)).currency);
  });
}

/** Updates a line and, if `shouldUpdateList`, saves its price to its price item. Returns the stored `{ line, quote }`. */
export function saveLineEdit(db, lineId, changes, { shouldUpdateList = false } = {}) {
  return db.runInTransaction(async (tx) => {
    const line = await updateQuoteLine(tx, lineId, changes);
    const quote = await getQuote(tx, line.quoteId);
    if (shouldUpdateList) await copyPriceToList(tx, line, quote.currency);
    return { line, quote };
  });
}

/** Gives a draft to the customer in `selection` (see resolveCustomerId), under a new untitled job. */
export function moveDraftToCustomer(db, quoteId, selection) {
  return db.runInTransaction(async (tx) => {
    const customerId = await resolveCustomerId(tx, selection);
    if (customerId === (await getQuote(tx, quoteId)).customerId) return;
    await updateDraft(tx, quoteId, { jobId: await createJob(tx, { customerId }) });
  });
}
