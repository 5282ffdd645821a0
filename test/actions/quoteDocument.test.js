import { createQuoteDocument } from "../../src/actions/quoteDocument";
import { markSent } from "../../dev/sampleData/markSent";
import { getPhoto } from "../../src/db/photos";
import { getQuoteSnapshot } from "../../src/db/quoteSnapshots";
import { getSettings } from "../../src/db/settings";
import { getStoragePath } from "../../src/domain/storagePaths";
import { createTestApp } from "../support/createTestApp";
import { getDocumentText } from "../support/documentText";
import { createIllustratedQuote } from "../support/illustratedQuote";
import { createDraftFixture, GLASS_LINE } from "../support/quoteFixtures";

const listImageTypes = (html) => html.match(/(?<=src="data:image\/)\w+/g);
const removeMediaFile = (app, filePath) => app.services.files.remove(getStoragePath(filePath));

test.each([
  ["no lines", [], "quoteErrors.noLines"],
  ["only an optional line", [{ ...GLASS_LINE, isOptional: true }], "quoteErrors.noLines"],
  ["a null price", [GLASS_LINE, { ...GLASS_LINE, unitPrice: null }], "quoteErrors.missingPrice"],
  [
    "an unpriced option",
    [GLASS_LINE, { ...GLASS_LINE, unitPrice: null, isOptional: true }],
    "quoteErrors.missingPrice",
  ],
])("a quote with %s is refused", async (_, lines, messageKey) => {
  const app = await createTestApp();
  const quoteId = await createDraftFixture(app, { lines });
  await expect(createQuoteDocument(app, quoteId)).rejects.toMatchObject({ messageKey });
});

test("the logo and the chosen photos are embedded", async () => {
  const { app, quoteId } = await createIllustratedQuote();
  expect(listImageTypes((await createQuoteDocument(app, quoteId)).html)).toEqual(["png", "jpeg", "jpeg"]);
});

test("progress is reported for each photo", async () => {
  const { app, quoteId } = await createIllustratedQuote();
  const percents = [];
  await createQuoteDocument(app, quoteId, { onProgress: (percent) => percents.push(percent) });
  expect(percents).toEqual([0, 50, 100]);
});

test("an aborted signal stops the rendering of photos", async () => {
  const { app, quoteId } = await createIllustratedQuote();
  await expect(createQuoteDocument(app, quoteId, { signal: { aborted: true } })).rejects.toThrow("aborted");
});

test("a missing logo file gives the initials and is reported", async () => {
  const { app, quoteId } = await createIllustratedQuote();
  await removeMediaFile(app, (await getSettings(app.db)).logoPath);
  const { html, hasMissingImage } = await createQuoteDocument(app, quoteId);
  expect([getDocumentText(html).slice(0, 16), hasMissingImage]).toEqual(["EG Example Glass", true]);
});

test("a draft with a missing photo file is refused", async () => {
  const { app, quoteId, photoIds } = await createIllustratedQuote();
  await removeMediaFile(app, (await getPhoto(app.db, photoIds[0])).filePath);
  await expect(createQuoteDocument(app, quoteId)).rejects.toMatchObject({ messageKey: "photoErrors.missing" });
});

test("a sent quote with a missing photo file prints the rest and reports it", async () => {
  const { app, quoteId } = await createIllustratedQuote();
  await markSent(app, quoteId);
  await removeMediaFile(app, (await getQuoteSnapshot(app.db, quoteId)).photos[0].filePath);
  const { html, hasMissingImage } = await createQuoteDocument(app, quoteId);
  expect([listImageTypes(html), hasMissingImage]).toEqual([["png", "jpeg"], true]);
});

test("200 lines take as many queries as one", async () => {
  const app = await createTestApp();
  const shortQuoteId = await createDraftFixture(app);
  const longQuoteId = await createDraftFixture(app, { lines: Array(200).fill(GLASS_LINE) });
  const queries = app.services.sqlite.recordQueries();
  await createQuoteDocument(app, shortQuoteId);
  const shortQueryCount = queries.length;
  await createQuoteDocument(app, longQuoteId);
  expect(queries.length - shortQueryCount).toBe(shortQueryCount);
});
