import { screen } from "@testing-library/react-native";
import * as quoteTotals from "../../src/domain/quoteTotals";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture } from "../support/quoteFixtures";
import { openRoute, renderApp } from "../support/renderApp";
import { tap } from "../support/user";

async function crashQuoteEditor() {
  const app = await createTestApp();
  const quoteId = await createDraftFixture(app);
  await renderApp(app);
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(quoteTotals, "calculateTotalsFromSubtotal").mockImplementation(() => {
    throw new Error("injected failure");
  });
  await openRoute("QuoteEditor", { quoteId });
}

afterEach(() => jest.restoreAllMocks());

test("an unexpected error shows the recovery screen", async () => {
  await crashQuoteEditor();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

test("the recovery screen returns to Home with the saved data", async () => {
  await crashQuoteEditor();
  await tap("Restart Tapeline");
  expect(screen.getByText("Harbour Café")).toBeOnTheScreen();
});
