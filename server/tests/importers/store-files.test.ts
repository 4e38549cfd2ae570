import { describe, expect, test } from "vitest";
import { importStoreFile, listStores, readFixture } from "./import-support";

const STORE = { name: "Peña Liquors", lat: 38.25, lng: -85.75 };
const CSV = "name,lat,lng\nPeña Liquors,38.25,-85.75\n";

describe("CSV", () => {
  test("reads a license list's trade names, addresses and WKT points", async () => {
    await importStoreFile(await readFixture("license-list.csv"));

    expect(await listStores()).toMatchObject([
      {
        name: "Oak Street Spirits",
        addressLine: "12 Oak St, Exampleton, KY",
        lat: 38.25,
        lng: -85.75,
      },
      { name: "O'Hara's Wine & Liquor" },
      { name: "Peña Market #2", addressLine: "300 NW 5th Ave, Sampleville, KY" },
    ]);
  });

  test("reports each skipped row with its reason", async () => {
    const report = await importStoreFile(await readFixture("license-list.csv"));

    expect(report.skippedRows).toEqual([
      { location: "line 4", reason: "inactive" },
      { location: "line 5", reason: "without coordinates" },
    ]);
  });

  test.each([
    ["Elm,0,0", "without coordinates"],
    ["Elm,138.2,-85.7", "with coordinates that are not decimal degrees"],
    ["Elm,north,-85.7", "with coordinates that are not decimal degrees"],
    ["Elm,-85.7,38.2", "with latitude and longitude swapped"],
    ["PEÑA LIQUORS,38.25,-85.75", "repeating an earlier row"],
  ])("skips the row %s", async (row, reason) => {
    const report = await importStoreFile(CSV + row);

    expect(report.skippedRows).toEqual([{ location: "line 3", reason }]);
  });

  test.each([
    ["semicolons and decimal commas", "name;lat;lng\nPeña Liquors;38,25;-85,75"],
    ["tabs", CSV.replaceAll(",", "\t")],
    ["a byte order mark", `\uFEFF${CSV}`],
    ["empty rows", CSV.replaceAll("\n", "\r\n\r\n,,\r\n")],
    ["a title row", `Licensed stores, by name\n\n${CSV}`],
    ["other column names", CSV.replace("name,lat,lng", "STORE_NAME, Latitude ,LONGITUDE")],
  ])("reads a file with %s", async (_variant, content) => {
    await importStoreFile(content);

    expect(await listStores()).toMatchObject([STORE]);
  });

  test("uses an explicit column mapping", async () => {
    await importStoreFile(CSV.replace("name", "Sign Text"), {
      columnMapping: { name: "sign text" },
    });

    expect(await listStores()).toMatchObject([STORE]);
  });
});

describe("map features", () => {
  test("reads Overpass nodes and way centers", async () => {
    await importStoreFile(await readFixture("overpass.json"));

    expect(await listStores()).toMatchObject([
      { placeId: "osm:node/1", name: "Oak St. Spirits" },
      { placeId: "osm:way/2", name: "Maple Liquors", lat: 38.35, lng: -85.65 },
    ]);
  });

  test("skips other businesses and unnamed stores", async () => {
    const report = await importStoreFile(await readFixture("overpass.json"));

    expect(report.skippedRows).toEqual([
      { location: "feature 3", reason: "not a liquor store" },
      { location: "feature 4", reason: "without a name" },
    ]);
  });

  test("uses the center of a GeoJSON polygon", async () => {
    const geometry = {
      type: "Polygon",
      coordinates: JSON.parse("[[[-86,38],[-85.5,38],[-85.5,38.5],[-86,38]]]"),
    };

    await importStoreFile(
      JSON.stringify({ features: [{ properties: { NAME: STORE.name }, geometry }] }),
    );

    expect(await listStores()).toMatchObject([STORE]);
  });
});

describe("an unreadable file", () => {
  test.each([
    ["the file is empty", ""],
    ["the file has no usable row", "name,lat,lng\n"],
    ["not UTF-8", Buffer.from(CSV, "latin1")],
    ["name + lat + lng or name + point (found: name, street)", "name,street\nElm,1 Elm St"],
    ["Quote Not Closed", `${CSV}"Elm,38.3,-85.7`],
    ["line 3 has 4 values, but the header has 3", `${CSV}Elm, Inc,38.3,-85.7`],
    ["invalid JSON", '{"features": ['],
    ['neither "features" (GeoJSON) nor "elements"', "[]"],
    ["features[0].geometry.coordinates", '{"features": [{"geometry": {"coordinates": "x"}}]}'],
    ["the Overpass result is incomplete", '{"elements": [], "remark": "runtime error: timeout"}'],
  ])("is rejected with: %s", async (expectedMessage, content) => {
    await expect(importStoreFile(content)).rejects.toThrow(expectedMessage);
  });

  test("adds none of the rows before the invalid one", async () => {
    await Promise.allSettled([importStoreFile(`${CSV}Elm, Inc,38.3,-85.7`)]);

    expect(await listStores()).toEqual([]);
  });

  test.each([
    ["city", "--column city=Town is not one of: name, lat, lng"],
    ["village", '--column field "village" is not one of: name, lat'],
  ])("rejects the mapping %s=Town", async (field, expectedMessage) => {
    await expect(importStoreFile(CSV, { columnMapping: { [field]: "Town" } })).rejects.toThrow(
      expectedMessage,
    );
  });
});
