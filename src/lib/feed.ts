import type { FeedType, ListSightingsData, Sighting, User } from "./api/generated";
import { CATEGORY_LABELS } from "./bottle-facts";
import { formatRadius, formatShortPrice, joinDetails } from "./format";

type FeedParameters = NonNullable<ListSightingsData["query"]>;

/** An undefined field takes the server's default: any value, the user's radius, newest first. */
export type FeedFilter = Pick<
  FeedParameters,
  "feedType" | "category" | "maxPriceCents" | "radiusMi" | "sort"
>;

export const FEED_TYPE_OPTIONS: { value: FeedType | undefined; label: string }[] = [
  { value: undefined, label: "All" },
  { value: "rare", label: "Rare" },
  { value: "good_price", label: "Good price" },
  { value: "new_arrival", label: "New" },
];

/** Leaves out `feedType`, which the screen shows as a chip. */
export function countActiveFilters({
  category,
  maxPriceCents,
  radiusMi,
  sort,
}: FeedFilter): number {
  return [category, maxPriceCents, radiusMi, sort].filter((value) => value !== undefined).length;
}

/** "Within 10 mi · Bourbon · up to $50 · newest first" */
export function describeFeedFilter(
  filter: FeedFilter,
  user: Pick<User, "radiusMi" | "units">,
): string {
  const { category, maxPriceCents, radiusMi = user.radiusMi, sort = "newest" } = filter;
  return joinDetails([
    `Within ${formatRadius(radiusMi, user.units)}`,
    category && CATEGORY_LABELS[category],
    maxPriceCents !== undefined && `up to ${formatShortPrice(maxPriceCents)}`,
    `${sort} first`,
  ]);
}

/** Keeps the first sighting of each store, since pins at one store would cover each other. */
export function getFirstSightingPerStore(sightings: Sighting[]): Sighting[] {
  return sightings.filter(
    (sighting, index) =>
      sightings.findIndex(({ storeId }) => storeId === sighting.storeId) === index,
  );
}
