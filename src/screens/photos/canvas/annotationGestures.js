import { Gesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { getDistance, getLinePoints, getRelativePoint, moveShape } from "../../../domain/annotationGeometry";
import { findShapeAtPoint } from "../../../domain/annotationHitTest";
import { updateAnnotation } from "../../../domain/photoAnnotations";
import { getScenePoint, getViewScale, panViewport } from "../../../domain/photoViewport";

// Lengths are in points.
const TOUCH_TARGET_SIZE = 44;
const DRAG_THRESHOLD = 6;
const MIN_LINE_LENGTH = 16;
const LONG_PRESS_DURATION_MS = 600;

function findShape(shapes, viewPoint, viewport, frame) {
  "worklet";
  const targetSize = TOUCH_TARGET_SIZE / getViewScale(viewport, frame);
  return findShapeAtPoint(shapes, getScenePoint(viewPoint, viewport, frame), frame.scene, targetSize);
}

function getRelativePosition(viewPoint, viewport, frame) {
  "worklet";
  return getRelativePoint(getScenePoint(viewPoint, viewport, frame), frame.scene);
}

function getPosition({ x, y, endX, endY }) {
  "worklet";
  return { x, y, endX, endY };
}

/** A tap on an annotation edits it. With the label tool, a tap on the photo adds a label. */
export function createTapGesture({ viewport, shapes, selectedId }, frame, { tool, onEdit, onAdd }) {
  return Gesture.Tap()
    .withTestId("photoTap")
    .maxDuration(LONG_PRESS_DURATION_MS)
    .onEnd((event, isSuccess) => {
      if (!isSuccess) return;
      const hit = findShape(shapes.get(), event, viewport.get(), frame);
      selectedId.set(hit ? hit.shape.id : null);
      if (hit) scheduleOnRN(onEdit, hit.shape.id);
      else if (tool === "label") scheduleOnRN(onAdd, getRelativePosition(event, viewport.get(), frame));
    });
}

/** Holding a pill deletes its annotation. An end point does not count, since a finger rests on it to aim. */
export function createLongPressGesture({ viewport, shapes, drag, touchStart }, frame, { onDelete }) {
  return Gesture.LongPress()
    .withTestId("photoLongPress")
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      if (drag.get() !== null) return;
      const hit = findShape(shapes.get(), event, viewport.get(), frame);
      if (hit?.part !== "pill") return;
      touchStart.set(null);
      scheduleOnRN(onDelete, hit.shape.id);
    });
}

/**
 * One finger moves the annotation under it. On the bare photo it draws a line with the dimension tool, and pans with
 * the others. React state is updated only when the drag ends.
 */
export function createDragGesture(canvasState, frame, { tool, nextColor, onMove, onAdd }) {
  const { viewport, shapes, selectedId, drag, touchStart, reportViewport } = canvasState;

  function startDrag(viewPoint) {
    "worklet";
    const hit = findShape(shapes.get(), viewPoint, viewport.get(), frame);
    if (hit) return { shape: hit.shape, part: hit.part, original: hit.shape };
    if (tool !== "dimension") return null;
    const { x, y } = getRelativePosition(viewPoint, viewport.get(), frame);
    return { shape: { kind: "dimension", color: nextColor, x, y, endX: x, endY: y }, part: "end", original: null };
  }

  function getDraggedPosition({ original, part }, viewPoint) {
    "worklet";
    if (original === null) {
      const { x, y } = getRelativePosition(viewPoint, viewport.get(), frame);
      return { endX: x, endY: y };
    }
    const scale = getViewScale(viewport.get(), frame);
    const start = touchStart.get();
    const offset = { x: (viewPoint.x - start.x) / scale, y: (viewPoint.y - start.y) / scale };
    return moveShape(original, part, offset, frame.scene);
  }

  function releaseShape(shape) {
    "worklet";
    // Applied here as well as in React, so that the shape does not jump back until React has rendered.
    shapes.set(updateAnnotation(shapes.get(), shape.id, getPosition(shape)));
    selectedId.set(shape.id);
    drag.set(null);
    scheduleOnRN(onMove, shape.id, getPosition(shape));
  }

  function releaseNewLine(shape) {
    "worklet";
    const { start, end } = getLinePoints(shape, frame.scene);
    if (getDistance(start, end) * getViewScale(viewport.get(), frame) < MIN_LINE_LENGTH) {
      drag.set(null);
      return;
    }
    // The line stays on screen while its value is asked for. onAdd then clears `drag`.
    drag.set({ shape, part: "line", original: null });
    scheduleOnRN(onAdd, getPosition(shape));
  }

  return Gesture.Pan()
    .withTestId("photoDrag")
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin((event) => {
      touchStart.set({ x: event.x, y: event.y });
    })
    .onStart(() => {
      if (touchStart.get() !== null) drag.set(startDrag(touchStart.get()));
    })
    .onChange((event) => {
      if (touchStart.get() === null) return;
      const current = drag.get();
      if (current) drag.set({ ...current, shape: { ...current.shape, ...getDraggedPosition(current, event) } });
      else viewport.set(panViewport(viewport.get(), { x: event.changeX, y: event.changeY }, frame));
    })
    .onEnd((event, isSuccess) => {
      const current = drag.get();
      if (!current) reportViewport();
      else if (!isSuccess) drag.set(null);
      else if (current.original) releaseShape(current.shape);
      else releaseNewLine(current.shape);
    });
}
