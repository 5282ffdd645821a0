import { useNavigation } from "@react-navigation/native";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { useFormat } from "../../state/appContext";
import { useLastBackupText } from "./useLastBackupText";

export function BackupRow() {
  const { t } = useFormat();
  const navigation = useNavigation();
  return (
    <Row
      title={t("backup.title")}
      subtitle={useLastBackupText()}
      leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
      hasChevron
      onPress={() => navigation.navigate("Backup")}
    />
  );
}
