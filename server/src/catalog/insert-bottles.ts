import { sql, type Insertable, type Selectable } from "kysely";
import type { Database } from "../database/connect";
import type { Bottles } from "../database/generated/schema";
import { acquireKeyLocks } from "../database/locks";
import {
  computeSearchColumns,
  listDictionaryWords,
  type SearchableBottle,
  type SearchColumns,
} from "./search/search-columns";
import { computePhoneticKey } from "./typos";

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const BATCH_ROW_COUNT = 1000;

export type BottleRow = Selectable<Bottles>;
export type NewBottleRow = Omit<Insertable<Bottles>, keyof SearchColumns>;

/** What all sizes of a product share. */
export const PRODUCT_COLUMNS = [
  "name",
  "brand",
  "category",
  "proof",
  "isAllocated",
  "isFlagship",
  "nicknames",
  "labelPhrases",
] as const;

/** Serializes the transactions that check for a duplicate and then add a bottle. */
export function lockCatalog(transaction: Database): Promise<void> {
  return acquireKeyLocks(transaction, ["catalog"]);
}

export async function insertDictionaryWords(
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
  for (let offset = 0; offset < bottles.length; offset += BATCH_ROW_COUNT) {
    const rows = bottles
      .slice(offset, offset + BATCH_ROW_COUNT)
      .map((bottle) => ({ ...bottle, ...computeSearchColumns(bottle) }));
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
