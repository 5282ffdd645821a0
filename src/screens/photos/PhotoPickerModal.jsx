import { Sheet } from "../../components/modals/Sheet";
import { QueryState } from "../../components/QueryState";
import { listAnnotatedPhotos } from "../../db/annotatedPhotos";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { PhotoGrid } from "./PhotoGrid";

/** Closes with the id of one of the job's photos. */
export function PhotoPickerModal({ jobId, onClose }) {
  const { t } = useFormat();
  const query = useDatabaseQuery(listAnnotatedPhotos, jobId);
  return (
    <Sheet title={t("photos.jobPhotos")} isTall isScrollable={false} onClose={onClose}>
      {query.data ? <PhotoGrid annotatedPhotos={query.data} onPress={onClose} /> : <QueryState query={query} />}
    </Sheet>
  );
}
