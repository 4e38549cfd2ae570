import { normalizeName, tokenizeName } from "../../catalog/normalize-name";
import { isSameStoreName } from "../../catalog/store-names";
import { createWordSet } from "../../catalog/vocabulary";
import type { StoreFields } from "./store-record";

const SAME_POINT_RADIUS_METERS = 25;
const SAME_SITE_RADIUS_METERS = 150;
/** How far a geocoded address may be from the store. */
export const SAME_ADDRESS_RADIUS_METERS = 5000;

const STREET_AFFIXES = createWordSet(`
  n s e w ne nw se sw north south east west northeast northwest southeast southwest
  st street ave avenue rd road dr drive blvd boulevard hwy highway ln lane nd th
`);

export function getHouseNumber(addressLine: string): string | undefined {
  return /^\d+(?:-\d+)?(?=[a-z]?\s)/i.exec(addressLine)?.[0].replace("-", "");
}

function getStreetWords(addressLine: string): string[] {
  const words = tokenizeName(addressLine.replace(/^\S+|,.*$/g, ""));
  const nameWords = words.filter((word) => !STREET_AFFIXES.has(word));
  return nameWords.length > 0 ? nameWords : words;
}

/** "same" for "5801 W 16Th St" and "5801 West 16th Street". */
function compareAddresses(first: string, second: string): "same" | "different" | "unknown" {
  if (!getHouseNumber(first) || !getHouseNumber(second)) return "unknown";
  if (getHouseNumber(first) !== getHouseNumber(second)) return "different";
  const secondWords = getStreetWords(second);
  return getStreetWords(first).some((word) => secondWords.includes(word)) ? "same" : "unknown";
}

export function hasEqualName(first: StoreFields, second: StoreFields): boolean {
  return normalizeName(first.name) === normalizeName(second.name);
}

/** For two rows of one file, which spells a store's name and address one way. */
export function isRepeatedStore(
  first: StoreFields,
  second: StoreFields,
  distanceMeters: number,
): boolean {
  if (distanceMeters > SAME_SITE_RADIUS_METERS || !hasEqualName(first, second)) return false;
  return compareAddresses(first.addressLine, second.addressLine) !== "different";
}

/** For stores from different sources. Neighbors in a mall share an address, so names count too. */
export function isSameStore(
  first: StoreFields,
  second: StoreFields,
  distanceMeters: number,
): boolean {
  const addresses = compareAddresses(first.addressLine, second.addressLine);
  const isSameSite = distanceMeters <= SAME_SITE_RADIUS_METERS;
  if (first.hasBranchName !== second.hasBranchName) {
    if (addresses === "unknown") return distanceMeters <= SAME_POINT_RADIUS_METERS;
    return addresses === "same" && isSameSite;
  }
  return (isSameSite || addresses === "same") && isSameStoreName(first.name, second.name);
}
