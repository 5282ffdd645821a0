import { buildItemLine } from "../../src/domain/itemLine";

const ITEM = { id: "glass", name: "Glass panel", unit: "m2", unitPrice: "1000", currency: "TRY", wastePct: "10" };

test("a line takes the item's name, unit, price and waste", () => {
  expect(buildItemLine(ITEM, { quantity: "9", currency: "TRY" })).toEqual({
    kind: "item",
    description: "Glass panel",
    quantity: "9",
    unit: "m2",
    unitPrice: "1000",
    wastePct: "10",
    priceItemId: "glass",
  });
});

test("a line in another currency than the item's has no price", () => {
  expect(buildItemLine(ITEM, { quantity: "9", currency: "EUR" }).unitPrice).toBeNull();
});
