import { useConfirmDeletion } from "../../components/modals/useConfirm";
import { getMeasurementTitle } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";

/** Returns a function that asks whether a measurement may be deleted, and resolves to a boolean. */
export function useConfirmMeasurementDeletion() {
  const confirmDeletion = useConfirmDeletion();
  const format = useFormat();
  const { t } = format;

  return (measurement) =>
    confirmDeletion({
      title: t("measurements.deleteTitle", { title: getMeasurementTitle(measurement, format) }),
      message: t("measurements.deleteMessage"),
    });
}
