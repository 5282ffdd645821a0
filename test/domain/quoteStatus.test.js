import { getDisplayStatus, getExpiryNotificationDate, isQuoteExpired } from "../../src/domain/quoteStatus";

const SENT_QUOTE = { status: "sent", superseded: false, validUntil: "2026-03-30" };
const LATER_DATE = new Date("2026-06-01T12:00:00Z");

describe.each([
  ["Pacific/Auckland", "+13:00"],
  ["Europe/Istanbul", "+03:00"],
  ["UTC", "+00:00"],
  ["America/Los_Angeles", "-07:00"],
])("in %s", (timeZone, offset) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test("a quote is valid at 23:59 on its last day", () => {
    expect(isQuoteExpired(SENT_QUOTE, new Date(`2026-03-30T23:59:59${offset}`))).toBe(false);
  });

  test("a quote is expired at 00:00 on the next day", () => {
    expect(isQuoteExpired(SENT_QUOTE, new Date(`2026-03-31T00:00:00${offset}`))).toBe(true);
  });

  test("the notification is due at 09:00 on the next day", () => {
    expect(getExpiryNotificationDate("2026-03-30").toISOString()).toBe(
      new Date(`2026-03-31T09:00:00${offset}`).toISOString(),
    );
  });
});

test("the notification is due at 09:00 on the day that daylight saving time starts", () => {
  globalThis.setTimeZone("Europe/London");

  expect(getExpiryNotificationDate("2026-03-28").toISOString()).toBe("2026-03-29T08:00:00.000Z");
});

test.each([{ status: "draft" }, { status: "approved" }, { status: "lost" }, { superseded: true }])(
  "a quote with %j never expires",
  (fields) => {
    expect(isQuoteExpired({ ...SENT_QUOTE, ...fields }, LATER_DATE)).toBe(false);
  },
);

test.each([
  [{}, "expired"],
  [{ validUntil: "2026-12-31" }, "sent"],
  [{ status: "approved" }, "approved"],
  [{ status: "approved", superseded: true }, "superseded"],
])("the display status with %j is %s", (fields, expected) => {
  expect(getDisplayStatus({ ...SENT_QUOTE, ...fields }, LATER_DATE)).toBe(expected);
});
