import fc from "fast-check";
import { calculateAgreedTotal } from "../../src/domain/agreedTotal";
import { roundMoney } from "../../src/domain/decimal";
import { calculateTotalsFromSubtotal } from "../../src/domain/quoteTotals";
import { createDecimalArbitrary } from "../support/decimalArbitraries";

// Without a discount its total is 14 856.00, and its delivery with VAT is 600.00.
const QUOTE = {
  subtotal: "9900",
  marginPct: "20",
  discountType: "pct",
  discountValue: "5",
  deliveryAmount: "500",
  vatPct: "20",
};

const formatRounded = (amount) => roundMoney(amount).toFixed(2);

test("14 000 gives discount 713.33, net 11 666.67, VAT 2 333.33 and total 14 000.00", () => {
  const { changes } = calculateAgreedTotal(QUOTE, "14000");

  const totals = calculateTotalsFromSubtotal(QUOTE.subtotal, { ...QUOTE, ...changes });
  expect([totals.discountAmount, totals.netAmount, totals.vatAmount, totals.totalAmount].map(formatRounded)).toEqual([
    "713.33",
    "11666.67",
    "2333.33",
    "14000.00",
  ]);
});

test("the discount is an unrounded amount", () => {
  expect(calculateAgreedTotal(QUOTE, "14000").changes).toEqual({
    discountType: "amount",
    discountValue: "713.33333333333333333333",
  });
});

test("the remaining margin is the margin less the discount", () => {
  expect(formatRounded(calculateAgreedTotal(QUOTE, "14000").remainingMargin)).toBe("1266.67");
});

test("the remaining margin is negative below the user's own prices", () => {
  expect(formatRounded(calculateAgreedTotal(QUOTE, "12000").remainingMargin)).toBe("-400.00");
});

test.each([
  ["14856.01", "aboveTotal", "14856.00"],
  ["599.99", "belowDelivery", "600.00"],
])("%s is refused as %s with the limit %s", (agreedTotal, errorCode, limit) => {
  const result = calculateAgreedTotal(QUOTE, agreedTotal);

  expect([result.errorCode, result.limit.toFixed(2)]).toEqual([errorCode, limit]);
});

test.each([
  ["14856", "0"],
  ["600", "11880"],
])("the limit %s is met with the discount %s", (agreedTotal, discountValue) => {
  expect(calculateAgreedTotal(QUOTE, agreedTotal).changes.discountValue).toBe(discountValue);
});

test("the displayed total needs no discount when it was rounded up", () => {
  const quote = { subtotal: "15.045", marginPct: "0", deliveryAmount: "0", vatPct: "0" };

  expect(calculateAgreedTotal(quote, "15.05").changes.discountValue).toBe("0");
});

test("any figure in range is met, at any VAT rate", () => {
  const quoteArbitrary = fc.record({
    subtotal: createDecimalArbitrary(1e10, 7),
    marginPct: createDecimalArbitrary(1000, 2),
    deliveryAmount: createDecimalArbitrary(1e6, 3),
    vatPct: createDecimalArbitrary(100, 4),
  });
  const fractionArbitrary = fc.oneof(createDecimalArbitrary(1, 9), fc.constantFrom("0", "1"));

  fc.assert(
    fc.property(quoteArbitrary, fractionArbitrary, (quote, fraction) => {
      const calculateTotal = (discount) =>
        roundMoney(calculateTotalsFromSubtotal(quote.subtotal, { ...quote, ...discount }).totalAmount);
      const minimum = calculateTotal({ discountValue: "100" });
      const maximum = calculateTotal({ discountValue: "0" });
      const agreedTotal = formatRounded(maximum.minus(minimum).times(fraction).plus(minimum));

      const { changes } = calculateAgreedTotal(quote, agreedTotal);

      expect(calculateTotal(changes).toFixed(2)).toBe(agreedTotal);
      expect(changes.discountValue).toMatch(/^\d+(\.\d+)?$/);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
