import { millisecondsInSecond } from "date-fns/constants";
import { useEffect, useState } from "react";

/** Whole seconds until `endTimeMs`. Reads the clock, as timers stop while the app is in the background. */
export function useCountdown(endTimeMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), millisecondsInSecond);
    return () => clearInterval(interval);
  }, []);

  return Math.max(0, Math.round((endTimeMs - nowMs) / millisecondsInSecond));
}
