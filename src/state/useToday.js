import { useEffect, useState } from "react";
import { addCalendarDays, parseCalendarDate, toCalendarDate } from "../domain/calendarDate";
import { useServices } from "./appContext";
import { useForeground } from "./useForeground";

/** Returns the local calendar date, which changes at midnight and on return to the foreground. */
export function useToday() {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.getNow()));

  useForeground(() => setToday(toCalendarDate(clock.getNow())));

  useEffect(() => {
    let timer;
    // A timer can fire early, so each one schedules the next instead of relying on a change of `today`.
    function scheduleUpdate() {
      const now = clock.getNow();
      const midnight = parseCalendarDate(addCalendarDays(toCalendarDate(now), 1));
      timer = setTimeout(() => {
        setToday(toCalendarDate(clock.getNow()));
        scheduleUpdate();
      }, midnight - now);
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, [clock, today]);

  return today;
}
