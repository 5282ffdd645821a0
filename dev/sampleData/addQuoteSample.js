import { createCustomer } from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";
import { createMeasurement, getMeasurement } from "../../src/db/measurements";
import { createPriceItem, getPriceItem } from "../../src/db/priceItems";
import { addQuoteLines } from "../../src/db/quoteLines";
import { createDraft, updateDraft } from "../../src/db/quotes";
import { updateSettings } from "../../src/db/settings";
import { buildMeasurementLines, listLineRules } from "../../src/domain/measurementLines";

async function buildMeasuredLine(db, jobId, { measurement: fields, description, ...itemFields }) {
  const measurement = await getMeasurement(db, await createMeasurement(db, { ...fields, jobId }));
  const priceItemId = await createPriceItem(db, {
    ...itemFields,
    name: description,
    kind: "material",
    currency: "TRY",
  });
  const rules = listLineRules(measurement, { priceItem: await getPriceItem(db, priceItemId) });
  return buildMeasurementLines(measurement, rules, "TRY")[0];
}

/**
 * Creates a customer, a job and a draft from a sample of quoteSamples.js, and returns their ids.
 * A line with a `measurement` also creates that measurement and a price item; any other line is free text.
 */
export async function addQuoteSample({ db }, { settings, customer, job, quote, lines }) {
  await updateSettings(db, { ...settings, currency: "TRY" });
  const customerId = await createCustomer(db, customer);
  const jobId = await createJob(db, { ...job, customerId });
  const quoteId = await createDraft(db, { customerId, jobId });
  const quoteLines = [];
  for (const line of lines) quoteLines.push(line.measurement ? await buildMeasuredLine(db, jobId, line) : line);
  await addQuoteLines(db, quoteId, quoteLines);
  await updateDraft(db, quoteId, quote);
  return { customerId, jobId, quoteId };
}
