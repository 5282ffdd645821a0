import { compareRevisions } from "../../src/domain/revisionComparison";

const GLASS = {
  lineageId: "glass",
  description: "Glass",
  quantity: "9",
  unit: "m2",
  unitPrice: "1000",
  wastePct: "10",
  isOptional: false,
};
const RAIL = { ...GLASS, lineageId: "rail", description: "Rail" };

const ORIGINAL = {
  lines: [GLASS, RAIL],
  marginPct: "20",
  discountType: "pct",
  discountValue: "0",
  deliveryAmount: "0",
  vatPct: "20",
  depositType: "pct",
  depositValue: "30",
  validUntil: "2026-03-30",
  terms: "",
  totalAmount: "100.004",
};

const compareWith = (changes) => compareRevisions(ORIGINAL, { ...ORIGINAL, ...changes });

test("a line with a new lineageId is added", () => {
  const handle = { ...GLASS, lineageId: "handle" };

  expect(compareWith({ lines: [GLASS, RAIL, handle] }).addedLines).toEqual([handle]);
});

test("a line with other dimensions and the same quantity is changed", () => {
  const createRevision = (dimensions) => ({
    ...ORIGINAL,
    lines: [{ ...GLASS, measurementSource: { measurement: { shape: "rectangle", dimensions } } }],
  });

  const { changedLines } = compareRevisions(
    createRevision({ a: "120", b: "250" }),
    createRevision({ a: "250", b: "120" }),
  );

  expect(changedLines).toMatchObject([{ fields: ["measurement"] }]);
});

test("a line whose lineageId is gone is removed", () => {
  expect(compareWith({ lines: [GLASS] }).removedLines).toEqual([RAIL]);
});

test.each([
  [{ description: "Tinted glass" }, ["description"]],
  [{ quantity: "10" }, ["quantity"]],
  [{ unit: "m" }, ["quantity"]],
  [{ unitPrice: null }, ["unitPrice"]],
  [{ wastePct: "5", isOptional: true }, ["wastePct", "isOptional"]],
])("a line with %j is changed in %j", (changes, fields) => {
  const after = { ...GLASS, ...changes };

  expect(compareWith({ lines: [after, RAIL] }).changedLines).toEqual([{ before: GLASS, after, fields }]);
});

test("moving a line is not a change", () => {
  expect(compareWith({ lines: [RAIL, GLASS] })).toMatchObject({ addedLines: [], removedLines: [], changedLines: [] });
});

test("trailing zeros are not a change", () => {
  expect(compareWith({ lines: [{ ...GLASS, quantity: "9.000" }, RAIL] }).changedLines).toEqual([]);
});

test.each([
  [{ discountValue: "5" }, ["discount"]],
  [{ discountType: "amount" }, []],
  [{ depositType: "amount" }, ["deposit"]],
  [{ vatPct: "10", terms: "Cash" }, ["vatPct", "terms"]],
])("a quote with %j is changed in %j", (changes, expected) => {
  expect(compareWith(changes).changedFields).toEqual(expected);
});

test("the difference is between the displayed totals", () => {
  expect(compareWith({ totalAmount: "90.005" }).totalDifference.toFixed()).toBe("-9.99");
});

test("an incomplete revision has no difference in total", () => {
  expect(compareWith({ totalAmount: null }).totalDifference).toBeNull();
});
