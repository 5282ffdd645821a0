import { createHash } from "node:crypto";
import { createFakeDevice } from "../../dev/fakes/device";
import { cleanUpStorage } from "../../src/actions/cleanUpStorage";
import { deletePhoto } from "../../src/actions/photos";
import { createQuoteDocument } from "../../src/actions/quoteDocument";
import { markSent } from "../../dev/sampleData/markSent";
import { markSourceSent } from "../../src/actions/sendQuote";
import { updateCustomer } from "../../src/db/customers";
import { updateJob } from "../../src/db/jobs";
import { updateMeasurement } from "../../src/db/measurements";
import { getPhoto } from "../../src/db/photos";
import { updatePriceItem } from "../../src/db/priceItems";
import { getQuote, updateDraft } from "../../src/db/quotes";
import { updateSettings } from "../../src/db/settings";
import { createIllustratedQuote, replaceLogo } from "../support/illustratedQuote";
import { listMediaFiles } from "../support/mediaFiles";
import { fillStorage } from "../support/storageFull";

// A failed comparison of the HTML itself would print megabytes of base64.
const hashHtml = ({ html }) => createHash("sha256").update(html).digest("hex");

async function changeRelatedRecords({ app, customerId, jobId, measurementId, priceItemId, photoIds }) {
  const { db, services } = app;
  await updateCustomer(db, customerId, { name: "Hill School", phone: "0532 111 11 11", address: "9 Hill Road" });
  await updateJob(db, jobId, { title: "Stairs", siteAddress: "3 Side Street", reference: "PO-1" });
  await updateSettings(db, { companyName: "New Name", bankDetails: "New Bank", defaultTerms: "New", language: "tr" });
  await replaceLogo(app, "#0000AA");
  services.device = createFakeDevice("de-DE");
  await updatePriceItem(db, priceItemId, { name: "Mirror", unitPrice: "7", currency: "TRY", wastePct: "50" });
  await updateMeasurement(db, measurementId, { shape: "circle", label: "Back", note: "Red", dimensions: { a: "90" } });
  await deletePhoto(app, await getPhoto(db, photoIds[0]));
  services.clock.setNow(new Date(2027, 5, 1));
  await cleanUpStorage(app);
}

test("a sent quote's HTML is identical after every related record has changed", async () => {
  const fixture = await createIllustratedQuote();
  await markSent(fixture.app, fixture.quoteId);
  const sentDocument = await createQuoteDocument(fixture.app, fixture.quoteId);

  await changeRelatedRecords(fixture);

  expect(hashHtml(await createQuoteDocument(fixture.app, fixture.quoteId))).toBe(hashHtml(sentDocument));
});

test("a draft's document follows the live data", async () => {
  const fixture = await createIllustratedQuote();
  await changeRelatedRecords(fixture);
  const { fileName } = await createQuoteDocument(fixture.app, fixture.quoteId);
  expect(fileName).toBe("Teklif Q-2026-0001 Hill School.pdf");
});

test("the document that is marked sent is the one that was shared, even on a later day", async () => {
  const { app, quoteId } = await createIllustratedQuote();
  const sharedDocument = await createQuoteDocument(app, quoteId);
  app.services.clock.setNow(new Date(2026, 2, 16, 0, 1));

  await markSourceSent(app, sharedDocument.source);

  expect(hashHtml(await createQuoteDocument(app, quoteId))).toBe(hashHtml(sharedDocument));
});

test("a draft edited after its document was built is not marked sent", async () => {
  const { app, quoteId } = await createIllustratedQuote();
  const { source } = await createQuoteDocument(app, quoteId);
  await updateDraft(app.db, quoteId, { deliveryAmount: "1" });
  await expect(markSourceSent(app, source)).rejects.toMatchObject({ messageKey: "sharing.quoteChanged" });
});

test("a quote cannot be marked sent twice", async () => {
  const { app, quoteId } = await createIllustratedQuote();
  await markSent(app, quoteId);
  await expect(markSent(app, quoteId)).rejects.toMatchObject({ messageKey: "quoteErrors.locked" });
});

test.each([
  ["the database is full", (app) => fillStorage(app.db)],
  [
    "the second photo cannot be written",
    ({ services: { files } }) => {
      const { writeBytes } = files;
      jest.spyOn(files, "writeBytes").mockImplementationOnce(writeBytes).mockRejectedValueOnce(new Error("ENOSPC"));
    },
  ],
])("marking sent leaves a draft and no new file when %s", async (_, injectFailure) => {
  const { app, quoteId } = await createIllustratedQuote();
  const expectedFiles = await listMediaFiles(app);
  await injectFailure(app);

  await expect(markSent(app, quoteId)).rejects.toMatchObject({ message: expect.stringMatching(/full|ENOSPC/) });

  expect([(await getQuote(app.db, quoteId)).status, await listMediaFiles(app)]).toEqual(["draft", expectedFiles]);
});
