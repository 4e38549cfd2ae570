import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";

/** The current time, updated every minute so that ages advance on an open screen. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
