import { CardList } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { useShowMenu } from "../../components/modals/MenuModal";
import { useConfirmDeletion } from "../../components/modals/useConfirm";
import { Row } from "../../components/Row";
import { Section } from "../../components/Section";
import { listPreservedDirectories } from "../../db/dataDirectory";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useBackupActions } from "./useBackupActions";

/** Lists the unreadable data that a restore set aside, which only the user may delete. */
export function PreservedData() {
  const { services, format } = useApp();
  const { t, formatDate } = format;
  const confirmDeletion = useConfirmDeletion();
  const showMenu = useShowMenu();
  const { exportRawData } = useBackupActions();
  const query = useDatabaseQuery(() => listPreservedDirectories(services.files));

  const [deleteDirectory] = useAction(async (directory) => {
    const isConfirmed = await confirmDeletion({
      title: t("backup.deletePreservedQuestion"),
      message: t("backup.deletePreservedMessage"),
    });
    if (!isConfirmed) return;
    await services.files.remove(directory);
    query.reload();
  });

  function showDirectoryMenu(directory) {
    return showMenu({
      title: t("backup.preservedTitle"),
      items: [
        { icon: "share-outline", label: t("backup.exportCopy"), onPress: () => exportRawData(directory) },
        {
          icon: "trash-outline",
          label: t("common.delete"),
          isDestructive: true,
          onPress: () => deleteDirectory(directory),
        },
      ],
    });
  }

  if (!query.data?.length) return null;
  return (
    <Section title={t("backup.preservedTitle")}>
      <CardList>
        {query.data.map(({ directory, preservedAt }) => (
          <Row
            key={directory}
            title={t("backup.preservedRow")}
            subtitle={t("backup.preservedOn", { date: formatDate(preservedAt) })}
            leading={<IconTile icon="archive-outline" tone="warning" />}
            hasChevron
            onPress={() => showDirectoryMenu(directory)}
          />
        ))}
      </CardList>
    </Section>
  );
}
