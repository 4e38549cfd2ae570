import type { Position } from "@/adapters/location";
import type { Store } from "./api/generated";

/** Mirrors the server's limit for reports and confirmations. */
const MAX_STORE_DISTANCE_METERS = 300;

/** False if the fix is too rough to tell whether the user is at a store. */
export function isPrecisePosition({ accuracyMeters }: Position): boolean {
  return accuracyMeters === null || accuracyMeters <= MAX_STORE_DISTANCE_METERS;
}

/** Whether the position that `distanceMeters` was measured from counts as being at the store. */
export function isAtStore({ distanceMeters }: Pick<Store, "distanceMeters">): boolean {
  return distanceMeters !== null && Math.round(distanceMeters) <= MAX_STORE_DISTANCE_METERS;
}
