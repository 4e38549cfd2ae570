import type { Coordinates } from "@/lib/coordinates";

const METERS_PER_DEGREE_LATITUDE = 111_195;

/** A grid over the United States west of the demo city, with cells over 70 miles apart. */
const GRID = { minLat: 31, maxLng: -89, rowCount: 9, columnCount: 17, cellDegrees: 2 };
/** Separates the stores of repeated runs against one server. */
const MAX_JITTER_DEGREES = 0.3;

export function getGridPosition(cellIndex: number): Coordinates {
  const row = cellIndex % GRID.rowCount;
  const column = Math.floor(cellIndex / GRID.rowCount) % GRID.columnCount;
  return {
    lat: GRID.minLat + row * GRID.cellDegrees + Math.random() * MAX_JITTER_DEGREES,
    lng: GRID.maxLng - column * GRID.cellDegrees + Math.random() * MAX_JITTER_DEGREES,
  };
}

export function moveNorth({ lat, lng }: Coordinates, distanceMeters: number): Coordinates {
  return { lat: lat + distanceMeters / METERS_PER_DEGREE_LATITUDE, lng };
}
