import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import useLatestCallback from "use-latest-callback";
import { reconcileExpiryNotifications } from "../actions/expiryNotifications";
import { useApp } from "./appContext";
import { openRecord } from "./recordRoutes";
import { useForeground } from "./useForeground";

// Writes come in bursts, and a reconciliation makes several native calls.
const DEBOUNCE_MS = 300;

/**
 * Reconciles the expiry notifications at start, after writes and on return to the foreground, and opens the quote
 * of a tapped one. The navigator must be mounted by the time this hook's effects run.
 */
export function useExpiryNotifications() {
  const app = useApp();
  const navigation = useNavigation();
  const { db, services } = app;

  // A failure is not shown: Home lists expired quotes regardless, and the next reconciliation retries.
  const reconcileNotifications = useLatestCallback(() => {
    reconcileExpiryNotifications(app).catch((error) => console.warn("Expiry reconciliation failed", error));
  });

  useForeground(reconcileNotifications);

  useEffect(() => {
    let timer;
    function scheduleReconciliation() {
      clearTimeout(timer);
      timer = setTimeout(reconcileNotifications, DEBOUNCE_MS);
    }
    scheduleReconciliation();
    const unsubscribe = db.subscribe(scheduleReconciliation);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [db, reconcileNotifications]);

  useEffect(() => {
    const openQuote = (quoteId) => openRecord(navigation, "QuoteEditor", { quoteId });
    return services.notifications.subscribeToTaps(openQuote);
  }, [services, navigation]);
}
