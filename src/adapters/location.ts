import type { Coordinates } from "@/lib/coordinates";

import type { PermissionAdapter, PermissionStatus } from "./permission";

/** `granted` means precise location; `approximate` is accurate to a few kilometers. */
export type LocationPermissionStatus = PermissionStatus | "approximate";

export interface Position extends Coordinates {
  accuracyMeters: number | null;
}

export interface LocationAdapter extends PermissionAdapter<LocationPermissionStatus> {
  /** Never rejects. Resolves to null without the permission, location services or a recent fix. */
  getPosition: () => Promise<Position | null>;
}
