import { screen } from "@testing-library/react-native";
import { createCustomer } from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";
import { createMeasurement } from "../../src/db/measurements";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";
import { openQuote } from "../support/quoteEditor";
import { createDraftFixture, GLASS_LINE } from "../support/quoteFixtures";
import { openRoute, renderApp } from "../support/renderApp";
import { fillIn, tap } from "../support/user";

/** Creates `count` each of customers and price items, of one customer's jobs and quotes, and of one job's measurements. */
async function createRecords(app, count) {
  const { db } = app;
  const customerId = await createCustomer(db, { name: "Harbour Café" });
  const jobId = await createJob(db, { customerId, title: "Balcony" });
  const lines = [];
  for (let index = 0; index < count; index += 1) {
    await createCustomer(db, { name: `Customer ${index}` });
    await createDraftFixture(app, { customerId });
    const priceItemId = await createTestItem(db, { name: `Item ${index}`, unitPrice: "10" });
    const measurementId = await createMeasurement(db, { jobId, shape: "length", dimensions: { a: "100" } });
    lines.push({ ...GLASS_LINE, priceItemId, measurementId });
  }
  return { customerId, jobId, quoteId: await createDraftFixture(app, { customerId, jobId, lines }) };
}

async function countOpeningQueries(routeName, recordCount) {
  const app = await createTestApp();
  const params = await createRecords(app, recordCount);
  await renderApp(app);
  const queries = app.services.sqlite.recordQueries();
  await openRoute(routeName, params);
  screen.unmount();
  return queries.length;
}

test.each(["Quotes", "Customers", "Measurements", "PriceList", "Customer", "Job", "QuoteEditor"])(
  "opening %s makes as many queries with 12 records as with 2",
  async (routeName) => {
    expect(await countOpeningQueries(routeName, 12)).toBe(await countOpeningQueries(routeName, 2));
  },
);

test("a write does not reload a covered screen", async () => {
  const app = await createTestApp();
  await openQuote(app, await createDraftFixture(app));
  await tap("Glass panel");
  await fillIn("Quantity", "4");
  const queries = app.services.sqlite.recordQueries();

  await tap("Save");

  expect(queries.filter(({ sql }) => sql.includes("ORDER BY updatedAt"))).toEqual([]);
});

test("the search field shows a keystroke while its query has not answered", async () => {
  const app = await createTestApp();
  const { openDatabase } = app.services.sqlite;
  app.services.sqlite.openDatabase = async (path) => {
    const driver = await openDatabase(path);
    const getAll = (sql, params) => (sql.includes("instr(") ? new Promise(() => {}) : driver.getAll(sql, params));
    return { ...driver, getAll };
  };
  await createDraftFixture(app);
  await renderApp(app);
  await openRoute("Quotes");

  await fillIn("Customer, job or number", "zeppelin");

  expect(screen.getByDisplayValue("zeppelin")).toBeOnTheScreen();
});
