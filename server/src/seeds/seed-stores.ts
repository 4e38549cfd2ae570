import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { DATA_DIRECTORY } from "../data-directory";
import type { Database } from "../database/connect";
import { importFile } from "../importers/import-file";
import type { PrintLine } from "../importers/import-report";
import { importStores } from "../importers/stores/import-stores";

/** Imports every file in `directory` but its README, in name order. Returns the number of files. */
export async function seedStores(
  database: Database,
  printLine: PrintLine,
  directory = join(DATA_DIRECTORY, "stores"),
): Promise<number> {
  const fileNames = (await readdir(directory)).filter((fileName) => !/^\.|\.md$/.test(fileName));
  for (const fileName of fileNames.sort()) {
    await importFile(database, join(directory, fileName), importStores, { printLine });
  }
  return fileNames.length;
}
