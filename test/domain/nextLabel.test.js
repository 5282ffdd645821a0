import { getNextLabel } from "../../src/domain/nextLabel";

test.each([
  ["Window", "Window 2"],
  ["Window 9", "Window 10"],
  ["W1", "W2"],
  ["7", "8"],
  ["RAL 7016", "RAL 7016 2"],
  ["", ""],
])("the label after %j is %j", (label, expected) => {
  expect(getNextLabel(label)).toBe(expected);
});

test("a label at the length limit is repeated unchanged", () => {
  expect(getNextLabel("a".repeat(200))).toHaveLength(200);
});
