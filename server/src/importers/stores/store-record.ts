import { normalizeName } from "../../catalog/normalize-name";
import { createWordSet } from "../../catalog/vocabulary";
import type { Position } from "../../database/geography";
import { positionSchema } from "../../schemas/common.schema";
import { parseDecimal } from "../columns";
import type { Omission } from "../import-report";
import { convertToTitleCase } from "../title-case";
import type { StoreRow } from "./store-rows";

/** The values of OpenStreetMap's `shop` tag whose stores commonly sell spirits. */
const SPIRITS_SHOP_TYPES = createWordSet("alcohol wine beverages supermarket wholesale");
const INACTIVE_STATUS_PATTERN = /^i$|inactive|closed|expired|cancel|revoked|surrendered/i;
const WKT_POINT_PATTERN = /POINT\s*Z?\s*\(\s*([^\s)]+)\s+([^\s)]+)/i;
const LEGAL_SUFFIX_PATTERN = /,? (inc|incorporated|llc|l\.l\.c|corp|corporation|ltd)\b\.?/gi;
/** License lists append the town: "Oak Liquors / Ames". */
const TOWN_SUFFIX_PATTERN = /( \/|\/ ).*$/;
/** The longitudes of the eastern US are valid latitudes, south of this one. */
const ANTARCTIC_LATITUDE = -60;

export interface StoreFields extends Position {
  name: string;
  addressLine: string;
  hasBranchName: boolean;
  hasExactPosition: boolean;
}

export interface StoreRecord extends StoreFields {
  location: string;
  osmId: string | undefined;
}

/** A chain's locator names each store after its town, and leaves out the chain. */
export function hasBranchNames(rows: StoreRow[]): boolean {
  const branchRows = rows.filter((row) => {
    const city = normalizeName(row.getValue("city"));
    return city !== "" && normalizeName(row.getValue("name")) === city;
  });
  return branchRows.length > rows.length / 2;
}

function sellsSpirits({ feature, getValue }: StoreRow): boolean {
  const shop = getValue("shop").toLowerCase();
  // A file without OpenStreetMap's tags is a list of the stores that the operator chose.
  if (!shop) return !feature?.osmId && !getValue("amenity");
  if (getValue("sellsSpirits")) return getValue("sellsSpirits") !== "no";
  return shop.split(";").some((type) => SPIRITS_SHOP_TYPES.has(type));
}

function getPosition({ feature, getValue }: StoreRow): Position | undefined {
  if (feature?.position) return feature.position;
  const [, pointLng, pointLat] = WKT_POINT_PATTERN.exec(getValue("point")) ?? [];
  const [lat, lng] = [getValue("lat") || pointLat, getValue("lng") || pointLng];
  return lat && lng ? { lat: parseDecimal(lat), lng: parseDecimal(lng) } : undefined;
}

function formatName(name: string): string {
  return convertToTitleCase(
    name.replace(TOWN_SUFFIX_PATTERN, "").replace(LEGAL_SUFFIX_PATTERN, "").trim(),
  );
}

function formatAddress({ getValue }: StoreRow): string {
  const street = WKT_POINT_PATTERN.test(getValue("street")) ? "" : getValue("street");
  const streetLine = street && `${getValue("houseNumber")} ${street}`.trim();
  const parts = [...[streetLine, getValue("city")].map(convertToTitleCase), getValue("state")];
  return parts.filter(Boolean).join(", ");
}

export function convertStoreRow(
  row: StoreRow,
  { chainName, hasBranchName }: { chainName: string | undefined; hasBranchName: boolean },
): StoreRecord | Omission {
  const { location } = row;
  if (!sellsSpirits(row)) return { location, reason: "not a liquor store" };
  if (INACTIVE_STATUS_PATTERN.test(row.getValue("status"))) return { location, reason: "inactive" };
  const name = chainName || formatName(row.getValue("name"));
  if (!name) return { location, reason: "without a name" };
  const position = getPosition(row);
  // Geocoders write 0, 0 for an address that they cannot find.
  if (!position || (position.lat === 0 && position.lng === 0)) {
    return { location, reason: "without coordinates" };
  }
  if (!positionSchema.safeParse(position).success) {
    return { location, reason: "with coordinates that are not decimal degrees" };
  }
  if (position.lat < ANTARCTIC_LATITUDE) {
    return { location, reason: "with latitude and longitude swapped" };
  }
  return {
    location,
    osmId: row.feature?.osmId,
    name,
    ...position,
    addressLine: formatAddress(row),
    hasBranchName,
    hasExactPosition: row.getValue("shop") !== "",
  };
}
