import fc from "fast-check";
import { duplicateForCustomer } from "../../src/actions/duplicateForCustomer";
import { closeQuote, createRevision, deleteDraft, markQuoteSent } from "../../src/db/quoteLifecycle";
import {
  addQuoteLines,
  deleteQuoteLine,
  listQuoteLines,
  reorderQuoteLines,
  updateQuoteLine,
} from "../../src/db/quoteLines";
import { updateDraft } from "../../src/db/quotes";
import { getQuoteSnapshot } from "../../src/db/quoteSnapshots";
import { AppError } from "../../src/domain/appError";
import { calculateQuoteTotals } from "../../src/domain/quoteTotals";
import { createTestApp } from "../support/createTestApp";
import { createDecimalArbitrary } from "../support/decimalArbitraries";
import { createDraftFixture, createSentFixture, EMPTY_SNAPSHOT, FITTING_LINE } from "../support/quoteFixtures";

const OPERATIONS = {
  create: ({ app }) => createDraftFixture(app),
  send: ({ app, quote }) => markQuoteSent(app.db, quote.id, EMPTY_SNAPSHOT),
  approve: ({ app, quote }) => closeQuote(app.db, quote.id, "approved"),
  markLost: ({ app, quote }) => closeQuote(app.db, quote.id, "lost"),
  revise: ({ app, quote, lineIds }) => createRevision(app.db, quote.id, { acceptedLineIds: lineIds }),
  duplicate: ({ app, quote }) => duplicateForCustomer(app, quote.id, { customerId: quote.customerId }),
  delete: ({ app, quote }) => deleteDraft(app.db, quote.id),
  setDiscount: ({ app, quote, value }) => updateDraft(app.db, quote.id, { discountValue: value }),
  addLine: ({ app, quote, value }) => addQuoteLines(app.db, quote.id, [{ ...FITTING_LINE, quantity: value }]),
  setPrice: ({ app, lineIds, value }) => updateQuoteLine(app.db, lineIds[0], { unitPrice: value }),
  clearPrice: ({ app, lineIds }) => updateQuoteLine(app.db, lineIds[0], { unitPrice: null }),
  makeOptional: ({ app, lineIds }) => updateQuoteLine(app.db, lineIds[0], { isOptional: true }),
  deleteLine: ({ app, lineIds }) => deleteQuoteLine(app.db, lineIds[0]),
  reverseLines: ({ app, quote, lineIds }) => reorderQuoteLines(app.db, quote.id, [...lineIds].reverse()),
};

const stepArbitrary = fc.record({
  // Sending and revising are weighted, so that sequences reach third and fourth revisions.
  operation: fc.oneof(fc.constantFrom(...Object.keys(OPERATIONS)), fc.constantFrom("send", "revise")),
  quoteIndex: fc.nat(3),
  value: createDecimalArbitrary(100, 3),
});

async function readQuotes(db) {
  const rows = await db.getAll("SELECT * FROM quotes ORDER BY rowid DESC");
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      lines: await listQuoteLines(db, row.id),
      snapshot: await getQuoteSnapshot(db, row.id),
    })),
  );
}

/** Applies a step whatever the quote's state. A refusal must be an AppError, never a raw SQLite error. */
async function applyStep(app, quotes, { operation, quoteIndex, value }) {
  const quote = quotes[quoteIndex % quotes.length];
  try {
    await OPERATIONS[operation]({ app, quote, value, lineIds: quote.lines.map((line) => line.id) });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
}

function assertAfterEveryStep(checkInvariant) {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }), async (steps) => {
    const app = await createTestApp();
    await createSentFixture(app);
    let quotes = await readQuotes(app.db);
    for (const step of steps) {
      const previousQuotes = quotes;
      await applyStep(app, quotes, step);
      quotes = await readQuotes(app.db);
      checkInvariant(quotes, previousQuotes);
    }
    await app.db.close();
  });
  return fc.assert(property, { seed: 3, numRuns: 25 });
}

test("each number has exactly one current revision, its latest", () =>
  assertAfterEveryStep((quotes) => {
    for (const number of new Set(quotes.map((quote) => quote.number))) {
      const revisions = quotes.filter((quote) => quote.number === number);
      const currentRevisions = revisions.filter((quote) => !quote.superseded);
      expect(currentRevisions.map((quote) => quote.revision)).toEqual([revisions.length]);
    }
  }));

test("the contents of a non-draft quote never change", () => {
  const getContents = ({ status, superseded, closedAt, updatedAt, ...contents }) => contents;

  return assertAfterEveryStep((quotes, previousQuotes) => {
    for (const lockedQuote of previousQuotes.filter((quote) => quote.status !== "draft")) {
      expect(getContents(quotes.find((quote) => quote.id === lockedQuote.id))).toEqual(getContents(lockedQuote));
    }
  });
});

test("the stored total equals the total calculated from the lines", () =>
  assertAfterEveryStep((quotes) => {
    for (const quote of quotes) {
      const { totalAmount, isComplete } = calculateQuoteTotals(quote);
      expect(quote.totalAmount).toBe(isComplete ? totalAmount.toFixed() : null);
    }
  }));
