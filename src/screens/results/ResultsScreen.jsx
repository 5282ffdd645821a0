import { useState } from "react";
import { EmptyState } from "../../components/EmptyState";
import { FilterChips } from "../../components/FilterChips";
import { Header } from "../../components/Header";
import { PendingScreen, Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { listSentQuoteTotals } from "../../db/quoteLists";
import { parseCalendarDate } from "../../domain/calendarDate";
import { calculateResults, listRecentMonths } from "../../domain/quoteResults";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useToday } from "../../state/useToday";
import { useNewQuote } from "../quotes/useNewQuote";
import { ResultCards } from "./ResultCards";

const MONTH_COUNTS = [6, 12];

async function loadResults(db, today, monthCount) {
  const monthStarts = listRecentMonths(parseCalendarDate(today), monthCount);
  return calculateResults(await listSentQuoteTotals(db, monthStarts[0].getTime()), monthStarts);
}

export function ResultsScreen() {
  const { t } = useFormat();
  const [monthCount, setMonthCount] = useState(MONTH_COUNTS[0]);
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const query = useDatabaseQuery(loadResults, useToday(), monthCount);
  const openNewQuote = useNewQuote();
  if (!query.data) return <PendingScreen title={t("results.title")} query={query} />;

  const results = query.data;
  const result = results.find(({ currency }) => currency === chosenCurrency) ?? results[0];
  return (
    <Screen header={<Header title={t("results.title")} />}>
      <SegmentedControl
        label={t("results.period")}
        options={MONTH_COUNTS.map((value) => ({ value, label: t("results.lastMonths", { total: value }) }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      {results.length > 1 && (
        <FilterChips
          label={t("results.currency")}
          options={results.map(({ currency }) => ({ value: currency, label: currency }))}
          value={result.currency}
          onChange={setChosenCurrency}
        />
      )}
      {result ? (
        <ResultCards result={result} />
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title={t("results.emptyTitle")}
          message={t("results.emptyMessage")}
          action={{ label: t("quotes.new"), onPress: openNewQuote }}
        />
      )}
    </Screen>
  );
}
