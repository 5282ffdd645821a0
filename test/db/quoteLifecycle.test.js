import { listReferencedFiles } from "../../src/db/mediaFiles";
import { closeQuote, createRevision, deleteDraft, markQuoteSent } from "../../src/db/quoteLifecycle";
import { getQuote } from "../../src/db/quotes";
import { getQuoteSnapshot } from "../../src/db/quoteSnapshots";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture, createSentFixture, EMPTY_SNAPSHOT, GLASS_LINE } from "../support/quoteFixtures";

let app;
let db;

beforeEach(async () => {
  app = await createTestApp();
  db = app.db;
});

describe("markQuoteSent", () => {
  test("sets the status and the time", async () => {
    const id = await createSentFixture(app);

    expect(await getQuote(db, id)).toMatchObject({ status: "sent", sentAt: new Date(2026, 2, 15, 10, 0).getTime() });
  });

  test("stores the snapshot", async () => {
    expect(await getQuoteSnapshot(db, await createSentFixture(app))).toEqual(EMPTY_SNAPSHOT);
  });

  test("keeps the snapshot's logo and photos referenced", async () => {
    await markQuoteSent(db, await createDraftFixture(app), {
      ...EMPTY_SNAPSHOT,
      company: { logoPath: "media/logo.png" },
      photos: [{ filePath: "media/photo.jpg", width: 4, height: 3 }],
    });

    expect(await listReferencedFiles(db)).toEqual(["media/logo.png", "media/photo.jpg"]);
  });

  test.each([
    ["no lines", [], "quoteErrors.noLines"],
    ["only a section", [{ kind: "section", description: "Kitchen" }], "quoteErrors.noLines"],
    ["only an optional line", [{ ...GLASS_LINE, isOptional: true }], "quoteErrors.noLines"],
    ["a null price", [GLASS_LINE, { ...GLASS_LINE, unitPrice: null }], "quoteErrors.missingPrice"],
    [
      "an optional line with a null price",
      [GLASS_LINE, { ...GLASS_LINE, unitPrice: null, isOptional: true }],
      "quoteErrors.missingPrice",
    ],
  ])("refuses a draft with %s", async (_, lines, messageKey) => {
    await expect(createSentFixture(app, { lines })).rejects.toMatchObject({ messageKey });
  });
});

describe("closeQuote", () => {
  const NOT_SENT = { messageKey: "quoteErrors.notSent" };

  test.each(["approved", "lost"])("marks a sent quote %s", async (status) => {
    const id = await createSentFixture(app);

    await closeQuote(db, id, status);

    expect(await getQuote(db, id)).toMatchObject({ status, closedAt: new Date(2026, 2, 15, 10, 0).getTime() });
  });

  test("approves an expired quote", async () => {
    const id = await createSentFixture(app, { validUntil: "2026-01-01" });

    await closeQuote(db, id, "approved");

    expect((await getQuote(db, id)).status).toBe("approved");
  });

  test("refuses a draft", async () => {
    await expect(closeQuote(db, await createDraftFixture(app), "approved")).rejects.toMatchObject(NOT_SENT);
  });

  test("refuses a quote that is already closed", async () => {
    const id = await createSentFixture(app);
    await closeQuote(db, id, "lost");

    await expect(closeQuote(db, id, "approved")).rejects.toMatchObject(NOT_SENT);
  });

  test("refuses a superseded quote", async () => {
    const id = await createSentFixture(app);
    await createRevision(db, id);

    await expect(closeQuote(db, id, "approved")).rejects.toMatchObject(NOT_SENT);
  });
});

describe("deleteDraft", () => {
  test("removes the draft's lines", async () => {
    await deleteDraft(db, await createDraftFixture(app));

    expect(await db.getAll("SELECT id FROM quoteLines")).toEqual([]);
  });

  test("restores the previous revision as it was", async () => {
    const id = await createSentFixture(app);
    const original = await getQuote(db, id);

    const restoredId = await deleteDraft(db, await createRevision(db, id));

    expect(await getQuote(db, restoredId)).toEqual(original);
  });
});
