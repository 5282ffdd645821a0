import { useNavigation } from "@react-navigation/native";
import { useShowModal } from "../../components/modals/ModalProvider";
import { listJobPhotos } from "../../db/photos";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { AddPhotoModal } from "./AddPhotoModal";

/**
 * Returns `addPhoto({ jobId, measurementId? })`, which takes or picks a photo and opens it in the editor.
 * A measurement can also be written on a photo that the job already has.
 */
export function useAddPhoto() {
  const { db } = useApp();
  const navigation = useNavigation();
  const showModal = useShowModal();

  const [addPhoto] = useAction(async ({ jobId, measurementId }) => {
    const shouldOfferJobPhotos = Boolean(measurementId) && (await listJobPhotos(db, jobId)).length > 0;
    const photoId = await showModal(AddPhotoModal, { jobId, measurementId, shouldOfferJobPhotos });
    if (photoId) navigation.navigate("PhotoEditor", { photoId, measurementId });
  });
  return addPhoto;
}
