import { sql } from "kysely";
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

const MIN_SIMILARITY = 0.5;
const SIMILAR_BOTTLE_COUNT = 3;

async function searchBottleIds(
  { database }: Context,
  request: BottleSearchQuery,
): Promise<Page<string>> {
  let query = database.selectFrom("bottles").select("id").where("mergedInto", "is", null);
  if (request.category) query = query.where("category", "=", request.category);
  if (request.upc) {
    query = query.where(
      "id",
      "in",
      database.selectFrom("barcodes").select("bottleId").where("upc", "=", request.upc),
    );
  }
  if (request.query) {
    query = query
      .where(sql`word_similarity(${request.query}, name)`, ">=", MIN_SIMILARITY)
      .orderBy(sql`similarity(${request.query}, name)`, "desc");
  }
  const { items, nextCursor } = await fetchPage(query.orderBy("name").orderBy("id"), request);
  return { items: items.map((row) => row.id), nextCursor };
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
  { name }: SimilarBottlesQuery,
): Promise<Page<Bottle>> {
  const { items } = await searchBottleIds(context, { query: name, limit: SIMILAR_BOTTLE_COUNT });
  return { items: await getBottles(context, items), nextCursor: null };
}
