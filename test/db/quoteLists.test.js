import { updateCustomer } from "../../src/db/customers";
import { listQuotesToNotify } from "../../src/db/expiryNotifications";
import { updateJob } from "../../src/db/jobs";
import { closeQuote, createRevision } from "../../src/db/quoteLifecycle";
import { countOpenQuotes, listQuotes, listSentQuoteTotals } from "../../src/db/quoteLists";
import { getQuote, updateDraft } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { explainQueries } from "../support/queryPlans";
import { createDraftFixture, createSentFixture } from "../support/quoteFixtures";

const TODAY = "2026-03-15";

let app;
let db;
let draft;

beforeEach(async () => {
  app = await createTestApp();
  db = app.db;
  draft = await getQuote(db, await createDraftFixture(app, { customerName: "Işık Yapı" }));
  await updateJob(db, draft.jobId, { title: "Front bumper", reference: "34 ABC 123" });
  await createSentFixture(app, { customerName: "Last day", validUntil: TODAY });
  await createSentFixture(app, { customerName: "Overdue", validUntil: "2026-03-14" });
  await closeQuote(db, await createSentFixture(app, { customerName: "Won" }), "approved");
  await closeQuote(db, await createSentFixture(app, { customerName: "Gone" }), "lost");
  await createRevision(db, await createSentFixture(app, { customerName: "Revised", validUntil: "2026-03-01" }));
});

const listPage = (filter) => listQuotes(db, { today: TODAY, limit: 20, ...filter });
const listNames = async (filter) => (await listPage(filter)).map((quote) => quote.customerName);

describe("listQuotes", () => {
  test.each([
    [undefined, ["Revised", "Gone", "Won", "Overdue", "Last day", "Işık Yapı"]],
    ["draft", ["Revised", "Işık Yapı"]],
    ["sent", ["Last day"]],
    ["expired", ["Overdue"]],
    ["approved", ["Won"]],
    ["lost", ["Gone"]],
  ])("status %s lists the current revisions %j", async (status, expected) => {
    expect(await listNames({ status })).toEqual(expected);
  });

  test("lists the quote that changed last first", async () => {
    app.services.clock.setNow(new Date(2026, 2, 15, 11, 0));

    await updateDraft(db, draft.id, { vatPct: "20" });

    expect(await listNames({ limit: 1 })).toEqual(["Işık Yapı"]);
  });

  test.each(["isik", "bumper", "34abc", "Q-2026-0001", "0001", "isik bumper"])("finds a quote by %s", async (query) => {
    expect(await listNames({ query })).toEqual(["Işık Yapı"]);
  });

  test("finds a revision by its displayed number", async () => {
    expect(await listNames({ query: "0006/R2" })).toEqual(["Revised"]);
  });

  test("finds a renamed customer by the new name", async () => {
    await updateCustomer(db, draft.customerId, { name: "Corner Bakery" });

    expect(await listNames({ query: "bakery" })).toEqual(["Corner Bakery"]);
  });

  test.each(["customerId", "jobId"])("filters by %s", async (field) => {
    expect(await listNames({ [field]: draft[field] })).toEqual(["Işık Yapı"]);
  });

  test("continues after a row that has the same time as the next", async () => {
    const firstPage = await listPage({ limit: 4 });

    expect(await listNames({ after: firstPage[3] })).toEqual(["Last day", "Işık Yapı"]);
  });

  test("continues the expired list by validity date", async () => {
    await createSentFixture(app, { customerName: "Long overdue", validUntil: "2026-01-01" });
    const [after] = await listPage({ status: "expired", limit: 1 });

    expect(await listNames({ status: "expired", after })).toEqual(["Long overdue"]);
  });
});

test("countOpenQuotes counts a quote as sent or expired, never both, and no superseded quote", async () => {
  expect(await countOpenQuotes(db, TODAY)).toEqual({ draft: 2, sent: 1, expired: 1 });
});

test("listSentQuoteTotals omits drafts and superseded quotes", async () => {
  const statuses = (await listSentQuoteTotals(db, 0)).map((quote) => quote.status);

  expect(statuses.sort()).toEqual(["approved", "lost", "sent", "sent"]);
});

describe("query plans", () => {
  const after = { updatedAt: 1, validUntil: TODAY, number: "Q-2026-0003" };

  test.each([
    ["all quotes", "quotesByUpdate", () => listPage({ after })],
    ["a search", "quotesByUpdate", () => listPage({ query: "isik", after })],
    ["drafts", "quotesByStatus", () => listPage({ status: "draft", after })],
    ["sent quotes", "quotesByValidity", () => listPage({ status: "sent", after })],
    ["expired quotes", "quotesByValidity", () => listPage({ status: "expired", after })],
    ["a customer's quotes", "quotesByCustomer", () => listPage({ customerId: "id", after })],
    ["a job's quotes", "quotesByJob", () => listPage({ jobId: "id", after })],
    ["the counts", "quotesByValidity", () => countOpenQuotes(db, TODAY)],
    ["results", "quotesBySendTime", () => listSentQuoteTotals(db, 0)],
    [
      "upcoming expiries",
      "quotesByValidity",
      () => listQuotesToNotify(db, { firstValidUntil: TODAY, now: new Date(0), limit: 60 }),
    ],
  ])("%s: one query on %s, with no scan, sort or line", async (_, indexName, load) => {
    const plans = await explainQueries(app, load);

    expect(plans).toEqual([expect.stringContaining(indexName)]);
    expect(plans[0]).not.toMatch(/SCAN (quotes|customers|jobs)|TEMP B-TREE|quoteLines/);
  });
});
