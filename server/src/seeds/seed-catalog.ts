import { readBundledCatalog } from "../catalog/bundled-catalog";
import type { Database } from "../database/connect";

/** Returns the number of bundled bottles. */
export async function seedCatalog(database: Database): Promise<number> {
  const rows = readBundledCatalog().map((bottle) => ({ ...bottle, source: "bundled" as const }));
  await database
    .insertInto("bottles")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return rows.length;
}
