import { millisecondsInSecond } from "date-fns/constants";
import { useNow } from "./use-now";

/** Whole seconds until `endTimeMs`. Reads the clock, as timers stop while the app is in the background. */
export function useCountdown(endTimeMs: number): number {
  const nowMs = useNow(millisecondsInSecond).getTime();
  return Math.max(0, Math.round((endTimeMs - nowMs) / millisecondsInSecond));
}
