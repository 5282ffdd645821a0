import { EmptyState } from "../../components/EmptyState";
import { Sheet } from "../../components/modals/Sheet";
import { PagedList } from "../../components/PagedList";
import { listJobMeasurements } from "../../db/measurements";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { MeasurementRow } from "./MeasurementRow";

/** Closes with the id of one of the job's measurements. */
export function MeasurementPickerModal({ jobId, onClose }) {
  const { t } = useFormat();
  const { data: rows = [], ...query } = useDatabaseQuery(listJobMeasurements, jobId);
  return (
    <Sheet title={t("measurements.pickTitle")} isTall isScrollable={false} onClose={onClose}>
      <PagedList
        query={{ ...query, rows }}
        renderRow={(measurement) => (
          <MeasurementRow measurement={measurement} onPress={() => onClose(measurement.id)} />
        )}
        emptyState={<EmptyState icon="resize-outline" tone="teal" message={t("measurements.jobEmpty")} />}
      />
    </Sheet>
  );
}
