import type { Database } from "../database/connect";
import { seedCatalog } from "./seed-catalog";
import { seedZipCodes } from "./seed-zip-codes";

export async function seedReferenceData(
  database: Database,
  printLine: (line: string) => void,
): Promise<void> {
  printLine(`ZIP codes: ${await seedZipCodes(database)}`);
  printLine(`Bottles: ${await seedCatalog(database)}`);
}
