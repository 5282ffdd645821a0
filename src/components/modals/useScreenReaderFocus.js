import { useEffect, useRef } from "react";
import { useServices } from "../../state/appContext";

// A screen reader ignores a view that is not mounted natively yet, or that is still transparent while it fades in.
const FOCUS_DELAY_MS = 300;

/** Returns the ref for a modal's title. Only a native modal would move the screen reader's focus by itself. */
export function useScreenReaderFocus() {
  const { device } = useServices();
  const titleRef = useRef(null);

  useEffect(() => {
    const timer = setTimeout(() => device.focusScreenReader(titleRef.current), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device]);

  return titleRef;
}
