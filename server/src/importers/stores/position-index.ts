import { range } from "d3-array";
import { getBoundingBox, type Position } from "../../database/geography";

const BAND_HEIGHT_DEGREES = 0.02;
const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

interface Neighbor<Item> {
  item: Item;
  distanceMeters: number;
}

interface PositionIndex<Item> {
  add(item: Item): void;
  listWithin(center: Position, radiusMeters: number): Neighbor<Item>[];
}

function getBand(lat: number): number {
  return Math.floor(lat / BAND_HEIGHT_DEGREES);
}

/** Treats the Earth as flat, which is exact enough over a few kilometers. */
function computeDistanceMeters(first: Position, second: Position): number {
  const lngDelta = (first.lng - second.lng) * Math.cos((first.lat * Math.PI) / 180);
  return Math.hypot(first.lat - second.lat, lngDelta) * METERS_PER_DEGREE_OF_LATITUDE;
}

/** Groups items into bands of latitude, so that a national file needs no query per row. */
export function createPositionIndex<Item extends Position>(
  items: Item[] = [],
): PositionIndex<Item> {
  const itemsByBand = new Map<number, Item[]>();
  const index: PositionIndex<Item> = {
    add(item) {
      const bandItems = itemsByBand.get(getBand(item.lat)) ?? [];
      bandItems.push(item);
      itemsByBand.set(getBand(item.lat), bandItems);
    },
    listWithin(center, radiusMeters) {
      const { south, north, west, east } = getBoundingBox(center, radiusMeters);
      return range(getBand(south), getBand(north) + 1)
        .flatMap(
          (band) => itemsByBand.get(band)?.filter(({ lng }) => lng >= west && lng <= east) ?? [],
        )
        .map((item) => ({ item, distanceMeters: computeDistanceMeters(center, item) }))
        .filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
    },
  };
  items.forEach(index.add);
  return index;
}
