import { createCustomer } from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";
import { deleteDraft, markQuoteSent } from "../../src/db/quoteLifecycle";
import { addQuoteLines } from "../../src/db/quoteLines";
import { createDraft, findOrCreateJobDraft, getQuote, updateDraft } from "../../src/db/quotes";
import { getSettings, updateSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture, EMPTY_SNAPSHOT, GLASS_LINE } from "../support/quoteFixtures";

let app;
let db;
let customerId;

beforeEach(async () => {
  app = await createTestApp();
  db = app.db;
  customerId = await createCustomer(db, { name: "Hill School" });
});

const createQuote = async () => getQuote(db, await createDraft(db, { customerId }));

describe("createDraft", () => {
  test("takes its defaults from settings", async () => {
    await updateSettings(db, { currency: "EUR", defaultVatPct: "21", defaultValidityDays: 30, defaultTerms: "Cash" });

    expect(await createQuote()).toMatchObject({
      status: "draft",
      currency: "EUR",
      vatPct: "21",
      validUntil: "2026-04-14",
      terms: "Cash",
      totalAmount: null,
      customerName: "Hill School",
    });
  });

  test("starts with the margin that was last set", async () => {
    await createDraftFixture(app, { marginPct: "17.5" });

    expect((await createQuote()).marginPct).toBe("17.5");
  });

  test("ignores a margin that was saved unchanged on an older draft", async () => {
    const olderDraftId = await createDraftFixture(app, { marginPct: "5" });
    await createDraftFixture(app, { marginPct: "20" });

    await updateDraft(db, olderDraftId, { marginPct: "5", discountValue: "10" });

    expect((await createQuote()).marginPct).toBe("20");
  });

  test("a later currency change leaves the quote's currency", async () => {
    const { id } = await createQuote();

    await updateSettings(db, { currency: "EUR" });

    expect((await getQuote(db, id)).currency).toBe("TRY");
  });
});

describe("quote numbers", () => {
  test("concurrent creations get different numbers", async () => {
    const quotes = await Promise.all([createQuote(), createQuote(), createQuote()]);

    expect(quotes.map((quote) => quote.number)).toEqual(["Q-2026-0001", "Q-2026-0002", "Q-2026-0003"]);
  });

  test("a deleted draft's number is not reused", async () => {
    await deleteDraft(db, (await createQuote()).id);

    expect((await createQuote()).number).toBe("Q-2026-0002");
  });

  test("the sequence continues across years", async () => {
    await createQuote();
    app.services.clock.setNow(new Date(2027, 0, 1));

    expect((await createQuote()).number).toBe("Q-2027-0002");
  });

  test("a failed creation takes no number", async () => {
    await expect(createDraft(db, { customerId: "unknown" })).rejects.toMatchObject({
      message: expect.stringContaining("FOREIGN KEY"),
    });

    expect((await getSettings(db)).nextQuoteSeq).toBe(1);
  });
});

describe("updateDraft", () => {
  test("stores the new total", async () => {
    const id = await createDraftFixture(app);

    await updateDraft(db, id, { marginPct: "20", discountValue: "5", deliveryAmount: "500", vatPct: "20" });

    expect((await getQuote(db, id)).totalAmount).toBe("14143.2");
  });

  test("ignores fields that the user cannot edit", async () => {
    const id = await createDraftFixture(app);

    await updateDraft(db, id, { status: "sent", number: "Q-1", currency: "EUR" });

    expect(await getQuote(db, id)).toMatchObject({ status: "draft", number: "Q-2026-0001", currency: "TRY" });
  });

  test("another customer's job moves the draft to that customer", async () => {
    const id = await createDraftFixture(app);
    const jobId = await createJob(db, { customerId, title: "Stair rail" });

    await updateDraft(db, id, { jobId });

    expect(await getQuote(db, id)).toMatchObject({ customerName: "Hill School", jobTitle: "Stair rail" });
  });

  test("another customer clears the job", async () => {
    const id = await createDraftFixture(app);

    await updateDraft(db, id, { customerId });

    expect(await getQuote(db, id)).toMatchObject({ customerId, jobId: null });
  });

  test("refuses a deleted quote", async () => {
    await expect(updateDraft(db, "unknown", {})).rejects.toMatchObject({ messageKey: "quoteErrors.missing" });
  });
});

describe("findOrCreateJobDraft", () => {
  let jobId;

  beforeEach(async () => {
    jobId = await createJob(db, { customerId });
  });

  test("returns the job's newest draft", async () => {
    await createDraft(db, { customerId, jobId });
    const newestId = await createDraft(db, { customerId, jobId });

    expect(await findOrCreateJobDraft(db, jobId)).toBe(newestId);
  });

  test("creates one draft for concurrent calls", async () => {
    const ids = await Promise.all([findOrCreateJobDraft(db, jobId), findOrCreateJobDraft(db, jobId)]);

    expect(new Set(ids).size).toBe(1);
  });

  test("creates a draft when the job's only quote was sent", async () => {
    const sentId = await createDraft(db, { customerId, jobId });
    await addQuoteLines(db, sentId, [GLASS_LINE]);
    await markQuoteSent(db, sentId, EMPTY_SNAPSHOT);

    const draft = await getQuote(db, await findOrCreateJobDraft(db, jobId));

    expect(draft).toMatchObject({ number: "Q-2026-0002", customerId, jobId });
  });
});
