import { getJob, updateJob } from "../../src/db/jobs";
import { createMeasurement, listJobMeasurements } from "../../src/db/measurements";
import { moveDraftToCustomer } from "../../src/db/quoteEditing";
import { createRevision, deleteDraft, markQuoteSent } from "../../src/db/quoteLifecycle";
import { createDraft, getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture, EMPTY_SNAPSHOT } from "../support/quoteFixtures";

const HILL_SCHOOL = { newCustomer: { name: "Hill School" } };

let db;
let draft;

beforeEach(async () => {
  const app = await createTestApp();
  db = app.db;
  draft = await getQuote(db, await createDraftFixture(app));
});

const addMeasurement = () =>
  createMeasurement(db, { jobId: draft.jobId, label: "Front", shape: "length", dimensions: { a: "120" } });
const addTitle = () => updateJob(db, draft.jobId, { title: "Balcony" });
const addOtherQuote = () => createDraft(db, { customerId: draft.customerId, jobId: draft.jobId });

describe("moveDraftToCustomer", () => {
  test("leaves the job of an earlier revision with its customer", async () => {
    await markQuoteSent(db, draft.id, EMPTY_SNAPSHOT);
    await moveDraftToCustomer(db, await createRevision(db, draft.id), HILL_SCHOOL);
    expect(await getJob(db, draft.jobId)).toMatchObject({ customerName: "Harbour Café" });
  });

  test("keeps the measurements of the draft's untitled job with the draft", async () => {
    await addMeasurement();
    await moveDraftToCustomer(db, draft.id, HILL_SCHOOL);
    const { jobId } = await getQuote(db, draft.id);
    expect(await listJobMeasurements(db, jobId)).toMatchObject([{ label: "Front" }]);
  });

  test("gives the draft's job to the new customer", async () => {
    await moveDraftToCustomer(db, draft.id, HILL_SCHOOL);
    expect(await getJob(db, draft.jobId)).toMatchObject({ customerName: "Hill School" });
  });

  test.each([
    ["a title", addTitle],
    ["another quote", addOtherQuote],
  ])("leaves a job that has %s with its customer", async (_, arrange) => {
    await arrange();
    await moveDraftToCustomer(db, draft.id, HILL_SCHOOL);
    expect(await getJob(db, draft.jobId)).toMatchObject({ customerName: "Harbour Café" });
  });
});

test.each([
  ["a title", addTitle],
  ["a measurement", addMeasurement],
  ["another quote", addOtherQuote],
])("deleteDraft keeps a job that has %s", async (_, arrange) => {
  await arrange();
  await deleteDraft(db, draft.id);
  expect(await getJob(db, draft.jobId)).not.toBeNull();
});
