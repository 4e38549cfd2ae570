import { sql, type Insertable, type Selectable } from "kysely";
import type { Database } from "../database/connect";
import type { Bottles } from "../database/generated/schema";
import { acquireKeyLocks } from "../database/locks";
import { splitIntoBatches } from "./batches";
import {
  computeSearchColumns,
  listDictionaryWords,
  type SearchableBottle,
  type SearchColumns,
} from "./search/search-columns";
import { computePhoneticKey } from "./typos";

export type BottleRow = Selectable<Bottles>;
export type NewBottleRow = Omit<Insertable<Bottles>, keyof SearchColumns>;

export type ProductFacts = SearchableBottle & Pick<NewBottleRow, "isAllocated" | "isFlagship">;

/** What all sizes of a product share. */
export function getProductFacts(bottle: ProductFacts): ProductFacts {
  const { name, brand, category, proof, isAllocated, isFlagship, nicknames, labelPhrases } = bottle;
  return { name, brand, category, proof, isAllocated, isFlagship, nicknames, labelPhrases };
}

/** Serializes the transactions that check for a duplicate and then add a bottle or a barcode. */
export function lockCatalog(transaction: Database): Promise<void> {
  return acquireKeyLocks(transaction, ["catalog"]);
}

async function insertDictionaryWords(
  database: Database,
  bottles: SearchableBottle[],
): Promise<void> {
  const words = [...new Set(bottles.flatMap(listDictionaryWords))].sort();
  await sql`
    insert into bottle_words (word, phonetic_key)
    select * from unnest(${words}::text[], ${words.map(computePhoneticKey)}::text[])
    on conflict do nothing
  `.execute(database);
}

/** Inserts any number of bottles, with the derived columns and words that make them searchable. */
export async function insertBottles(
  database: Database,
  bottles: NewBottleRow[],
): Promise<BottleRow[]> {
  const insertedRows: BottleRow[] = [];
  for (const batch of splitIntoBatches(bottles)) {
    const rows = batch.map((bottle) => ({ ...bottle, ...computeSearchColumns(bottle) }));
    insertedRows.push(
      ...(await database.insertInto("bottles").values(rows).returningAll().execute()),
    );
  }
  await insertDictionaryWords(database, bottles);
  return insertedRows;
}

export async function insertBottle(database: Database, bottle: NewBottleRow): Promise<BottleRow> {
  const [row] = await insertBottles(database, [bottle]);
  if (!row) throw new Error(`inserting bottle "${bottle.name}" returned no row`);
  return row;
}

/** Replaces the facts of the bottles, and the columns and words that are derived from them. */
export async function updateBottles(
  database: Database,
  bottleIds: string[],
  facts: ProductFacts,
): Promise<void> {
  await database
    .updateTable("bottles")
    .set({ ...facts, ...computeSearchColumns(facts) })
    .where("id", "in", bottleIds)
    .execute();
  await insertDictionaryWords(database, [facts]);
}
