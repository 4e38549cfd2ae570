import { importFile } from "../importers/import-file";
import { importStores } from "../importers/stores/import-stores";
import { parseImportArguments } from "./import-arguments";
import { runDatabaseCommand } from "./run-command";

const USAGE = "Usage: npm run import:stores -- FILE... [--column FIELD=COLUMN]... [--name CHAIN]";

await runDatabaseCommand(async ({ database }) => {
  const { paths, columnMapping, name } = parseImportArguments(USAGE);
  const options = { printLine: console.log, columnMapping, chainName: name };
  for (const path of paths) await importFile(database, path, importStores, options);
});
