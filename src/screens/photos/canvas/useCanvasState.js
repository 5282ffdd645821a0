import { useEffect, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { createFittedViewport } from "../../../domain/photoViewport";

/**
 * Returns the shared values that gestures change on the UI thread. Its `shapes` follows `renderedShapes`.
 * `drag` is null, or `{ shape, part, original }`: the shape as it is now, the part that is held, and the shape before
 * the drag (null for a new line). `touchStart` is where one finger went down, or null once that touch is abandoned.
 */
export function useCanvasState(scene, renderedShapes) {
  const viewport = useSharedValue(createFittedViewport(scene));
  const shapes = useSharedValue(renderedShapes);
  const selectedId = useSharedValue(null);
  const drag = useSharedValue(null);
  const touchStart = useSharedValue(null);
  const [canvasState] = useState({ viewport, shapes, selectedId, drag, touchStart });

  useEffect(() => {
    shapes.set(renderedShapes);
  }, [shapes, renderedShapes]);

  return canvasState;
}
