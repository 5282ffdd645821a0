import { seedTrade } from "../../src/actions/seedTrade";
import { createCustomer, setCustomerArchived } from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";
import { createMeasurement } from "../../src/db/measurements";
import { updateSettings } from "../../src/db/settings";
import { addSamplePhotos } from "../samplePhotos";
import { addSamplePrices } from "./samplePrices";
import { addSampleQuotes } from "./sampleQuotes";
import { SAMPLE_TEXT } from "./sampleText";

const CUSTOMER_BY_JOB = {
  balcony: "main",
  terrace: "cafe",
  stairs: "builder",
  conservatory: "villa",
  partition: "office",
  courtyard: "longName",
  empty: "noQuotes",
};

/** Calls `create(fields, key)` for each entry in order, and returns the ids by key. */
async function createRecords(fieldsByKey, create) {
  const ids = {};
  for (const [key, fields] of Object.entries(fieldsByKey)) ids[key] = await create(fields, key);
  return ids;
}

function addSampleMeasurements(db, { labels, note }, jobId) {
  const measurements = {
    front: { jobId, shape: "rectangle", unit: "m2", dimensions: { a: "120", b: "250" }, pieceCount: 3, note },
    corner: { jobId, shape: "U", unit: "m2", dimensions: { a: "120", b: "420", c: "120", h: "160" } },
    rail: { jobId, shape: "length", unit: "m", dimensions: { a: "445" } },
    workshop: { shape: "circle", unit: "m2", dimensions: { a: "110" } },
  };
  return createRecords(measurements, (fields, key) => createMeasurement(db, { ...fields, label: labels[key] }));
}

/** Leaves the app as it is right after Setup: a company and the glass trade's unpriced items. */
export async function addSampleSetup(app) {
  const { settings } = SAMPLE_TEXT[app.format.language];
  await updateSettings(app.db, { ...settings, tradeCode: "glass", defaultVatPct: "20" });
  await seedTrade(app, "glass");
}

/** Adds a few months of work. Returns ids by key: `{ customers, jobs, measurements, photos, priceItems, quotes }`. */
export async function addSampleData(app) {
  const { db } = app;
  const text = SAMPLE_TEXT[app.format.language];
  await addSampleSetup(app);
  const items = await addSamplePrices(db, text);
  const customers = await createRecords(text.customers, (fields) => createCustomer(db, fields));
  await setCustomerArchived(db, customers.archived, true);
  const jobs = await createRecords(text.jobs, (fields, key) =>
    createJob(db, { ...fields, customerId: customers[CUSTOMER_BY_JOB[key]] }),
  );
  const measurements = await addSampleMeasurements(db, text, jobs.balcony);
  const photos = await addSamplePhotos(app, { jobId: jobs.balcony, measurementId: measurements.front });
  const quotes = await addSampleQuotes(app, { text, items, jobs, measurements });
  await updateSettings(
    db,
    { lastBackupAt: db.getNow().getTime(), firstChangeSinceBackupAt: null },
    { isHousekeeping: true },
  );

  const priceItems = Object.fromEntries(Object.entries(items).map(([seedKey, item]) => [seedKey, item.id]));
  return { customers, jobs, measurements, photos, priceItems, quotes };
}
