import { createContext, useContext } from "react";
import { useStore } from "zustand";

/**
 * Holds `{ db, services, format, restart, settingsStore }`.
 * `db` and `settingsStore` are null until the database opens.
 */
export const AppContext = createContext(null);

/** Returns the first argument of every action. */
export function useApp() {
  return useContext(AppContext);
}

export function useServices() {
  return useApp().services;
}

export function useFormat() {
  return useApp().format;
}

export function useSettings(selector) {
  return useStore(useApp().settingsStore, selector);
}
