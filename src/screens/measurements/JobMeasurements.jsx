import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Card, CardList } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { Row } from "../../components/Row";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { listJobMeasurements } from "../../db/measurements";
import { sumQuantitiesByUnit } from "../../domain/quantity";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { MeasurementRow } from "./MeasurementRow";
import { useMeasurementRowProps } from "./useMeasurementRowProps";

const PAGE_SIZE = 20;

function MeasurementList({ measurements }) {
  const { t, formatQuantity } = useFormat();
  const getRowProps = useMeasurementRowProps();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const totals = sumQuantitiesByUnit(measurements).map(({ unit, quantity }) => (
    <Text key={unit} variant="button" isFigure>
      {formatQuantity(quantity, unit)}
    </Text>
  ));
  return (
    <CardList>
      {measurements.slice(0, visibleCount).map((measurement) => (
        <MeasurementRow key={measurement.id} {...getRowProps(measurement)} />
      ))}
      {measurements.length > visibleCount && (
        <Button
          label={t("common.showMore")}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Row title={t("measurements.total")} trailing={totals} />
    </CardList>
  );
}

/** The measurements section of the Job screen. */
export function JobMeasurements({ jobId }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const query = useDatabaseQuery(listJobMeasurements, jobId);
  const measurements = query.data;
  const newAction = {
    label: t("measurements.new"),
    onPress: () => navigation.navigate("MeasurementEditor", { jobId }),
  };

  return (
    <Section title={t("measurements.title")} action={measurements?.length > 0 && newAction}>
      {!measurements && <QueryState query={query} isCompact />}
      {measurements?.length > 0 && <MeasurementList measurements={measurements} />}
      {measurements?.length === 0 && (
        <Card>
          <EmptyState
            icon="resize-outline"
            tone="teal"
            message={t("measurements.jobEmpty")}
            action={newAction}
            isCompact
          />
        </Card>
      )}
    </Section>
  );
}
