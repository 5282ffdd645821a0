import { validateMeasurement } from "../../src/domain/measurementValidation";

function validateShape(shape, dimensions, fields) {
  return validateMeasurement({
    shape,
    dimensions,
    hasHeight: false,
    unit: "m2",
    openings: [],
    pieceCount: 1,
    ...fields,
  });
}

test.each(["0.001", "100000"])("accepts a dimension of %s cm", (a) => {
  expect(validateShape("length", { a })).toEqual({});
});

test.each(["0", "-15", "100000.001"])("rejects a dimension of %s cm", (a) => {
  expect(validateShape("length", { a })).toEqual({ a: "dimensionRange" });
});

test.each([1, 9999])("accepts a piece count of %d", (pieceCount) => {
  expect(validateShape("length", { a: "100" }, { pieceCount })).toEqual({});
});

test.each([0, 2.5, 10000])("rejects a piece count of %d", (pieceCount) => {
  expect(validateShape("length", { a: "100" }, { pieceCount })).toEqual({ pieceCount: "countRange" });
});

test("a trapezoid requires a height", () => {
  expect(validateShape("trapezoid", { a: "300", b: "200" })).toEqual({ h: "required" });
});

test("a run requires its height once one is asked for", () => {
  expect(validateShape("length", { a: "300" }, { hasHeight: true })).toEqual({ h: "required" });
});

test("an L measured by area requires a depth", () => {
  expect(validateShape("L", { a: "300", b: "200" })).toEqual({ d: "required" });
});

test("an L measured by run needs no depth", () => {
  expect(validateShape("L", { a: "300", b: "200" }, { unit: "m" })).toEqual({});
});

test("an L with openings requires a depth even when measured by run", () => {
  const openings = [{ width: "50", height: "40", count: 1 }];
  expect(validateShape("L", { a: "300", b: "200" }, { unit: "m", openings })).toEqual({ d: "required" });
});

test.each([
  ["L", { a: "300", b: "200", d: "200" }],
  ["L", { a: "100", b: "200", d: "150" }],
  ["U", { a: "200", b: "400", c: "60", d: "60" }],
])("rejects a depth that is not smaller than each leg of %s %j", (shape, dimensions) => {
  expect(validateShape(shape, dimensions)).toEqual({ d: "depthTooLarge" });
});

test("rejects a U whose middle leg is under twice the depth", () => {
  expect(validateShape("U", { a: "200", b: "119", c: "200", d: "60" })).toEqual({ d: "legsOverlap" });
});

test("accepts a U whose middle leg is exactly twice the depth", () => {
  expect(validateShape("U", { a: "200", b: "120", c: "200", d: "60" })).toEqual({});
});

test.each([2, 3])("rejects %d openings that leave no area", (count) => {
  const openings = [{ width: "100", height: "50", count }];
  expect(validateShape("rectangle", { a: "100", b: "100" }, { openings })).toEqual({
    "openings.0.width": "openingsTooLarge",
  });
});

test("validates each field of an opening", () => {
  const openings = [{ width: "0", height: undefined, count: 1.5 }];
  expect(validateShape("rectangle", { a: "100", b: "100" }, { openings })).toEqual({
    "openings.0.width": "dimensionRange",
    "openings.0.height": "required",
    "openings.0.count": "countRange",
  });
});
