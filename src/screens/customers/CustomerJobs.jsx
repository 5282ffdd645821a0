import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { Card, CardList } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { Section } from "../../components/Section";
import { listJobs } from "../../db/jobs";
import { useFormat } from "../../state/appContext";
import { openRecord } from "../../state/recordRoutes";
import { usePagedQuery } from "../../state/usePagedQuery";
import { JobRow } from "../jobs/JobRow";

const PAGE_SIZE = 10;

export function CustomerJobs({ customerId }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const query = usePagedQuery(listJobs, { customerId }, PAGE_SIZE);

  return (
    <Section title={t("customer.jobs")}>
      {query.rows.length > 0 ? (
        <CardList>
          {query.rows.map((job) => (
            <JobRow
              key={job.id}
              job={job}
              hasChevron
              onPress={() => openRecord(navigation, "Job", { jobId: job.id })}
            />
          ))}
          {query.hasMore && <Button variant="plain" label={t("common.showMore")} onPress={query.loadMore} />}
        </CardList>
      ) : (
        <Card>
          {query.isLoading || query.error ? (
            <QueryState query={query} isCompact />
          ) : (
            <EmptyState icon="construct-outline" tone="purple" isCompact message={t("customer.noJobs")} />
          )}
        </Card>
      )}
    </Section>
  );
}
