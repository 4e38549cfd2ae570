import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";
import { importCatalog } from "../../src/importers/catalog/import-catalog";
import type { ColumnMapping } from "../../src/importers/columns";
import { importFile } from "../../src/importers/import-file";
import { importStores } from "../../src/importers/stores/import-stores";
import { server } from "../support/test-server";

export const FIXTURE_DIRECTORY = fileURLToPath(
  new URL("../../src/importers/fixtures", import.meta.url),
);

export function readFixture(fileName: string) {
  return readFile(join(FIXTURE_DIRECTORY, fileName), "utf8");
}

/** Writes the files into a directory that is removed after the test, and returns its path. */
export async function writeTestFiles(files: Record<string, string | Buffer>) {
  const directory = await mkdtemp(join(tmpdir(), "bluetick-import-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, content] of Object.entries(files))
    await writeFile(join(directory, fileName), content);
  return directory;
}

export async function importStoreFile(
  content: string | Buffer,
  options: { columnMapping?: ColumnMapping; chainName?: string } = {},
) {
  const path = join(await writeTestFiles({ content }), "content");
  return importFile(server.database, path, importStores, { printLine() {}, ...options });
}

export async function importPriceList(content: string, columnMapping?: ColumnMapping) {
  const path = join(await writeTestFiles({ content }), "content");
  return importFile(server.database, path, importCatalog, { printLine() {}, columnMapping });
}

export function listStores() {
  return server.database
    .selectFrom("stores")
    .select(["placeId", "name", "lat", "lng", "addressLine"])
    .orderBy("lat")
    .orderBy("name")
    .execute();
}
