import { createTestApp } from "./createTestApp";
import { createDraftFixture } from "./quoteFixtures";
import { openRoute, renderApp } from "./renderApp";

/** With GLASS_LINE, these give the net 11,786.00 and the total 14,143.20. */
export const SAMPLE_PRICING = { marginPct: "20", discountValue: "5", deliveryAmount: "500", vatPct: "20" };

/** Starts the app on `app` in the editor of `quoteId`. Returns what renderApp does, with `quoteId`. */
export async function openQuote(app, quoteId) {
  const renderedApp = await renderApp(app);
  await openRoute("QuoteEditor", { quoteId });
  return { ...renderedApp, quoteId };
}

/** Starts the app in the editor of a new draft. `options` go to createDraftFixture. */
export async function openDraft(options) {
  const app = await createTestApp();
  return openQuote(app, await createDraftFixture(app, options));
}
