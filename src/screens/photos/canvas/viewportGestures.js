import { Gesture } from "react-native-gesture-handler";
import { panViewport, zoomViewport } from "../../../domain/photoViewport";

/** Returns the pinch and the two-finger pan. Either one abandons what the first finger had started. */
export function createViewportGestures({ viewport, drag, touchStart, reportViewport }, frame) {
  function cancelSingleTouch() {
    "worklet";
    touchStart.set(null);
    drag.set(null);
  }

  const pinch = Gesture.Pinch()
    .withTestId("photoPinch")
    .onStart(cancelSingleTouch)
    .onChange((event) => {
      viewport.set(zoomViewport(viewport.get(), event.scaleChange, { x: event.focalX, y: event.focalY }, frame));
    })
    .onEnd(reportViewport);

  const twoFingerPan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onStart(cancelSingleTouch)
    .onChange((event) => {
      viewport.set(panViewport(viewport.get(), { x: event.changeX, y: event.changeY }, frame));
    })
    .onEnd(reportViewport);

  return [pinch, twoFingerPan];
}
