import { resolveCustomerId } from "../db/customers";
import { createJob } from "../db/jobs";
import { createDraft } from "../db/quotes";

/**
 * Creates a draft on a new, untitled job, and the customer if need be. Returns the draft's id.
 *
 * @param selection `{ customerId }` or `{ newCustomer: { name, phone } }`
 */
export function startQuote({ db }, selection) {
  return db.runInTransaction(async (tx) => {
    const customerId = await resolveCustomerId(tx, selection);
    return createDraft(tx, { customerId, jobId: await createJob(tx, { customerId }) });
  });
}
