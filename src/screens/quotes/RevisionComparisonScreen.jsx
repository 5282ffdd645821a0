import { useState } from "react";
import { EmptyState } from "../../components/EmptyState";
import { FilterChips } from "../../components/FilterChips";
import { Header } from "../../components/Header";
import { PagedList } from "../../components/PagedList";
import { PendingScreen, Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/Section";
import { listRevisions } from "../../db/quoteLifecycle";
import { listQuoteLines } from "../../db/quoteLines";
import { compareRevisions } from "../../domain/revisionComparison";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { buildComparisonRows } from "./buildComparisonRows";
import { ComparisonRow } from "./ComparisonRow";
import { ComparisonTotals } from "./ComparisonTotals";

/** Compares the quote with the revision before it. The first revision is compared with the second. */
async function loadComparison(db, quoteId) {
  const revisions = await listRevisions(db, quoteId);
  if (revisions.length < 2) return null;
  const quoteIndex = revisions.findIndex((revision) => revision.id === quoteId);
  const afterIndex = Math.max(quoteIndex, 1);
  const loadLines = async (quote) => ({ ...quote, lines: await listQuoteLines(db, quote.id) });
  const before = await loadLines(revisions[afterIndex - 1]);
  const after = await loadLines(revisions[afterIndex]);
  return { revisions, before, after, comparison: compareRevisions(before, after) };
}

export function RevisionComparisonScreen({ route }) {
  const format = useFormat();
  const { t } = format;
  const [quoteId, setQuoteId] = useState(route.params.quoteId);
  const query = useDatabaseQuery(loadComparison, quoteId);
  if (!query.data) return <PendingScreen title={t("comparison.title")} query={query} />;

  const { revisions, before, after, comparison } = query.data;
  const formatPair = ({ revision }) => t("comparison.pair", { before: revision - 1, after: revision });
  const listHeader = (
    <>
      {revisions.length > 2 && (
        <FilterChips
          label={t("revisions.title")}
          options={revisions.slice(1).map((revision) => ({ value: revision.id, label: formatPair(revision) }))}
          value={after.id}
          onChange={setQuoteId}
        />
      )}
      <ComparisonTotals before={before} after={after} totalDifference={comparison.totalDifference} />
    </>
  );
  return (
    <Screen
      header={<Header title={t("comparison.title")} subtitle={`${after.number} · ${formatPair(after)}`} />}
      isScrollable={false}
    >
      <PagedList
        query={{ rows: buildComparisonRows(query.data, format) }}
        header={listHeader}
        getGroupKey={(row) => row.group}
        renderGroupHeader={(row) => <SectionHeader title={t(`comparison.groups.${row.group}`)} />}
        renderRow={(row) => <ComparisonRow row={row} />}
        emptyState={
          <EmptyState
            icon="git-compare-outline"
            title={t("comparison.emptyTitle")}
            message={t("comparison.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
