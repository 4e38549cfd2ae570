import { expect, test } from "vitest";
import type { BundledBottle } from "../../src/catalog/bundled-catalog";
import { seedCatalog } from "../../src/seeds/seed-catalog";
import { mergeTestBottles } from "../support/actions";
import { createTestBottle } from "../support/factories";
import { server } from "../support/test-server";
import { searchNames } from "./search-support";

const PRODUCT = { name: "Alder 10 Year", brand: "Alder" };
const BUNDLED: BundledBottle = {
  ...PRODUCT,
  catalogKey: "alder-10-year:750",
  category: "bourbon",
  proof: 90,
  sizeMl: 750,
  isAllocated: false,
  isFlagship: true,
  nicknames: [],
  labelPhrases: [],
};

function selectBottles() {
  return server.database.selectFrom("bottles").selectAll().orderBy("source");
}

async function seedBottle(changes: Partial<BundledBottle> = {}) {
  await seedCatalog(server.database, [{ ...BUNDLED, ...changes }]);
  return selectBottles().executeTakeFirstOrThrow();
}

test("updates a changed bottle under the same id", async () => {
  const { id } = await seedBottle();

  await seedBottle({ proof: 100 });

  expect(await selectBottles().execute()).toMatchObject([{ id, proof: 100 }]);
});

test("makes a new nickname searchable", async () => {
  await seedBottle();

  await seedBottle({ nicknames: ["Woodpecker"] });

  expect(await searchNames("woodpeker")).toEqual(["Alder 10 Year"]);
});

test("updates the product's imported sizes", async () => {
  await seedBottle();
  await createTestBottle({ ...PRODUCT, source: "imported", sizeMl: 1750 });

  await seedBottle({ isAllocated: true });

  expect(await selectBottles().execute()).toMatchObject([
    { isAllocated: true },
    { isAllocated: true },
  ]);
});

test("keeps a merge", async () => {
  const source = await seedBottle();
  const target = await createTestBottle({ source: "user" });
  await mergeTestBottles(source, target);

  expect(await seedBottle({ proof: 100 })).toMatchObject({ id: source.id, mergedInto: target.id });
});

test("leaves a user's bottle of the same name unchanged", async () => {
  const userBottle = await createTestBottle({ ...PRODUCT, source: "user" });

  await seedBottle();

  expect(await selectBottles().execute()).toContainEqual(userBottle);
});

test("reuses the row of an imported bottle of the same product and size", async () => {
  const { id } = await createTestBottle({
    ...PRODUCT,
    name: "Alder Bourbon 10",
    source: "imported",
  });

  await seedBottle();

  expect(await selectBottles().execute()).toMatchObject([
    { id, source: "bundled", name: "Alder 10 Year" },
  ]);
});
