import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/fields/SearchField";
import { FilterChips } from "../../components/FilterChips";
import { Header } from "../../components/Header";
import { NoResults, PagedList } from "../../components/PagedList";
import { QuoteRow } from "../../components/QuoteRow";
import { Screen } from "../../components/Screen";
import { listQuotes } from "../../db/quoteLists";
import { useFormat } from "../../state/appContext";
import { usePagedQuery } from "../../state/usePagedQuery";
import { useToday } from "../../state/useToday";
import { spacing } from "../../theme/tokens";
import { NewQuoteBar } from "./NewQuoteBar";
import { NoQuotes } from "./NoQuotes";

const FILTERS = ["all", "draft", "sent", "expired", "approved", "lost"];

function EmptyList({ status, query, onShowAll }) {
  const { t } = useFormat();
  if (query?.trim()) {
    return <NoResults searchText={query} action={status && { label: t("quotes.searchAll"), onPress: onShowAll }} />;
  }
  if (!status) return <NoQuotes />;
  return (
    <EmptyState
      icon="file-tray-outline"
      tone="neutral"
      title={t(`quotes.emptyFilters.${status}`)}
      action={{ label: t("quotes.showAll"), onPress: onShowAll }}
    />
  );
}

export function QuotesScreen({ route }) {
  const { t } = useFormat();
  const { status: initialFilter = "all", shouldFocusSearch = false } = route.params ?? {};
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState("");
  const quotes = usePagedQuery(listQuotes, {
    status: filter === "all" ? undefined : filter,
    query: searchText,
    today: useToday(),
  });

  return (
    <Screen header={<Header title={t("quotes.all")} />} footer={<NewQuoteBar />} isScrollable={false}>
      <View style={styles.toolbar}>
        <SearchField label={t("quotes.searchLabel")} autoFocus={shouldFocusSearch} onSearch={setSearchText} />
        <FilterChips
          label={t("quotes.filterLabel")}
          options={FILTERS.map((value) => ({ value, label: t(`quotes.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={quotes.filter?.status}
        query={quotes}
        renderRow={(quote) => <QuoteRow quote={quote} />}
        emptyState={<EmptyList {...quotes.filter} onShowAll={() => setFilter("all")} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
