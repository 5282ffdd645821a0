import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

const PRESSABLE_ROLES = /^(button|radio|switch|checkbox|link)$/;

// React renders when an act() scope ends, so each query that follows a render needs a turn of its own.
const TURN_COUNT = 5;
// The turns of one interaction outlast DOUBLE_TAP_MS, and those between the taps of a double tap do not.
const IDLE_TURN_MS = 100;
const DOUBLE_TAP_TURN_MS = 10;

let tapCount = 0;

/** The number of taps so far. Typed characters are not taps, but focusing a field and the return key are. */
export function getTapCount() {
  return tapCount;
}

async function runTurns(turnMs) {
  for (let turn = 0; turn < TURN_COUNT; turn++) await act(() => jest.advanceTimersByTimeAsync(turnMs));
}

/** Lets queued database calls, short timers and the renders that they cause finish. renderApp fakes the timers. */
export function waitUntilIdle() {
  return runTurns(IDLE_TURN_MS);
}

async function dispatchAndWait(dispatchEvent, turnMs = IDLE_TURN_MS) {
  await act(async () => {
    dispatchEvent();
  });
  await runTurns(turnMs);
}

function findPressable(target) {
  const isName = typeof target === "string" || target instanceof RegExp;
  return isName ? screen.findByRole(PRESSABLE_ROLES, { name: target }) : target;
}

/** Taps the control named `target`, a string or RegExp matching its label or any of its text, or an element. */
export async function tap(target) {
  const element = await findPressable(target);
  tapCount++;
  await dispatchAndWait(() => fireEvent.press(element));
}

/** Taps again while the first tap's work runs, and once more after it has finished, all within DOUBLE_TAP_MS. */
export async function doubleTap(target) {
  const element = await findPressable(target);
  await dispatchAndWait(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  }, DOUBLE_TAP_TURN_MS);
  await dispatchAndWait(() => fireEvent.press(element));
}

/** Chooses `label` from the menu in the screen's header. */
export async function chooseMenuItem(label) {
  await tap("More actions");
  await tap(label);
}

/** Replaces the text of the field labelled `label`. */
export async function fillIn(label, text) {
  const field = await screen.findByLabelText(label);
  await dispatchAndWait(() => fireEvent.changeText(field, text));
}

export async function pressReturnKey(label) {
  const field = await screen.findByLabelText(label);
  tapCount++;
  await dispatchAndWait(() => fireEvent(field, "submitEditing"));
}

/** Chooses the option with `value` in the SelectField labelled `label`. */
export async function selectOption(label, value) {
  if (Platform.OS === "ios") await tap(new RegExp(`^${label}: `));
  const picker = screen.UNSAFE_getAllByProps({ prompt: label }).at(0);
  await dispatchAndWait(() => picker.props.onValueChange(value));
  if (Platform.OS === "ios") await tap(/^(Done|Tamam)$/);
}

/** Chooses `date` in the open DatePickerModal. */
export async function pickDate(date) {
  const picker = await screen.findByTestId("datePicker");
  await dispatchAndWait(() => fireEvent(picker, "change", date));
  if (Platform.OS === "ios") await tap(/^(Done|Tamam)$/);
}
