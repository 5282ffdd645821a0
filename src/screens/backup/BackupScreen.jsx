import { Banner } from "../../components/Banner";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Header } from "../../components/Header";
import { OptionCard } from "../../components/OptionCard";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { countRecords } from "../../db/backups";
import { useFormat, useSettings } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { PreservedData } from "./PreservedData";
import { RecordCounts } from "./RecordCounts";
import { useBackupActions } from "./useBackupActions";
import { useLastBackupText } from "./useLastBackupText";

function describeStatus({ lastBackupAt, firstChangeAt }, { t, formatDate }) {
  if (lastBackupAt === null) return { icon: "shield-outline", tone: "warning", message: t("backup.noBackupHint") };
  if (firstChangeAt === null) return { icon: "shield-checkmark", tone: "success", message: t("backup.upToDateHint") };
  const message = t("backup.changedHint", { date: formatDate(firstChangeAt) });
  return { icon: "shield-half-outline", tone: "accent", message };
}

function StatusCard() {
  const format = useFormat();
  const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
  const firstChangeAt = useSettings((settings) => settings.firstChangeSinceBackupAt);
  return (
    <Card>
      <EmptyState title={useLastBackupText()} isCompact {...describeStatus({ lastBackupAt, firstChangeAt }, format)} />
    </Card>
  );
}

export function BackupScreen() {
  const { t } = useFormat();
  const countsQuery = useDatabaseQuery(countRecords);
  const { exportBackup, restoreBackup } = useBackupActions();

  const footer = (
    <BottomBar>
      <Button label={t("backup.backUpNow")} icon="share-outline" onPress={exportBackup} />
    </BottomBar>
  );
  return (
    <Screen header={<Header title={t("backup.title")} />} footer={footer}>
      <StatusCard />
      <OptionCard
        icon="download-outline"
        tone="teal"
        title={t("backup.restore")}
        subtitle={t("backup.restoreHint")}
        onPress={restoreBackup}
      />
      <Section title={t("backup.contentsTitle")}>
        {countsQuery.data ? <RecordCounts counts={countsQuery.data} /> : <QueryState query={countsQuery} isCompact />}
        <Text variant="secondary">{t("backup.contentsHint")}</Text>
      </Section>
      <Banner icon="lock-closed-outline" title={t("backup.storageTitle")} message={t("backup.storageHint")} />
      <PreservedData />
    </Screen>
  );
}
