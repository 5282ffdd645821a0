import { screen } from "@testing-library/react-native";
import { addMeasurementToQuote } from "../../src/actions/measurements";
import { listQuoteMeasurements, updateMeasurement } from "../../src/db/measurements";
import { createPriceItem, getPriceItem } from "../../src/db/priceItems";
import { getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";
import { openQuote } from "../support/quoteEditor";
import { createDraftFixture, GLASS_LINE } from "../support/quoteFixtures";
import { getCurrentRoute } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { fillIn, pressReturnKey, tap } from "../support/user";

async function openDraftWithUnpricedItem() {
  const app = await createTestApp();
  const priceItemId = await createPriceItem(app.db, { name: "Glass panel", kind: "material", unit: "m2" });
  const quoteId = await createDraftFixture(app, { lines: [{ ...GLASS_LINE, unitPrice: null, priceItemId }] });
  return { ...(await openQuote(app, quoteId)), priceItemId };
}

async function openDraftWithChangedMeasurement() {
  const app = await createTestApp();
  const quoteId = await createDraftFixture(app, { lines: [] });
  const { jobId } = await getQuote(app.db, quoteId);
  const priceItem = await getPriceItem(app.db, await createTestItem(app.db, { name: "Glass panel" }));
  await addMeasurementToQuote(app, {
    measurement: { jobId, shape: "rectangle", dimensions: { a: "120", b: "250" } },
    rules: [{ priceItem, basis: "area", factor: "1" }],
    quoteId,
  });
  const [measurement] = await listQuoteMeasurements(app.db, quoteId);
  await updateMeasurement(app.db, measurement.id, { ...measurement, pieceCount: 2 });
  return openQuote(app, quoteId);
}

describe("a price typed in place", () => {
  test("completes the total", async () => {
    await openDraftWithUnpricedItem();
    await fillIn("Price of Glass panel", "1000");
    await pressReturnKey("Price of Glass panel");
    expect(screen.getByLabelText("Total: ₺9,900.00")).toBeOnTheScreen();
  });

  test("is saved to the price list", async () => {
    const { db, priceItemId } = await openDraftWithUnpricedItem();
    await fillIn("Price of Glass panel", "1000");
    await pressReturnKey("Price of Glass panel");
    expect(await getPriceItem(db, priceItemId)).toMatchObject({ unitPrice: "1000", currency: "TRY" });
  });

  test("stays out of the price list when the user says so", async () => {
    const { db, priceItemId } = await openDraftWithUnpricedItem();
    await tap("Save this price to my list");
    await fillIn("Price of Glass panel", "1000");
    await pressReturnKey("Price of Glass panel");
    expect((await getPriceItem(db, priceItemId)).unitPrice).toBeNull();
  });

  test("is saved before the quote is sent", async () => {
    const { services } = await openDraftWithUnpricedItem();
    await fillIn("Price of Glass panel", "1000");
    await tap("Send");
    await screen.findByText("Mark as sent?");
    expect(services.printing.documents[0].html).toContain("9,900.00");
  });

  test("is saved when the user leaves", async () => {
    const { db, quoteId } = await openDraftWithUnpricedItem();
    await fillIn("Price of Glass panel", "1000");
    await tap("Back");
    expect(getCurrentRoute().name).toBe("Home");
    expect((await getQuote(db, quoteId)).totalAmount).toBe("9900");
  });

  test("gets a message when it is ambiguous", async () => {
    await openDraftWithUnpricedItem();
    await fillIn("Price of Glass panel", "1,250");
    await pressReturnKey("Price of Glass panel");
    expect(screen.getByText("Is that 1250 or 1.25? Type it as one of these.")).toBeOnTheScreen();
  });

  test("stays on screen when storage is full", async () => {
    const { appDriver } = await openDraftWithUnpricedItem();
    await fillStorage(appDriver);
    await fillIn("Price of Glass panel", "1000");
    await pressReturnKey("Price of Glass panel");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Price of Glass panel")).toHaveDisplayValue("1000");
  });
});

test("a price being typed is kept after accepting the measurement's new quantity", async () => {
  await openDraftWithChangedMeasurement();
  await fillIn("Price of Glass panel", "1000");
  await tap(/^Use 6\.000/);
  expect(screen.getByLabelText("Price of Glass panel")).toHaveDisplayValue("1000");
});

describe("a price that is still being typed", () => {
  beforeEach(async () => {
    await openDraftWithUnpricedItem();
    await fillIn("Price of Glass panel", "1000");
  });

  test("is in the line's form", async () => {
    await tap("Glass panel");
    expect(screen.getByLabelText("Unit price")).toHaveDisplayValue("1000");
  });

  test("counts in the pricing form's total", async () => {
    await tap(/^Margin/);
    await fillIn("Margin", "20");
    expect(screen.getByLabelText("Total with VAT: ₺11,880.00")).toBeOnTheScreen();
  });

  test("counts in the deposit form's split", async () => {
    await tap("Terms and deposit");
    await fillIn("Deposit", "50");
    expect(screen.getByText("₺4,950.00 with the order, ₺4,950.00 left to pay")).toBeOnTheScreen();
  });
});
