import { findPriceDifferences } from "../../src/domain/priceDifferences";

const LINE = { priceItemId: "glass", unit: "m2", unitPrice: "1000" };
const ITEM = { id: "glass", unit: "m2", unitPrice: "1100", currency: "TRY" };

test("offers the list price where it differs", () => {
  expect(findPriceDifferences([LINE], [ITEM], "TRY")).toEqual([{ line: LINE, listPrice: "1100" }]);
});

test("offers the list price for a line without a price", () => {
  expect(findPriceDifferences([{ ...LINE, unitPrice: null }], [ITEM], "TRY")).toHaveLength(1);
});

test.each([
  ["the same price", { unitPrice: "1000.00" }],
  ["no price", { unitPrice: null, currency: null }],
  ["another currency", { currency: "EUR" }],
  ["another unit", { unit: "sheet" }],
  ["another id", { id: "rail" }],
])("an item with %s offers nothing", (_, fields) => {
  expect(findPriceDifferences([LINE], [{ ...ITEM, ...fields }], "TRY")).toEqual([]);
});
