import { adjustPrice } from "../../src/domain/priceAdjustment";

test.each([
  ["1000", "12.5", "1125"],
  ["1000", "-10", "900"],
  ["10.03", "50", "15.05"],
  ["0.035", "10", "0.039"],
  ["0", "10", "0"],
])("%s changed by %s percent is %s", (unitPrice, changePct, expected) => {
  expect(adjustPrice(unitPrice, changePct)).toBe(expected);
});
