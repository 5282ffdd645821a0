import { Banner } from "../../components/Banner";
import { dismissBackupReminder } from "../../db/backups";
import { isBackupReminderDue } from "../../domain/backupReminder";
import { useApp, useSettings } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useToday } from "../../state/useToday";
import { useBackupActions } from "./useBackupActions";

export function BackupReminder() {
  const { db, format } = useApp();
  const { t, formatDate } = format;
  const today = useToday();
  const isDue = useSettings((settings) => isBackupReminderDue(settings, today));
  const firstChangeAt = useSettings((settings) => settings.firstChangeSinceBackupAt);
  const { exportBackup } = useBackupActions();
  const [dismissReminder] = useAction(() => dismissBackupReminder(db));

  if (!isDue) return null;
  return (
    <Banner
      icon="shield-outline"
      title={t("backup.reminderTitle")}
      message={t("backup.changedHint", { date: formatDate(firstChangeAt) })}
      actions={[
        { label: t("backup.backUpNow"), onPress: exportBackup },
        { label: t("common.notNow"), onPress: dismissReminder },
      ]}
    />
  );
}
