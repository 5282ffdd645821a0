import { createDecimalRule, createIntegerRule, createTextRule } from "../../src/forms/fieldRules";
import { createFormat } from "../../src/i18n/format";

const format = createFormat({ language: "en", locale: "en-GB" });

function getMessage(rule, text) {
  return rule.safeParse(text).error?.issues[0].message;
}

test("text is trimmed", () => {
  expect(createTextRule(format).parse("  Balcony ")).toBe("Balcony");
});

test("text past its limit is refused with both lengths", () => {
  expect(getMessage(createTextRule(format, { maxLength: 10000 }), "a".repeat(10001))).toBe(
    "Use at most 10,000 characters. This has 10,001.",
  );
});

test("an ambiguous number gets both readings", () => {
  expect(getMessage(createDecimalRule(format), "1,250")).toBe("Is that 1250 or 1.25? Type it as one of these.");
});

test("a number outside its range gets the range", () => {
  expect(getMessage(createDecimalRule(format, { max: "100" }), "100.5")).toBe("Enter a number from 0 to 100.");
});

test("an empty optional number gives its empty value", () => {
  expect(createDecimalRule(format, { emptyValue: null }).parse("")).toBeNull();
});

test("a fraction is not a whole number", () => {
  expect(getMessage(createIntegerRule(format, { min: 1, max: 365 }), "1.5")).toBe("Enter a whole number.");
});
