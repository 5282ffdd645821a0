import { listMeasurementAnnotations, updateAnnotationRow } from "../db/photoAnnotations";
import { resolveAnnotationContent } from "../i18n/annotationText";

/** Turns the annotations linked to `measurement` into plain ones that read the same. Call it before deleting it. */
export async function unlinkAnnotations(tx, measurement, format) {
  for (const annotation of await listMeasurementAnnotations(tx, measurement.id)) {
    const content = resolveAnnotationContent(annotation, measurement, format);
    await updateAnnotationRow(tx, annotation.id, { ...content, measurementId: null, dimensionKey: null });
  }
}
