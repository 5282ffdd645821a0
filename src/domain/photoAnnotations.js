/** The content of an annotation that shows nothing. Spread it first, so that new content replaces all the old. */
export const EMPTY_CONTENT = { text: "", lengthCm: null, caption: "", measurementId: null, dimensionKey: null };

export function getNextColorIndex(annotations) {
  return annotations.length === 0 ? 0 : annotations[annotations.length - 1].colorIndex + 1;
}

/**
 * Returns a new annotation with the colour that follows the last of `annotations`.
 * `position` is `{ x, y }` for a label and `{ x, y, endX, endY }` for a dimension line, each from 0 to 1.
 */
export function createAnnotation(id, position, annotations) {
  const { x, y, endX = null, endY = null } = position;
  return {
    id,
    kind: endX === null ? "label" : "dimension",
    ...EMPTY_CONTENT,
    colorIndex: getNextColorIndex(annotations),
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
