import type { Database } from "../database/connect";
import type { PrintLine } from "../importers/import-report";
import { seedCatalog } from "./seed-catalog";
import { seedStores } from "./seed-stores";
import { seedZipCodes } from "./seed-zip-codes";

export async function seedReferenceData(database: Database, printLine: PrintLine): Promise<void> {
  printLine(`ZIP codes: ${await seedZipCodes(database)}`);
  printLine(`Bottles: ${await seedCatalog(database)}`);
  printLine(`Store files in data/stores: ${await seedStores(database, printLine)}`);
}
