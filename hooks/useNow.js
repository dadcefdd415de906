import { useEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { getCalendarDate } from "../utils/format";

/** Returns the time in epoch milliseconds and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs = 60_000) {
  const { getTime } = useServices();
  const [now, setNow] = useState(getTime);

  useEffect(() => {
    const timer = setInterval(() => setNow(getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getTime, intervalMs]);

  return now;
}

/** Returns the local calendar date as YYYY-MM-DD. */
export function useToday() {
  return getCalendarDate(useNow());
}
