import { useEffect, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createFittedViewport } from "../../../domain/photoViewport";

/**
 * Returns the shared values that gestures change on the UI thread. Its `shapes` follows `renderedShapes`.
 * `drag` is null, or `{ shape, part, original }`: the shape as it is now, the part that is held, and the shape before
 * the drag (null for a new line). `touchStart` is where one finger went down, or null once that touch is abandoned.
 * `renderedViewport` is React's copy of `viewport`, which a gesture updates on release through `reportViewport`.
 */
export function useCanvasState(scene, renderedShapes) {
  const [renderedViewport, setRenderedViewport] = useState(() => createFittedViewport(scene));
  const viewport = useSharedValue(renderedViewport);
  const shapes = useSharedValue(renderedShapes);
  const selectedId = useSharedValue(null);
  const drag = useSharedValue(null);
  const touchStart = useSharedValue(null);

  useEffect(() => {
    shapes.set(renderedShapes);
  }, [shapes, renderedShapes]);

  function reportViewport() {
    "worklet";
    scheduleOnRN(setRenderedViewport, viewport.get());
  }

  function setViewport(nextViewport) {
    viewport.set(nextViewport);
    setRenderedViewport(nextViewport);
  }

  return { viewport, shapes, selectedId, drag, touchStart, renderedViewport, reportViewport, setViewport };
}
