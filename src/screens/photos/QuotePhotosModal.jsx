import { useState } from "react";
import { Button, BUTTON_GROW, ButtonRow } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { useShowModal } from "../../components/modals/ModalProvider";
import { Sheet } from "../../components/modals/Sheet";
import { QueryState } from "../../components/QueryState";
import { listAnnotatedPhotos } from "../../db/annotatedPhotos";
import { listQuotePhotos, setQuotePhotos } from "../../db/quotePhotos";
import { useApp } from "../../state/appContext";
import { showErrorToast } from "../../state/toasts";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { AddPhotoModal } from "./AddPhotoModal";
import { PhotoGrid } from "./PhotoGrid";

async function loadPhotoChoices(db, quoteId, jobId) {
  const quotePhotos = await listQuotePhotos(db, quoteId);
  return { storedIds: quotePhotos.map(({ id }) => id), annotatedPhotos: await listAnnotatedPhotos(db, jobId) };
}

/** Chooses which of the job's photos the draft prints. Like the rest of a draft, each change is saved at once. */
export function QuotePhotosModal({ quoteId, jobId, onClose }) {
  const { db, services, format } = useApp();
  const { t } = format;
  const showModal = useShowModal();
  const query = useDatabaseQuery(loadPhotoChoices, quoteId, jobId);
  const [editedIds, setEditedIds] = useState(null);
  const selectedIds = editedIds ?? query.data?.storedIds ?? [];
  const count = selectedIds.length;
  const hasPhotos = query.data?.annotatedPhotos.length > 0;

  async function togglePhoto(photoId) {
    const ids = selectedIds.includes(photoId) ? selectedIds.filter((id) => id !== photoId) : [...selectedIds, photoId];
    services.haptics.tapLight();
    setEditedIds(ids);
    try {
      await setQuotePhotos(db, quoteId, ids);
    } catch (error) {
      setEditedIds(null);
      showErrorToast(error, t);
    }
  }

  async function addPhoto() {
    const photoId = await showModal(AddPhotoModal, { jobId });
    if (photoId) await togglePhoto(photoId);
  }

  const addAction = { label: t("photos.add"), icon: "camera-outline", onPress: addPhoto };
  const footer = (
    <ButtonRow>
      <Button variant="secondary" style={BUTTON_GROW} {...addAction} />
      <Button label={t("common.done")} style={BUTTON_GROW} onPress={onClose} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t("photos.quoteTitle")}
      subtitle={hasPhotos && (count === 0 ? t("photos.quoteNone") : t("photos.quoteCount", { count }))}
      footer={hasPhotos && footer}
      isTall={hasPhotos}
      isScrollable={false}
      onClose={onClose}
    >
      {!query.data && <QueryState query={query} isCompact />}
      {hasPhotos && (
        <PhotoGrid annotatedPhotos={query.data.annotatedPhotos} selectedIds={selectedIds} onPress={togglePhoto} />
      )}
      {query.data && !hasPhotos && (
        <EmptyState icon="images-outline" tone="purple" message={t("photos.quoteEmpty")} action={addAction} />
      )}
    </Sheet>
  );
}
