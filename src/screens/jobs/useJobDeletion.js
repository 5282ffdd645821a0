import { useNavigation } from "@react-navigation/native";
import { deleteJob } from "../../actions/jobs";
import { AlertModal } from "../../components/modals/AlertModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { useConfirmDeletion } from "../../components/modals/useConfirm";
import { countJobRecords } from "../../db/jobs";
import { describeDeletion, getJobTitle } from "../../i18n/jobText";
import { useApp } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";

/** Returns the function that asks, deletes `job` and leaves its screen, or explains that quotes prevent it. */
export function useJobDeletion(job) {
  const app = useApp();
  const { db, format } = app;
  const { t } = format;
  const navigation = useNavigation();
  const showModal = useShowModal();
  const confirmDeletion = useConfirmDeletion();

  function showRefusal(quoteCount) {
    return showModal(AlertModal, {
      icon: "lock-closed-outline",
      tone: "warning",
      title: t("job.deleteRefusedTitle"),
      message: t("job.deleteRefusedMessage", { count: quoteCount }),
      buttons: [{ label: t("common.ok") }],
    });
  }

  const [requestDeletion] = useAction(async () => {
    const counts = await countJobRecords(db, job.id);
    if (counts.quoteCount > 0) return showRefusal(counts.quoteCount);
    const isConfirmed = await confirmDeletion({
      title: t("job.deleteTitle", { title: getJobTitle(job, format) }),
      message: describeDeletion(counts, format),
      confirmLabel: t("job.delete"),
    });
    if (!isConfirmed) return;
    // Leaving first keeps the closing screen from reloading into its "no longer here" state.
    navigation.goBack();
    await deleteJob(app, job.id);
    showToast(t("job.deletedToast"));
  });
  return requestDeletion;
}
