import { useEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { renderThumbnail } from "../../actions/renderPhoto";
import { getStoragePath } from "../../domain/storagePaths";
import { useApp } from "../../state/appContext";

/** Returns the URI of the thumbnail: the plain stored file until the annotations, if any, have been drawn over it. */
export function useThumbnail(annotatedPhoto) {
  const app = useApp();
  const [rendered, setRendered] = useState(null);
  const { photo, annotations } = annotatedPhoto;
  const hasAnnotations = annotations.length > 0;
  // Every database write reloads `annotatedPhoto` as a new object, so it is compared by value.
  const contentKey = JSON.stringify([annotatedPhoto, app.format.locale]);
  const render = useLatestCallback(async () => ({
    photoId: photo.id,
    uri: await renderThumbnail(app, annotatedPhoto),
  }));

  useEffect(() => {
    if (!hasAnnotations) return undefined;
    let isCurrent = true;
    // On a failure the plain file is shown, and its own error tells the user.
    render()
      .catch(() => null)
      .then((result) => isCurrent && setRendered(result));
    return () => {
      isCurrent = false;
    };
  }, [contentKey, hasAnnotations, render]);

  const isRendered = hasAnnotations && rendered?.photoId === photo.id;
  return isRendered ? rendered.uri : app.services.files.getUri(getStoragePath(photo.thumbnailPath));
}
