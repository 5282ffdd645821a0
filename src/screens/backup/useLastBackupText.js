import { useFormat, useSettings } from "../../state/appContext";

export function useLastBackupText() {
  const { t, formatDate } = useFormat();
  const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
  return lastBackupAt === null ? t("backup.noBackup") : t("backup.lastBackup", { date: formatDate(lastBackupAt) });
}
