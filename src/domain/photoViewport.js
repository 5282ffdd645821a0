// A viewport is `{ zoom, x, y }`: the zoom over the fitted photo, and the scene point at the centre of the view.
// A frame is `{ scene, view }`: the size of the photo in scene units, and of the view in points.

import { clamp, getFitScale } from "./annotationGeometry";

export const MAX_ZOOM = 5;
const MAGNIFIER_MARGIN = 8;
const FINGER_CLEARANCE = 48;

export function createFittedViewport(scene) {
  return { zoom: 1, x: scene.width / 2, y: scene.height / 2 };
}

/** Returns the number of points in one scene unit. */
export function getViewScale(viewport, frame) {
  "worklet";
  return getFitScale(frame.scene, frame.view) * viewport.zoom;
}

export function getViewPoint(scenePoint, viewport, frame) {
  "worklet";
  const scale = getViewScale(viewport, frame);
  return {
    x: frame.view.width / 2 + (scenePoint.x - viewport.x) * scale,
    y: frame.view.height / 2 + (scenePoint.y - viewport.y) * scale,
  };
}

export function getScenePoint(viewPoint, viewport, frame) {
  "worklet";
  const scale = getViewScale(viewport, frame);
  return {
    x: viewport.x + (viewPoint.x - frame.view.width / 2) / scale,
    y: viewport.y + (viewPoint.y - frame.view.height / 2) / scale,
  };
}

function clampCenter(center, sceneLength, visibleLength) {
  "worklet";
  if (visibleLength >= sceneLength) return sceneLength / 2;
  return clamp(center, visibleLength / 2, sceneLength - visibleLength / 2);
}

/** Moves the photo by `offset` points, as far as its edges allow. */
export function panViewport(viewport, offset, frame) {
  "worklet";
  const scale = getViewScale(viewport, frame);
  return {
    zoom: viewport.zoom,
    x: clampCenter(viewport.x - offset.x / scale, frame.scene.width, frame.view.width / scale),
    y: clampCenter(viewport.y - offset.y / scale, frame.scene.height, frame.view.height / scale),
  };
}

/** Multiplies the zoom by `factor`, keeping the same part of the photo under `focalPoint`, a point of the view. */
export function zoomViewport(viewport, factor, focalPoint, frame) {
  "worklet";
  const zoomedViewport = { ...viewport, zoom: clamp(viewport.zoom * factor, 1, MAX_ZOOM) };
  const shiftedPoint = getViewPoint(getScenePoint(focalPoint, viewport, frame), zoomedViewport, frame);
  return panViewport(zoomedViewport, { x: focalPoint.x - shiftedPoint.x, y: focalPoint.y - shiftedPoint.y }, frame);
}

/** Returns the centre of a magnifier of `radius` for `viewPoint`: above the finger, or beside it near the top. */
export function getMagnifierCenter(viewPoint, radius, view) {
  "worklet";
  const inset = radius + MAGNIFIER_MARGIN;
  const distance = radius + FINGER_CLEARANCE;
  if (viewPoint.y - distance >= inset) {
    return { x: clamp(viewPoint.x, inset, view.width - inset), y: viewPoint.y - distance };
  }
  const x = viewPoint.x < view.width / 2 ? viewPoint.x + distance : viewPoint.x - distance;
  return { x: clamp(x, inset, view.width - inset), y: inset };
}
