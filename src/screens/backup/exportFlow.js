import { createBackup, createRawBackup, shareBackup } from "../../actions/createBackup";
import { AlertModal } from "../../components/modals/AlertModal";
import { runWithProgress } from "../../components/modals/ProgressModal";
import { recordBackup } from "../../db/backups";
import { isCorruptionError } from "../../db/databaseChecks";
import { DATA_DIRECTORY } from "../../domain/storagePaths";
import { showToast } from "../../state/toasts";

/** No platform reports what happened in the share sheet, so the user says whether the file was saved. */
async function shareAndConfirmSaved(app, showModal, backup) {
  const { t } = app.format;
  await shareBackup(app, backup.archivePath);
  const answer = await showModal(AlertModal, {
    icon: "shield-checkmark-outline",
    title: t("backup.savedQuestion"),
    message: backup.hasMissingFiles ? t("backup.exportMissingFiles") : t("backup.savedMessage"),
    buttons: [
      { label: t("backup.savedConfirm"), value: "saved" },
      { label: t("backup.shareAgain"), value: "shareAgain", variant: "secondary" },
      { label: t("common.notNow"), variant: "plain" },
    ],
  });
  return answer === "shareAgain" ? shareAndConfirmSaved(app, showModal, backup) : answer === "saved";
}

/** Shares the files of a data `directory` whose database cannot be opened. */
export async function runRawExportFlow(app, showModal, directory) {
  const { t } = app.format;
  const content = { icon: "archive-outline", title: t("backup.exportingRaw"), message: t("backup.progressHint") };
  const backup = await runWithProgress(showModal, content, (taskOptions) =>
    createRawBackup(app, directory, taskOptions),
  );
  if (backup) await shareBackup(app, backup.archivePath);
}

async function offerRawExport(app, showModal) {
  const { t } = app.format;
  const shouldExport = await showModal(AlertModal, {
    icon: "alert-circle-outline",
    tone: "danger",
    title: t("backup.damagedDataTitle"),
    message: t("backup.damagedDataMessage"),
    buttons: [
      { label: t("backup.exportCopy"), value: true },
      { label: t("common.notNow"), variant: "plain" },
    ],
  });
  if (shouldExport) await runRawExportFlow(app, showModal, DATA_DIRECTORY);
}

export async function runExportFlow(app, showModal) {
  const { t } = app.format;
  const content = { icon: "archive-outline", title: t("backup.exporting"), message: t("backup.progressHint") };
  try {
    const backup = await runWithProgress(showModal, content, (taskOptions) => createBackup(app, taskOptions));
    if (!backup || !(await shareAndConfirmSaved(app, showModal, backup))) return;
    await recordBackup(app.db, backup.createdAt);
    showToast(t("backup.saved"));
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    await offerRawExport(app, showModal);
  }
}
