import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { OptionCard } from "../../components/OptionCard";
import { Screen } from "../../components/Screen";
import { NewerDatabaseError } from "../../db/migrateDatabase";
import { isStorageFullError } from "../../domain/appError";
import { DATA_DIRECTORY } from "../../domain/storagePaths";
import { useFormat } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useBackupActions } from "./useBackupActions";

const APPEARANCES = {
  newer: { icon: "arrow-up-circle-outline", tone: "accent" },
  storageFull: { icon: "file-tray-full-outline", tone: "warning" },
  unreadable: { icon: "alert-circle-outline", tone: "danger" },
};

function getCause(error) {
  if (error instanceof NewerDatabaseError) return "newer";
  return isStorageFullError(error) ? "storageFull" : "unreadable";
}

/** Shown in place of the navigator when the database did not open. */
export function DatabaseErrorScreen({ error, onRetry }) {
  const { t } = useFormat();
  const { exportRawData, restoreBackup } = useBackupActions();
  const [retryOpening] = useAction(onRetry);
  const cause = getCause(error);

  const footer = (
    <BottomBar>
      <Button label={t("common.retry")} icon="refresh" onPress={retryOpening} />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        {...APPEARANCES[cause]}
        title={t(`databaseError.titles.${cause}`)}
        message={t(`databaseError.messages.${cause}`)}
      />
      <OptionCard
        icon="share-outline"
        title={t("backup.exportCopy")}
        subtitle={t("databaseError.exportHint")}
        onPress={() => exportRawData(DATA_DIRECTORY)}
      />
      <OptionCard
        icon="download-outline"
        tone="teal"
        title={t("backup.restore")}
        subtitle={t("databaseError.restoreHint")}
        onPress={restoreBackup}
      />
    </Screen>
  );
}
