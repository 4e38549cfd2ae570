import { tokenizeName } from "../catalog/normalize-name";
import { OperatorError } from "../operator-error";

/** For each field, the column names that may hold it, in order of preference. */
export type ColumnNames<Field extends string> = Record<Field, readonly string[]>;

/** The operator's choice of a column for a field, which replaces the usual names. */
export type ColumnMapping = Record<string, string>;

export interface SourceRow<Field extends string> {
  location: string;
  /** The first value that one of the field's columns has, or "". */
  getValue(field: Field): string;
}

/** What spreadsheets and database exports write for an empty cell. */
const MISSING_VALUE_PATTERN = /^(#?n\/a|na|nan|null|none|\\n|-+)$/i;

/** Ignores letter case, spaces and punctuation. */
export function normalizeColumnName(name: string): string {
  return tokenizeName(name).join("");
}

export function applyColumnMapping<Field extends string>(
  usualNames: ColumnNames<Field>,
  mapping: ColumnMapping,
): ColumnNames<Field> {
  const mappedNames = Object.entries(mapping).map(([field, column]) => {
    if (Object.hasOwn(usualNames, field)) return [field, [normalizeColumnName(column)]];
    const fields = Object.keys(usualNames).join(", ");
    throw new OperatorError(`--column field "${field}" is not one of: ${fields}`);
  });
  return { ...usualNames, ...Object.fromEntries(mappedNames) };
}

export function assertMappedColumnsExist(mapping: ColumnMapping, header: string[]): void {
  const columns = header.map(normalizeColumnName);
  for (const [field, column] of Object.entries(mapping)) {
    if (columns.includes(normalizeColumnName(column))) continue;
    throw new OperatorError(`--column ${field}=${column} is not one of: ${header.join(", ")}`);
  }
}

/** `cells` is keyed by normalized column name. */
export function createSourceRow<Field extends string>(
  location: string,
  cells: ReadonlyMap<string, string>,
  columnNames: ColumnNames<Field>,
): SourceRow<Field> {
  return {
    location,
    getValue: (field) =>
      columnNames[field]
        .map((name) =>
          (cells.get(name) ?? "")
            .replace(/[\s\p{Cc}]+/gu, " ")
            .replace(/[™®]/g, "")
            .normalize("NFKC")
            .trim(),
        )
        .find((value) => value !== "" && !MISSING_VALUE_PATTERN.test(value)) ?? "",
  };
}

/** Accepts a decimal comma, so it suits only values below 1,000. NaN if `text` is no number. */
export function parseDecimal(text: string): number {
  return text === "" ? NaN : Number(text.replace(",", ".").replace("−", "-"));
}
