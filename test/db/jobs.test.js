import { createCustomer, setCustomerArchived } from "../../src/db/customers";
import { createJob, getJob, listJobs, updateJob } from "../../src/db/jobs";
import { createTestApp } from "../support/createTestApp";
import { explainQueries } from "../support/queryPlans";

let app;
let db;
let schoolId;
let garageId;

beforeEach(async () => {
  app = await createTestApp();
  db = app.db;
  schoolId = await createCustomer(db, { name: "Hill School" });
  garageId = await createCustomer(db, { name: "Kaya Garage" });
  const jobs = [
    { customerId: schoolId, title: "Stair rail" },
    { customerId: garageId, title: "Service", reference: "34 ABC 123" },
    { customerId: schoolId, title: "Gate" },
  ];
  for (const [index, job] of jobs.entries()) {
    app.services.clock.setNow(new Date(2026, 2, index + 1));
    await createJob(db, job);
  }
});

const listTitles = async (filter) => (await listJobs(db, { limit: 50, ...filter })).map(({ title }) => title);

test("a job carries its customer's name", async () => {
  const id = await createJob(db, { customerId: schoolId });
  expect(await getJob(db, id)).toMatchObject({ title: "", reference: "", customerName: "Hill School" });
});

test("a job needs an existing customer", async () => {
  await expect(createJob(db, { customerId: "unknown" })).rejects.toThrow("FOREIGN KEY");
});

describe("listJobs", () => {
  test("lists the newest first", async () => {
    expect(await listTitles()).toEqual(["Gate", "Service", "Stair rail"]);
  });

  test("continues after the last row of a page", async () => {
    const [, after] = await listJobs(db, { limit: 2 });
    expect(await listTitles({ after })).toEqual(["Stair rail"]);
  });

  test("lists one customer's jobs", async () => {
    expect(await listTitles({ customerId: schoolId })).toEqual(["Gate", "Stair rail"]);
  });

  test("omits the jobs of archived customers", async () => {
    await setCustomerArchived(db, schoolId, true);
    expect(await listTitles()).toEqual(["Service"]);
  });

  test.each(["34abc", "kaya serv"])("the search %j finds one job", async (query) => {
    expect(await listTitles({ query })).toEqual(["Service"]);
  });

  test("finds a job by its changed reference", async () => {
    const [job] = await listJobs(db, { limit: 1 });
    await updateJob(db, job.id, { title: "Gate", reference: "PO-77" });
    expect(await listTitles({ query: "po77" })).toEqual(["Gate"]);
  });

  test.each([
    ["jobsByCreation", { query: "gate" }],
    ["jobsByCustomer", { customerId: "1", after: { createdAt: 1, id: "1" } }],
  ])("reads a page with one query in the order of %s", async (indexName, filter) => {
    const plans = await explainQueries(app, () => listTitles(filter));
    expect(plans).toEqual([expect.stringContaining(`USING INDEX ${indexName}`)]);
    expect(plans[0]).not.toMatch(/SCAN customers|TEMP B-TREE/);
  });
});
