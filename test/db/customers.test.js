import {
  countCustomerRecords,
  createCustomer,
  getCustomer,
  listCustomers,
  listCustomersByPhoneSuffix,
  resolveCustomerId,
  setCustomerArchived,
  updateCustomer,
} from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";
import { createTestApp } from "../support/createTestApp";
import { explainQueries } from "../support/queryPlans";

let app;
let db;

beforeEach(async () => {
  app = await createTestApp();
  db = app.db;
});

const listNames = async (filter) => (await listCustomers(db, { limit: 50, ...filter })).map(({ name }) => name);

test("a customer needs only a name", async () => {
  const id = await createCustomer(db, { name: "Hill School" });
  expect(await getCustomer(db, id)).toMatchObject({
    name: "Hill School",
    phone: "",
    address: "",
    note: "",
    archived: false,
  });
});

test("an unknown id gives null", async () => {
  expect(await getCustomer(db, "unknown")).toBeNull();
});

test("resolveCustomerId creates nothing for an existing customer", async () => {
  const customerId = await createCustomer(db, { name: "Hill School" });
  expect(await resolveCustomerId(db, { customerId })).toBe(customerId);
  expect(await listNames()).toEqual(["Hill School"]);
});

describe("listCustomers", () => {
  test("sorts by name, ignoring case and accents, with numbers by value", async () => {
    for (const name of ["Zeynep", "flat 10", "Çelik", "Flat 9"]) await createCustomer(db, { name });
    expect(await listNames()).toEqual(["Çelik", "Flat 9", "flat 10", "Zeynep"]);
  });

  test("pages through customers of the same name without a gap or a repeat", async () => {
    const ids = [];
    for (let index = 0; index < 3; index += 1) ids.push(await createCustomer(db, { name: "Mehmet" }));
    const firstPage = await listCustomers(db, { limit: 2 });
    const secondPage = await listCustomers(db, { limit: 2, after: firstPage[1] });
    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(ids.sort());
  });

  test("lists archived customers separately", async () => {
    await createCustomer(db, { name: "Current" });
    await setCustomerArchived(db, await createCustomer(db, { name: "Former" }), true);
    expect([await listNames(), await listNames({ archived: true })]).toEqual([["Current"], ["Former"]]);
  });

  test.each(["isik", "AYŞE ış", "5550000", "karsiyaka", "34abc"])("the search %j finds one customer", async (query) => {
    const customerId = await createCustomer(db, { name: "Ayşe IŞIK", phone: "0555 000 00 00", address: "Karşıyaka" });
    await createJob(db, { customerId, reference: "34 ABC 123" });
    await createCustomer(db, { name: "Hill School" });
    expect(await listNames({ query })).toEqual(["Ayşe IŞIK"]);
  });

  test("finds a renamed customer by the new name only", async () => {
    await updateCustomer(db, await createCustomer(db, { name: "Hill School" }), { name: "Corner Bakery" });
    expect([await listNames({ query: "bakery" }), await listNames({ query: "hill" })]).toEqual([["Corner Bakery"], []]);
  });
});

describe("query plans", () => {
  test.each([
    ["the first page", {}],
    ["a later page", { after: { sortKey: "m", id: "1" } }],
    ["a search", { query: "hill" }],
  ])("%s is one query in index order", async (_title, filter) => {
    const plans = await explainQueries(app, () => listNames(filter));
    expect(plans).toEqual([expect.stringContaining("SEARCH customers USING INDEX customersByName")]);
    expect(plans[0]).not.toMatch(/SCAN|TEMP B-TREE/);
  });

  test("the duplicate check uses the phone index", async () => {
    const plans = await explainQueries(app, () => listCustomersByPhoneSuffix(db, "0555 000 00 00"));
    expect(plans).toEqual([expect.stringContaining("USING INDEX customersByPhone")]);
  });

  test("counting a customer's records scans no table", async () => {
    const [plan] = await explainQueries(app, () => countCustomerRecords(db, "1"));
    expect(plan).not.toMatch(/SCAN (quotes|jobs|measurements|photos)/);
  });
});
