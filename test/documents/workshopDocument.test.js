import { addQuoteSample } from "../../dev/sampleData/addQuoteSample";
import { QUOTE_SAMPLES } from "../../dev/sampleData/quoteSamples";
import { markSent } from "../../dev/sampleData/markSent";
import { createWorkshopDocument } from "../../src/actions/workshopDocument";
import { closeQuote, createRevision } from "../../src/db/quoteLifecycle";
import { addQuoteLines } from "../../src/db/quoteLines";
import { createDraft } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { getDocumentText } from "../support/documentText";
import { createAppWithJob } from "../support/jobFixtures";
import { createTestPhoto } from "../support/photos";
import { GLASS_LINE } from "../support/quoteFixtures";

async function createSampleJob() {
  const app = await createTestApp();
  const ids = await addQuoteSample(app, QUOTE_SAMPLES.allOptions);
  return { app, ...ids, getText: async () => getDocumentText((await createWorkshopDocument(app, ids.jobId)).html) };
}

async function addNewerDraft(app, { customerId, jobId }) {
  await addQuoteLines(app.db, await createDraft(app.db, { customerId, jobId }), [GLASS_LINE]);
}

test("a measurement prints its count, shape, labelled diagram, size, quantity and note", async () => {
  const { getText } = await createSampleJob();
  expect(await getText()).toContain(
    "1. Front 3 pieces Rectangle 120 cm 250 cm 120 × 250 cm 9.000 m² Smoked grey, opens to the left",
  );
});

test("a material prints its quantity with waste", async () => {
  const { getText } = await createSampleJob();
  expect(await getText()).toContain("Glass panel 9.000 m² 0.900 m² 9.900 m²");
});

test("no amount of money is printed", async () => {
  const { getText } = await createSampleJob();
  expect(await getText()).not.toMatch(/\d\.\d\d\b|TRY|₺|price|total/i);
});

test("an unpriced line does not block the sheet", async () => {
  const { app, quoteId, getText } = await createSampleJob();
  await addQuoteLines(app.db, quoteId, [{ description: "Sealant", quantity: "2", unit: "litre", unitPrice: null }]);
  expect(await getText()).toContain("Sealant 2 litres");
});

test("the materials come from the current revision", async () => {
  const { app, quoteId, getText } = await createSampleJob();
  await markSent(app, quoteId);
  await createRevision(app.db, quoteId);
  expect(await getText()).toContain("From quote Q-2026-0001/R2");
});

test("the materials come from the newest open quote", async () => {
  const { app, getText, ...ids } = await createSampleJob();
  await addNewerDraft(app, ids);
  expect(await getText()).toContain("From quote Q-2026-0002");
});

test("an approved quote is preferred to a newer draft", async () => {
  const { app, getText, ...ids } = await createSampleJob();
  await markSent(app, ids.quoteId);
  await closeQuote(app.db, ids.quoteId, "approved");
  await addNewerDraft(app, ids);
  expect(await getText()).toContain("From quote Q-2026-0001");
});

test("every photo of the job is printed", async () => {
  const { app, jobId } = await createAppWithJob();
  for (let index = 0; index < 3; index += 1) await createTestPhoto(app, jobId, { image: { width: 60, height: 40 } });
  const { html } = await createWorkshopDocument(app, jobId);
  expect(html.match(/src="data:image\/jpeg/g)).toHaveLength(3);
});

test("photos beyond the fortieth are left out and counted", async () => {
  const { app, jobId } = await createAppWithJob();
  for (let index = 0; index < 42; index += 1) await createTestPhoto(app, jobId, { image: { width: 8, height: 8 } });
  const { html, omittedPhotoCount } = await createWorkshopDocument(app, jobId);
  expect([html.match(/src="data:image\/jpeg/g).length, omittedPhotoCount]).toEqual([40, 2]);
});

test("a job with nothing to print has no sheet", async () => {
  const { app, jobId } = await createAppWithJob();
  expect(await createWorkshopDocument(app, jobId)).toBeNull();
});
