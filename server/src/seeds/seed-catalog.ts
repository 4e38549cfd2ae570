import { isDeepStrictEqual } from "node:util";
import { group } from "d3-array";
import { sql } from "kysely";
import { readBundledCatalog, type BundledBottle } from "../catalog/bundled-catalog";
import {
  getProductFacts,
  insertBottles,
  lockCatalog,
  updateBottles,
  type BottleRow,
} from "../catalog/insert-bottles";
import { computeProductKey, isSameProduct } from "../catalog/product-identity";
import { isSameSize } from "../catalog/sizes";
import type { Database } from "../database/connect";
import { acquireWriteLock } from "../database/locks";

/**
 * Finds each bottle's row by its catalog key. A bottle with a new key reuses the row of the
 * same product and size, which was imported or spelled differently, so that its sightings stay.
 */
function matchRows(bottles: BundledBottle[], rows: BottleRow[]): Map<BundledBottle, BottleRow> {
  const catalogKeys = new Set<string | null>(bottles.map((bottle) => bottle.catalogKey));
  const rowsByCatalogKey = new Map(rows.map((row) => [row.catalogKey, row]));
  const otherRowsByProductKey = group(
    rows.filter((row) => !catalogKeys.has(row.catalogKey)),
    (row) => row.productKey,
  );
  const matches = new Map<BundledBottle, BottleRow>();
  for (const bottle of bottles) {
    const row =
      rowsByCatalogKey.get(bottle.catalogKey) ??
      otherRowsByProductKey
        .get(computeProductKey(bottle))
        ?.find((other) => isSameSize(bottle.sizeMl, other.sizeMl) && isSameProduct(bottle, other));
    if (row) matches.set(bottle, row);
  }
  return matches;
}

/** Also updates the product's imported sizes. Never writes `mergedInto`, so merges stay. */
async function updateRow(
  transaction: Database,
  bottle: BundledBottle,
  row: BottleRow,
  rows: BottleRow[],
): Promise<void> {
  const { catalogKey } = bottle;
  if (row.catalogKey !== catalogKey) {
    await transaction
      .updateTable("bottles")
      .set({ source: "bundled", catalogKey })
      .where("id", "=", row.id)
      .execute();
  }
  const facts = getProductFacts(bottle);
  if (isDeepStrictEqual(getProductFacts(row), facts)) return;
  const sizes = rows.filter((other) => other.source === "imported" && other.name === row.name);
  await updateBottles(
    transaction,
    [row, ...sizes].map(({ id }) => id),
    facts,
  );
}

/** Adds new bundled bottles and updates changed ones. Returns the number of bundled bottles. */
export async function seedCatalog(
  database: Database,
  bottles: BundledBottle[] = readBundledCatalog(),
): Promise<number> {
  await database.transaction().execute(async (transaction) => {
    await acquireWriteLock(transaction, "shared");
    await lockCatalog(transaction);
    const rows = await transaction
      .selectFrom("bottles")
      .selectAll()
      .where("source", "!=", "user")
      .execute();
    const matches = matchRows(bottles, rows);
    for (const [bottle, row] of matches) await updateRow(transaction, bottle, row, rows);
    const newBottles = bottles.filter((bottle) => !matches.has(bottle));
    await insertBottles(
      transaction,
      newBottles.map((bottle) => ({ ...bottle, source: "bundled" })),
    );
    await sql`analyze bottles, bottle_words`.execute(transaction);
  });
  return bottles.length;
}
