import { getFullName } from "../catalog/product-identity";
import { findBottleIds } from "../catalog/search/find-bottle-ids";
import type { Context } from "../context";
import { fetchPage } from "../database/paging";
import type {
  Bottle,
  BottleResult,
  BottleSearchQuery,
  SimilarBottlesQuery,
} from "../schemas/bottle.schema";
import type { Page } from "../schemas/common.schema";
import { getBottleResults, getBottles } from "./bottle.service";
import type { Viewer } from "./viewer";

const SIMILAR_BOTTLE_COUNT = 3;

/** A barcode names one bottle, whatever text or category is also selected. */
async function lookUpBarcode({ database }: Context, upc: string): Promise<Page<string>> {
  const rows = await database
    .selectFrom("barcodes")
    .select("bottleId")
    .where("upc", "=", upc)
    .execute();
  return { items: rows.map((row) => row.bottleId), nextCursor: null };
}

/** Bundled bottles come first, and among them the ones that hunters chase. */
async function listBottleIds(
  { database }: Context,
  request: BottleSearchQuery,
): Promise<Page<string>> {
  let query = database
    .selectFrom("bottles")
    .select("id")
    .where("mergedInto", "is", null)
    .orderBy("source")
    .orderBy("isAllocated", "desc")
    .orderBy("isFlagship", "desc")
    .orderBy("name")
    .orderBy("id");
  if (request.category) query = query.where("category", "=", request.category);
  const { items, nextCursor } = await fetchPage(query, request);
  return { items: items.map((row) => row.id), nextCursor };
}

async function searchBottleIds(
  context: Context,
  request: BottleSearchQuery,
): Promise<Page<string>> {
  const { upc, query, category, cursor = 0, limit } = request;
  if (upc) return lookUpBarcode(context, upc);
  if (!query) return listBottleIds(context, request);
  // Ranks from the first row: an offset past the last match would start a more tolerant pass.
  const endIndex = cursor + limit;
  const ids = await findBottleIds(context.database, query, { category, limit: endIndex + 1 });
  return {
    items: ids.slice(cursor, endIndex),
    nextCursor: ids.length > endIndex ? String(endIndex) : null,
  };
}

export async function searchBottles(
  context: Context,
  viewer: Viewer,
  request: BottleSearchQuery,
): Promise<Page<BottleResult>> {
  const { items, nextCursor } = await searchBottleIds(context, request);
  return { items: await getBottleResults(context, viewer, items), nextCursor };
}

export async function listSimilarBottles(
  context: Context,
  { name, brand = "", sizeMl }: SimilarBottlesQuery,
): Promise<Page<Bottle>> {
  // The name alone is the second try: users also enter the distillery or its owner as the brand.
  for (const text of new Set([getFullName({ name, brand }), name])) {
    const query = text && sizeMl ? `${text} ${sizeMl} ml` : text;
    const ids = await findBottleIds(context.database, query, { limit: SIMILAR_BOTTLE_COUNT });
    if (ids.length > 0) return { items: await getBottles(context, ids), nextCursor: null };
  }
  return { items: [], nextCursor: null };
}
