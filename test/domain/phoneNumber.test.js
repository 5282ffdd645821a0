import { formatWhatsAppNumber } from "../../src/domain/phoneNumber";

test.each([
  ["0555 000 00 00", "TR", "905550000000"],
  ["(555) 000-0000", "TR", "905550000000"],
  ["+44 7400 123456", "TR", "447400123456"],
  ["0090 555 000 00 00", "GB", "905550000000"],
  ["+90 555 000 00 00", null, "905550000000"],
])("%s in %s is %s", (text, regionCode, digits) => {
  expect(formatWhatsAppNumber(text, regionCode)).toBe(digits);
});

test.each(["", "ask the neighbour", "555 00"])("%j is unreadable", (text) => {
  expect(formatWhatsAppNumber(text, "TR")).toBeNull();
});
