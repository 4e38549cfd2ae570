import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";

export function getFreshness(
  lastConfirmedAt: string,
  now: Date | number,
): "fresh" | "aging" | "stale" {
  const ageMs = differenceInMilliseconds(now, lastConfirmedAt);
  if (ageMs < millisecondsInDay) return "fresh";
  return ageMs <= millisecondsInWeek ? "aging" : "stale";
}
