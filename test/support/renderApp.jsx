import { act, render } from "@testing-library/react-native";
import { App } from "../../App";
import { navigationRef } from "../../src/navigation/navigationRef";
import { createTestApp } from "./createTestApp";
import { waitUntilIdle } from "./user";

/** Opens a screen directly, for a test that is not about the way there. */
export async function openRoute(name, params) {
  await act(async () => navigationRef.navigate(name, params));
  await waitUntilIdle();
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/**
 * Starts the whole app on the storage of `app`, a result of createTestApp, and waits for its first screen.
 * `app.db` stays usable for arranging data beforehand and for assertions; the screens have their own connection,
 * which is returned as `appDriver` for `fillStorage`. `renderOptions` go to Testing Library's `render`.
 */
export async function renderApp(app, renderOptions) {
  const testApp = app ?? (await createTestApp());
  const { sqlite } = testApp.services;
  const appDriver = {};
  const services = {
    ...testApp.services,
    sqlite: {
      ...sqlite,
      async openDatabase(path) {
        const driver = await sqlite.openDatabase(path);
        if (path.endsWith("data/tapeline.db")) {
          Object.assign(appDriver, { exec: (sql) => driver.exec(sql), getAll: (sql) => driver.getAll(sql, []) });
        }
        return driver;
      },
    },
  };
  // Toasts, progress dialogs and the double tap guard then behave the same on a busy machine as on an idle one.
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"] });
  render(<App services={services} />, renderOptions);
  await waitUntilIdle();
  return { ...testApp, appDriver };
}
