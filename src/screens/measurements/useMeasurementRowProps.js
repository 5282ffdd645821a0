import { useNavigation } from "@react-navigation/native";
import { deleteMeasurement, duplicateMeasurement } from "../../actions/measurements";
import { useShowMenu } from "../../components/modals/MenuModal";
import { describeDimensions, getMeasurementTitle } from "../../i18n/measurementText";
import { useApp } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";
import { useAddToQuote } from "./useAddToQuote";
import { useConfirmMeasurementDeletion } from "./useConfirmMeasurementDeletion";

/** Returns `getRowProps(measurement)`: the props of a MeasurementRow that opens the editor and has a menu. */
export function useMeasurementRowProps() {
  const app = useApp();
  const { t } = app.format;
  const navigation = useNavigation();
  const showMenu = useShowMenu();
  const addToQuote = useAddToQuote();
  const confirmDeletion = useConfirmMeasurementDeletion();

  const [createDuplicate] = useAction(async ({ id }) => {
    await duplicateMeasurement(app, id);
    showToast(t("measurements.duplicated"));
  });

  const [requestDeletion] = useAction(async (measurement) => {
    if (await confirmDeletion(measurement)) await deleteMeasurement(app, measurement.id);
  });

  function showMeasurementMenu(measurement) {
    return showMenu({
      title: getMeasurementTitle(measurement, app.format),
      subtitle: describeDimensions(measurement, app.format),
      items: [
        {
          icon: "document-text-outline",
          label: t("addToQuote.action"),
          onPress: () => addToQuote({ measurementId: measurement.id }),
        },
        { icon: "copy-outline", label: t("measurements.duplicate"), onPress: () => createDuplicate(measurement) },
        {
          icon: "trash-outline",
          label: t("common.delete"),
          isDestructive: true,
          onPress: () => requestDeletion(measurement),
        },
      ],
    });
  }

  return (measurement) => ({
    measurement,
    onPress: () => navigation.navigate("MeasurementEditor", { measurementId: measurement.id }),
    onShowMenu: () => showMeasurementMenu(measurement),
  });
}
