import { useRef, useState } from "react";
import { useFormat } from "./appContext";
import { showErrorToast } from "./toasts";

// A local write can finish between the two taps of a double tap, so being idle is not enough.
export const DOUBLE_TAP_MS = 300;

/**
 * Returns `[runAction, isRunning]` for the async `action`. `runAction` ignores a double tap, shows a thrown error
 * to the user, and resolves to the action's result, or to undefined if it was ignored or failed.
 */
export function useAction(action) {
  const { t } = useFormat();
  const [isRunning, setIsRunning] = useState(false);
  const nextRunTime = useRef(0);

  async function runAction(...args) {
    const startTime = performance.now();
    if (startTime < nextRunTime.current) return undefined;
    nextRunTime.current = Infinity;
    setIsRunning(true);
    try {
      return await action(...args);
    } catch (error) {
      showErrorToast(error, t);
      return undefined;
    } finally {
      nextRunTime.current = startTime + DOUBLE_TAP_MS;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
