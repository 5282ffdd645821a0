import { Button } from "../../components/Button";
import { useFormat } from "../../state/appContext";
import { useBackupActions } from "./useBackupActions";

/** Takes the props of Button. */
export function RestoreButton(buttonProps) {
  const { t } = useFormat();
  const { restoreBackup } = useBackupActions();
  return (
    <Button
      label={t("backup.restore")}
      icon="download-outline"
      variant="secondary"
      isSmall
      onPress={restoreBackup}
      {...buttonProps}
    />
  );
}
