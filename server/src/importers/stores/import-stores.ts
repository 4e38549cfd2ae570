import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import type { Database } from "../../database/connect";
import { acquireWriteLock } from "../../database/locks";
import type { ImportOptions } from "../import-file";
import { separateOmissions, type ImportReport, type PrintLine } from "../import-report";
import { insertWithProgress } from "../insert-with-progress";
import {
  matchStores,
  mergeStore,
  omitRepeatedStores,
  reservePlaceId,
  type StoredStore,
} from "./match-stores";
import { convertStoreRow, hasBranchNames, type StoreRecord } from "./store-record";
import { parseStoreRows } from "./store-rows";

const BRANCH_NAME_NOTE = "Most names are towns. Run again with --name CHAIN to name the stores.";

interface StoreImportOptions extends ImportOptions {
  /** The name of every store in the file. */
  chainName?: string;
}

async function insertStores(
  transaction: Database,
  records: StoreRecord[],
  usedPlaceIds: Set<string>,
  printLine: PrintLine,
): Promise<void> {
  const rows = records.map((record) => {
    const { name, lat, lng, addressLine, hasBranchName, hasExactPosition } = record;
    const placeId = reservePlaceId(record, usedPlaceIds);
    return { placeId, name, lat, lng, addressLine, hasBranchName, hasExactPosition };
  });
  await insertWithProgress(
    rows,
    (batch) => transaction.insertInto("stores").values(batch).execute(),
    { tableName: "stores", printLine },
  );
}

/** Returns the number of stores that changed. */
async function updateStores(
  transaction: Database,
  matches: Map<StoreRecord, StoredStore>,
): Promise<number> {
  let updatedCount = 0;
  for (const [record, store] of matches) {
    const mergedStore = mergeStore(store, record);
    if (isDeepStrictEqual(mergedStore, store)) continue;
    const { id, lat, lng } = await transaction
      .updateTable("stores")
      .set(mergedStore)
      .where("placeId", "=", store.placeId)
      .returning(["id", "lat", "lng"])
      .executeTakeFirstOrThrow();
    // Sightings hold a copy of their store's position.
    await transaction
      .updateTable("sightings")
      .set({ lat, lng })
      .where("storeId", "=", id)
      .execute();
    updatedCount++;
  }
  return updatedCount;
}

export async function importStores(
  transaction: Database,
  text: string,
  { printLine, columnMapping = {}, chainName }: StoreImportOptions,
): Promise<ImportReport> {
  const rows = parseStoreRows(text, columnMapping, Boolean(chainName));
  const hasBranchName = !chainName && hasBranchNames(rows);
  const valid = separateOmissions(
    rows.map((row) => convertStoreRow(row, { chainName, hasBranchName })),
  );
  const distinct = separateOmissions(omitRepeatedStores(valid.items));

  // Exclusive, so that no concurrent report copies a position that this import changes.
  await acquireWriteLock(transaction, "exclusive");
  const stores = await transaction
    .selectFrom("stores")
    .select(["placeId", "name", "lat", "lng", "addressLine"])
    .select(["hasBranchName", "hasExactPosition", "isUserCreated", "isVerified"])
    .orderBy("placeId")
    .execute();
  printLine(`Comparing ${distinct.items.length} stores with the ${stores.length} in the database`);
  const matches = matchStores(distinct.items, stores);
  const newRecords = distinct.items.filter((record) => !matches.has(record));
  await insertStores(
    transaction,
    newRecords,
    new Set(stores.map((store) => store.placeId)),
    printLine,
  );
  const updatedCount = await updateStores(transaction, matches);
  await sql`analyze stores`.execute(transaction);
  return {
    addedCount: newRecords.length,
    updatedCount,
    unchangedCount: matches.size - updatedCount,
    skippedRows: [...valid.omissions, ...distinct.omissions],
    notes: hasBranchName && newRecords.length > 0 ? [BRANCH_NAME_NOTE] : [],
  };
}
