import trades from "../../src/data/trades.json";
import { SHAPES } from "../../src/domain/shapes";
import { UNITS } from "../../src/domain/units";
import en from "../../src/i18n/en.json";
import tr from "../../src/i18n/tr.json";

const listSeeds = (group) => Object.values(trades).flatMap((trade) => trade[group]);
const listSeedKeys = (group) => [...new Set(listSeeds(group).map((seed) => seed.seedKey))].sort();

test("the eight trades are bundled", () => {
  expect(Object.keys(trades)).toEqual(["metalwork", "glass", "pvc", "kitchen", "auto", "plumbing", "marble", "awning"]);
});

describe.each(Object.entries(trades))("%s", (_tradeCode, { templates, items, kits }) => {
  test("has at least 5 templates, 20 items and 2 kits", () => {
    expect(templates.length).toBeGreaterThanOrEqual(5);
    expect(items.length).toBeGreaterThanOrEqual(20);
    expect(kits.length).toBeGreaterThanOrEqual(2);
  });

  test("has both materials and labour", () => {
    expect(new Set(items.map((item) => item.kind))).toEqual(new Set(["material", "labour"]));
  });

  test("builds its kits from its own items", () => {
    const kitItemKeys = kits.flatMap((kit) => kit.items.map((item) => item.itemKey));
    expect(items.map((item) => item.seedKey)).toEqual(expect.arrayContaining(kitItemKeys));
  });
});

test("an item has a kind and a known unit, and no price", () => {
  for (const item of listSeeds("items")) {
    expect(Object.keys(item)).toEqual(["seedKey", "kind", "unit"]);
    expect(UNITS).toContain(item.unit);
  }
});

test("every template has a known shape", () => {
  expect(SHAPES).toEqual(expect.arrayContaining(listSeeds("templates").map((template) => template.shape)));
});

test.each(["templates", "items", "kits"])("%s that share a seedKey are identical", (group) => {
  expect(new Set(listSeeds(group).map((seed) => JSON.stringify(seed))).size).toBe(listSeedKeys(group).length);
});

describe.each([
  ["English", en],
  ["Turkish", tr],
])("in %s", (_language, translations) => {
  test.each([
    ["templates", "tradeTemplates"],
    ["items", "tradeItems"],
    ["kits", "tradeKits"],
  ])("exactly the bundled %s have names", (group, namespace) => {
    expect(Object.keys(translations[namespace]).sort()).toEqual(listSeedKeys(group));
  });

  test("no two items have the same name", () => {
    const names = Object.values(translations.tradeItems);
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });
});
