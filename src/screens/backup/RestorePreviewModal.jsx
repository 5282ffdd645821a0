import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Sheet } from "../../components/modals/Sheet";
import { useFormat } from "../../state/appContext";
import { RecordCounts } from "./RecordCounts";

/** Shows what `stagedRestore` holds and what it replaces, and closes with true if the user confirms. */
export function RestorePreviewModal({ stagedRestore, onClose }) {
  const { t, formatDate } = useFormat();
  const { createdAt, counts, currentCounts, hasCurrentData, hasMissingFiles } = stagedRestore;

  const footer = (
    <Button
      label={hasCurrentData ? t("backup.replaceConfirm") : t("backup.restoreConfirm")}
      variant={hasCurrentData ? "danger" : "primary"}
      onPress={() => onClose(true)}
    />
  );
  return (
    <Sheet
      title={t("backup.restoreQuestion")}
      subtitle={t("backup.madeOn", { date: formatDate(createdAt) })}
      footer={footer}
      onClose={onClose}
    >
      {hasCurrentData && <Banner tone="danger" message={t("backup.replaceWarning")} />}
      {currentCounts === null && <Banner message={t("backup.preserveNotice")} />}
      <RecordCounts counts={counts} currentCounts={hasCurrentData ? currentCounts : null} />
      {hasMissingFiles && <Banner tone="warning" message={t("backup.restoreMissingFiles")} />}
    </Sheet>
  );
}
