import { createStore } from "zustand";
import { openDatabase } from "../db/openDatabase";
import { createSettingsStore } from "./settingsStore";

const OPENING_STATE = { status: "opening", db: null, settingsStore: null, error: null };

/** Returns the store of the database's `status` ("opening", "open" or "failed"), and the functions that change it. */
export function createSession(services) {
  const store = createStore(() => OPENING_STATE);

  async function open() {
    let db = null;
    try {
      db = await openDatabase(services);
      store.setState({ status: "open", db, settingsStore: await createSettingsStore(db) });
    } catch (error) {
      // `db` is kept, so that a restart closes it.
      store.setState({ status: "failed", db, error });
    }
  }

  /** Unmounts every screen, closes the database, awaits `work` and opens the database again, even if `work` fails. */
  async function restart(work) {
    const { db } = store.getState();
    store.setState(OPENING_STATE);
    try {
      await db?.close();
      return await work?.();
    } finally {
      await open();
    }
  }

  return { store, open, restart };
}
