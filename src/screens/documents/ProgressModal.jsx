import { useEffect, useState } from "react";
import { AlertModal } from "../../components/modals/AlertModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { useFormat } from "../../state/appContext";
import { DocumentProgress } from "./DocumentProgress";

// A task that finishes sooner would only make the alert flicker. The modal's layer blocks taps from the start.
const VISIBILITY_DELAY_MS = 250;

function ProgressModal({ task, onClose }) {
  const { t } = useFormat();
  const [percent, setPercent] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => setIsVisible(true), VISIBILITY_DELAY_MS);
    task({ signal: controller.signal, onProgress: setPercent }).then(
      (result) => onClose({ result }),
      (error) => onClose({ error }),
    );
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [task, onClose]);

  if (!isVisible) return null;
  return (
    <AlertModal
      icon="document-text-outline"
      title={t("sharing.preparing")}
      buttons={[{ label: t("common.cancel"), variant: "plain" }]}
      onClose={onClose}
    >
      <DocumentProgress percent={percent} />
    </AlertModal>
  );
}

/**
 * Returns `runWithProgress(task)`, which calls `task({ signal, onProgress })` behind a modal and settles as it does.
 * It resolves to undefined if the user cancels, so `task` must not write to the database.
 */
export function useRunWithProgress() {
  const showModal = useShowModal();
  return async function runWithProgress(task) {
    const outcome = await showModal(ProgressModal, { task });
    if (outcome?.error) throw outcome.error;
    return outcome?.result;
  };
}
