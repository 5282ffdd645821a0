import {
  addMeasurementToQuote,
  deleteMeasurement,
  duplicateMeasurement,
  saveMeasurement,
} from "../../src/actions/measurements";
import { createCustomer } from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";
import { getMeasurement, listJobMeasurements, listQuoteMeasurements } from "../../src/db/measurements";
import { createPriceItem, getPriceItem } from "../../src/db/priceItems";
import { listQuoteLines } from "../../src/db/quoteLines";
import { getSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";

let app;
let measurement;
let rules;

beforeEach(async () => {
  app = await createTestApp();
  const jobId = await createJob(app.db, { customerId: await createCustomer(app.db, { name: "Ayşe" }) });
  measurement = { jobId, shape: "rectangle", label: "Front", dimensions: { a: "120", b: "250" }, pieceCount: 3 };
  const item = { name: "Glass", kind: "material", unit: "m2", unitPrice: "1000", currency: "TRY" };
  const priceItem = await getPriceItem(app.db, await createPriceItem(app.db, item));
  rules = [{ priceItem, basis: "area", factor: "1" }];
});

async function addAndGetIds() {
  const quoteId = await addMeasurementToQuote(app, { measurement, rules });
  const [{ id }] = await listQuoteMeasurements(app.db, quoteId);
  return { quoteId, id };
}

test("saving a new measurement stores its shape as lastShape", async () => {
  await saveMeasurement(app, { shape: "circle", dimensions: { a: "80" } });
  expect((await getSettings(app.db)).lastShape).toBe("circle");
});

test("saving a measurement that was deleted meanwhile is reported", async () => {
  await expect(saveMeasurement(app, { ...measurement, id: "deleted" })).rejects.toThrow("errors.missingTitle");
});

test("a duplicate has the same dimensions under the next label", async () => {
  const copyId = await duplicateMeasurement(app, await saveMeasurement(app, measurement));
  expect(await getMeasurement(app.db, copyId)).toMatchObject({ ...measurement, label: "Front 2" });
});

test("a second measurement of the job goes to the same draft", async () => {
  const { quoteId } = await addAndGetIds();
  await addMeasurementToQuote(app, { measurement, rules });
  expect(await listQuoteLines(app.db, quoteId)).toHaveLength(2);
});

test("the measurement is not saved when its lines cannot be added", async () => {
  await expect(addMeasurementToQuote(app, { measurement, rules, quoteId: "deleted" })).rejects.toThrow();
  expect(await listJobMeasurements(app.db, measurement.jobId)).toEqual([]);
});

test("editing a measurement leaves its quote line unchanged", async () => {
  const { quoteId, id } = await addAndGetIds();
  await saveMeasurement(app, { ...measurement, id, pieceCount: 4 });
  expect(await listQuoteLines(app.db, quoteId)).toMatchObject([{ quantity: "9" }]);
});

test("deleting a measurement keeps its quote line", async () => {
  const { quoteId, id } = await addAndGetIds();
  await deleteMeasurement(app, id);
  expect(await listQuoteLines(app.db, quoteId)).toMatchObject([{ quantity: "9", measurementId: null }]);
});
