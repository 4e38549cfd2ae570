import type { Coordinates } from "@/lib/coordinates";

import { getNextIndex } from "./counters";

const METERS_PER_DEGREE_LATITUDE = 111_195;

/** A grid over the United States west of the demo city, with cells over 68 miles apart. */
const GRID = { minLat: 33, maxLng: -88, rowCount: 15, columnCount: 20, columnDegrees: 1.5 };

/** A grid cell that no other test of this run has. */
export function createUniqueOrigin(): Coordinates {
  const cellIndex = getNextIndex("origins");
  const column = Math.floor(cellIndex / GRID.rowCount);
  if (column >= GRID.columnCount) throw new Error(`cellIndex ${cellIndex} is outside GRID`);
  return {
    lat: GRID.minLat + (cellIndex % GRID.rowCount),
    lng: GRID.maxLng - column * GRID.columnDegrees,
  };
}

export function moveNorth({ lat, lng }: Coordinates, distanceMeters: number): Coordinates {
  return { lat: lat + distanceMeters / METERS_PER_DEGREE_LATITUDE, lng };
}
