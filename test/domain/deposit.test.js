import fc from "fast-check";
import { roundMoney } from "../../src/domain/decimal";
import { calculateDeposit } from "../../src/domain/deposit";
import { createDecimalArbitrary } from "../support/decimalArbitraries";

test.each([
  ["a percentage", "pct", "30", "14143.2", ["4242.96", "9900.24"]],
  ["an amount", "amount", "5000", "14143.2", ["5000.00", "9143.20"]],
  ["an amount above the total", "amount", "20000", "14143.2", ["14143.20", "0.00"]],
  ["half of an odd number of cents", "pct", "50", "99.99", ["50.00", "49.99"]],
])("deposit and balance for %s", (_, depositType, depositValue, totalAmount, expected) => {
  const { depositAmount, balanceAmount } = calculateDeposit({ depositType, depositValue }, totalAmount);

  expect([depositAmount.toFixed(2), balanceAmount.toFixed(2)]).toEqual(expected);
});

test("a zero value means no deposit", () => {
  expect(calculateDeposit({ depositType: "pct", depositValue: "0" }, "100")).toBeNull();
});

test("the displayed deposit plus the displayed balance equals the displayed total", () => {
  const depositArbitrary = fc
    .oneof(
      fc.record({ depositType: fc.constant("pct"), depositValue: createDecimalArbitrary(100, 3) }),
      fc.record({ depositType: fc.constant("amount"), depositValue: createDecimalArbitrary(1e9, 4) }),
    )
    .filter(({ depositValue }) => depositValue !== "0");

  fc.assert(
    fc.property(depositArbitrary, createDecimalArbitrary(1e9, 6), (deposit, totalAmount) => {
      const { depositAmount, balanceAmount } = calculateDeposit(deposit, totalAmount);

      expect(balanceAmount.gte(0)).toBe(true);
      expect(roundMoney(depositAmount).plus(roundMoney(balanceAmount)).toFixed(2)).toBe(
        roundMoney(totalAmount).toFixed(2),
      );
    }),
    { seed: 7, numRuns: 1000 },
  );
});
