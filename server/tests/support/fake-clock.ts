import type { Duration } from "date-fns";
import { milliseconds } from "date-fns/milliseconds";

/** A Wednesday, at noon in New York. */
export const START_TIME = "2027-01-13T17:00:00.000Z";

export class FakeClock {
  private timeMs = Date.parse(START_TIME);

  now() {
    return new Date(this.timeMs);
  }

  setTime(isoTime: string) {
    this.timeMs = Date.parse(isoTime);
  }

  advanceTime(duration: Duration) {
    this.timeMs += milliseconds(duration);
  }

  getTimeAgo(duration: Duration) {
    return new Date(this.timeMs - milliseconds(duration)).toISOString();
  }
}
