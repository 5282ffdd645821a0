import { createMenuSteps } from "../support/steps";

// Each `prepare` function is serialised and runs in the browser, so it shares nothing with this file.

async function addLargeExpiredQuotes({ app, ids, load }) {
  for (const [index, unitPrice] of ["1234567890", "48600", "920", "15000"].entries()) {
    const customerId = index === 0 ? ids.customers.longName : ids.customers.office;
    const quoteId = await load("actions/startQuote").startQuote(app, { customerId });
    const line = { description: "Glass", quantity: "1", unit: "set", unitPrice };
    await load("db/quoteLines").addQuoteLines(app.db, quoteId, [line]);
    await load("db/quotes").updateDraft(app.db, quoteId, { validUntil: `2026-03-${14 - index}` });
    await load("sampleData/markSent").markSent(app, quoteId);
  }
}

async function addEuroQuote({ app, ids, load }) {
  await load("db/settings").updateSettings(app.db, { currency: "EUR" });
  const quoteId = await load("actions/startQuote").startQuote(app, { customerId: ids.customers.main });
  const line = { description: "Glass", quantity: "1", unit: "set", unitPrice: "1234567890" };
  await load("db/quoteLines").addQuoteLines(app.db, quoteId, [line]);
  await load("sampleData/markSent").markSent(app, quoteId);
}

async function addThirdRevision({ app: { db }, ids, load }) {
  const { deleteQuoteLine, listQuoteLines, updateQuoteLine, addQuoteLines } = load("db/quoteLines");
  const revisionId = await load("db/quoteLifecycle").createRevision(db, ids.quotes.revised);
  const [firstLine, secondLine, thirdLine] = await listQuoteLines(db, revisionId);
  await updateQuoteLine(db, firstLine.id, { quantity: "21.5", wastePct: "12" });
  await deleteQuoteLine(db, secondLine.id);
  await addQuoteLines(db, revisionId, [{ ...thirdLine, quantity: "4", isOptional: true }]);
  await load("db/quotes").updateDraft(db, revisionId, { discountValue: "8", depositValue: "30" });
  return { revisionId };
}

async function addUnchangedRevision({ app: { db }, ids, load }) {
  const { validUntil } = await load("db/quotes").getQuote(db, ids.quotes.sent);
  const revisionId = await load("db/quoteLifecycle").createRevision(db, ids.quotes.sent);
  await load("db/quotes").updateDraft(db, revisionId, { validUntil });
  return { revisionId };
}

async function raiseListPrices({ app: { db }, ids, load }) {
  const { currency } = await load("db/settings").getSettings(db);
  for (const line of await load("db/quoteLines").listQuoteLines(db, ids.quotes.sent)) {
    const unitPrice = String(Math.round(line.unitPrice * 1.1));
    if (line.priceItemId) await load("db/priceItems").setItemPrice(db, line.priceItemId, unitPrice, currency);
  }
}

const QUOTE_READS = "quotes";
const getComparisonRoute = (ids) => ["RevisionComparison", { quoteId: ids.revisionId }];

/** Describes a scene that chooses the item with the translation key `key` from the menu of a sample quote. */
function createMenuScene(name, quoteKey, key) {
  return {
    name,
    route: (ids) => ["QuoteEditor", { quoteId: ids.quotes[quoteKey] }],
    steps: createMenuSteps(key),
  };
}

export const scenes = [
  { name: "home" },
  { name: "homeEmpty", data: "setup" },
  { name: "homeLoading", faults: { readFault: "stall", readMatch: QUOTE_READS } },
  { name: "homeError", faults: { readFault: "fail", readMatch: QUOTE_READS } },
  { name: "homeManyExpired", prepare: addLargeExpiredQuotes, height: 1500, hasLargeTextCheck: true },
  {
    name: "followUpWithoutWhatsApp",
    options: { whatsApp: "missing" },
    steps: ({ press, t }) => press(t("followUp.action")),
  },
  { name: "newQuote", steps: ({ press, t }) => press(t("quotes.new")) },
  { name: "list", route: "Quotes", hasLargeTextCheck: true },
  { name: "listLoading", route: "Quotes", faults: { readFault: "stall", readMatch: QUOTE_READS } },
  { name: "listFiltered", route: () => ["Quotes", { status: "expired" }] },
  { name: "listEmpty", data: "setup", route: "Quotes" },
  { name: "listEmptyFilter", data: "setup", route: () => ["Quotes", { status: "sent" }] },
  {
    name: "listNoResults",
    route: () => ["Quotes", { status: "draft" }],
    steps: ({ fill, t }) => fill(t("quotes.searchLabel"), "34abc"),
  },
  { name: "listError", route: "Quotes", faults: { readFault: "fail", readMatch: QUOTE_READS } },
  { name: "results", route: "Results", height: 1400 },
  { name: "resultsYear", route: "Results", steps: ({ press, t }) => press(t("results.lastMonths", { total: 12 })) },
  {
    name: "resultsCurrencies",
    prepare: addEuroQuote,
    route: "Results",
    steps: ({ press }) => press("EUR"),
    hasLargeTextCheck: true,
  },
  { name: "resultsEmpty", data: "setup", route: "Results" },
  { name: "resultsError", route: "Results", faults: { readFault: "fail", readMatch: QUOTE_READS } },
  { name: "comparison", prepare: addThirdRevision, route: getComparisonRoute, height: 1100, hasLargeTextCheck: true },
  { name: "comparisonUnchanged", prepare: addUnchangedRevision, route: getComparisonRoute },
  {
    name: "comparisonError",
    route: (ids) => ["RevisionComparison", { quoteId: ids.quotes.revised }],
    faults: { readFault: "fail", readMatch: "FROM quoteLines" },
  },
  createMenuScene("markApproved", "sent", "lifecycle.approve"),
  createMenuScene("markLost", "sent", "lifecycle.markLost"),
  createMenuScene("deleteDraft", "draft", "lifecycle.delete"),
  createMenuScene("duplicate", "sent", "quoteEditor.duplicate"),
  createMenuScene("revisions", "revised", "revisions.title"),
  {
    ...createMenuScene("listPrices", "sent", "quoteEditor.newRevision"),
    prepare: raiseListPrices,
    hasLargeTextCheck: true,
  },
];
