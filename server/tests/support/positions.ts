import { METERS_PER_MILE } from "../../src/database/geography";

const METERS_PER_DEGREE_OF_LATITUDE = (6371008.8 * Math.PI) / 180;

/** Where test stores and homes are, unless a test moves them. */
export const CENTER = { lat: 38.25, lng: -85.75 };

/** The position at a distance north of CENTER. */
export function getPositionAt({ meters = 0, miles = 0 }) {
  const latDelta = (meters + miles * METERS_PER_MILE) / METERS_PER_DEGREE_OF_LATITUDE;
  return { lat: CENTER.lat + latDelta, lng: CENTER.lng };
}
