import {
  buildMeasurementLines,
  getLineUpdate,
  isMinimumBilled,
  isTypedQuantityRequired,
  listLineRules,
  listMatchingUnits,
} from "../../src/domain/measurementLines";

function createMeasurement(shape, dimensions, fields) {
  return { id: "m1", shape, dimensions, label: "", note: "", openings: [], pieceCount: 1, unit: "m2", ...fields };
}

function createItem(unit, fields) {
  return { id: "i1", name: "Item", unit, unitPrice: "100", currency: "TRY", wastePct: "10", ...fields };
}

function buildLine(measurement, rule) {
  return buildMeasurementLines(measurement, [{ priceItem: createItem("m2"), factor: "1", ...rule }], "TRY")[0];
}

const PANELS = createMeasurement("rectangle", { a: "120", b: "250" }, { pieceCount: 3 });
const SILLS = createMeasurement("rectangle", { a: "150", b: "18" }, { pieceCount: 4 });
const WORKTOP = createMeasurement("L", { a: "300", b: "200", d: "60" });
const RAILING = createMeasurement("length", { a: "1240" }, { unit: "m" });
const MARBLE_RULE = { priceItem: createItem("m2", { minimumQuantity: "0.3" }), basis: "area" };

describe("listLineRules", () => {
  test.each([
    ["m2", WORKTOP, "area"],
    ["m", WORKTOP, "run"],
    ["m", PANELS, "edge"],
    ["piece", PANELS, "pieces"],
    ["m2", RAILING, null],
    ["hour", PANELS, null],
  ])("matches an item in %s to a basis (case %#)", (unit, measurement, expected) => {
    expect(listLineRules(measurement, { priceItem: createItem(unit) })[0].basis).toBe(expected);
  });
});

test("listMatchingUnits starts with the measurement's own unit", () => {
  expect(listMatchingUnits({ ...WORKTOP, unit: "m" })).toEqual(["m", "m2", "piece"]);
});

describe("isTypedQuantityRequired", () => {
  test.each([
    ["run", true],
    [null, true],
    ["edge", false],
    ["fixed", false],
  ])("for a rectangle and the basis %s is %s", (basis, expected) => {
    expect(isTypedQuantityRequired(PANELS, { basis })).toBe(expected);
  });
});

describe("buildMeasurementLines", () => {
  test("takes the price and waste from the item and the quantity from the measurement", () => {
    expect(buildLine(PANELS, { basis: "area" })).toMatchObject({
      quantity: "9",
      unit: "m2",
      unitPrice: "100",
      wastePct: "10",
      measurementId: "m1",
    });
  });

  test("multiplies the basis by the factor", () => {
    expect(buildLine(RAILING, { basis: "run", factor: "4.71" }).quantity).toBe("58.404");
  });

  test("applies the factor before rounding", () => {
    const disc = createMeasurement("circle", { a: "100" });
    expect(buildLine(disc, { basis: "area", factor: "1000" }).quantity).toBe("785.398");
  });

  test("a fixed quantity ignores the piece count", () => {
    expect(buildLine(PANELS, { basis: "fixed", factor: "2.5" }).quantity).toBe("2.5");
  });

  test("bills the minimum for every piece and records what was measured", () => {
    expect(buildLine(SILLS, MARBLE_RULE)).toMatchObject({
      quantity: "1.2",
      measurementSource: { measuredQuantity: "1.08" },
    });
  });

  test("bills what was measured when it is above the minimum", () => {
    expect(buildLine(PANELS, MARBLE_RULE).quantity).toBe("9");
  });

  test("applies the minimum once to a fixed quantity", () => {
    expect(buildLine(SILLS, { ...MARBLE_RULE, basis: "fixed", factor: "0.1" }).quantity).toBe("0.3");
  });

  test("uses a typed quantity as it is", () => {
    expect(buildLine(SILLS, { ...MARBLE_RULE, basis: "run", typedQuantity: "0.5" }).quantity).toBe("0.5");
  });
});

describe("isMinimumBilled", () => {
  test("is true when the minimum raised the quantity", () => {
    expect(isMinimumBilled(buildLine(SILLS, MARBLE_RULE))).toBe(true);
  });

  test("is false when the measured quantity is billed", () => {
    expect(isMinimumBilled(buildLine(PANELS, MARBLE_RULE))).toBe(false);
  });

  test("is false once the user has overwritten the quantity", () => {
    expect(isMinimumBilled({ ...buildLine(SILLS, MARBLE_RULE), quantity: "2" })).toBe(false);
  });

  test("is false for a line without a measurement", () => {
    expect(isMinimumBilled({ quantity: "1", measurementSource: null })).toBe(false);
  });
});

describe("getLineUpdate", () => {
  const line = buildLine(PANELS, { basis: "area", factor: "2" });

  test("offers nothing while the measurement is unchanged", () => {
    expect(getLineUpdate(line, { ...PANELS, dimensions: { b: "250", a: "120" } })).toBeNull();
  });

  test("offers nothing once the measurement is deleted", () => {
    expect(getLineUpdate(line, null)).toBeNull();
  });

  test("offers the new quantity with the line's factor", () => {
    expect(getLineUpdate(line, { ...PANELS, pieceCount: 4 }).quantity).toBe("24");
  });

  test("applies the line's minimum to the new piece count", () => {
    expect(getLineUpdate(buildLine(SILLS, MARBLE_RULE), { ...SILLS, pieceCount: 5 }).quantity).toBe("1.5");
  });

  test("offers nothing more after the offer is taken", () => {
    const changed = { ...PANELS, pieceCount: 4 };
    expect(getLineUpdate({ ...line, ...getLineUpdate(line, changed) }, changed)).toBeNull();
  });

  test("keeps an overwritten quantity when only the note changed", () => {
    expect(getLineUpdate({ ...line, quantity: "20" }, { ...PANELS, note: "Bronze" })).toMatchObject({
      quantity: "20",
      measurementSource: { measurement: { note: "Bronze" } },
    });
  });

  test("keeps the quantity, as a typed one, when the shape no longer defines the basis", () => {
    expect(getLineUpdate(line, RAILING)).toMatchObject({ quantity: "18", measurementSource: { basis: null } });
  });
});
