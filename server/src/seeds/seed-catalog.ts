import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import { readBundledCatalog, type BundledBottle } from "../catalog/bundled-catalog";
import {
  insertBottles,
  insertDictionaryWords,
  lockCatalog,
  PRODUCT_COLUMNS,
} from "../catalog/insert-bottles";
import { computeSearchColumns } from "../catalog/search/search-columns";
import type { Database } from "../database/connect";

export async function seedCatalog(
  database: Database,
  bottles: BundledBottle[] = readBundledCatalog(),
): Promise<number> {
  await database.transaction().execute(async (transaction) => {
    await lockCatalog(transaction);
    const rows = await transaction
      .selectFrom("bottles")
      .select([...PRODUCT_COLUMNS, "sizeMl", "catalogKey"])
      .where("source", "=", "bundled")
      .execute();
    const rowsByKey = new Map(rows.map((row) => [row.catalogKey, row]));
    const newBottles = bottles.filter((bottle) => !rowsByKey.has(bottle.catalogKey));
    await insertBottles(
      transaction,
      newBottles.map((bottle) => ({ ...bottle, source: "bundled" })),
    );
    for (const bottle of bottles) {
      const row = rowsByKey.get(bottle.catalogKey);
      if (!row || isDeepStrictEqual(row, bottle)) continue;
      await transaction
        .updateTable("bottles")
        .set({ ...bottle, ...computeSearchColumns(bottle) })
        .where("catalogKey", "=", bottle.catalogKey)
        .execute();
      await insertDictionaryWords(transaction, [bottle]);
    }
  });
  await sql`analyze bottles, bottle_words`.execute(database);
  return bottles.length;
}
