import { useEffect } from "react";
import { cleanUpStorage } from "../actions/cleanUpStorage";
import { useApp } from "./appContext";

// Long enough for Home to have loaded and for the user's first taps to have been handled.
const CLEANUP_DELAY_MS = 15_000;

/** Deletes stale temporary files and orphan media once per start. What a failed run leaves, the next one deletes. */
export function useStorageCleanup() {
  const { db, services } = useApp();

  useEffect(() => {
    const timer = setTimeout(() => {
      cleanUpStorage({ db, services }).catch((error) => console.warn("Storage cleanup failed", error));
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [db, services]);
}
