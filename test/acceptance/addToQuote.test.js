import { screen, within } from "@testing-library/react-native";
import { createKit } from "../../src/db/kits";
import { createMeasurement, listJobMeasurements } from "../../src/db/measurements";
import { listQuoteLines } from "../../src/db/quoteLines";
import { findOrCreateJobDraft } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createTestJob } from "../support/jobFixtures";
import { typeFields, typeOnKeypad } from "../support/keypad";
import { FRONT } from "../support/measurementFixtures";
import { createTestItem } from "../support/priceItems";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { fillIn, selectOption, tap } from "../support/user";

let app;
let jobId;
let glassId;

beforeEach(async () => {
  app = await createTestApp();
  jobId = await createTestJob(app.db);
  glassId = await createTestItem(app.db, { name: "Glass panel", unitPrice: "1000", wastePct: "10" });
});

/** Opens the stored 9 m² measurement and adds it to a quote as the item or kit `name`. Resolves to its id. */
async function addFrontAs(name) {
  const measurementId = await createMeasurement(app.db, { ...FRONT, jobId });
  app = await renderApp(app);
  await openRoute("MeasurementEditor", { measurementId });
  await tap("Add to quote");
  await tap(name);
  return measurementId;
}

async function listOpenQuoteLines() {
  const lines = await listQuoteLines(app.db, getCurrentRoute().params.quoteId);
  return lines.map(({ description, quantity }) => [description, quantity]);
}

test("acceptance check 4: 9 m² of an item at 1,000 with 10 % waste makes a line of 9,900.00", async () => {
  await addFrontAs("Glass panel");
  expect(within(screen.getByRole("button", { name: "Glass panel" })).getByText("9,900.00")).toBeOnTheScreen();
});

test("the job's existing draft takes the line", async () => {
  const quoteId = await findOrCreateJobDraft(app.db, jobId);
  await addFrontAs("Glass panel");
  expect(getCurrentRoute()).toMatchObject({ name: "QuoteEditor", params: { quoteId } });
});

test("a measurement without a job asks for one first", async () => {
  await renderApp(app);
  await openRoute("MeasurementEditor");
  await typeFields("120", "250");
  await tap("Add to quote");
  await tap("Balcony");
  await tap("Glass panel");
  expect(await listJobMeasurements(app.db, jobId)).toMatchObject([{ quantity: "3" }]);
});

test("closing the item picker stores nothing and keeps the form", async () => {
  await renderApp(app);
  await openRoute("MeasurementEditor", { jobId });
  await typeFields("120", "250");
  await tap("Add to quote");
  await tap("Close");
  expect(screen.getByRole("button", { name: "Height: 250" })).toBeOnTheScreen();
  expect(await listJobMeasurements(app.db, jobId)).toEqual([]);
});

test("a draft takes a saved measurement from the picker", async () => {
  await createMeasurement(app.db, { ...FRONT, jobId });
  const quoteId = await findOrCreateJobDraft(app.db, jobId);
  await renderApp(app);
  await openRoute("QuoteEditor", { quoteId });
  await tap("Use a saved measurement");
  await tap("Front");
  await tap("Glass panel");
  expect(screen.getByText("Front: 120 × 250 cm, 3 pieces")).toBeOnTheScreen();
});

test("a draft offers the new quantity after its measurement is edited", async () => {
  const measurementId = await addFrontAs("Glass panel");
  await openRoute("MeasurementEditor", { measurementId });
  await typeOnKeypad("100");
  await tap("Save");
  expect(await listOpenQuoteLines()).toEqual([["Glass panel", "9"]]);
  await tap("Use 7.500\u00a0m²");
  expect(await listOpenQuoteLines()).toEqual([["Glass panel", "7.5"]]);
});

test("a line whose unit was changed keeps its quantity when its measurement is edited", async () => {
  const measurementId = await addFrontAs("Glass panel");
  await tap("Glass panel");
  await selectOption("Unit", "sheet");
  await tap("Save");
  await openRoute("MeasurementEditor", { measurementId });
  await typeOnKeypad("100");
  await tap("Save");
  await tap("Update the details");
  expect(await listOpenQuoteLines()).toEqual([["Glass panel", "9"]]);
});

describe("an item in another unit", () => {
  test.each([
    ["m", "22.2"],
    ["piece", "3"],
  ])("in %s takes the matching quantity without a warning", async (unit, expected) => {
    await createTestItem(app.db, { name: "Other", unit });
    await addFrontAs("Other");
    expect(await listOpenQuoteLines()).toEqual([["Other", expected]]);
  });

  test("in hours shows the warning and takes a typed quantity", async () => {
    await createTestItem(app.db, { name: "Fitting", unit: "hour" });
    await addFrontAs("Fitting");
    expect(screen.getByText(/this item is priced per hour, and you measured 9.000 m²/)).toBeOnTheScreen();
    await fillIn("Fitting", "2,5");
    await tap("Add to quote");
    expect(await listOpenQuoteLines()).toEqual([["Fitting", "2.5"]]);
  });

  test("in sets is offered the piece count", async () => {
    await createTestItem(app.db, { name: "Hinges", unit: "set" });
    await addFrontAs("Hinges");
    expect(screen.getByLabelText("Hinges")).toHaveDisplayValue("3");
  });

  test("keeps the typed quantity when the disk is full", async () => {
    await createTestItem(app.db, { name: "Fitting", unit: "hour" });
    await addFrontAs("Fitting");
    await fillIn("Fitting", "6");
    await fillStorage(app.appDriver);
    await tap("Add to quote");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Fitting")).toHaveDisplayValue("6");
  });
});

describe("a kit", () => {
  async function addFrontAsKit(railFields) {
    const railId = await createTestItem(app.db, { name: "Rail", unit: "m", ...railFields });
    const items = [
      { priceItemId: railId, basis: "run", factor: "1" },
      { priceItemId: glassId, basis: "area", factor: "1" },
    ];
    await createKit(app.db, { name: "Glazing", items });
    await addFrontAs("Glazing");
  }

  test("asks for the quantity of an item whose basis the shape lacks", async () => {
    await addFrontAsKit();
    expect(screen.getByText("Goes by run, which this shape does not have.")).toBeOnTheScreen();
    await fillIn("Rail", "3.6");
    await tap("Add to quote");
    expect(await listOpenQuoteLines()).toEqual([
      ["Rail", "3.6"],
      ["Glass panel", "9"],
    ]);
  });

  test("leaves out an item whose quantity is left empty", async () => {
    await addFrontAsKit();
    await tap("Add to quote");
    expect(await listOpenQuoteLines()).toEqual([["Glass panel", "9"]]);
  });

  test("leaves out an inactive item and says so", async () => {
    await addFrontAsKit({ active: false });
    expect(screen.getByText("Inactive items were left out")).toBeOnTheScreen();
    expect(await listOpenQuoteLines()).toEqual([["Glass panel", "9"]]);
  });
});
