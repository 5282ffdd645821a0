import { useState } from "react";
import { EmptyState } from "../../components/EmptyState";
import { FilterChips } from "../../components/FilterChips";
import { Header } from "../../components/Header";
import { IconTile } from "../../components/IconTile";
import { PagedList } from "../../components/PagedList";
import { Row } from "../../components/Row";
import { PendingScreen, Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/Section";
import { Text } from "../../components/Text";
import { listRevisions } from "../../db/quoteLifecycle";
import { listQuoteLines } from "../../db/quoteLines";
import { compareRevisions } from "../../domain/revisionComparison";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { buildComparisonRows } from "./comparisonRows";
import { ComparisonTotals } from "./ComparisonTotals";

const GROUP_ICONS = {
  added: { icon: "add", tone: "success" },
  removed: { icon: "remove", tone: "danger" },
  changed: { icon: "pencil", tone: "info" },
  other: { icon: "options-outline", tone: "neutral" },
};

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

function ComparisonRow({ row }) {
  const amount = row.amount && (
    <Text variant="row" color={row.group === "removed" ? "textSecondary" : "text"} isFigure>
      {row.amount}
    </Text>
  );
  return (
    <Row
      accessible
      title={row.title}
      leading={<IconTile {...GROUP_ICONS[row.group]} size={28} isRound />}
      trailing={amount}
    >
      {row.details.map((detail) => (
        <Text key={detail} variant="secondary">
          {detail}
        </Text>
      ))}
    </Row>
  );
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
