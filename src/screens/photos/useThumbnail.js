import { useEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { renderThumbnail } from "../../actions/renderPhoto";
import { getStoragePath } from "../../domain/storagePaths";
import { useApp } from "../../state/appContext";

/** Returns the URI of the thumbnail: the plain stored file until the annotations, if any, have been drawn over it. */
export function useThumbnail(annotatedPhoto) {
  const app = useApp();
  const [renderedThumbnail, setRenderedThumbnail] = useState(null);
  const { photo, annotations } = annotatedPhoto;
  const hasAnnotations = annotations.length > 0;
  // Every database write reloads `annotatedPhoto` as a new object, so it is compared by value.
  const contentKey = JSON.stringify([annotatedPhoto, app.format.locale]);
  const renderUri = useLatestCallback(async () => ({
    photoId: photo.id,
    uri: await renderThumbnail(app, annotatedPhoto),
  }));

  useEffect(() => {
    if (!hasAnnotations) return undefined;
    let isCurrent = true;
    // On a failure the stored file is shown, and the Image's `onError` reports it if it is unreadable too.
    renderUri()
      .catch(() => null)
      .then((result) => isCurrent && setRenderedThumbnail(result));
    return () => {
      isCurrent = false;
    };
  }, [contentKey, hasAnnotations, renderUri]);

  const isRendered = hasAnnotations && renderedThumbnail?.photoId === photo.id;
  return isRendered ? renderedThumbnail.uri : app.services.files.getUri(getStoragePath(photo.thumbnailPath));
}
