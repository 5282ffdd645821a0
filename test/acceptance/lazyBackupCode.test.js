import { screen } from "@testing-library/react-native";
import { createTestApp } from "../support/createTestApp";
import { renderApp } from "../support/renderApp";

jest.mock("fflate", () => {
  throw new Error("fflate was evaluated");
});

test("Home opens without evaluating the ZIP code", async () => {
  await renderApp();
  expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
});

test("Setup offers a restore without evaluating the ZIP code", async () => {
  await renderApp(await createTestApp({ settings: null }));
  expect(screen.getByRole("button", { name: "Restore a backup" })).toBeOnTheScreen();
});
