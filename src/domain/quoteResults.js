import Big from "big.js";
import { toCalendarDate } from "./calendarDate";
import { roundMoney } from "./decimal";

export const OUTCOMES = ["approved", "lost", "pending"];

/** Returns the first day of each of the last `monthCount` local months, oldest first. */
export function listRecentMonths(now, monthCount) {
  return Array.from(
    { length: monthCount },
    (_, index) => new Date(now.getFullYear(), now.getMonth() - (monthCount - 1 - index), 1),
  );
}

function getOutcome(quote) {
  return quote.status === "sent" ? "pending" : quote.status;
}

function aggregateQuotes(quotes) {
  const amount = quotes.reduce((sum, quote) => sum.plus(roundMoney(quote.totalAmount)), new Big(0));
  return { count: quotes.length, amount };
}

function sumAggregates(aggregates) {
  return aggregates.reduce((sum, aggregate) => ({
    count: sum.count + aggregate.count,
    amount: sum.amount.plus(aggregate.amount),
  }));
}

function summarizeOutcomes(getAggregate) {
  const [approved, lost, pending] = OUTCOMES.map(getAggregate);
  const closedCount = approved.count + lost.count;
  return {
    sent: sumAggregates([approved, lost, pending]),
    approved,
    lost,
    pending,
    winRatePct: closedCount === 0 ? null : Math.round((100 * approved.count) / closedCount),
  };
}

function summarizeMonth(quotes, monthStart) {
  const monthEnd = new Date(monthStart.getFullYear(), monthStart.getMonth() + 1, 1);
  const [startTime, endTime] = [monthStart.getTime(), monthEnd.getTime()];
  const monthQuotes = quotes.filter((quote) => quote.sentAt >= startTime && quote.sentAt < endTime);
  return {
    month: toCalendarDate(monthStart),
    ...summarizeOutcomes((outcome) => aggregateQuotes(monthQuotes.filter((quote) => getOutcome(quote) === outcome))),
  };
}

/**
 * Summarizes quotes by currency and by the month in which they were sent. `sent` is the sum of `approved`, `lost`
 * and `pending`, each `{ count, amount }`. The currency with the most quotes comes first.
 *
 * @param quotes current, non-draft revisions as `{ status, currency, totalAmount, sentAt }`
 * @param monthStarts the result of listRecentMonths
 * @returns `[{ currency, months: [{ month, ...outcomes }], ...outcomes }]`
 */
export function calculateResults(quotes, monthStarts) {
  const currencies = [...new Set(quotes.map((quote) => quote.currency))].sort();
  return currencies
    .map((currency) => {
      const currencyQuotes = quotes.filter((quote) => quote.currency === currency);
      const months = monthStarts.map((monthStart) => summarizeMonth(currencyQuotes, monthStart));
      const getAggregate = (outcome) => sumAggregates(months.map((month) => month[outcome]));
      return { currency, months, ...summarizeOutcomes(getAggregate) };
    })
    .filter((result) => result.sent.count > 0)
    .sort((first, second) => second.sent.count - first.sent.count);
}
