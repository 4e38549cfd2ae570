import { importCatalog } from "../importers/catalog/import-catalog";
import { importFile } from "../importers/import-file";
import { OperatorError } from "../operator-error";
import { parseImportArguments } from "./import-arguments";
import { runDatabaseCommand } from "./run-command";

const USAGE = "Usage: npm run import:catalog -- FILE... [--column FIELD=COLUMN]...";

await runDatabaseCommand(async ({ database }) => {
  const { paths, columnMapping, name } = parseImportArguments(USAGE);
  if (name !== undefined) throw new OperatorError(`--name is an option of import:stores\n${USAGE}`);
  const options = { printLine: console.log, columnMapping };
  for (const path of paths) await importFile(database, path, importCatalog, options);
});
