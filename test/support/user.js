import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

const IDLE_TURN_COUNT = 4;
const PRESSABLE_ROLES = /^(button|radio|switch|checkbox|link)$/;

// Each interaction moves `performance.now` on by a second, as a person is slower than the app's double tap guard.
const getRealTime = performance.now.bind(performance);
let timeOffset = 0;
performance.now = () => getRealTime() + timeOffset;

let tapCount = 0;

/** The number of taps so far. Typed characters are not taps, but focusing a field and the return key are. */
export function getTapCount() {
  return tapCount;
}

/** Lets queued database calls, and the renders that they cause, finish. */
export async function waitUntilIdle() {
  for (let turn = 0; turn < IDLE_TURN_COUNT; turn++) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  }
}

async function interact(dispatchEvent) {
  timeOffset += 1000;
  await act(async () => {
    dispatchEvent();
  });
  await waitUntilIdle();
}

function findPressable(target) {
  const isName = typeof target === "string" || target instanceof RegExp;
  return isName ? screen.findByRole(PRESSABLE_ROLES, { name: target }) : target;
}

/** Taps the control named `target`, a string or RegExp matching its label or any of its text, or an element. */
export async function tap(target) {
  const element = await findPressable(target);
  tapCount++;
  await interact(() => fireEvent.press(element));
}

/** Taps twice, the second time after the first tap's work has finished but within the double tap interval. */
export async function doubleTap(target) {
  const element = await findPressable(target);
  const getTime = performance.now;
  const frozenTime = getTime() + 1000;
  performance.now = () => frozenTime;
  await interact(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await interact(() => fireEvent.press(element));
  performance.now = getTime;
}

/** Replaces the text of the field labelled `label`. */
export async function fillIn(label, text) {
  const field = await screen.findByLabelText(label);
  await interact(() => fireEvent.changeText(field, text));
}

export async function pressReturnKey(label) {
  const field = await screen.findByLabelText(label);
  tapCount++;
  await interact(() => fireEvent(field, "submitEditing"));
}

/** Chooses the option with `value` in the SelectField labelled `label`. */
export async function selectOption(label, value) {
  if (Platform.OS === "ios") await tap(new RegExp(`^${label}: `));
  const picker = screen.UNSAFE_getAllByProps({ prompt: label }).at(0);
  await interact(() => picker.props.onValueChange(value));
  if (Platform.OS === "ios") await tap(/^(Done|Tamam)$/);
}

/** Chooses `date` in the open DatePickerModal. */
export async function pickDate(date) {
  const picker = await screen.findByTestId("datePicker");
  await interact(() => fireEvent(picker, "change", date));
  if (Platform.OS === "ios") await tap(/^(Done|Tamam)$/);
}
