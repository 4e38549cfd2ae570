import { TZDate } from "@date-fns/tz";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { formatISO } from "date-fns/formatISO";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import type { PERIOD_NAMES } from "../schemas/leaderboard.schema";

interface Period {
  /** Such as "week:2027-01-04". */
  key: string;
  endsAt: Date | null;
}

export function getCalendarDate(instant: Date, timeZone: string): string {
  return formatISO(new TZDate(instant, timeZone), { representation: "date" });
}

export function getDayStart(instant: Date, timeZone: string): Date {
  return new Date(startOfDay(new TZDate(instant, timeZone)));
}

/** The leaderboard period that contains `instant`. Weeks start on Monday. */
export function getPeriod(
  name: (typeof PERIOD_NAMES)[number],
  instant: Date,
  timeZone: string,
): Period {
  if (name === "all") return { key: name, endsAt: null };
  const localTime = new TZDate(instant, timeZone);
  const start = name === "week" ? startOfISOWeek(localTime) : startOfMonth(localTime);
  const end = name === "week" ? addWeeks(start, 1) : addMonths(start, 1);
  return { key: `${name}:${getCalendarDate(start, timeZone)}`, endsAt: new Date(end) };
}
