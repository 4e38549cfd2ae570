import type { Store, Units } from "./api/generated";
import { formatDistance, joinDetails } from "./format";
import { NO_BREAK_SPACE } from "./line-breaks";

/** "410 Oak St · 1.2 mi" */
export function formatStoreFacts(store: Store, units: Units): string {
  return joinDetails([
    store.addressLine,
    store.isAddedByHunter && "Added by a hunter",
    store.distanceMeters !== null &&
      formatDistance(store.distanceMeters, units).replace(" ", NO_BREAK_SPACE),
  ]);
}
