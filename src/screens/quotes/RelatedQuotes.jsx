import { Button } from "../../components/Button";
import { Card, CardList } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { QuoteRow } from "../../components/QuoteRow";
import { Section } from "../../components/Section";
import { listQuotes } from "../../db/quoteLists";
import { formatQuoteNumber } from "../../domain/quoteNumber";
import { useFormat } from "../../state/appContext";
import { usePagedQuery } from "../../state/usePagedQuery";

const PAGE_SIZE = 10;

function RelatedQuoteList({ query, shouldShowJob }) {
  const { t, formatDate } = useFormat();
  if (query.rows.length === 0) {
    return (
      <Card>
        {query.isLoading || query.error ? (
          <QueryState query={query} isCompact />
        ) : (
          <EmptyState icon="document-text-outline" message={t("quotes.emptyTitle")} isCompact />
        )}
      </Card>
    );
  }
  return (
    <CardList>
      {query.rows.map((quote) => {
        const jobName = shouldShowJob && (quote.jobTitle || quote.jobReference);
        const subtitle = [jobName, formatDate(quote.updatedAt)].filter(Boolean).join(" · ");
        return <QuoteRow key={quote.id} quote={quote} title={formatQuoteNumber(quote)} subtitle={subtitle} />;
      })}
    </CardList>
  );
}

/** The section that lists the current revisions of `customerId` or `jobId`. */
export function RelatedQuotes({ customerId, jobId }) {
  const { t } = useFormat();
  const query = usePagedQuery(listQuotes, { customerId, jobId }, PAGE_SIZE);
  return (
    <Section title={t("quotes.title")}>
      <RelatedQuoteList query={query} shouldShowJob={!jobId} />
      {query.hasMore && <Button variant="plain" isSmall label={t("common.showMore")} onPress={query.loadMore} />}
    </Section>
  );
}
