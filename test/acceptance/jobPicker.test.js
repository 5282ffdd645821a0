import { screen } from "@testing-library/react-native";
import { createCustomer } from "../../src/db/customers";
import { createJob, getJob } from "../../src/db/jobs";
import { createMeasurement, getMeasurement } from "../../src/db/measurements";
import { createPriceItem } from "../../src/db/priceItems";
import { createTestApp } from "../support/createTestApp";
import { openRoute, renderApp } from "../support/renderApp";
import { fillIn, tap } from "../support/user";

// A measurement that was taken with no job asks for one on its way into a quote.
async function openJobPicker() {
  const app = await createTestApp();
  const { db } = app;
  const customerId = await createCustomer(db, { name: "Kaya Garage" });
  await createJob(db, { customerId, title: "Service", reference: "34 ABC 123" });
  await createJob(db, { customerId, title: "Gate" });
  await createPriceItem(db, { name: "Hose", kind: "material", unit: "m" });
  const measurementId = await createMeasurement(db, { shape: "length", dimensions: { a: "420" } });
  await renderApp(app);
  await openRoute("MeasurementEditor", { measurementId });
  await tap("Add to quote");
  return { getMeasurementJob: async () => getJob(db, (await getMeasurement(db, measurementId)).jobId) };
}

test("a job is found by its reference", async () => {
  await openJobPicker();
  await fillIn("Job, reference or customer", "34abc");
  expect(screen.getByText("Service")).toBeOnTheScreen();
  expect(screen.queryByText("Gate")).toBeNull();
});

test("one tap picks a job", async () => {
  const { getMeasurementJob } = await openJobPicker();
  await tap("Gate");
  await tap("Hose");
  expect(await getMeasurementJob()).toMatchObject({ title: "Gate" });
});

test("a new job can be made for a new customer", async () => {
  const { getMeasurementJob } = await openJobPicker();
  await tap("New job");
  await fillIn("Customer name", "Hill School");
  await tap("Add customer");
  await tap("Hose");
  expect(await getMeasurementJob()).toMatchObject({ title: "", customerName: "Hill School" });
});
