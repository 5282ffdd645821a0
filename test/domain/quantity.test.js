import { calculateQuantities, calculateQuantity, sumQuantitiesByUnit } from "../../src/domain/quantity";

function getQuantityTexts(measurement) {
  const entries = Object.entries(calculateQuantities({ pieceCount: 1, ...measurement }));
  return Object.fromEntries(entries.map(([basis, value]) => [basis, value && value.toFixed()]));
}

describe("calculateQuantity", () => {
  test.each([
    ["length", { a: 1240 }, "m", "12.4"],
    ["rectangle", { a: 120, b: 250 }, "m2", "3"],
    ["perimeter", { a: 120, b: 140 }, "m", "5.2"],
    ["triangle", { a: 300, h: 125 }, "m2", "1.875"],
    ["trapezoid", { a: 300, b: 200, h: 150 }, "m2", "3.75"],
    ["circle", { a: 100 }, "m2", "0.785"],
    ["L", { a: 300, b: 200, d: 60 }, "m2", "2.64"],
    ["L", { a: 300, b: 200 }, "m", "5"],
    ["U", { a: 200, b: 300, c: 150, d: 60 }, "m2", "3.18"],
    ["U", { a: 200, b: 300, c: 150, d: 60 }, "m", "6.5"],
  ])("measures a %s of %j in %s as %s", (shape, dimensions, unit, expected) => {
    expect(calculateQuantity({ shape, dimensions, pieceCount: 1, unit }).toFixed()).toBe(expected);
  });

  test.each([
    ["length", { a: "400", h: "160" }, "6.4"],
    ["perimeter", { a: "400", b: "300", h: "250" }, "35"],
    ["L", { a: "300", b: "120", h: "160" }, "6.72"],
    ["U", { a: "120", b: "420", c: "120", h: "160" }, "10.56"],
  ])("multiplies the run of a %s by its height", (shape, dimensions, expected) => {
    expect(calculateQuantity({ shape, dimensions, pieceCount: 1, unit: "m2" }).toFixed()).toBe(expected);
  });

  test("rounds once, after the piece count", () => {
    const quantity = calculateQuantity({ shape: "circle", dimensions: { a: "100" }, pieceCount: 1000, unit: "m2" });
    expect(quantity.toFixed()).toBe("785.398");
  });

  test("rounds an exact half up, where binary floating point rounds it down", () => {
    const quantity = calculateQuantity({ shape: "length", dimensions: { a: "100.05" }, pieceCount: 1, unit: "m" });
    expect(quantity.toFixed()).toBe("1.001");
  });

  test("stays exact at the largest dimensions and piece count", () => {
    const dimensions = { a: "100000", b: "100000" };
    expect(calculateQuantity({ shape: "rectangle", dimensions, pieceCount: 9999 }).toFixed()).toBe("9999000000");
  });

  test("subtracts the openings from every piece", () => {
    const openings = [
      { width: "90", height: "210", count: 1 },
      { width: "50", height: "40", count: 2 },
    ];
    const wall = { shape: "rectangle", dimensions: { a: "300", b: "250" }, openings, pieceCount: 2 };
    expect(calculateQuantity(wall).toFixed()).toBe("10.42");
  });
});

describe("calculateQuantities", () => {
  test.each([
    ["length", { a: 400 }, { area: null, edge: null, run: "4" }],
    ["length", { a: 400, h: 100 }, { area: "4", edge: "10", run: "4" }],
    ["rectangle", { a: 120, b: 140 }, { area: "1.68", edge: "5.2", run: null }],
    ["perimeter", { a: 120, b: 140 }, { area: null, edge: "5.2", run: "5.2" }],
    ["triangle", { a: 200, h: 100 }, { area: "1", edge: null, run: null }],
    ["trapezoid", { a: 200, b: 100, h: 100 }, { area: "1.5", edge: null, run: null }],
    ["circle", { a: 100 }, { area: "0.785", edge: "3.142", run: null }],
    ["L", { a: 300, b: 200 }, { area: null, edge: null, run: "5" }],
    ["L", { a: 300, b: 200, d: 60 }, { area: "2.64", edge: "10", run: "5" }],
    ["U", { a: 200, b: 300, c: 150, d: 60 }, { area: "3.18", edge: "11.8", run: "6.5" }],
  ])("gives a %s of %j the quantities %j", (shape, dimensions, expected) => {
    expect(getQuantityTexts({ shape, dimensions })).toEqual({ ...expected, pieces: "1" });
  });

  test("multiplies every quantity by the piece count", () => {
    const windows = { shape: "rectangle", dimensions: { a: 120, b: 140 }, pieceCount: 7 };
    expect(getQuantityTexts(windows)).toEqual({ area: "11.76", edge: "36.4", run: null, pieces: "7" });
  });
});

test("sumQuantitiesByUnit never adds metres to square metres", () => {
  const totals = sumQuantitiesByUnit([
    { unit: "m", quantity: "0.1" },
    { unit: "m2", quantity: "9" },
    { unit: "m", quantity: "0.2" },
  ]);
  expect(totals.map(({ unit, quantity }) => [unit, quantity.toFixed()])).toEqual([
    ["m2", "9"],
    ["m", "0.3"],
  ]);
});
