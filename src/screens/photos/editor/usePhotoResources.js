import { useEffect, useState } from "react";
import { getAnnotatedPhoto } from "../../../db/annotatedPhotos";
import { getJob } from "../../../db/jobs";
import { listJobMeasurements } from "../../../db/measurements";
import { loadAnnotationFonts } from "../../../drawing/annotationFonts";
import { loadPhotoImage } from "../../../drawing/photoImage";
import { useApp } from "../../../state/appContext";

async function loadResources(db, files, photoId) {
  const annotatedPhoto = await getAnnotatedPhoto(db, photoId);
  if (!annotatedPhoto) return null;
  const job = await getJob(db, annotatedPhoto.photo.jobId);
  // An annotation can be linked to any of the job's measurements.
  const measurements = await listJobMeasurements(db, job.id);
  const fonts = await loadAnnotationFonts(files);
  // The image is loaded last, so that no later failure can leave it undisposed.
  const imageResult = await loadPhotoImage(files, annotatedPhoto.photo.filePath).then(
    (image) => ({ image }),
    (imageError) => ({ imageError }),
  );
  return { annotatedPhoto: { ...annotatedPhoto, measurements }, job, fonts, ...imageResult };
}

/**
 * Returns a query whose `data` is `{ annotatedPhoto, job, fonts }` with `image` or `imageError`. Unlike other queries
 * it does not reload after a write, since the editor owns the annotations. The image is released on unmount.
 */
export function usePhotoResources(photoId) {
  const { db, services } = useApp();
  const [outcome, setOutcome] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const request = loadResources(db, services.files, photoId).then(
      (data) => ({ data }),
      (error) => ({ error }),
    );
    request.then((result) => isCurrent && setOutcome(result));
    return () => {
      isCurrent = false;
      request.then(({ data }) => data?.image?.dispose());
    };
  }, [db, services, photoId, reloadCount]);

  return { ...outcome, isLoading: outcome === null, reload: () => setReloadCount((count) => count + 1) };
}
