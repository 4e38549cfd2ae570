export function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the rows in the order of `ids`, which `where id = any(...)` does not keep. */
export function sortByIds<Row extends { id: string }>(rows: Row[], ids: string[]): Row[] {
  const rowsById = indexById(rows);
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
