import { Text } from "../../../src/components/Text";
import { typeFields, typeOnKeypad } from "../../support/keypad";
import { openRoute, renderApp } from "../../support/renderApp";

jest.mock("../../../src/components/Text", () => ({
  Text: jest.fn(jest.requireActual("../../../src/components/Text").Text),
}));

test("a keystroke renders only the text of the active field and the quantity", async () => {
  await renderApp();
  await openRoute("MeasurementEditor");
  await typeFields("120", "25");
  Text.mockClear();
  await typeOnKeypad("0");
  const renderedTexts = Text.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(["3.000\u00a0m²", "Edge 7.400\u00a0m", "Height", "250"]);
});
