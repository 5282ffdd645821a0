import { loadQuoteSource } from "../../src/actions/quoteDocument";
import { markSourceSent } from "../../src/actions/sendQuote";

/** Locks a draft as it prints now, without the dialogs that the app shows in between. */
export async function markSent(app, quoteId) {
  await markSourceSent(app, await loadQuoteSource(app, quoteId));
}
