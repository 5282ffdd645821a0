import { duplicateForCustomer } from "../../src/actions/duplicateForCustomer";
import { createPriceItem, updatePriceItem } from "../../src/db/priceItems";
import {
  closeQuote,
  createRevision,
  listPriceDifferences,
  listRevisions,
  markQuoteSent,
} from "../../src/db/quoteLifecycle";
import { listQuoteLines } from "../../src/db/quoteLines";
import { getQuote } from "../../src/db/quotes";
import { insertRows } from "../../src/db/rows";
import { updateSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture, EMPTY_SNAPSHOT, FITTING_LINE, GLASS_LINE } from "../support/quoteFixtures";

const OPTIONS = {
  marginPct: "20",
  discountType: "amount",
  discountValue: "80",
  deliveryAmount: "500",
  vatPct: "20",
  terms: "Fitting within two weeks",
  depositType: "amount",
  depositValue: "3000",
  documentLanguage: "tr",
  isSummary: true,
  hasSignature: true,
};
const NEW_CUSTOMER = { newCustomer: { name: "Hill School" } };

let app;
let db;
let priceItemId;
let original;

beforeEach(async () => {
  app = await createTestApp();
  db = app.db;
  const item = { name: "Glass panel", kind: "material", unit: "m2", unitPrice: "1100", currency: "TRY" };
  priceItemId = await createPriceItem(db, item);
  const lines = [
    { kind: "section", description: "Balcony" },
    { ...GLASS_LINE, priceItemId, measurementSource: { basis: "area" } },
    { ...FITTING_LINE, isOptional: true },
  ];
  const id = await createDraftFixture(app, { lines, ...OPTIONS });
  original = await getQuote(db, id);
  const photo = { id: "photo", jobId: original.jobId, filePath: "a", thumbnailPath: "b", width: 4, height: 3 };
  await insertRows(db, "photos", [{ ...photo, createdAt: 0 }]);
  await insertRows(db, "quotePhotos", [{ quoteId: id, photoId: "photo" }]);
  await markQuoteSent(db, id, EMPTY_SNAPSHOT);
});

const listLineContents = async (id) => (await listQuoteLines(db, id)).map(({ id: _, quoteId, ...content }) => content);
const listUnitPrices = async (id) => (await listQuoteLines(db, id)).map((line) => line.unitPrice);
const listPhotoIds = (id) => db.getAll("SELECT photoId FROM quotePhotos WHERE quoteId = ?", [id]);

describe("createRevision", () => {
  test("makes a draft with the same number, options and total", async () => {
    expect(await getQuote(db, await createRevision(db, original.id))).toMatchObject({
      ...OPTIONS,
      status: "draft",
      number: "Q-2026-0001",
      revision: 2,
      rootId: original.id,
      jobId: original.jobId,
      totalAmount: "14760",
    });
  });

  test("copies sections and lines with their lineageId", async () => {
    expect(await listLineContents(await createRevision(db, original.id))).toEqual(await listLineContents(original.id));
  });

  test("keeps the chosen photos", async () => {
    expect(await listPhotoIds(await createRevision(db, original.id))).toEqual([{ photoId: "photo" }]);
  });

  test("keeps the number's year and the currency, and gets a new validity date", async () => {
    await updateSettings(db, { currency: "EUR" });
    app.services.clock.setNow(new Date(2027, 0, 5));

    const revision = await getQuote(db, await createRevision(db, original.id));

    expect(revision).toMatchObject({ number: "Q-2026-0001", currency: "TRY", validUntil: "2027-01-20" });
  });

  test("an accepted optional line counts in the revision", async () => {
    const [, , optionalLine] = await listQuoteLines(db, original.id);

    const revisionId = await createRevision(db, original.id, { acceptedLineIds: [optionalLine.id] });

    expect((await getQuote(db, revisionId)).subtotal).toBe("12000");
  });

  test.each([
    [false, [null, "1000", "350"]],
    [true, [null, "1100", "350"]],
  ])("with shouldUseListPrices %s the prices are %j", async (shouldUseListPrices, expected) => {
    expect(await listUnitPrices(await createRevision(db, original.id, { shouldUseListPrices }))).toEqual(expected);
  });

  test.each(["approved", "lost"])("revises a quote that is %s", async (status) => {
    await closeQuote(db, original.id, status);

    await createRevision(db, original.id);

    expect(await listRevisions(db, original.id)).toMatchObject([
      { revision: 1, status, superseded: true },
      { revision: 2, status: "draft", superseded: false },
    ]);
  });

  test("refuses a draft", async () => {
    const draftId = await createRevision(db, original.id);

    await expect(createRevision(db, draftId)).rejects.toMatchObject({ messageKey: "quoteErrors.notRevisable" });
  });

  test("concurrent calls create one revision", async () => {
    await Promise.allSettled([createRevision(db, original.id), createRevision(db, original.id)]);

    expect(await listRevisions(db, original.id)).toHaveLength(2);
  });
});

describe("duplicateForCustomer", () => {
  test("makes a draft with a new number for the other customer", async () => {
    expect(await getQuote(db, await duplicateForCustomer(app, original.id, NEW_CUSTOMER))).toMatchObject({
      ...OPTIONS,
      status: "draft",
      number: "Q-2026-0002",
      revision: 1,
      customerName: "Hill School",
      totalAmount: "14760",
    });
  });

  test("does not supersede the original", async () => {
    await duplicateForCustomer(app, original.id, NEW_CUSTOMER);

    expect((await getQuote(db, original.id)).superseded).toBe(false);
  });

  test("gives another customer none of the job's measurements or photos", async () => {
    const id = await duplicateForCustomer(app, original.id, NEW_CUSTOMER);

    expect((await listQuoteLines(db, id))[1].measurementSource).toBeNull();
    expect(await listPhotoIds(id)).toEqual([]);
  });

  test("stays on the job, with its measurements and photos, for the same customer", async () => {
    const id = await duplicateForCustomer(app, original.id, { customerId: original.customerId });

    expect((await getQuote(db, id)).jobId).toBe(original.jobId);
    expect((await listQuoteLines(db, id))[1].measurementSource).toEqual({ basis: "area" });
    expect(await listPhotoIds(id)).toEqual([{ photoId: "photo" }]);
  });

  test("keeps the currency that its prices are in", async () => {
    await updateSettings(db, { currency: "EUR" });

    expect((await getQuote(db, await duplicateForCustomer(app, original.id, NEW_CUSTOMER))).currency).toBe("TRY");
  });
});

test("a deactivated item's price is not offered", async () => {
  await updatePriceItem(db, priceItemId, { active: false });

  expect(await listPriceDifferences(db, original.id)).toEqual([]);
});
