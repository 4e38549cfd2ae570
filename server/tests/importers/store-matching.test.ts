import { describe, expect, test } from "vitest";
import { seedStores } from "../../src/seeds/seed-stores";
import { createUserStore } from "../../src/services/store.service";
import { createTestSighting, createTestStore, createTestUser } from "../support/factories";
import { CENTER } from "../support/positions";
import { server } from "../support/test-server";
import { importStoreFile, listStores, readFixture, writeTestFiles } from "./import-support";

function importRows(...rows: string[]) {
  return importStoreFile(["name,street,lat,lng,shop", ...rows].join("\n"));
}

async function importFixtures(...fileNames: string[]) {
  for (const fileName of fileNames) await importStoreFile(await readFixture(fileName));
  return listStores();
}

test.each(["license-list.csv", "overpass.json"])(
  "changes nothing on importing %s again",
  async (fileName) => {
    await importFixtures("license-list.csv", "overpass.json");

    const report = await importStoreFile(await readFixture(fileName));

    expect(report).toMatchObject({ addedCount: 0, updatedCount: 0 });
  },
);

test.each([
  ["chain-locator.csv", "chain.geojson"],
  ["chain.geojson", "chain-locator.csv"],
])("merges the stores of %s and then %s", async (firstFileName, secondFileName) => {
  expect(await importFixtures(firstFileName, secondFileName)).toMatchObject([
    { name: "Bulk Barrel", addressLine: "500 West 16th Street, Exampleton, KY" },
    { name: "Bulk Barrel", addressLine: "80 Depot Road, Sampleville, KY" },
    { name: "Bulk Barrel", addressLine: "9 Ridge Pkwy, Sampleville, KY" },
  ]);
});

test("renames a locator's stores once the chain's name is given", async () => {
  await importFixtures("chain-locator.csv");

  await importStoreFile(await readFixture("chain-locator.csv"), { chainName: "Bulk Barrel" });

  expect((await listStores()).map((store) => store.name)).toEqual(Array(3).fill("Bulk Barrel"));
});

describe("a geocoded store's mapped position", () => {
  const MAPPED_ROW = "Oak Spirits,12 Oak Street,38.26,-85.76,alcohol";

  async function importGeocodedStore() {
    await importRows("OAK SPIRITS #12,12 OAK ST,38.25,-85.75");
    return server.database.selectFrom("stores").selectAll().executeTakeFirstOrThrow();
  }

  test("moves the store", async () => {
    await importGeocodedStore();

    await importRows(MAPPED_ROW);

    expect(await listStores()).toMatchObject([{ lat: 38.26, lng: -85.76 }]);
  });

  test("keeps the store's placeId", async () => {
    const { placeId } = await importGeocodedStore();

    await importRows(MAPPED_ROW);

    expect(await listStores()).toMatchObject([{ placeId }]);
  });

  test("moves the sightings of that store only", async () => {
    await createTestSighting({ store: await importGeocodedStore() });
    await createTestSighting({ store: await createTestStore({ lat: 39, lng: -85 }) });

    await importRows(MAPPED_ROW);

    const positions = await server.database
      .selectFrom("sightings")
      .select(["lat", "lng"])
      .orderBy("lat")
      .execute();
    expect(positions).toEqual([
      { lat: 38.26, lng: -85.76 },
      { lat: 39, lng: -85 },
    ]);
  });
});

test.each([
  ["a neighbor at the same address", "Elm Liquors,12 Oak St,38.25,-85.75"],
  ["a branch 500 m away", "Oak Liquors,90 Oak St,38.2545,-85.75"],
])("keeps %s as a second store", async (_description, row) => {
  await importRows("Oak Liquors,12 Oak St,38.25,-85.75");

  await importRows(row);

  expect(await listStores()).toHaveLength(2);
});

test("keeps two similarly named stores of one file apart, also on a second import", async () => {
  const rows = ["Oak Market,12 Oak St,38.25,-85.75", "Oak Market Gas,12 Oak St,38.25,-85.75"];
  await importRows(...rows);

  await importRows(...rows.toReversed());

  expect(await listStores()).toMatchObject([{ name: "Oak Market" }, { name: "Oak Market Gas" }]);
});

test("renames a store that was renamed in OpenStreetMap", async () => {
  await importFixtures("overpass.json");

  await importStoreFile(
    (await readFixture("overpass.json")).replace("Maple Liquors", "Cork Depot"),
  );

  expect(await listStores()).toMatchObject([{}, { placeId: "osm:way/2", name: "Cork Depot" }]);
});

test("verifies a store that a hunter typed", async () => {
  const user = await createTestUser();
  const storeId = await createUserStore(server.context, user.id, "oak liquor", CENTER);

  await importRows("Oak Liquors,12 Oak St,38.25,-85.75");

  const { body } = await user.get(`/stores/${storeId}`);
  expect(body).toMatchObject({ name: "Oak Liquors", isAddedByHunter: false });
});

test("seeds every store file of a directory, but not its README", async () => {
  const directory = await writeTestFiles({
    "README.md": "# Stores",
    "licenses.csv": await readFixture("license-list.csv"),
    "map.json": await readFixture("overpass.json"),
  });

  await seedStores(server.database, () => {}, directory);

  expect(await listStores()).toHaveLength(4);
});
