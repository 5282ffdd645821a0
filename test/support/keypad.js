import { act, fireEvent, screen } from "@testing-library/react-native";
import { tap } from "./user";

const KEY_LABELS = { "+": "Plus", "-": "Minus", ".": "Decimal separator" };

/** Types `text` on the measurement editor's keypad. Typed characters do not count as taps. */
export async function typeOnKeypad(text) {
  for (const key of text) {
    const button = await screen.findByLabelText(KEY_LABELS[key] ?? key);
    await act(async () => fireEvent.press(button));
  }
}

/** Types each of `texts` into consecutive fields, with a tap on Next between them. */
export async function typeFields(...texts) {
  for (const [index, text] of texts.entries()) {
    if (index > 0) await tap("Next");
    await typeOnKeypad(text);
  }
}
