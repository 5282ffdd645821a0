import {
  changePriceCurrency,
  getPriceItem,
  setItemPrice,
  updatePriceItem,
  updatePriceItems,
} from "../../src/db/priceItems";
import { listPriceItems } from "../../src/db/priceItemLists";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";
import { explainQueries } from "../support/queryPlans";

let db;
beforeEach(async () => {
  ({ db } = await createTestApp());
});

test("an item without a price has no currency", async () => {
  const id = await createTestItem(db, { name: "Glass" });
  expect(await getPriceItem(db, id)).toMatchObject({ unitPrice: null, currency: null });
});

test("a price is stored with its currency", async () => {
  const id = await createTestItem(db, { name: "Glass" });
  await setItemPrice(db, id, "0", "EUR");
  expect(await getPriceItem(db, id)).toMatchObject({ unitPrice: "0", currency: "EUR" });
});

test("a renamed item is found by its new name", async () => {
  const id = await createTestItem(db, { name: "Glass" });
  await updatePriceItem(db, id, { name: "IŞIK bandı" });
  expect(await listPriceItems(db, { query: "isik", limit: 10 })).toMatchObject([{ id }]);
});

test.each([
  [true, { unitPrice: "10", currency: "EUR" }],
  [false, { unitPrice: null, currency: null }],
])("a currency change with shouldKeepNumbers %s leaves %j", async (shouldKeepNumbers, expected) => {
  const id = await createTestItem(db, { name: "Glass", unitPrice: "10" });
  await changePriceCurrency(db, { from: "TRY", to: "EUR", shouldKeepNumbers });
  expect(await getPriceItem(db, id)).toMatchObject(expected);
});

test("a currency change does not change prices in a third currency", async () => {
  const id = await createTestItem(db, { name: "Glass", unitPrice: "10", currency: "USD" });
  await changePriceCurrency(db, { from: "TRY", to: "EUR", shouldKeepNumbers: true });
  expect(await getPriceItem(db, id)).toMatchObject({ unitPrice: "10", currency: "USD" });
});

test("a bulk update finds each item by its primary key", async () => {
  const app = await createTestApp();
  const plans = await explainQueries(app, () => updatePriceItems(app.db, []));
  expect(plans.join()).toMatch(/SEARCH priceItems USING .*INDEX .* \(id=\?\)/);
});
