import { useNavigation } from "@react-navigation/native";
import {
  deleteMeasurement,
  duplicateMeasurement,
  requireMeasurement,
  saveMeasurement,
} from "../../actions/measurements";
import { useShowModal } from "../../components/modals/ModalProvider";
import { useDiscardGuard } from "../../components/modals/useDiscardGuard";
import { loadMeasurementForm } from "../../forms/measurementForm";
import { createNextForm } from "../../forms/measurementFormReducer";
import { describeDimensions } from "../../i18n/measurementText";
import { useApp } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";
import { JobPickerModal } from "../jobs/JobPickerModal";
import { useConfirmMeasurementDeletion } from "../measurements/useConfirmMeasurementDeletion";
import { useMeasurementPricing } from "../measurements/useMeasurementPricing";
import { useAddPhoto } from "../photos/useAddPhoto";
import { useEditorState, useEditorStore } from "./editorStore";

/** Returns the editor's commands. `quoteId` is the draft that the editor was opened from, if any. */
export function useEditorActions(quoteId) {
  const app = useApp();
  const { t } = app.format;
  const store = useEditorStore();
  const navigation = useNavigation();
  const showModal = useShowModal();
  const priceMeasurement = useMeasurementPricing();
  const confirmDeletion = useConfirmMeasurementDeletion();
  const addPhoto = useAddPhoto();
  const allowLeaving = useDiscardGuard(useEditorState((state) => state.isDirty));
  const { dispatch, resetForm } = store.getState();

  // All commands share one guard, so that Save and Add to quote pressed together cannot store two measurements.
  const [runCommand] = useAction((command) => command());

  /** Returns a handler that calls `command(measurement)` if the form is valid, and shows its errors otherwise. */
  const withValidMeasurement = (command) => () =>
    runCommand(() => {
      const { measurement, errors, measurementId, jobId } = store.getState();
      if (Object.keys(errors).length > 0) return dispatch({ type: "showErrors", errors });
      return command({ ...measurement, id: measurementId, jobId });
    });

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  /** Saves and stays on the measurement, after asking for a job if it has none. Resolves to false if cancelled. */
  async function saveInJob(measurement) {
    const jobId = measurement.jobId ?? (await showModal(JobPickerModal));
    if (!jobId) return false;
    resetForm(store.getState().form, await saveMeasurement(app, { ...measurement, jobId }));
    store.setState({ jobId });
    return true;
  }

  return {
    save: withValidMeasurement(async (measurement) => {
      await saveMeasurement(app, measurement);
      closeEditor();
    }),
    saveAndNext: withValidMeasurement(async (measurement) => {
      await saveMeasurement(app, measurement);
      resetForm(createNextForm(store.getState().form), null);
      showToast(t("measurementEditor.saved"), { message: describeDimensions(measurement, app.format) });
    }),
    addToQuote: withValidMeasurement(async (measurement) => {
      const draftId = await priceMeasurement(measurement, quoteId);
      if (!draftId) return;
      allowLeaving();
      if (quoteId) navigation.goBack();
      else navigation.popTo("QuoteEditor", { quoteId: draftId });
    }),
    annotatePhoto: withValidMeasurement(async (measurement) => {
      if (!(await saveInJob(measurement))) return;
      const { jobId, measurementId } = store.getState();
      await addPhoto({ jobId, measurementId });
    }),
    assignJob: withValidMeasurement(saveInJob),
    duplicate: withValidMeasurement(async (measurement) => {
      const copyId = await duplicateMeasurement(app, await saveMeasurement(app, measurement));
      resetForm(loadMeasurementForm(await requireMeasurement(app.db, copyId)), copyId);
      showToast(t("measurements.duplicated"), { message: t("measurementEditor.editingCopy") });
    }),
    remove: () =>
      runCommand(async () => {
        const { savedForm, measurementId } = store.getState();
        if (!(await confirmDeletion(savedForm))) return;
        await deleteMeasurement(app, measurementId);
        closeEditor();
      }),
  };
}
