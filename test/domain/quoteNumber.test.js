import { buildQuoteNumber, formatQuoteNumber } from "../../src/domain/quoteNumber";

test.each([
  [1, "Q-2026-0001"],
  [9999, "Q-2026-9999"],
  [10000, "Q-2026-10000"],
])("sequence %i is %s", (sequence, expected) => {
  expect(buildQuoteNumber(2026, sequence)).toBe(expected);
});

test.each([
  [1, "Q-2026-0001"],
  [2, "Q-2026-0001/R2"],
])("revision %i is shown as %s", (revision, expected) => {
  expect(formatQuoteNumber({ number: "Q-2026-0001", revision })).toBe(expected);
});
