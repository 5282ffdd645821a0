import Big from "big.js";
import fc from "fast-check";
import { formatDecimalInput, parseDecimalInput } from "../../src/domain/numberInput";

describe("parseDecimalInput", () => {
  test.each([
    ["1.250,50", "en-GB", "1250.5"],
    ["1,250.50", "tr-TR", "1250.5"],
    ["2,5", "en-GB", "2.5"],
    ["2.5", "tr-TR", "2.5"],
    ["0.125", "tr-TR", "0.125"],
    ["1.250", "en-GB", "1.25"],
    ["1,250", "tr-TR", "1.25"],
    ["1250.500", "tr-TR", "1250.5"],
    ["1 250", "en-GB", "1250"],
    ["1\u00a0250,5", "tr-TR", "1250.5"],
    ["1.250.000", "en-GB", "1250000"],
    [",5", "tr-TR", "0.5"],
    [" 12. ", "en-GB", "12"],
  ])("reads %j in %s as %s", (text, locale, value) => {
    expect(parseDecimalInput(text, locale)).toEqual({ value });
  });

  test.each([
    ["1.250", "tr-TR"],
    ["1,250", "en-GB"],
  ])("gives both readings of %j in %s", (text, locale) => {
    expect(parseDecimalInput(text, locale)).toEqual({
      errorCode: "ambiguous",
      readings: { grouped: "1250", decimal: "1.25" },
    });
  });

  test.each(["12abc", "1e3", "1.2.3", "12 34", "1,25.5", "1.250,5,0", ".", "₺5", "5%"])("refuses %j", (text) => {
    expect(parseDecimalInput(text, "en-GB")).toEqual({ errorCode: "invalid" });
  });

  test("reports an empty field", () => {
    expect(parseDecimalInput("  ", "en-GB")).toEqual({ errorCode: "empty" });
  });

  test("reports a negative number", () => {
    expect(parseDecimalInput("-5", "en-GB")).toEqual({ errorCode: "negative" });
  });
});

test("a number formatted for a field parses back to itself", () => {
  const decimals = fc
    .tuple(fc.bigInt({ min: 0n, max: 10n ** 15n }), fc.integer({ min: 0, max: 6 }))
    .map(([digits, scale]) => new Big(`${digits}e-${scale}`).toFixed());
  const locales = fc.constantFrom("en-GB", "en-US", "en-DE", "en-CH", "en-ZA", "tr-TR");

  fc.assert(
    fc.property(decimals, locales, (value, locale) => {
      expect(parseDecimalInput(formatDecimalInput(value, locale), locale)).toEqual({ value });
    }),
    { seed: 1, numRuns: 2000 },
  );
});
