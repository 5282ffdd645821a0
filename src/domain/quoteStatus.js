import { addCalendarDays, parseCalendarDate, toCalendarDate } from "./calendarDate";

const EXPIRY_NOTIFICATION_HOUR = 9;

/** A sent quote expires at local midnight after `validUntil` (YYYY-MM-DD), unless a revision has superseded it. */
export function isQuoteExpired({ status, superseded, validUntil }, now) {
  return status === "sent" && !superseded && toCalendarDate(now) > validUntil;
}

/** Returns "draft", "sent", "approved" or "lost", or the derived "expired" or "superseded". */
export function getDisplayStatus(quote, now) {
  if (quote.superseded) return "superseded";
  return isQuoteExpired(quote, now) ? "expired" : quote.status;
}

export function canCloseQuote({ status, superseded }) {
  return status === "sent" && !superseded;
}

export function canReviseQuote({ status, superseded }) {
  return status !== "draft" && !superseded;
}

/** Returns 09:00 local time on the day after `validUntil`. */
export function getExpiryNotificationDate(validUntil) {
  const date = parseCalendarDate(addCalendarDays(validUntil, 1));
  date.setHours(EXPIRY_NOTIFICATION_HOUR, 0, 0, 0);
  return date;
}
