import { CsvError, parse } from "csv-parse/sync";
import { greatest } from "d3-array";
import { OperatorError } from "../operator-error";
import {
  applyColumnMapping,
  assertMappedColumnsExist,
  createSourceRow,
  normalizeColumnName,
  type ColumnMapping,
  type ColumnNames,
  type SourceRow,
} from "./columns";

const DELIMITERS = [",", ";", "\t", "|"];
const LINE_ENDINGS = ["\r\n", "\n", "\r"];
/** Titles and notes may stand above the header. */
const MAX_HEADER_LINE = 20;
const MAX_QUOTED_LINE_LENGTH = 500;

interface CsvFormat<Field extends string> {
  columnNames: ColumnNames<Field>;
  /** The header needs a column for every field of one of these sets. */
  requiredFieldSets: NoInfer<Field>[][];
}

interface CsvLine {
  lineNumber: number;
  cells: string[];
  delimiter: string;
}

function parseLines(text: string, delimiter: string, lastLine?: number): CsvLine[] {
  const lines: CsvLine[] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: LINE_ENDINGS,
      to_line: lastLine,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      // The search for the header also tries the wrong delimiters.
      skip_records_with_error: lastLine !== undefined,
      on_record: (cells, context) =>
        void lines.push({ lineNumber: context.lines, cells, delimiter }),
    });
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(`invalid CSV: ${error.message}`) : error;
  }
  return lines;
}

function findHeader<Field extends string>(text: string, format: CsvFormat<Field>): CsvLine {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseLines(text, delimiter, MAX_HEADER_LINE),
  );
  const header = candidates.find(({ cells }) => {
    const columns = cells.map(normalizeColumnName);
    const hasColumn = (field: Field): boolean =>
      format.columnNames[field].some((name) => columns.includes(name));
    return format.requiredFieldSets.some((fields) => fields.every(hasColumn));
  });
  if (header) return header;
  const expected = format.requiredFieldSets.map((fields) => fields.join(" + ")).join(" or ");
  const found = greatest(candidates, (line) => line.cells.length)
    ?.cells.join(", ")
    .slice(0, MAX_QUOTED_LINE_LENGTH);
  throw new OperatorError(
    `no header row has columns for ${expected} (found: ${found}); name them with --column FIELD=COLUMN`,
  );
}

export function parseCsv<Field extends string>(
  text: string,
  format: CsvFormat<Field>,
  mapping: ColumnMapping,
): SourceRow<Field>[] {
  const columnNames = applyColumnMapping(format.columnNames, mapping);
  const header = findHeader(text, { ...format, columnNames });
  assertMappedColumnsExist(mapping, header.cells);
  const columns = header.cells.map(normalizeColumnName);
  return parseLines(text, header.delimiter)
    .filter(({ lineNumber }) => lineNumber > header.lineNumber)
    .filter(({ cells }) => cells.join() !== header.cells.join())
    .map(({ lineNumber, cells }) => {
      // An unquoted delimiter would shift the values into other columns.
      if (cells.slice(columns.length).some(Boolean)) {
        throw new OperatorError(
          `line ${lineNumber} has ${cells.length} values, but the header has ${columns.length}`,
        );
      }
      const entries = columns.map((name) => [name, cells[columns.indexOf(name)] ?? ""] as const);
      return createSourceRow(`line ${lineNumber}`, new Map(entries), columnNames);
    });
}
