import { createPicture, Picture } from "@shopify/react-native-skia";
import { useDerivedValue } from "react-native-reanimated";
import { drawShapes } from "../../../drawing/drawShapes";

/** Draws the annotations in two pictures, so that a drag records only the dragged one on each frame. */
export function AnnotationLayers({ canvasState, scene }) {
  const { shapes, selectedId, drag } = canvasState;
  const draggedId = useDerivedValue(() => drag.get()?.original?.id ?? null);

  const staticPicture = useDerivedValue(() => {
    const hiddenId = draggedId.get();
    const staticShapes = shapes.get().filter((shape) => shape.id !== hiddenId);
    return createPicture((canvas) => drawShapes(canvas, staticShapes, scene, hiddenId ?? selectedId.get()));
  });

  const draggedPicture = useDerivedValue(() => {
    const shape = drag.get()?.shape;
    return createPicture((canvas) => drawShapes(canvas, shape ? [shape] : [], scene, shape?.id));
  });

  return (
    <>
      <Picture picture={staticPicture} />
      <Picture picture={draggedPicture} />
    </>
  );
}
