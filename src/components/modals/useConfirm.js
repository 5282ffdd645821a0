import { useFormat } from "../../state/appContext";
import { AlertModal } from "./AlertModal";
import { useShowModal } from "./ModalProvider";

/** Returns `confirm({ icon, tone, title, message, confirmLabel, cancelLabel })`, which resolves to a boolean. */
export function useConfirm() {
  const showModal = useShowModal();
  const { t } = useFormat();

  return async function confirm({ confirmLabel, cancelLabel = t("common.cancel"), ...content }) {
    const buttons = [
      { label: confirmLabel, value: true, variant: content.tone === "danger" ? "danger" : "primary" },
      { label: cancelLabel, value: false, variant: "plain" },
    ];
    return (await showModal(AlertModal, { ...content, buttons })) === true;
  };
}

/** Returns `confirmDeletion({ title, message, confirmLabel })`, which resolves to a boolean. */
export function useConfirmDeletion() {
  const confirm = useConfirm();
  const { t } = useFormat();
  return (content) => confirm({ icon: "trash-outline", tone: "danger", confirmLabel: t("common.delete"), ...content });
}

/** Returns a function that asks whether unsaved changes may be discarded, and resolves to a boolean. */
export function useConfirmDiscard() {
  const confirm = useConfirm();
  const { t } = useFormat();

  return () =>
    confirm({
      icon: "create-outline",
      tone: "danger",
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
    });
}
