import { getAnnotationText } from "../i18n/annotationText";
import { photoColors } from "../theme/photoColors";
import { recordPill } from "./annotationPill";

export function getAnnotationColor(colorIndex) {
  return photoColors.annotations[colorIndex % photoColors.annotations.length];
}

/**
 * Returns a function from an annotation to its shape: the annotation with the `color`, `picture`, `bounds` and
 * `valueRect` that drawing and hit testing need. It records each distinct pill once.
 */
export function createShapeBuilder({ scene, fonts, measurements, format }) {
  const pills = new Map();
  return function buildShape(annotation) {
    const color = getAnnotationColor(annotation.colorIndex);
    const content = { ...getAnnotationText(annotation, measurements, format), color };
    const key = JSON.stringify(content);
    if (!pills.has(key)) pills.set(key, recordPill(content, scene, fonts));
    return { ...annotation, ...content, ...pills.get(key) };
  };
}
