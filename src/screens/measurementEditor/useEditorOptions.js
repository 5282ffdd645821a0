import { useShowModal } from "../../components/modals/ModalProvider";
import { MAX_OPENING_COUNT } from "../../domain/measurementValidation";
import { isRunShape } from "../../domain/shapes";
import { canHaveOpenings } from "../../forms/measurementForm";
import { useFormat } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { DetailsModal } from "./DetailsModal";
import { useEditorDispatch, useEditorState, useEditorStore } from "./editorStore";
import { TemplatesModal } from "./TemplatesModal";

/** Returns the additions that the current shape allows, as `{ icon, label, shortLabel, isSet, onPress }`. */
export function useEditorOptions() {
  const { t } = useFormat();
  const showModal = useShowModal();
  const store = useEditorStore();
  const dispatch = useEditorDispatch();
  const canHaveHeight = useEditorState(({ form }) => isRunShape(form.shape));
  const hasHeight = useEditorState(({ form }) => form.hasHeight);
  const canAddOpening = useEditorState(({ form }) => canHaveOpenings(form));
  const hasNote = useEditorState(({ form }) => form.note !== "");

  async function pickTemplate() {
    const { label: name, shape, unit } = store.getState().measurement;
    const template = await showModal(TemplatesModal, {
      draft: { name, shape, unit, hasHeight },
      onDelete: (templateId) => dispatch({ type: "unlinkTemplate", templateId }),
    });
    if (template) dispatch({ type: "applyTemplate", template });
  }

  async function editDetails() {
    const { label, note } = store.getState().form;
    const details = await showModal(DetailsModal, { label, note });
    if (details) dispatch({ type: "setDetails", ...details });
  }

  function addOpening() {
    if (store.getState().form.openingCount < MAX_OPENING_COUNT) dispatch({ type: "addOpening" });
    else showToast(t("measurementEditor.tooManyOpenings", { max: MAX_OPENING_COUNT }), { type: "error" });
  }

  return [
    { icon: "shapes-outline", label: t("templates.title"), onPress: pickTemplate },
    {
      icon: hasNote ? "document-text" : "create-outline",
      label: t("measurementEditor.details"),
      shortLabel: t("measurementEditor.label"),
      isSet: hasNote,
      onPress: editDetails,
    },
    canHaveHeight && {
      icon: hasHeight ? "remove" : "add",
      label: hasHeight ? t("measurementEditor.removeHeight") : t("measurementEditor.addHeight"),
      shortLabel: t("dimensions.height"),
      isSet: hasHeight,
      onPress: () => dispatch({ type: "toggleHeight" }),
    },
    canAddOpening && {
      icon: "add",
      label: t("measurementEditor.addOpening"),
      shortLabel: t("measurementEditor.opening"),
      onPress: addOpening,
    },
  ].filter(Boolean);
}
