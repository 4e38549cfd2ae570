import {
  applyColumnMapping,
  assertMappedColumnsExist,
  createSourceRow,
  normalizeColumnName,
  type ColumnMapping,
  type SourceRow,
} from "../columns";
import { parseCsv } from "../parse-csv";
import { parseMapFeatures, type MapFeature } from "./parse-map-features";

const COLUMN_NAMES = {
  name: "dba dbaname doingbusinessas tradename storename name businessname premisesname brand legalname licenseename licensee".split(
    " ",
  ),
  lat: ["latitude", "lat", "y"],
  lng: ["longitude", "lng", "lon", "long", "x"],
  point:
    "georeference wkt point geometry geom thegeom geolocation storelocation location storeaddress".split(
      " ",
    ),
  houseNumber: ["addrhousenumber", "housenumber"],
  street:
    "addrstreet addrstreetaddress streetaddress street address address1 addressline addressline1 actualaddressofpremises premisesaddress storeaddress addrfull".split(
      " ",
    ),
  city: ["addrcity", "city", "town"],
  state: ["addrstate", "state", "statename"],
  status: ["storestatus", "licensestatus", "status"],
  shop: ["shop"],
  amenity: ["amenity"],
  sellsSpirits: ["drinkspirits", "drinkliquor", "alcohol"],
};

export interface StoreRow extends SourceRow<keyof typeof COLUMN_NAMES> {
  /** Absent for a row of a CSV file. */
  feature?: MapFeature;
}

function parseFeatureRows(text: string, mapping: ColumnMapping): StoreRow[] {
  const columnNames = applyColumnMapping(COLUMN_NAMES, mapping);
  const features = parseMapFeatures(text);
  const propertyNames = new Set(features.flatMap((feature) => Object.keys(feature.properties)));
  assertMappedColumnsExist(mapping, [...propertyNames]);
  return features.map((feature, index) => {
    const cells = Object.entries(feature.properties)
      .filter(([, value]) => typeof value !== "object")
      .map(([name, value]) => [normalizeColumnName(name), String(value)] as const);
    return { ...createSourceRow(`feature ${index + 1}`, new Map(cells), columnNames), feature };
  });
}

/** Reads GeoJSON, Overpass JSON or CSV, whichever `text` is. */
export function parseStoreRows(
  text: string,
  mapping: ColumnMapping,
  hasChainName: boolean,
): StoreRow[] {
  if (/^\s*[{[]/.test(text)) return parseFeatureRows(text, mapping);
  const nameFields = hasChainName ? [] : (["name"] as const);
  return parseCsv(
    text,
    {
      columnNames: COLUMN_NAMES,
      requiredFieldSets: [
        [...nameFields, "lat", "lng"],
        [...nameFields, "point"],
      ],
    },
    mapping,
  );
}
