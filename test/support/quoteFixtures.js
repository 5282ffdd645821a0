import { startQuote } from "../../src/actions/startQuote";
import { markQuoteSent } from "../../src/db/quoteLifecycle";
import { addQuoteLines } from "../../src/db/quoteLines";
import { updateDraft } from "../../src/db/quotes";

export const GLASS_LINE = { description: "Glass panel", quantity: "9", unit: "m2", unitPrice: "1000", wastePct: "10" };
export const FITTING_LINE = { description: "Fitting", quantity: "6", unit: "hour", unitPrice: "350" };

export const EMPTY_SNAPSHOT = {
  company: { name: "Example Glass", phone: "", address: "", email: "", taxNumber: "", bankDetails: "", logoPath: null },
  customer: { name: "Harbour Café", phone: "", address: "" },
  job: null,
  language: "en",
  locale: "en-GB",
  issueDate: "2026-03-15",
  photos: [],
};

/** Creates a draft and returns its id. Without `customerId` a customer is created. `changes` go to updateDraft. */
export async function createDraftFixture(app, options = {}) {
  const { customerId, customerName = "Harbour Café", phone = "", lines = [GLASS_LINE], ...changes } = options;
  const quoteId = await startQuote(app, customerId ? { customerId } : { newCustomer: { name: customerName, phone } });
  await addQuoteLines(app.db, quoteId, lines);
  await updateDraft(app.db, quoteId, changes);
  return quoteId;
}

export async function createSentFixture(app, options) {
  const quoteId = await createDraftFixture(app, options);
  await markQuoteSent(app.db, quoteId, EMPTY_SNAPSHOT);
  return quoteId;
}
