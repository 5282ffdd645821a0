import { createStore } from "zustand";
import { getSettings } from "../db/settings";

/** Returns a store of the settings row, which is read again after every write to `db`. */
export async function createSettingsStore(db) {
  const settings = await getSettings(db);
  const store = createStore(() => settings);
  db.subscribe(() => {
    // A failed read keeps the previous settings. The screens' own queries report the error.
    getSettings(db).then(store.setState, () => {});
  });
  return store;
}
