import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** Returns the local calendar date of `date`, a Date or epoch milliseconds, as `YYYY-MM-DD`. */
export function toCalendarDate(date) {
  return formatISO(date, { representation: "date" });
}

/** Returns local midnight at the start of `calendarDate`. `new Date(text)` would read it as UTC. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}
