import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { minutesInDay, minutesInHour } from "date-fns/constants";
import type { Units } from "./api/generated";

export const CENTS_PER_DOLLAR = 100;
export const METERS_PER_MILE = 1609.344;
const METERS_PER_KILOMETER = 1000;
const METERS_PER_FOOT = 0.3048;
const MAX_RELATIVE_DAY_COUNT = 30;

const DISTANCE_SCALES = {
  mi: {
    meters: METERS_PER_MILE,
    nearUnit: "ft",
    nearUnitMeters: METERS_PER_FOOT,
    nearLimitMeters: 160,
  },
  km: { meters: METERS_PER_KILOMETER, nearUnit: "m", nearUnitMeters: 1, nearLimitMeters: 950 },
} as const;

const priceFormat = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });
const integerFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });
const shortDateFormat = new Intl.DateTimeFormat("en-US", { month: "short", day: "numeric" });

/** 1022 -> "1,022" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** 4500 -> "$45.00" */
export function formatPrice(priceCents: number): string {
  return priceFormat.format(priceCents / CENTS_PER_DOLLAR);
}

/** 4499 -> "$45" */
export function formatRoundedPrice(priceCents: number): string {
  return `$${formatInteger(Math.round(priceCents / CENTS_PER_DOLLAR))}`;
}

/** 4500 -> "$45", 4499 -> "$44.99" */
export function formatShortPrice(priceCents: number): string {
  return priceCents % CENTS_PER_DOLLAR === 0
    ? formatRoundedPrice(priceCents)
    : formatPrice(priceCents);
}

/** "60 ft", "1.2 mi", "14 mi". Near distances are in steps of 10, as GPS is no more precise. */
export function formatDistance(distanceMeters: number, units: Units): string {
  const scale = DISTANCE_SCALES[units];
  if (distanceMeters < scale.nearLimitMeters) {
    const stepCount = Math.max(1, Math.round(distanceMeters / scale.nearUnitMeters / 10));
    return `${stepCount * 10} ${scale.nearUnit}`;
  }
  const distance = Math.round((distanceMeters / scale.meters) * 10) / 10;
  return `${distance < 10 ? distance.toFixed(1) : formatInteger(distance)} ${units}`;
}

/** 10 -> "10 mi" or "16 km" */
export function formatRadius(radiusMi: number, units: Units): string {
  return `${Math.round((radiusMi * METERS_PER_MILE) / DISTANCE_SCALES[units].meters)} ${units}`;
}

/** "Dec 28" */
export function formatShortDate(time: string | number): string {
  return shortDateFormat.format(new Date(time));
}

/** "just now", "25 min ago", "3 h ago", "2 days ago", then the date. */
export function formatRelativeTime(time: string | number, now: Date | number): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < 1) return "just now";
  if (minuteCount < minutesInHour) return `${minuteCount} min ago`;
  if (minuteCount < minutesInDay) return `${Math.floor(minuteCount / minutesInHour)} h ago`;
  const dayCount = Math.floor(minuteCount / minutesInDay);
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `${formatCount(dayCount, "day")} ago`
    : formatShortDate(time);
}

/** "1 bottle", "4 bottles" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Joins the parts that are present: "Oak Street Spirits · 1.2 mi". */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
