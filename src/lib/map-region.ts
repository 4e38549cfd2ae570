import type { Coordinates } from "./coordinates";

export interface MapRegion extends Coordinates {
  latSpanDegrees: number;
  lngSpanDegrees: number;
}

const MIN_SPAN_DEGREES = 0.02;
/** Leaves room for the labels of the outermost pins. */
const PADDING_FACTOR = 1.6;

/** Returns the region that shows all of `points`, or null if there are none. */
export function getMapRegion(points: Coordinates[]): MapRegion | null {
  if (points.length === 0) return null;

  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latSpanDegrees: Math.max((north - south) * PADDING_FACTOR, MIN_SPAN_DEGREES),
    lngSpanDegrees: Math.max((east - west) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}
