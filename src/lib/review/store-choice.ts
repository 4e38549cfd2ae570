import type { Position } from "@/adapters/location";
import type { Store } from "@/lib/api/generated";
import { isAtStore, isPrecisePosition } from "@/lib/store-proximity";

import type { StoreChoice } from "./draft";

const MAX_PRESELECTION_DISTANCE_METERS = 150;

/** The store that `position` is in, if any. `stores` are sorted by their distance from it. */
export function findCurrentStore([nearestStore]: Store[], position: Position): Store | null {
  if (!nearestStore || !isPrecisePosition(position)) return null;
  const distanceMeters = nearestStore.distanceMeters ?? Infinity;
  return distanceMeters <= MAX_PRESELECTION_DISTANCE_METERS ? nearestStore : null;
}

export function getStoreError(choice: StoreChoice | null): string | undefined {
  const isTooFar = choice?.kind === "listed" && !isAtStore(choice.store);
  return isTooFar ? "You need to be at the store" : undefined;
}
