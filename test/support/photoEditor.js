import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { fillIn, tap, waitUntilIdle } from "./user";

/** Jest has no layout engine. At the default size, a 3:4 photo fills the view. */
export async function layOutPhoto(layout = { width: 390, height: 520 }) {
  fireEvent(await screen.findByTestId("photoArea"), "layout", { nativeEvent: { layout } });
  await waitUntilIdle();
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await waitUntilIdle();
}

export function tapPhoto(x, y) {
  return fireGesture("photoTap", [{ x, y }]);
}

export function longPressPhoto(x, y) {
  return fireGesture("photoLongPress", [
    { state: State.BEGAN, x, y },
    { state: State.ACTIVE, x, y },
  ]);
}

/** Drags in ten steps between two `[x, y]` points. With `isCancelled` the system interrupts the touch instead. */
export function dragOnPhoto([startX, startY], [endX, endY], { isCancelled = false } = {}) {
  const moves = Array.from({ length: 11 }, (_, step) => {
    const translationX = ((endX - startX) * step) / 10;
    const translationY = ((endY - startY) * step) / 10;
    return { state: State.ACTIVE, x: startX + translationX, y: startY + translationY, translationX, translationY };
  });
  return fireGesture("photoDrag", [
    { ...moves[0], state: State.BEGAN },
    ...moves,
    { ...moves[10], state: isCancelled ? State.CANCELLED : State.END },
  ]);
}

export function pinchPhoto(focalX, focalY, scale) {
  return fireGesture("photoPinch", [
    { state: State.BEGAN, focalX, focalY, scale: 1 },
    { state: State.ACTIVE, focalX, focalY, scale: 1 },
    { state: State.ACTIVE, focalX, focalY, scale },
  ]);
}

export async function addLabel(text, x, y) {
  await tapPhoto(x, y);
  await fillIn("Text", text);
  await tap("Add");
}

/** Returns the `[x, y]` of the annotation part named `name`, in the view. */
export function getAnnotationPosition(name) {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByRole("button", { name }).props.style);
  return [Math.round(left + width / 2), Math.round(top + height / 2)];
}

export async function performAccessibilityAction(name, actionName) {
  fireEvent(screen.getByRole("button", { name }), "accessibilityAction", { nativeEvent: { actionName } });
  await waitUntilIdle();
}
