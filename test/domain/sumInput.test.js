import fc from "fast-check";

import { applyKeypadKey, evaluateSum } from "../../src/domain/sumInput";

const typeKeys = (keys) => [...keys].reduce(applyKeypadKey, "");

test.each([
  ["120+85+240", "445"],
  ["300-12.5", "287.5"],
  ["0.1+0.2", "0.3"],
  ["120+", "120"],
  ["12.", "12"],
  ["10-25", "-15"],
  ["", null],
])("evaluateSum reads %j as %j", (text, expected) => {
  expect(evaluateSum(text)).toBe(expected);
});

test.each([
  ["ignores an operator in an empty field", "+-5", "5"],
  ["replaces a trailing operator", "5+-3", "5-3"],
  ["ignores a second separator in one term", "1.2.3", "1.23"],
  ["allows a separator in each term", "1.5+2.5", "1.5+2.5"],
  ["puts a zero before a leading separator", ".5+.5", "0.5+0.5"],
  ["drops a separator that has no decimals", "5.+3", "5+3"],
  ["drops a leading zero", "007", "7"],
  ["stops at three decimals", "1.23456", "1.234"],
])("applyKeypadKey %s", (_, keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

test("backspace removes the last character", () => {
  expect(applyKeypadKey("120+", "backspace")).toBe("120");
});

test("any sequence of keys leaves a well-formed sum", () => {
  const key = fc.constantFrom(..."0123456789.+-", "backspace");
  const property = fc.property(fc.array(key, { maxLength: 80 }), (keys) => {
    expect(typeKeys(keys)).toMatch(/^(\d+(\.\d+)?[+-])*(\d+(\.\d*)?)?$/);
  });
  fc.assert(property, { seed: 1 });
});
