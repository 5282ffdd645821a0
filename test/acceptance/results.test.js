import { screen } from "@testing-library/react-native";
import { closeQuote, createRevision, markQuoteSent } from "../../src/db/quoteLifecycle";
import { updateDraft } from "../../src/db/quotes";
import { updateSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";
import { createSentFixture, EMPTY_SNAPSHOT } from "../support/quoteFixtures";
import { renderApp } from "../support/renderApp";
import { tap } from "../support/user";

let app;

beforeEach(async () => {
  app = await createTestApp({ settings: { currency: "GBP" } });
});

async function sendQuote(unitPrice, closingStatus) {
  const lines = [{ description: "Glass", quantity: "1", unit: "set", unitPrice }];
  const quoteId = await createSentFixture(app, { lines });
  if (closingStatus) await closeQuote(app.db, quoteId, closingStatus);
  return quoteId;
}

async function openResults() {
  await renderApp(app);
  await tap("Results");
}

test("shows the value sent, approved and lost", async () => {
  await sendQuote("1000", "approved");
  await sendQuote("200", "lost");
  await sendQuote("30");

  await openResults();

  expect(screen.root).toHaveTextContent(/Value of 3 quotes sent£1,230\.00/);
  expect(screen.root).toHaveTextContent(/Approved \(1\)£1,000\.00Lost \(1\)£200\.00No answer \(1\)£30\.00/);
});

test("shows the win rate of the answered quotes", async () => {
  for (const closingStatus of ["approved", "approved", "approved", "lost", undefined])
    await sendQuote("1", closingStatus);

  await openResults();

  expect(screen.getByText("75%")).toBeOnTheScreen();
  expect(screen.getByText("3 of 4 answered quotes approved")).toBeOnTheScreen();
});

test("a revised quote counts once, with its latest total", async () => {
  const revisionId = await createRevision(app.db, await sendQuote("1000", "lost"));
  await updateDraft(app.db, revisionId, { discountValue: "10" });
  await markQuoteSent(app.db, revisionId, EMPTY_SNAPSHOT);

  await openResults();

  expect(screen.root).toHaveTextContent(/Value of 1 quote sent£900\.00/);
});

test("each currency has its own figures", async () => {
  await sendQuote("1000");
  await sendQuote("200");
  await updateSettings(app.db, { currency: "EUR" });
  await sendQuote("50");
  await openResults();
  expect(screen.root).toHaveTextContent(/Value of 2 quotes sent£1,200\.00/);

  await tap("EUR");

  expect(screen.root).toHaveTextContent(/Value of 1 quote sent€50\.00/);
});

test("a quote from ten months ago is in the longer period only", async () => {
  app.services.clock.setNow(new Date(2025, 4, 20));
  await sendQuote("1000");
  app.services.clock.setNow(new Date(2026, 2, 15));
  await openResults();
  expect(screen.getByText("No quotes sent in this period")).toBeOnTheScreen();

  await tap("Last 12 months");

  expect(screen.getByText("May 2025")).toBeOnTheScreen();
});
