import { daysInWeek } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";
import type { Alert, AlertPage } from "./api/generated";
import { formatShortDate } from "./format";

export type AlertListRow = Alert | { id: string; dayLabel: string };

const weekdayFormat = new Intl.DateTimeFormat("en-US", { weekday: "long" });

/** "Today", "Yesterday", the weekday for the rest of the past week, then the date. */
function formatDayLabel(time: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return dayCount < daysInWeek ? weekdayFormat.format(new Date(time)) : formatShortDate(time);
}

/** Marks the alert for `sightingId` read in the cached pages, or all alerts without it. */
export function markPagesRead(pages: AlertPage[], now: Date, sightingId?: string): AlertPage[] {
  const readAt = now.toISOString();
  const isAffected = (alert: Alert): boolean =>
    alert.readAt === null && (sightingId === undefined || alert.sightingId === sightingId);
  const affectedCount = pages.flatMap((page) => page.items).filter(isAffected).length;

  return pages.map((page) => ({
    ...page,
    items: page.items.map((alert) => (isAffected(alert) ? { ...alert, readAt } : alert)),
    unreadCount: sightingId === undefined ? 0 : page.unreadCount - affectedCount,
  }));
}

/** Inserts a label before each day's first alert. `alerts` must be sorted by `sentAt`. */
export function insertDayLabels(alerts: Alert[], now: Date): AlertListRow[] {
  return alerts.flatMap((alert, index) => {
    const previousAlert = alerts[index - 1];
    if (previousAlert && isSameDay(previousAlert.sentAt, alert.sentAt)) return alert;
    return [{ id: `day:${alert.id}`, dayLabel: formatDayLabel(alert.sentAt, now) }, alert];
  });
}
