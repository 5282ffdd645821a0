import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { testOnAndroid } from "../services/platformTests";
import { createTestApp } from "../support/createTestApp";
import { openDraft } from "../support/quoteEditor";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { chooseMenuItem, fillIn, tap, waitUntilIdle } from "../support/user";

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await waitUntilIdle();
}

testOnAndroid("the back button leaves a screen", async () => {
  await openDraft();
  await pressBackButton();
  expect(getCurrentRoute().name).toBe("Home");
});

testOnAndroid("the back button closes a sheet and stays on its screen", async () => {
  await openDraft();
  await tap("More actions");
  await pressBackButton();
  expect([screen.queryByText("Delete draft"), getCurrentRoute().name]).toEqual([null, "QuoteEditor"]);
});

testOnAndroid("the back button closes only the topmost modal", async () => {
  await openDraft();
  await chooseMenuItem("Add a section");
  await fillIn("Section name", "Kitchen");
  await tap("Close");
  await pressBackButton();
  expect(screen.getByDisplayValue("Kitchen")).toBeOnTheScreen();
});

testOnAndroid("the back button asks before it discards a form's changes", async () => {
  await renderApp();
  await openRoute("CustomerEditor", {});
  await fillIn("Name", "Hill School");
  await pressBackButton();
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

testOnAndroid("the back button does not leave a task whose progress dialog has not appeared yet", async () => {
  const { services } = await openDraft();
  jest.spyOn(services.printing, "createPdf").mockReturnValue(new Promise(() => {}));
  // Unlike tap, this lets no time pass.
  await act(async () => {
    fireEvent.press(screen.getByRole("button", { name: "Send" }));
  });
  await pressBackButton();
  expect(getCurrentRoute().name).toBe("QuoteEditor");
});

test("a searched list ends with room for the open keyboard", async () => {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true, height: 300 }));
  await renderApp();
  await openRoute("Customers");
  expect(screen.getByTestId("keyboardSpacer")).toHaveStyle({ height: 300 });
});

test("the button above a number pad is in the app's language", async () => {
  await renderApp(await createTestApp({ settings: { language: "tr" } }));
  await openRoute("CustomerEditor", {});
  expect(screen.getByLabelText("Telefon")).toHaveProp("inputAccessoryViewButtonLabel", "Sonraki");
});
