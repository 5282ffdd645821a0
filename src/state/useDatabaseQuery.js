import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useApp } from "./appContext";
import { createQueryLoader } from "./queryLoader";
import { subscribeToWrites } from "./subscribeToWrites";

/**
 * Returns `{ data, error, isLoading, reload }` for `load(db, ...args)`, and loads again after a write or when `args`
 * change by value. The previous `data` stays until the next arrives, so `isLoading` holds only before the first.
 */
export function useDatabaseQuery(load, ...args) {
  const { db } = useApp();
  const navigation = useContext(NavigationContext);
  const [outcome, setOutcome] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);
  const argsKey = JSON.stringify(args);
  const loadData = useLatestCallback(async () => load(db, ...args));

  useEffect(() => {
    const loader = createQueryLoader(loadData, setOutcome);
    const unsubscribe = subscribeToWrites(db, navigation, loader.request);
    loader.request();
    return () => {
      loader.cancel();
      unsubscribe();
    };
  }, [db, navigation, loadData, argsKey, reloadCount]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  return { data: outcome?.data, error: outcome?.error, isLoading: outcome === null, reload };
}
