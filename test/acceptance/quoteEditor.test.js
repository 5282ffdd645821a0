import { fireEvent, screen, within } from "@testing-library/react-native";
import { createPriceItem } from "../../src/db/priceItems";
import { listQuoteLines } from "../../src/db/quoteLines";
import { getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { openDraft, openQuote } from "../support/quoteEditor";
import { createDraftFixture, createSentFixture, FITTING_LINE, GLASS_LINE } from "../support/quoteFixtures";
import { getCurrentRoute } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { chooseMenuItem, doubleTap, fillIn, pickDate, selectOption, tap, waitUntilIdle } from "../support/user";

const UNPRICED_LINE = { ...GLASS_LINE, unitPrice: null };

async function listDescriptions({ db, quoteId }) {
  return (await listQuoteLines(db, quoteId)).map((line) => line.description);
}

test("acceptance check 5: margin, discount, delivery and VAT give net 11,786.00 and total 14,143.20", async () => {
  await openDraft();
  await tap(/^Margin/);
  await fillIn("Margin", "20");
  await fillIn("Discount", "5");
  await fillIn("Delivery", "500");
  await fillIn("VAT", "20");
  await tap("Save");

  expect(screen.getByLabelText("Net: 11,786.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("VAT 20%: 2,357.20")).toBeOnTheScreen();
  expect(screen.getByLabelText("Total with VAT: ₺14,143.20")).toBeOnTheScreen();
});

test("acceptance check 6: a line without a price blocks the PDF and is highlighted", async () => {
  await openDraft({ lines: [UNPRICED_LINE] });
  await tap("Preview");

  expect(getCurrentRoute().name).toBe("QuoteEditor");
  expect(screen.getByText("Give every line a price first.")).toBeOnTheScreen();
  expect(within(screen.getByTestId("unpricedLine")).getByText("No price")).toBeOnTheScreen();
});

test("a quote without lines cannot be sent", async () => {
  const { services } = await openDraft({ lines: [] });
  await tap("Send");
  expect(screen.getByText("Add at least one line that counts towards the total.")).toBeOnTheScreen();
  expect(services.sharing.shares).toEqual([]);
});

test("a line without a price blocks Mark as sent", async () => {
  const { db, quoteId } = await openDraft({ lines: [UNPRICED_LINE] });
  await chooseMenuItem("Mark as sent");
  expect((await getQuote(db, quoteId)).status).toBe("draft");
});

describe("lines", () => {
  test("an item from the price list becomes a line with the typed quantity", async () => {
    const app = await createTestApp();
    await createPriceItem(app.db, { name: "Fitting", kind: "labour", unit: "hour", unitPrice: "350", currency: "TRY" });
    await openQuote(app, await createDraftFixture(app, { lines: [] }));
    await tap("Add item");
    await tap("Fitting");
    await fillIn("Quantity", "6");
    await tap("Add line");
    expect(screen.getByLabelText("Total: ₺2,100.00")).toBeOnTheScreen();
  });

  test("a double tap on Add line adds one line", async () => {
    const app = await createTestApp();
    await createPriceItem(app.db, { name: "Fitting", kind: "labour", unit: "hour" });
    const editor = await openQuote(app, await createDraftFixture(app, { lines: [] }));
    await tap("Add item");
    await tap("Fitting");
    await doubleTap("Add line");
    expect(await listDescriptions(editor)).toEqual(["Fitting"]);
  });

  test("every field of a line can be edited", async () => {
    const { db, quoteId } = await openDraft();
    await tap("Glass panel");
    await fillIn("Description", "Rail");
    await fillIn("Quantity", "2,5");
    await selectOption("Unit", "m");
    await fillIn("Unit price", "1.250,50");
    await fillIn("Waste", "");
    await tap("Save");
    expect(await listQuoteLines(db, quoteId)).toMatchObject([
      { description: "Rail", quantity: "2.5", unit: "m", unitPrice: "1250.5", wastePct: "0" },
    ]);
  });

  test("the line's total follows the typing", async () => {
    await openDraft();
    await tap("Glass panel");
    await fillIn("Quantity", "10");
    expect(screen.getByLabelText("Line total: ₺11,000.00")).toBeOnTheScreen();
  });

  test("closing an edited line asks first", async () => {
    await openDraft();
    await tap("Glass panel");
    await fillIn("Quantity", "10");
    await tap("Close");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("a line is removed after a confirmation", async () => {
    const editor = await openDraft({ lines: [GLASS_LINE, FITTING_LINE] });
    await tap("Glass panel");
    await tap("Remove line");
    await tap("Remove line");
    expect(await listDescriptions(editor)).toEqual(["Fitting"]);
  });

  test("Move down reorders without dragging", async () => {
    const editor = await openDraft({ lines: [GLASS_LINE, FITTING_LINE] });
    await tap("Glass panel");
    await tap("Move down");
    expect(await listDescriptions(editor)).toEqual(["Fitting", "Glass panel"]);
  });

  test("a screen reader reorders through the handle's actions", async () => {
    const editor = await openDraft({ lines: [GLASS_LINE, FITTING_LINE] });
    fireEvent(screen.getByLabelText("Move Fitting"), "accessibilityAction", { nativeEvent: { actionName: "moveUp" } });
    await waitUntilIdle();
    expect(await listDescriptions(editor)).toEqual(["Fitting", "Glass panel"]);
  });
});

test.each([
  ["line", "Glass panel", "Quantity"],
  ["pricing", /^Margin/, "Margin"],
  ["terms", "Terms and deposit", "Terms"],
])("the %s form keeps its contents when storage is full", async (formName, buttonName, fieldLabel) => {
  const { appDriver } = await openDraft();
  await tap(buttonName);
  await fillIn(fieldLabel, "12");
  await fillStorage(appDriver);
  await tap("Save");
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue("12");
});

test("an amount discount above the price of the work is shown capped", async () => {
  await openDraft();
  await tap(/^Discount/);
  await tap("TRY");
  await fillIn("Discount", "50000");
  await tap("Save");
  expect(screen.getByLabelText("Discount: −9,900.00")).toBeOnTheScreen();
});

test("the validity date is picked from a calendar", async () => {
  await openDraft();
  await tap("Valid until");
  await pickDate(new Date(2026, 3, 20));
  expect(screen.getByText("Valid until 20 Apr")).toBeOnTheScreen();
});

test("the draft moves to a new customer without leaving the editor", async () => {
  const { db, quoteId } = await openDraft();
  await tap("Harbour Café");
  await tap("Change customer");
  await fillIn("Customer name", "Hill School");
  await tap("Add customer");
  expect((await getQuote(db, quoteId)).customerName).toBe("Hill School");
});

test("a sent quote says why it is read-only and offers no editing", async () => {
  const app = await createTestApp();
  await openQuote(app, await createSentFixture(app));
  expect(screen.getByText("Sent on 15 Mar 2026")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Glass panel|Add item|^Margin/ })).toBeNull();
});
