import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { typeFields } from "../../support/keypad";
import { openRoute, renderApp } from "../../support/renderApp";
import { chooseMenuItem, tap } from "../../support/user";

async function openEditor(size) {
  Dimensions.set({ window: { scale: 2, ...size } });
  await renderApp();
  await openRoute("MeasurementEditor");
}

test("a short screen offers the options in the menu", async () => {
  await openEditor({ width: 320, height: 568, fontScale: 1 });
  await chooseMenuItem("Add opening");
  expect(screen.getByRole("button", { name: "Opening 1 width: empty", selected: true })).toBeOnTheScreen();
});

test("large text moves the L shape under More", async () => {
  await openEditor({ width: 390, height: 844, fontScale: 2 });
  await tap("More");
  await tap("L shape");
  await typeFields("300", "200", "60");
  expect(screen.getByText("2.640 m²")).toBeOnTheScreen();
});

test("a short screen shows an error instead of the quantity", async () => {
  await openEditor({ width: 320, height: 568, fontScale: 1 });
  await tap("Save");
  expect(screen.getByText("Width is missing.")).toBeOnTheScreen();
  expect(screen.queryByText("– m²")).toBeNull();
});
