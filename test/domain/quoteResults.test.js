import { calculateResults, listRecentMonths } from "../../src/domain/quoteResults";

const MONTH_STARTS = listRecentMonths(new Date(2026, 1, 15), 3);

function createQuote(status, totalAmount, fields) {
  return { status, totalAmount, currency: "TRY", sentAt: new Date(2026, 1, 10).getTime(), ...fields };
}

const calculateFirstResult = (quotes) => calculateResults(quotes, MONTH_STARTS)[0];

test("months run across a year boundary, oldest first", () => {
  const { months } = calculateFirstResult([createQuote("sent", "1")]);

  expect(months.map(({ month }) => month)).toEqual(["2025-12-01", "2026-01-01", "2026-02-01"]);
});

test("the value sent is the sum of approved, lost and pending", () => {
  const result = calculateFirstResult([
    createQuote("approved", "100"),
    createQuote("lost", "20"),
    createQuote("sent", "3"),
  ]);

  const amounts = [result.sent, result.approved, result.lost, result.pending].map(({ amount }) => amount.toFixed());
  expect(amounts).toEqual(["123", "100", "20", "3"]);
});

test("a quote belongs to the local month in which it was sent", () => {
  const { months } = calculateFirstResult([
    createQuote("sent", "1", { sentAt: new Date(2026, 0, 31, 23, 59).getTime() }),
    createQuote("sent", "2", { sentAt: new Date(2026, 1, 1, 0, 0).getTime() }),
  ]);

  expect(months.map(({ sent }) => sent.amount.toFixed())).toEqual(["0", "1", "2"]);
});

test("displayed totals are added, not unrounded ones", () => {
  expect(calculateFirstResult([createQuote("sent", "0.005"), createQuote("sent", "0.005")]).sent.amount.toFixed()).toBe(
    "0.02",
  );
});

test("the win rate is the approved share of the quotes that have an answer", () => {
  const quotes = ["approved", "approved", "lost", "sent"].map((status) => createQuote(status, "10"));

  expect(calculateFirstResult(quotes).winRatePct).toBe(67);
});

test("there is no win rate before the first answer", () => {
  expect(calculateFirstResult([createQuote("sent", "10")]).winRatePct).toBeNull();
});

test("currencies are summarized separately, the most used first", () => {
  const quotes = [createQuote("sent", "5", { currency: "EUR" }), createQuote("sent", "10"), createQuote("lost", "20")];

  const results = calculateResults(quotes, MONTH_STARTS);

  expect(results.map(({ currency, sent }) => [currency, sent.amount.toFixed()])).toEqual([
    ["TRY", "30"],
    ["EUR", "5"],
  ]);
});
