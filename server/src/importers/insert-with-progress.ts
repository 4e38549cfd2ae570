import { splitIntoBatches } from "../catalog/batches";
import type { PrintLine } from "./import-report";

/** Inserts the rows in batches, and prints a line such as "Adding stores: 1000 of 2061" after each. */
export async function insertWithProgress<Row>(
  rows: Row[],
  insertBatch: (batch: Row[]) => Promise<unknown>,
  { tableName, printLine }: { tableName: string; printLine: PrintLine },
): Promise<void> {
  let addedCount = 0;
  for (const batch of splitIntoBatches(rows)) {
    await insertBatch(batch);
    addedCount += batch.length;
    printLine(`Adding ${tableName}: ${addedCount} of ${rows.length}`);
  }
}
