import { range } from "d3-array";

/** Keeps an insert under PostgreSQL's limit of 65,535 parameters. */
const BATCH_ROW_COUNT = 1000;

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return range(0, rows.length, BATCH_ROW_COUNT).map((offset) =>
    rows.slice(offset, offset + BATCH_ROW_COUNT),
  );
}
