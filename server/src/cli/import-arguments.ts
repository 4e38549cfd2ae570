import { resolve } from "node:path";
import { parseArgs } from "node:util";
import type { ColumnMapping } from "../importers/columns";
import { OperatorError } from "../operator-error";

const OPTIONS = { column: { type: "string", multiple: true }, name: { type: "string" } } as const;

interface ImportArguments {
  paths: string[];
  columnMapping: ColumnMapping;
  name: string | undefined;
}

function parseColumnOption(option: string): [string, string] {
  const [, field, column] = /^([^=]+)=(.+)$/.exec(option) ?? [];
  if (!field || !column) throw new TypeError(`--column "${option}" is not FIELD=COLUMN`);
  return [field, column];
}

export function parseImportArguments(usage: string): ImportArguments {
  try {
    const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
    if (positionals.length === 0) throw new TypeError("FILE is missing");
    return {
      // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
      paths: positionals.map((path) => resolve(process.env.INIT_CWD ?? "", path)),
      columnMapping: Object.fromEntries((values.column ?? []).map(parseColumnOption)),
      name: values.name?.trim(),
    };
  } catch (error) {
    throw error instanceof TypeError ? new OperatorError(`${error.message}\n${usage}`) : error;
  }
}
