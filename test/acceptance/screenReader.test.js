import { screen } from "@testing-library/react-native";
import { openDraft } from "../support/quoteEditor";
import { openRoute, renderApp } from "../support/renderApp";
import { chooseMenuItem, tap, waitUntilIdle } from "../support/user";

test.each([
  ["a sheet", "Agreed total", "Agreed total"],
  ["an alert", "Delete draft", "Delete draft\nQ-2026-0001?"],
])("the focus moves to the title of %s", async (_, menuItem, expectedTitle) => {
  const { services } = await openDraft();
  await chooseMenuItem(menuItem);
  await waitUntilIdle();
  expect(services.device.screenReaderTarget.props.children).toBe(expectedTitle);
});

test("an invalid field is read with its error", async () => {
  await renderApp();
  await openRoute("CustomerEditor", {});
  await tap("Save");
  expect(screen.getByLabelText("Name")).toHaveProp("accessibilityHint", "Fill this in.");
});
