import { screen } from "@testing-library/react-native";
import { addMeasurementToQuote } from "../../src/actions/measurements";
import { listQuoteMeasurements, updateMeasurement } from "../../src/db/measurements";
import { getPriceItem } from "../../src/db/priceItems";
import { getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";
import { openDraft, openQuote } from "../support/quoteEditor";
import { createDraftFixture, GLASS_LINE } from "../support/quoteFixtures";
import { fillIn, tap } from "../support/user";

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

test("a price being typed survives accepting the measurement's new quantity", async () => {
  await openDraftWithChangedMeasurement();
  await fillIn("Price of Glass panel", "1000");
  await tap(/^Use 6\.000/);
  expect(screen.getByLabelText("Price of Glass panel")).toHaveDisplayValue("1000");
});

describe("a price that is still being typed", () => {
  beforeEach(async () => {
    await openDraft({ lines: [{ ...GLASS_LINE, unitPrice: null }] });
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
