import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { addPhotoFromSource } from "../../actions/photos";
import { Card, CardList } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { useShowModal } from "../../components/modals/ModalProvider";
import { Sheet } from "../../components/modals/Sheet";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useColors } from "../../theme/useTheme";
import { CameraDeniedModal } from "./CameraDeniedModal";
import { PhotoPickerModal } from "./PhotoPickerModal";

function ImportProgress() {
  const { format } = useApp();
  return (
    <Card role="status" style={styles.progress}>
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <Text color="textSecondary">{format.t("photos.adding")}</Text>
    </Card>
  );
}

function SourceRow({ icon, tone, title, onPress }) {
  return <Row aria-label={title} title={title} leading={<IconTile icon={icon} tone={tone} />} onPress={onPress} />;
}

/** Asks where the photo comes from, imports it into the job and closes with its id. It stays open on a failure. */
export function AddPhotoModal({ jobId, measurementId, shouldOfferJobPhotos, onClose }) {
  const app = useApp();
  const { t } = app.format;
  const showModal = useShowModal();
  const [isImporting, setIsImporting] = useState(false);

  async function importFromSource(source) {
    setIsImporting(true);
    const result = await addPhotoFromSource(app, source, { jobId, measurementId }).finally(() => setIsImporting(false));
    if (result.status === "added") onClose(result.photoId);
    if (result.status !== "denied") return;
    const choice = await showModal(CameraDeniedModal);
    if (choice === "gallery") await importFromSource("gallery");
    if (choice === "settings") await app.services.device.openSettings();
  }

  const [addPhoto] = useAction(importFromSource);

  async function pickJobPhoto() {
    const photoId = await showModal(PhotoPickerModal, { jobId });
    if (photoId) onClose(photoId);
  }

  return (
    <Sheet title={t("photos.add")} onClose={onClose}>
      {isImporting ? (
        <ImportProgress />
      ) : (
        <CardList>
          <SourceRow icon="camera-outline" title={t("photos.takePhoto")} onPress={() => addPhoto("camera")} />
          <SourceRow
            icon="images-outline"
            tone="purple"
            title={t("photos.chooseFromGallery")}
            onPress={() => addPhoto("gallery")}
          />
          {shouldOfferJobPhotos && (
            <SourceRow icon="albums-outline" tone="teal" title={t("photos.useJobPhoto")} onPress={pickJobPhoto} />
          )}
        </CardList>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 131, alignItems: "center", justifyContent: "center" },
});
