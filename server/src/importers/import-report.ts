import { group } from "d3-array";

const EXAMPLE_COUNT = 3;

export type PrintLine = (line: string) => void;

/** Why a row, or one of its values, was left out. */
export interface Omission {
  /** Where the row is in its file, such as "line 12" or "feature 3". */
  location: string;
  reason: string;
}

/** Each row of the file is counted once: as added, updated, unchanged or skipped. */
export interface ImportReport {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedRows: Omission[];
  notes: string[];
}

function isOmission(result: object): result is Omission {
  return "reason" in result;
}

export function separateOmissions<Item extends object>(
  results: (Item | Omission)[],
): { items: Item[]; omissions: Omission[] } {
  return {
    items: results.filter((result): result is Item => !isOmission(result)),
    omissions: results.filter(isOmission),
  };
}

/** One line per reason, the most frequent first. */
export function formatOmissions(omissions: Omission[]): string[] {
  return [...group(omissions, (omission) => omission.reason)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([reason, rows]) => {
      const examples = rows.slice(0, EXAMPLE_COUNT).map((row) => row.location);
      if (rows.length > EXAMPLE_COUNT) examples.push("...");
      return `  ${rows.length} ${reason} (${examples.join(", ")})`;
    });
}

export function formatReport(report: ImportReport): string {
  const { addedCount, updatedCount, unchangedCount, skippedRows, notes } = report;
  const rowCount = addedCount + updatedCount + unchangedCount + skippedRows.length;
  return [
    `${rowCount} rows: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged, ${skippedRows.length} skipped`,
    ...formatOmissions(skippedRows),
    ...notes,
  ].join("\n");
}
