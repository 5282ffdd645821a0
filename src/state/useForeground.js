import { useEffect } from "react";
import { AppState } from "react-native";
import useLatestCallback from "use-latest-callback";

/** Calls `onForeground` each time the app returns from the background. */
export function useForeground(onForeground) {
  const handleStateChange = useLatestCallback((state) => {
    if (state === "active") onForeground();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", handleStateChange);
    return () => subscription.remove();
  }, [handleStateChange]);
}
