import { sql } from "kysely";
import type { Context } from "../context";
import type { CatalogBottle } from "../recognition/label-recognizer";

/** Changes whenever a bottle or barcode does. */
export async function getCatalogVersion({ database }: Context): Promise<number> {
  const row = await database
    .selectFrom("catalogVersion")
    .select("version")
    .executeTakeFirstOrThrow();
  return row.version;
}

/** Every unmerged bottle. The names of the bottles merged into it count as its nicknames. */
export function listCatalogBottles({ database }: Context): Promise<CatalogBottle[]> {
  return database
    .selectFrom("bottles")
    .select(["id", "name", "brand", "category", "proof", "sizeMl", "isFlagship", "labelPhrases"])
    .select([
      sql<boolean>`source = 'bundled'`.as("isBundled"),
      sql<string[]>`nicknames || array(
        select merged.name from bottles as merged where merged.merged_into = bottles.id
      )`.as("nicknames"),
      sql<string[]>`array(select upc from barcodes where bottle_id = bottles.id)`.as("upcs"),
    ])
    .where("mergedInto", "is", null)
    .orderBy("name")
    .execute();
}
