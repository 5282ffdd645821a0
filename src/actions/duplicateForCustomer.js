import { resolveCustomerId } from "../db/customers";
import { createJob } from "../db/jobs";
import { duplicateQuote } from "../db/quoteLifecycle";
import { requireQuote } from "../db/quotes";

/**
 * Duplicates a quote and returns the new draft's id. For the same customer it is another offer on the same job; any
 * other customer gets a new, untitled job.
 *
 * @param selection `{ customerId }` or `{ newCustomer: { name, phone } }`
 */
export function duplicateForCustomer({ db }, quoteId, selection, { shouldUseListPrices = false } = {}) {
  return db.runInTransaction(async (tx) => {
    const quote = await requireQuote(tx, quoteId);
    const customerId = await resolveCustomerId(tx, selection);
    const isSameJob = customerId === quote.customerId && quote.jobId !== null;
    const jobId = isSameJob ? quote.jobId : await createJob(tx, { customerId });
    return duplicateQuote(tx, quoteId, { customerId, jobId, shouldUseListPrices });
  });
}
