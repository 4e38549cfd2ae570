import { sql, type RawBuilder } from "kysely";

export interface Position {
  lat: number;
  lng: number;
}

export const METERS_PER_MILE = 1609.344;
/** Slightly under the true length, so that a bounding box always contains its circle. */
const METERS_PER_DEGREE = 111_000;

export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

export function getBoundingBox({ lat, lng }: Position, radiusMeters: number): BoundingBox {
  const latDelta = radiusMeters / METERS_PER_DEGREE;
  const lngDelta = Math.min(180, latDelta / Math.cos((lat * Math.PI) / 180));
  return {
    south: lat - latDelta,
    north: lat + latDelta,
    west: lng - lngDelta,
    east: lng + lngDelta,
  };
}

// `columnPrefix` names a pair of columns: "stores." is stores.lat and stores.lng.

export function computeDistance(columnPrefix: string, origin: Position): RawBuilder<number>;
export function computeDistance(
  columnPrefix: string,
  origin: Position | null,
): RawBuilder<number | null>;
export function computeDistance(
  columnPrefix: string,
  origin: Position | null,
): RawBuilder<unknown> {
  return sql`distance_meters(
    ${origin?.lat ?? null}, ${origin?.lng ?? null},
    ${sql.ref(`${columnPrefix}lat`)}, ${sql.ref(`${columnPrefix}lng`)}
  )`;
}

export function isInBoundingBox(columnPrefix: string, box: BoundingBox): RawBuilder<boolean> {
  return sql`(
    ${sql.ref(`${columnPrefix}lat`)} between ${box.south} and ${box.north}
    and ${sql.ref(`${columnPrefix}lng`)} between ${box.west} and ${box.east}
  )`;
}

/** The bounding box lets an index discard most rows before their distance is computed. */
export function isWithinRadius(
  columnPrefix: string,
  origin: Position,
  radiusMeters: number,
): RawBuilder<boolean> {
  return sql`(
    ${isInBoundingBox(columnPrefix, getBoundingBox(origin, radiusMeters))}
    and ${computeDistance(columnPrefix, origin)} <= ${radiusMeters}
  )`;
}
