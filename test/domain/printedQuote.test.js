import Big from "big.js";
import fc from "fast-check";
import { roundMoney, sumDecimals } from "../../src/domain/decimal";
import { calculatePrintedQuote } from "../../src/domain/printedQuote";
import { calculateQuoteTotals } from "../../src/domain/quoteTotals";
import quoteCases from "../fixtures/quoteTotals.json";
import { createDecimalArbitrary } from "../support/decimalArbitraries";

const NO_ADJUSTMENTS = { marginPct: "0", discountType: "pct", discountValue: "0", deliveryAmount: "0", vatPct: "0" };

const createLine = (quantity, unitPrice, wastePct = "0") => ({ quantity, unitPrice, wastePct });
const createSection = (description) => ({ kind: "section", description });
const printQuote = (lines, fields) => calculatePrintedQuote({ ...NO_ADJUSTMENTS, ...fields, lines });
const listRows = (sections) => sections.flatMap((section) => section.rows);
const listAmounts = (sections) => listRows(sections).map((row) => row.amount.toFixed(2));

test.each(quoteCases)("printed figures: $title", ({ quote, expected, expectedPrinted }) => {
  const printed = calculatePrintedQuote(quote);
  expect({
    amounts: listAmounts(printed.sections),
    subtotal: printed.subtotal.toFixed(2),
    rounding: printed.roundingAmount.toFixed(2),
    total: printed.totalAmount.toFixed(2),
  }).toEqual({ ...expectedPrinted, total: expected.totalAmount });
});

test("a unit price includes waste and margin", () => {
  const printed = printQuote([createLine("9", "1000", "10")], { marginPct: "20" });
  expect(printed.sections[0].rows[0].unitPrice.toFixed(2)).toBe("1320.00");
});

test("a unit price that does not multiply out to its amount needs the footnote", () => {
  // 10.01 × 1.075 = 10.76075 prints as 10.76, while 100 of them print as 1076.08.
  expect(printQuote([createLine("100", "10.01", "7.5")]).hasRoundedUnitPrice).toBe(true);
});

test("an amount that is only rounded to the cent needs no footnote", () => {
  expect(printQuote([createLine("1.5", "33.33")]).hasRoundedUnitPrice).toBe(false);
});

test("a section's subtotal is the sum of its printed amounts", () => {
  const lines = [
    createLine("1", "7"),
    createSection("Kitchen"),
    createLine("1.5", "33.33"),
    createLine("1.5", "33.33"),
  ];
  const subtotals = printQuote(lines).sections.map(({ title, subtotal }) => [title, subtotal.toFixed(2)]);
  expect(subtotals).toEqual([
    [null, "7.00"],
    ["Kitchen", "100.00"],
  ]);
});

test("a section without counted lines is not printed", () => {
  const lines = [createSection("Empty"), createSection("Kitchen"), createLine("1", "5")];
  expect(printQuote(lines).sections.map((section) => section.title)).toEqual(["Kitchen"]);
});

test("an optional line is priced with the margin, outside the total", () => {
  const printed = printQuote([createLine("1", "100"), { ...createLine("2", "50"), isOptional: true }], {
    marginPct: "10",
  });
  expect([listAmounts(printed.optionalSections), printed.totalAmount.toFixed(2)]).toEqual([["110.00"], "110.00"]);
});

describe("for any quote", () => {
  const itemLine = fc.record({
    quantity: createDecimalArbitrary(5000, 3),
    unitPrice: createDecimalArbitrary(100000, 4),
    wastePct: createDecimalArbitrary(1000, 1),
    isOptional: fc.boolean(),
  });
  const quotes = fc.record({
    lines: fc.array(fc.oneof({ arbitrary: itemLine, weight: 4 }, fc.constant(createSection("Kitchen"))), {
      maxLength: 30,
      size: "max",
    }),
    marginPct: createDecimalArbitrary(1000, 2),
    discountType: fc.constantFrom("pct", "amount"),
    discountValue: createDecimalArbitrary(100, 3),
    deliveryAmount: createDecimalArbitrary(10000, 3),
    vatPct: createDecimalArbitrary(100, 2),
    depositType: fc.constantFrom("pct", "amount"),
    depositValue: createDecimalArbitrary(100, 2).filter((value) => value !== "0"),
  });

  function assertProperty(predicate) {
    const property = fc.property(quotes, (quote) => predicate(calculatePrintedQuote(quote), quote));
    fc.assert(property, { seed: 20270111, numRuns: 300 });
  }

  // Adding the two-decimal text, as a customer would, also proves that no figure has hidden decimals.
  const sumPrinted = (values) => sumDecimals(values.map((value) => value.toFixed(2)));

  test("the printed rows add up to the printed total", () => {
    assertProperty(({ sections, discountAmount, deliveryAmount, vatAmount, roundingAmount, totalAmount }) => {
      const amounts = listRows(sections).map((row) => row.amount);
      return sumPrinted([...amounts, discountAmount.neg(), deliveryAmount, vatAmount, roundingAmount]).eq(totalAmount);
    });
  });

  test("the section subtotals add up to the subtotal", () => {
    assertProperty(({ sections, subtotal }) => sumPrinted(sections.map((section) => section.subtotal)).eq(subtotal));
  });

  test("the printed total is the editor's total", () => {
    assertProperty(({ totalAmount }, quote) => totalAmount.eq(roundMoney(calculateQuoteTotals(quote).totalAmount)));
  });

  test("the rounding row is at most half a cent for each rounded figure", () => {
    assertProperty(({ sections, roundingAmount }) =>
      roundingAmount.abs().lte(new Big("0.005").times(listRows(sections).length + 4)),
    );
  });

  test("deposit plus balance equals the total", () => {
    assertProperty(({ deposit, totalAmount }) =>
      sumPrinted([deposit.depositAmount, deposit.balanceAmount]).eq(totalAmount),
    );
  });
});
