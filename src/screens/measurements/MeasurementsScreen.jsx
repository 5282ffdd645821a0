import { useState } from "react";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/fields/SearchField";
import { Header } from "../../components/Header";
import { NoResults, PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { listMeasurements } from "../../db/measurements";
import { useFormat } from "../../state/appContext";
import { usePagedQuery } from "../../state/usePagedQuery";
import { JobGroupHeader } from "./JobGroupHeader";
import { MeasurementRow } from "./MeasurementRow";
import { useMeasurementRowProps } from "./useMeasurementRowProps";

export function MeasurementsScreen({ navigation }) {
  const { t } = useFormat();
  const [searchText, setSearchText] = useState("");
  const query = usePagedQuery(listMeasurements, { query: searchText });
  const getRowProps = useMeasurementRowProps();
  const loadedQueryText = query.filter?.query ?? "";
  const isSearchable = query.rows.length > 0 || loadedQueryText !== "";

  const emptyState =
    loadedQueryText === "" ? (
      <EmptyState
        icon="resize-outline"
        tone="teal"
        title={t("measurements.emptyTitle")}
        message={t("measurements.emptyMessage")}
      />
    ) : (
      <NoResults searchText={loadedQueryText} />
    );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("measurements.title")} />}
      footer={
        <BottomBar>
          <Button icon="add" label={t("measurements.new")} onPress={() => navigation.navigate("MeasurementEditor")} />
        </BottomBar>
      }
    >
      <PagedList
        query={query}
        header={isSearchable && <SearchField label={t("measurements.search")} onSearch={setSearchText} />}
        getGroupKey={(measurement) => measurement.jobId}
        renderGroupHeader={(measurement) => <JobGroupHeader measurement={measurement} />}
        renderRow={(measurement) => <MeasurementRow {...getRowProps(measurement)} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
