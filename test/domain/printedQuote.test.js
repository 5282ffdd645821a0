import Big from "big.js";
import fc from "fast-check";
import { roundMoney, sumDecimals } from "../../src/domain/decimal";
import { calculatePrintedQuote } from "../../src/domain/printedQuote";
import { calculateQuoteTotals } from "../../src/domain/quoteTotals";

const NO_ADJUSTMENTS = { marginPct: "0", discountType: "pct", discountValue: "0", deliveryAmount: "0", vatPct: "0" };
const CHECK_5 = { marginPct: "20", discountValue: "5", deliveryAmount: "500", vatPct: "20" };

const createLine = (quantity, unitPrice, wastePct = "0") => ({ quantity, unitPrice, wastePct });
const createSection = (description) => ({ kind: "section", description });
const printQuote = (lines, fields) => calculatePrintedQuote({ ...NO_ADJUSTMENTS, ...fields, lines });
const listRows = (sections) => sections.flatMap((section) => section.rows);
const listAmounts = (sections) => listRows(sections).map((row) => row.amount.toFixed(2));

test.each([
  {
    title: "acceptance check 5",
    lines: [createLine("9", "1000", "10")],
    fields: CHECK_5,
    expected: { amounts: ["11880.00"], subtotal: "11880.00", rounding: "0.00", total: "14143.20" },
  },
  {
    title: "the quote in the design pictures",
    lines: [createLine("9", "1000", "10"), createLine("5", "420", "5"), createLine("6", "350")],
    fields: CHECK_5,
    expected: {
      amounts: ["11880.00", "2646.00", "2520.00"],
      subtotal: "17046.00",
      rounding: "0.00",
      total: "20032.44",
    },
  },
  {
    title: "a half cent rounds up",
    lines: [createLine("1.5", "10.03")],
    expected: { amounts: ["15.05"], subtotal: "15.05", rounding: "0.00", total: "15.05" },
  },
  {
    title: "printed amounts exceed the exact total",
    lines: [createLine("1.5", "33.33"), createLine("1.5", "33.33")],
    expected: { amounts: ["50.00", "50.00"], subtotal: "100.00", rounding: "-0.01", total: "99.99" },
  },
  {
    title: "VAT applies after an amount discount",
    lines: [createLine("3", "45")],
    fields: { discountType: "amount", discountValue: "60", vatPct: "21" },
    expected: { amounts: ["135.00"], subtotal: "135.00", rounding: "0.00", total: "90.75" },
  },
  {
    title: "a discount stops at zero and delivery is still charged",
    lines: [createLine("2", "50")],
    fields: { discountType: "amount", discountValue: "500", deliveryAmount: "40", vatPct: "20" },
    expected: { amounts: ["100.00"], subtotal: "100.00", rounding: "0.00", total: "48.00" },
  },
  {
    title: "a zero price is a price",
    lines: [createLine("1", "0"), createLine("2.64", "1875.5", "12")],
    fields: { marginPct: "17.5", discountValue: "2.5", vatPct: "8.1" },
    expected: { amounts: ["0.00", "6515.94"], subtotal: "6515.94", rounding: "-0.01", total: "6867.63" },
  },
  {
    title: "a thirteen-digit total stays exact",
    lines: [createLine("9999.999", "98765432.1", "7.5")],
    fields: { marginPct: "33", discountValue: "0.5", deliveryAmount: "1500000", vatPct: "11" },
    expected: {
      amounts: ["1412098624239.87"],
      subtotal: "1412098624239.87",
      rounding: "0.01",
      total: "1559593990541.73",
    },
  },
])("printed figures: $title", ({ lines, fields, expected }) => {
  const printed = printQuote(lines, fields);
  expect({
    amounts: listAmounts(printed.sections),
    subtotal: printed.subtotal.toFixed(2),
    rounding: printed.roundingAmount.toFixed(2),
    total: printed.totalAmount.toFixed(2),
  }).toEqual(expected);
});

test("a unit price includes waste and margin", () => {
  const printed = printQuote([createLine("9", "1000", "10")], CHECK_5);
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
  const decimal = (max, decimalCount) =>
    fc
      .integer({ min: 0, max: max * 10 ** decimalCount })
      .map((value) => new Big(`${value}e-${decimalCount}`).toFixed());
  const itemLine = fc.record({
    quantity: decimal(5000, 3),
    unitPrice: decimal(100000, 4),
    wastePct: decimal(1000, 1),
    isOptional: fc.boolean(),
  });
  const quotes = fc.record({
    lines: fc.array(fc.oneof({ arbitrary: itemLine, weight: 4 }, fc.constant(createSection("Kitchen"))), {
      maxLength: 30,
      size: "max",
    }),
    marginPct: decimal(1000, 2),
    discountType: fc.constantFrom("pct", "amount"),
    discountValue: decimal(100, 3),
    deliveryAmount: decimal(10000, 3),
    vatPct: decimal(100, 2),
    depositType: fc.constantFrom("pct", "amount"),
    depositValue: decimal(100, 2).filter((value) => value !== "0"),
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
