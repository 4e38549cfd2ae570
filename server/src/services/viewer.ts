import { METERS_PER_MILE, type Position } from "../database/geography";
import type { OriginQuery } from "../schemas/common.schema";
import type { User } from "../schemas/user.schema";

export const LAST_LOCATION_MAX_AGE_HOURS = 7 * 24;

/** The signed-in user on whose behalf a service reads or writes. */
export interface Viewer {
  user: User;
  /** The position that distances are measured from, if any is known. */
  origin: Position | null;
  /** Set while a moderator reviews flags, which their own blocks must not conceal. */
  ignoresBlocks?: boolean;
}

export function getHome({ homeLat, homeLng }: Pick<User, "homeLat" | "homeLng">): Position | null {
  return homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };
}

/** Measures from the request's position, when it has one. */
export function applyOrigin(viewer: Viewer, { lat, lng }: OriginQuery): Viewer {
  return lat === undefined || lng === undefined ? viewer : { ...viewer, origin: { lat, lng } };
}

export function getRadiusMeters({ user }: Viewer): number {
  return user.radiusMi * METERS_PER_MILE;
}
