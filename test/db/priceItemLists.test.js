import { countPriceItems, listPickerItems, listPriceItems } from "../../src/db/priceItemLists";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";
import { explainQueries } from "../support/queryPlans";

let db;
let services;

beforeEach(async () => {
  ({ db, services } = await createTestApp());
  await createTestItem(db, { name: "Assembly", kind: "labour", unit: "hour", unitPrice: "350", lastUsedAt: 3 });
  await createTestItem(db, { name: "Glass 10 mm", unitPrice: "1200" });
  await createTestItem(db, { name: "Glass 8 mm" });
  await createTestItem(db, { name: "Imported glass", unitPrice: "40", currency: "EUR" });
  await createTestItem(db, { name: "Mirror", unitPrice: "900", lastUsedAt: 1 });
  await createTestItem(db, { name: "Old glass", unitPrice: "500", active: false, lastUsedAt: 4 });
  await createTestItem(db, { name: "Tinted glass", unitPrice: "1300", lastUsedAt: 2 });
});

async function listNamesInPages(listItems, criteria) {
  const items = [];
  let page;
  do {
    page = await listItems(db, { currency: "TRY", ...criteria, after: items.at(-1), limit: 2 });
    items.push(...page);
  } while (page.length >= 2);
  return items.map(({ name }) => name);
}

test("pages run through materials and then labour, with numbers sorted by value", async () => {
  expect(await listNamesInPages(listPriceItems)).toEqual([
    "Glass 8 mm",
    "Glass 10 mm",
    "Imported glass",
    "Mirror",
    "Tinted glass",
    "Assembly",
  ]);
});

test.each([
  ["unpriced", ["Glass 8 mm", "Imported glass"]],
  ["inactive", ["Old glass"]],
])("the %s filter lists %j", async (filter, expected) => {
  expect(await listNamesInPages(listPriceItems, { filter })).toEqual(expected);
});

test("each filter is counted", async () => {
  expect(await countPriceItems(db, "TRY")).toEqual({ active: 6, unpriced: 2, inactive: 1 });
});

test("the picker lists recent, priced and unpriced items of the preferred units before other units", async () => {
  expect(await listNamesInPages(listPickerItems, { preferredUnits: ["m2"] })).toEqual([
    "Tinted glass",
    "Mirror",
    "Glass 10 mm",
    "Glass 8 mm",
    "Imported glass",
    "Assembly",
  ]);
});

test("the picker lists items in the first preferred unit before those in the second", async () => {
  await createTestItem(db, { name: "Edge trim", unit: "m", unitPrice: "40" });
  const names = await listNamesInPages(listPickerItems, { preferredUnits: ["m2", "m"] });
  expect(names.slice(2, 5)).toEqual(["Glass 10 mm", "Edge trim", "Glass 8 mm"]);
});

test("the picker starts with the last used item when no unit is preferred", async () => {
  expect((await listNamesInPages(listPickerItems))[0]).toBe("Assembly");
});

describe.each([
  ["listPriceItems", listPriceItems, 2],
  ["listPickerItems", listPickerItems, 4],
])("%s", (name, listItems, expectedQueryCount) => {
  const criteria = { currency: "TRY", preferredUnits: ["m2"], query: "s", limit: 50 };

  test(`reads a page in ${expectedQueryCount} queries`, async () => {
    const queries = services.sqlite.recordQueries();
    await listItems(db, criteria);
    expect(queries).toHaveLength(expectedQueryCount);
  });

  test("takes its order from an index", async () => {
    const [after] = await listItems(db, criteria);
    const plans = await explainQueries({ db, services }, () => listItems(db, { ...criteria, after }));
    expect(plans.join()).not.toMatch(/SCAN priceItems|TEMP B-TREE/);
  });
});
