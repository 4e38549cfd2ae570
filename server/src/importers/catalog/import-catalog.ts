import { sql } from "kysely";
import { splitIntoBatches } from "../../catalog/batches";
import {
  getProductFacts,
  insertBottles,
  lockCatalog,
  updateBottles,
} from "../../catalog/insert-bottles";
import type { Database } from "../../database/connect";
import { acquireWriteLock } from "../../database/locks";
import type { ImportOptions } from "../import-file";
import {
  formatOmissions,
  separateOmissions,
  type ImportReport,
  type Omission,
} from "../import-report";
import { insertWithProgress } from "../insert-with-progress";
import { planBarcodes, type PlannedBarcode } from "./plan-barcodes";
import { planBottles, type PlannedRow } from "./plan-bottles";
import { parsePriceList } from "./price-list";

/** Fills in the proofs that an earlier list lacked. Returns the locations of the rows used. */
async function addProofs(transaction: Database, rows: PlannedRow[]): Promise<string[]> {
  const locationsByBottleId = new Map<string, string>();
  for (const { listed, bottle } of rows) {
    const hasNewProof =
      bottle.source === "imported" && bottle.proof === null && listed.proof !== null;
    if (!hasNewProof || locationsByBottleId.has(bottle.id)) continue;
    await updateBottles(transaction, [bottle.id], {
      ...getProductFacts(bottle),
      proof: listed.proof,
    });
    locationsByBottleId.set(bottle.id, listed.location);
  }
  return [...locationsByBottleId.values()];
}

async function addBarcodes(
  transaction: Database,
  rows: PlannedRow[],
): Promise<{ items: PlannedBarcode[]; omissions: Omission[] }> {
  const stored = await transaction.selectFrom("barcodes").select(["upc", "bottleId"]).execute();
  const barcodes = separateOmissions(
    planBarcodes(rows, new Map(stored.map(({ upc, bottleId }) => [upc, bottleId]))),
  );
  for (const batch of splitIntoBatches(barcodes.items)) {
    const values = batch.map(({ upc, bottleId }) => ({ upc, bottleId }));
    await transaction.insertInto("barcodes").values(values).execute();
  }
  return barcodes;
}

export async function importCatalog(
  transaction: Database,
  text: string,
  { printLine, columnMapping = {} }: ImportOptions,
): Promise<ImportReport> {
  const { items, omissions } = separateOmissions(parsePriceList(text, columnMapping));

  await acquireWriteLock(transaction, "shared");
  await lockCatalog(transaction);
  const storedBottles = await transaction
    .selectFrom("bottles")
    .selectAll()
    .orderBy("source")
    .orderBy("createdAt")
    .orderBy("name")
    .execute();
  printLine(`Comparing ${items.length} bottles with the ${storedBottles.length} in the database`);
  const rows = planBottles(items, storedBottles);
  const newRows = rows.filter((row) => row.isNew);
  await insertWithProgress(
    newRows.map((row) => row.bottle),
    (batch) => insertBottles(transaction, batch),
    { tableName: "bottles", printLine },
  );
  const proofLocations = await addProofs(transaction, rows);
  const barcodes = await addBarcodes(transaction, rows);
  await sql`analyze bottles, bottle_words, barcodes`.execute(transaction);

  const changedLocations = new Set([
    ...proofLocations,
    ...barcodes.items.map((item) => item.location),
  ]);
  const updatedRows = rows.filter(
    ({ listed, isNew }) => !isNew && changedLocations.has(listed.location),
  );
  return {
    addedCount: newRows.length,
    updatedCount: updatedRows.length,
    unchangedCount: rows.length - newRows.length - updatedRows.length,
    skippedRows: omissions,
    notes: [
      `Barcodes: ${barcodes.items.length} added, ${barcodes.omissions.length} skipped`,
      ...formatOmissions(barcodes.omissions),
    ],
  };
}
