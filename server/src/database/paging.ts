import type { SelectQueryBuilder } from "kysely";
import type { Page, PageQuery } from "../schemas/common.schema";

/** Runs a fully ordered query for one page. The cursor is the number of rows before the page. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor = 0, limit }: PageQuery,
): Promise<Page<Row>> {
  const rows = await query
    .offset(cursor)
    .limit(limit + 1)
    .execute();
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(cursor + limit) : null,
  };
}
