import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";

/** The current time, updated every `intervalMs` so that ages advance on an open screen. */
export function useNow(intervalMs = millisecondsInMinute): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return now;
}
