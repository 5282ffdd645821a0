import { useShowModal } from "../../components/modals/ModalProvider";
import { runWithProgress } from "../../components/modals/ProgressModal";
import { useFormat } from "../../state/appContext";
import { DocumentProgress } from "./DocumentProgress";

/** Returns runWithProgress for a document's `task`. It gives null if the user cancels, so `task` must store nothing. */
export function useRunWithProgress() {
  const showModal = useShowModal();
  const { t } = useFormat();
  const content = { icon: "document-text-outline", title: t("sharing.preparing"), ProgressView: DocumentProgress };
  return (task) => runWithProgress(showModal, content, task);
}
