import { deleteJob, startJob } from "../../src/actions/jobs";
import { countCustomerRecords, createCustomer } from "../../src/db/customers";
import { getJob } from "../../src/db/jobs";
import { createDraft } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createMeasuredJob } from "../support/jobFixtures";
import { listMediaFiles } from "../support/mediaFiles";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe("startJob", () => {
  const SELECTION = { newCustomer: { name: "Hill School", phone: "" } };

  test("creates the job together with a new customer", async () => {
    const jobId = await startJob(app, SELECTION, { title: "Stair rail" });
    expect(await getJob(app.db, jobId)).toMatchObject({ title: "Stair rail", customerName: "Hill School" });
  });

  test("creates no customer when the job cannot be saved", async () => {
    await app.db.exec("CREATE TRIGGER failure BEFORE INSERT ON jobs BEGIN SELECT RAISE(ABORT, 'injected'); END");
    await expect(startJob(app, SELECTION)).rejects.toThrow("injected");
    expect(await app.db.getAll("SELECT id FROM customers")).toEqual([]);
  });
});

describe("deleteJob", () => {
  let customerId;
  let jobId;

  beforeEach(async () => {
    customerId = await createCustomer(app.db, { name: "Hill School" });
    jobId = await createMeasuredJob(app, customerId);
  });

  test("deletes the job's measurements, photos and files", async () => {
    await deleteJob(app, jobId);
    expect(await countCustomerRecords(app.db, customerId)).toEqual({
      quoteCount: 0,
      jobCount: 0,
      measurementCount: 0,
      photoCount: 0,
    });
    expect(await listMediaFiles(app)).toEqual([]);
  });

  test("refuses a job that has a quote", async () => {
    await createDraft(app.db, { customerId, jobId });
    await expect(deleteJob(app, jobId)).rejects.toThrow("job.deleteRefusedTitle");
  });
});
