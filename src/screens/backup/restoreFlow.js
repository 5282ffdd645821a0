import { commitRestore, discardStagedRestore, pickBackupFile, stageRestore } from "../../actions/restoreBackup";
import { AlertModal } from "../../components/modals/AlertModal";
import { runWithProgress } from "../../components/modals/ProgressModal";
import { AppError, isStorageFullError } from "../../domain/appError";
import { showToast } from "../../state/toasts";
import { RestorePreviewModal } from "./RestorePreviewModal";

const BYTES_PER_MEGABYTE = 1_000_000;

function describeRefusal(error, pickedFile, { t, formatDecimal }) {
  const closeButton = { label: t("common.close"), value: false, variant: "plain" };
  if (isStorageFullError(error)) {
    // The copy of the archive and its extracted files exist at the same time.
    const size = formatDecimal(Math.ceil((2 * pickedFile.size) / BYTES_PER_MEGABYTE));
    return {
      icon: "file-tray-full-outline",
      tone: "warning",
      title: t("backup.noSpaceTitle"),
      message: `${t("backup.noSpaceMessage", { size })} ${t("backup.unchanged")}`,
      buttons: [{ ...closeButton, variant: "primary" }],
    };
  }
  return {
    icon: "alert-circle-outline",
    tone: "danger",
    title: t("backup.refusedTitle"),
    message: `${t(error.messageKey)} ${t("backup.unchanged")}`,
    buttons: [{ label: t("backup.chooseAnother"), value: true }, closeButton],
  };
}

/** Resolves to the staged restore of a file that the user picks, or to null if they cancel. */
async function pickAndStageRestore(app, showModal) {
  const pickedFile = await pickBackupFile(app);
  if (!pickedFile) return null;
  const { t } = app.format;
  const content = { icon: "search-outline", title: t("backup.checking"), message: t("backup.progressHint") };
  try {
    return await runWithProgress(showModal, content, (taskOptions) => stageRestore(app, pickedFile, taskOptions));
  } catch (error) {
    if (!(error instanceof AppError) && !isStorageFullError(error)) throw error;
    const shouldPickAgain = await showModal(AlertModal, describeRefusal(error, pickedFile, app.format));
    return shouldPickAgain ? pickAndStageRestore(app, showModal) : null;
  }
}

/** Picks and verifies a backup, asks for confirmation, commits it and restarts the session. */
export async function runRestoreFlow(app, showModal) {
  const stagedRestore = await pickAndStageRestore(app, showModal);
  if (!stagedRestore || !(await showModal(RestorePreviewModal, { stagedRestore }))) {
    await discardStagedRestore(app);
    return;
  }
  await app.restart(() => commitRestore(app, stagedRestore));
  showToast(app.format.t("backup.restored"));
}
