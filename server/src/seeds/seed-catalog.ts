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
import type { Database } from "../database/connect";
import { acquireWriteLock } from "../database/locks";

/** Also updates the product's imported sizes. Never writes `mergedInto`, so merges stay. */
async function updateProduct(
  transaction: Database,
  row: BottleRow,
  bottle: BundledBottle,
  sizes: BottleRow[],
): Promise<void> {
  const facts = getProductFacts(bottle);
  if (isDeepStrictEqual(getProductFacts(row), facts)) return;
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
    const rowsByKey = new Map(rows.map((row) => [row.catalogKey, row]));
    const importedRowsByName = group(
      rows.filter((row) => row.source === "imported"),
      (row) => row.name,
    );
    for (const bottle of bottles) {
      const row = rowsByKey.get(bottle.catalogKey);
      if (row)
        await updateProduct(transaction, row, bottle, importedRowsByName.get(row.name) ?? []);
    }
    const newBottles = bottles.filter((bottle) => !rowsByKey.has(bottle.catalogKey));
    await insertBottles(
      transaction,
      newBottles.map((bottle) => ({ ...bottle, source: "bundled" })),
    );
    await sql`analyze bottles, bottle_words`.execute(transaction);
  });
  return bottles.length;
}
