/** The content of an annotation that shows nothing. Spread it first, so that new content replaces all the old. */
export const EMPTY_CONTENT = { text: "", lengthCm: null, caption: "", measurementId: null, dimensionKey: null };

/**
 * Returns a new annotation with the colour that follows the last of `annotations`.
 * `position` is `{ x, y }` for a label and `{ x, y, endX, endY }` for a dimension line, each from 0 to 1.
 */
export function createAnnotation(id, position, annotations) {
  const { x, y, endX = null, endY = null } = position;
  const lastAnnotation = annotations[annotations.length - 1];
  return {
    id,
    kind: endX === null ? "label" : "dimension",
    ...EMPTY_CONTENT,
    colorIndex: lastAnnotation ? lastAnnotation.colorIndex + 1 : 0,
    x,
    y,
    endX,
    endY,
  };
}

export function updateAnnotation(annotations, id, changes) {
  "worklet";
  return annotations.map((annotation) => (annotation.id === id ? { ...annotation, ...changes } : annotation));
}

export function removeAnnotation(annotations, id) {
  return annotations.filter((annotation) => annotation.id !== id);
}
