import { useState } from "react";
import { useShowModal } from "../../../components/modals/ModalProvider";
import { AppError } from "../../../domain/appError";
import { createAnnotation, removeAnnotation, updateAnnotation } from "../../../domain/photoAnnotations";
import { MAX_ANNOTATIONS } from "../../../domain/photoLimits";
import { useApp } from "../../../state/appContext";
import { showErrorToast } from "../../../state/toasts";
import { AnnotationModal } from "./AnnotationModal";

/**
 * Holds the unsaved annotations and their undo history, and asks for their content.
 * `measurementId`, if the editor was opened from a measurement, is offered first.
 */
export function useAnnotationEditor({ annotations: savedAnnotations, measurements: jobMeasurements }, measurementId) {
  const { db, services, format } = useApp();
  const showModal = useShowModal();
  const [history, setHistory] = useState([savedAnnotations]);
  const annotations = history[history.length - 1];
  const measurements = [
    ...jobMeasurements.filter(({ id }) => id === measurementId),
    ...jobMeasurements.filter(({ id }) => id !== measurementId),
  ];

  function applyChange(change) {
    setHistory((states) => [...states, change(states[states.length - 1])]);
  }

  function undoChange() {
    services.haptics.tapLight();
    setHistory((states) => (states.length > 1 ? states.slice(0, -1) : states));
  }

  function moveAnnotation(id, position) {
    applyChange((current) => updateAnnotation(current, id, position));
  }

  function deleteAnnotation(id) {
    services.haptics.tapMedium();
    applyChange((current) => removeAnnotation(current, id));
  }

  async function addAnnotation(position) {
    if (annotations.length >= MAX_ANNOTATIONS) {
      showErrorToast(new AppError("photoErrors.tooManyAnnotations", { max: MAX_ANNOTATIONS }), format.t);
      return;
    }
    const annotation = createAnnotation(db.createId(), position, annotations);
    const shouldStartLinked = measurements.some(({ id }) => id === measurementId);
    const result = await showModal(AnnotationModal, { annotation, measurements, isNew: true, shouldStartLinked });
    if (!result) return;
    services.haptics.tapMedium();
    applyChange((current) => [...current, { ...annotation, ...result.content }]);
  }

  async function editAnnotation(id) {
    const annotation = annotations.find((candidate) => candidate.id === id);
    // The UI thread can report a tap on an annotation that was deleted a frame earlier.
    if (!annotation) return;
    services.haptics.tapLight();
    const shouldStartLinked = annotation.measurementId !== null;
    const result = await showModal(AnnotationModal, { annotation, measurements, shouldStartLinked });
    if (!result) return;
    if (result.isDeleted) deleteAnnotation(id);
    else if (Object.entries(result.content).some(([field, value]) => annotation[field] !== value)) {
      applyChange((current) => updateAnnotation(current, id, result.content));
    }
  }

  const hasChanges = history.length > 1;
  return { annotations, hasChanges, undoChange, addAnnotation, editAnnotation, moveAnnotation, deleteAnnotation };
}
