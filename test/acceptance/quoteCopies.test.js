import { screen } from "@testing-library/react-native";
import { setItemPrice } from "../../src/db/priceItems";
import { createRevision, markQuoteSent } from "../../src/db/quoteLifecycle";
import { addQuoteLines, deleteQuoteLine, listQuoteLines, updateQuoteLine } from "../../src/db/quoteLines";
import { updateDraft } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";
import { openQuote } from "../support/quoteEditor";
import { createSentFixture, EMPTY_SNAPSHOT, FITTING_LINE, GLASS_LINE } from "../support/quoteFixtures";
import { chooseMenuItem, doubleTap, fillIn, tap } from "../support/user";

let app;
let priceItemId;
let quoteId;

// The quote's total is 12 000.00: glass 9 900 and fitting 2 100.
beforeEach(async () => {
  app = await createTestApp();
  priceItemId = await createTestItem(app.db, { name: "Glass panel", unitPrice: "1000" });
  quoteId = await createSentFixture(app, { lines: [{ ...GLASS_LINE, priceItemId }, FITTING_LINE] });
});

const countQuotes = async () => (await app.db.getAll("SELECT id FROM quotes")).length;

async function startDuplicate() {
  await openQuote(app, quoteId);
  await chooseMenuItem("Duplicate");
  await fillIn("Customer name", "Hill School");
}

test("quote option duplicate: another customer gets a draft with the same lines under a new number", async () => {
  await startDuplicate();

  await tap("Add customer");

  expect(screen.getByRole("heading", { name: "Q-2026-0002" })).toBeOnTheScreen();
  expect(screen.getByText("Hill School")).toBeOnTheScreen();
  expect(screen.getByText("Draft")).toBeOnTheScreen();
  expect(screen.getByLabelText("Total: ₺12,000.00")).toBeOnTheScreen();
});

test("quote option duplicate: a double tap creates one copy", async () => {
  await startDuplicate();

  await doubleTap("Add customer");

  expect(await countQuotes()).toBe(2);
});

describe("after the list price has risen", () => {
  beforeEach(() => setItemPrice(app.db, priceItemId, "1100", "TRY"));

  test("quote option duplicate: the current list price is offered and can be used", async () => {
    await startDuplicate();
    await tap("Add customer");
    expect(screen.getByText("1,000.00 → 1,100.00")).toBeOnTheScreen();

    await tap("Use current prices");

    expect(screen.getByLabelText("Total: ₺12,990.00")).toBeOnTheScreen();
  });

  test("quote option duplicate: cancelling the offer keeps the typed customer", async () => {
    await startDuplicate();
    await tap("Add customer");

    await tap("Cancel");

    expect(screen.getByLabelText("Customer name")).toHaveDisplayValue("Hill School");
  });

  test.each([
    ["Use current prices", "Total: ₺12,990.00"],
    ["Keep quoted prices", "Total: ₺12,000.00"],
  ])("a revision with %s shows %s", async (choice, totalLabel) => {
    await openQuote(app, quoteId);
    await tap("New revision");

    await tap(choice);

    expect(screen.getByRole("heading", { name: "Q-2026-0001/R2" })).toBeOnTheScreen();
    expect(screen.getByLabelText(totalLabel)).toBeOnTheScreen();
  });

  test("cancelling the offer creates no revision", async () => {
    await openQuote(app, quoteId);
    await tap("New revision");

    await tap("Cancel");

    expect(await countQuotes()).toBe(1);
  });
});

describe("with a second revision", () => {
  let revisionId;
  let glassLine;
  let fittingLine;

  beforeEach(async () => {
    revisionId = await createRevision(app.db, quoteId);
    [glassLine, fittingLine] = await listQuoteLines(app.db, revisionId);
  });

  async function openComparison(id = revisionId) {
    await openQuote(app, id);
    await chooseMenuItem("See what changed");
  }

  test("quote option revision comparison: lists added, removed and changed lines, and the difference", async () => {
    await updateQuoteLine(app.db, glassLine.id, { quantity: "10" });
    await deleteQuoteLine(app.db, fittingLine.id);
    await addQuoteLines(app.db, revisionId, [{ description: "Rail", quantity: "5", unit: "m", unitPrice: "420" }]);

    await openComparison();

    expect(screen.root).toHaveTextContent(/Added\W*Rail2,100\.005\.000 m × 420\.00/);
    expect(screen.root).toHaveTextContent(/Removed\W*Fitting2,100\.006 hours × 350\.00/);
    expect(screen.root).toHaveTextContent(/Changed\W*Glass panel11,000\.00Quantity: 9\.000 m² → 10\.000 m²/);
    expect(screen.getByText("+₺1,100.00")).toBeOnTheScreen();
  });

  test("quote option revision comparison: a new discount explains a lower total", async () => {
    await updateDraft(app.db, revisionId, { discountValue: "5" });

    await openComparison();

    expect(screen.getByText("0% → 5%")).toBeOnTheScreen();
    expect(screen.getByText("−₺600.00")).toBeOnTheScreen();
  });

  test("quote option revision comparison: an earlier pair can be chosen", async () => {
    await updateDraft(app.db, revisionId, { deliveryAmount: "500" });
    await markQuoteSent(app.db, revisionId, EMPTY_SNAPSHOT);
    await openComparison(await createRevision(app.db, revisionId));
    expect(screen.getByText("Nothing has changed")).toBeOnTheScreen();

    await tap("R1 → R2");

    expect(screen.getByText("+₺500.00")).toBeOnTheScreen();
  });

  test("quote option revision comparison: an unpriced line leaves the difference unknown", async () => {
    await updateQuoteLine(app.db, glassLine.id, { unitPrice: null });

    await openComparison();

    expect(screen.getByText("Not known yet")).toBeOnTheScreen();
  });
});
