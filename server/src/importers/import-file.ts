import type { Database } from "../database/connect";
import { OperatorError } from "../operator-error";
import type { ColumnMapping } from "./columns";
import { formatOmissions, formatReport, type ImportReport, type PrintLine } from "./import-report";
import { readTextFile } from "./read-text-file";

export interface ImportOptions {
  printLine: PrintLine;
  columnMapping?: ColumnMapping;
}

type Importer<Options> = (
  transaction: Database,
  text: string,
  options: Options,
) => Promise<ImportReport>;

function assertHasUsableRow(report: ImportReport): void {
  if (report.addedCount + report.updatedCount + report.unchangedCount > 0) return;
  throw new OperatorError(
    ["the file has no usable row", ...formatOmissions(report.skippedRows)].join("\n"),
  );
}

/** Imports one file in one transaction, and prints the progress and the report. */
export async function importFile<Options extends ImportOptions>(
  database: Database,
  path: string,
  importer: Importer<Options>,
  options: Options,
): Promise<ImportReport> {
  options.printLine(`Reading ${path}`);
  try {
    const text = await readTextFile(path);
    const report = await database
      .transaction()
      .execute((transaction) => importer(transaction, text, options));
    assertHasUsableRow(report);
    options.printLine(formatReport(report));
    return report;
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(`Nothing was imported from ${path}: ${error.message}`);
  }
}
