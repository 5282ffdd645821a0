import { sumMaterialQuantities } from "../../src/domain/materialQuantities";

const GLASS = { kind: "item", description: "Glass", quantity: "9", unit: "m2", wastePct: "10", itemKind: "material" };

function listMaterials(lines) {
  return sumMaterialQuantities(lines).map(({ description, quantity, wasteQuantity, totalQuantity }) =>
    [description, quantity, wasteQuantity, totalQuantity].map(String),
  );
}

test("a material's total includes its waste", () => {
  expect(listMaterials([GLASS])).toEqual([["Glass", "9", "0.9", "9.9"]]);
});

test("lines of one material add up, each with its own waste", () => {
  expect(listMaterials([GLASS, { ...GLASS, quantity: "2", wastePct: "5" }])).toEqual([["Glass", "11", "1", "12"]]);
});

test("one description in two units stays two materials", () => {
  expect(listMaterials([GLASS, { ...GLASS, unit: "sheet" }])).toHaveLength(2);
});

test("a free-text line in a physical unit is a material", () => {
  expect(listMaterials([{ ...GLASS, itemKind: null }])).toHaveLength(1);
});

test.each([
  ["a labour item", { itemKind: "labour" }],
  ["a free-text line in hours", { itemKind: null, unit: "hour" }],
  ["an optional line", { isOptional: true }],
  ["a section", { kind: "section", itemKind: null, quantity: null }],
])("%s is not a material", (_, fields) => {
  expect(listMaterials([{ ...GLASS, ...fields }])).toEqual([]);
});
