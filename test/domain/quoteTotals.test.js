import { roundMoney } from "../../src/domain/decimal";
import { calculateLineTotal, calculateQuoteTotals, groupLinesBySection } from "../../src/domain/quoteTotals";
import totalsCases from "../fixtures/quoteTotals.json";

const PRICING = { marginPct: "0", discountType: "pct", discountValue: "0", deliveryAmount: "0", vatPct: "0" };

const createLine = (unitPrice, fields) => ({ quantity: "1", unitPrice, wastePct: "0", ...fields });
const createSection = (description) => ({ kind: "section", description, quantity: null, unitPrice: null });
const calculateForLines = (lines) => calculateQuoteTotals({ ...PRICING, lines });

describe("calculateQuoteTotals", () => {
  test.each(totalsCases)("displayed totals: $title", ({ quote, expected }) => {
    const totals = calculateQuoteTotals(quote);

    const displayedTotals = Object.keys(expected).map((field) => [field, roundMoney(totals[field]).toFixed(2)]);
    expect(Object.fromEntries(displayedTotals)).toEqual(expected);
  });

  test("does not round its results", () => {
    expect(calculateForLines([createLine("10.03", { quantity: "1.5" })]).totalAmount.toFixed()).toBe("15.045");
  });

  test("accepts numbers as well as strings", () => {
    const totals = calculateQuoteTotals({
      lines: [{ quantity: 9, unitPrice: 1000, wastePct: 10 }],
      marginPct: 20,
      discountType: "pct",
      discountValue: 5,
      deliveryAmount: 500,
      vatPct: 20,
    });

    expect(totals.totalAmount.toFixed()).toBe("14143.2");
  });

  test("returns the margin as an amount", () => {
    const totals = calculateQuoteTotals({ ...PRICING, marginPct: "20", lines: [createLine("9900")] });

    expect(totals.marginAmount.toFixed()).toBe("1980");
  });

  test("prices an optional line but leaves it out of the subtotal", () => {
    const totals = calculateForLines([createLine("100"), createLine("40", { isOptional: true })]);

    expect(totals.lineTotals.map(String)).toEqual(["100", "40"]);
    expect(totals.subtotal.toFixed()).toBe("100");
  });

  test("gives a section and an unpriced line a null total", () => {
    expect(calculateForLines([createSection("Kitchen"), createLine(null)]).lineTotals).toEqual([null, null]);
  });

  test.each([
    ["a priced line", [createLine("5")], true],
    ["a zero price", [createLine("0")], true],
    ["a section and a priced line", [createSection("Kitchen"), createLine("5")], true],
    ["no lines", [], false],
    ["only a section", [createSection("Kitchen")], false],
    ["only an optional line", [createLine("5", { isOptional: true })], false],
    ["a null price", [createLine("5"), createLine(null)], false],
    ["a null price on an optional line", [createLine("5"), createLine(null, { isOptional: true })], false],
  ])("isComplete with %s", (_, lines, expected) => {
    expect(calculateForLines(lines).isComplete).toBe(expected);
  });
});

test("calculateLineTotal adds waste to the quantity", () => {
  expect(calculateLineTotal({ quantity: "9", unitPrice: "1000", wastePct: "10" }).toFixed()).toBe("9900");
});

describe("groupLinesBySection", () => {
  const describeGroups = (lines) =>
    groupLinesBySection(lines).map((group) => [group.section?.description, group.lines.length, String(group.subtotal)]);

  test("gives each section the lines that follow it and their subtotal", () => {
    const lines = [
      createSection("Kitchen"),
      createLine("10"),
      createLine("20"),
      createSection("Bath"),
      createLine("5"),
    ];

    expect(describeGroups(lines)).toEqual([
      ["Kitchen", 2, "30"],
      ["Bath", 1, "5"],
    ]);
  });

  test("puts the lines before the first section in a group without one", () => {
    expect(describeGroups([createLine("7"), createSection("Kitchen")])).toEqual([
      [undefined, 1, "7"],
      ["Kitchen", 0, "0"],
    ]);
  });

  test("leaves optional lines out of a section's subtotal", () => {
    const lines = [createSection("Kitchen"), createLine("10"), createLine("20", { isOptional: true })];

    expect(describeGroups(lines)).toEqual([["Kitchen", 2, "10"]]);
  });
});
