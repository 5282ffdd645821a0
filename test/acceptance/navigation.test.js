import { act, screen } from "@testing-library/react-native";
import { createCustomer } from "../../src/db/customers";
import { createMeasurement } from "../../src/db/measurements";
import { createRevision } from "../../src/db/quoteLifecycle";
import { getQuote } from "../../src/db/quotes";
import { navigationRef } from "../../src/navigation/navigationRef";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";
import { openDraft, openQuote } from "../support/quoteEditor";
import { createDraftFixture, createSentFixture } from "../support/quoteFixtures";
import { openRoute, renderApp } from "../support/renderApp";
import { chooseMenuItem, tap, waitUntilIdle } from "../support/user";

const listRouteNames = () => navigationRef.getRootState().routes.map((route) => route.name);

async function chooseCustomerMenuItem(label) {
  await tap("Harbour Café");
  await tap(label);
}

test.each(["Open job", "Open customer"])("%s and then the same quote returns to the open editor", async (label) => {
  await openDraft();
  await chooseCustomerMenuItem(label);
  await tap("Q-2026-0001");
  expect(listRouteNames()).toEqual(["Home", "QuoteEditor"]);
});

test("Open job returns to the job that the quote was opened from", async () => {
  const app = await createTestApp();
  const { jobId } = await getQuote(app.db, await createDraftFixture(app));
  await renderApp(app);
  await openRoute("Job", { jobId });
  await tap("Q-2026-0001");
  await chooseCustomerMenuItem("Open job");
  expect(listRouteNames()).toEqual(["Home", "Job"]);
});

test("a job's customer does not replace another customer's open card", async () => {
  const app = await createTestApp();
  const { jobId } = await getQuote(app.db, await createDraftFixture(app));
  const customerId = await createCustomer(app.db, { name: "Hill School" });
  await renderApp(app);
  await openRoute("Customer", { customerId });
  await openRoute("Job", { jobId });
  await tap("Harbour Café");
  expect(listRouteNames()).toEqual(["Home", "Customer", "Job", "Customer"]);
});

test("adding one of the job's measurements returns to the open draft", async () => {
  const app = await createTestApp();
  const quoteId = await createDraftFixture(app, { lines: [] });
  const { jobId } = await getQuote(app.db, quoteId);
  await createMeasurement(app.db, { jobId, label: "Front", shape: "rectangle", dimensions: { a: "120", b: "250" } });
  await createTestItem(app.db, { name: "Glass panel", unitPrice: "1000" });
  await openQuote(app, quoteId);
  await chooseCustomerMenuItem("Open job");
  await tap(/^Front/);
  await tap("Add to quote");
  await tap("Glass panel");
  expect(listRouteNames()).toEqual(["Home", "QuoteEditor"]);
});

test("choosing a revision that is open lower in the stack returns to it", async () => {
  const app = await createTestApp();
  const quoteId = await createSentFixture(app);
  await createRevision(app.db, quoteId);
  await openQuote(app, quoteId);
  await chooseCustomerMenuItem("Open job");
  await tap("Q-2026-0001/R2");
  await chooseMenuItem("Revisions");
  await tap("Revision 1");
  expect(listRouteNames()).toEqual(["Home", "QuoteEditor"]);
});

test("a notification for the open quote does not open it twice", async () => {
  const app = await createTestApp();
  const { quoteId } = await openQuote(app, await createSentFixture(app));
  await act(async () => app.services.notifications.simulateTap(quoteId));
  await waitUntilIdle();
  expect(listRouteNames()).toEqual(["Home", "QuoteEditor"]);
});

test("deleting a draft returns to its empty, untitled job if that is open", async () => {
  const app = await createTestApp();
  const { jobId } = await getQuote(app.db, await createDraftFixture(app));
  await renderApp(app);
  await openRoute("Job", { jobId });
  await tap("Q-2026-0001");
  await chooseMenuItem("Delete draft");
  await tap("Delete draft");
  expect(screen.getByText("No quotes yet")).toBeOnTheScreen();
});
