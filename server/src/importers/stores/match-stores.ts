import { createHash } from "node:crypto";
import { sort } from "d3-array";
import type { Omission } from "../import-report";
import { createPositionIndex } from "./position-index";
import {
  getHouseNumber,
  hasEqualName,
  isRepeatedStore,
  isSameStore,
  SAME_ADDRESS_RADIUS_METERS,
} from "./same-store";
import type { StoreFields, StoreRecord } from "./store-record";

const PLACE_ID_DECIMAL_COUNT = 4;
const PLACE_ID_HASH_LENGTH = 16;

export interface StoredStore extends StoreFields {
  placeId: string;
  isUserCreated: boolean;
  isVerified: boolean;
}

/** Leaves the name out, since files disagree on it more than on the position. */
function computePlaceId({ osmId, lat, lng, addressLine }: StoreRecord): string {
  if (osmId) return `osm:${osmId}`;
  const coordinates = [lat, lng].map((degrees) => degrees.toFixed(PLACE_ID_DECIMAL_COUNT));
  const hash = createHash("sha256").update([...coordinates, getHouseNumber(addressLine)].join());
  return `place:${hash.digest("hex").slice(0, PLACE_ID_HASH_LENGTH)}`;
}

/** Numbers the second and later stores at one address. Adds the result to `usedPlaceIds`. */
export function reservePlaceId(record: StoreRecord, usedPlaceIds: Set<string>): string {
  const basePlaceId = computePlaceId(record);
  let placeId = basePlaceId;
  for (let suffix = 2; usedPlaceIds.has(placeId); suffix++) placeId = `${basePlaceId}-${suffix}`;
  usedPlaceIds.add(placeId);
  return placeId;
}

export function omitRepeatedStores(records: StoreRecord[]): (StoreRecord | Omission)[] {
  const earlierRecords = createPositionIndex<StoreRecord>();
  return records.map((record) => {
    const isRepeated = earlierRecords
      .listWithin(record, SAME_ADDRESS_RADIUS_METERS)
      .some(({ item, distanceMeters }) => isRepeatedStore(record, item, distanceMeters));
    if (isRepeated) return { location: record.location, reason: "repeating an earlier row" };
    earlierRecords.add(record);
    return record;
  });
}

/** Pairs records with stored stores one to one: by OpenStreetMap id, then equal name, then distance. */
export function matchStores(
  records: StoreRecord[],
  stores: StoredStore[],
): Map<StoreRecord, StoredStore> {
  const storesByPlaceId = new Map(stores.map((store) => [store.placeId, store]));
  const idPairs = records.flatMap((record) => {
    const store = record.osmId && storesByPlaceId.get(computePlaceId(record));
    return store ? [{ record, store }] : [];
  });
  const storeIndex = createPositionIndex(stores);
  const similarPairs = records.flatMap((record) =>
    storeIndex
      .listWithin(record, SAME_ADDRESS_RADIUS_METERS)
      .filter(({ item, distanceMeters }) => isSameStore(record, item, distanceMeters))
      .map(({ item: store, distanceMeters }) => ({ record, store, distanceMeters })),
  );
  const rankedPairs = sort(
    similarPairs,
    ({ record, store }) => !hasEqualName(record, store),
    ({ distanceMeters }) => distanceMeters,
  );

  const matches = new Map<StoreRecord, StoredStore>();
  const matchedStores = new Set<StoredStore>();
  for (const { record, store } of [...idPairs, ...rankedPairs]) {
    if (matches.has(record) || matchedStores.has(store)) continue;
    matches.set(record, store);
    matchedStores.add(store);
  }
  return matches;
}

/** The store with what the record knows better. Its `placeId` never changes. */
export function mergeStore(store: StoredStore, record: StoreRecord): StoredStore {
  const isSameOsmObject = record.osmId !== undefined && computePlaceId(record) === store.placeId;
  const hasBetterName = (store.hasBranchName || store.isUserCreated) && !record.hasBranchName;
  const [preferred, other] = isSameOsmObject || hasBetterName ? [record, store] : [store, record];
  const hasBetterPosition = record.hasExactPosition && !store.hasExactPosition;
  const { lat, lng, hasExactPosition } = hasBetterPosition ? record : preferred;
  const addressLines = [preferred.addressLine, other.addressLine];
  return {
    placeId: store.placeId,
    name: preferred.name,
    hasBranchName: preferred.hasBranchName,
    lat,
    lng,
    hasExactPosition,
    addressLine: addressLines.find(getHouseNumber) ?? addressLines.find(Boolean) ?? "",
    isUserCreated: false,
    isVerified: true,
  };
}
