import { sql } from "kysely";
import type { Context } from "../context";
import type { BottleResult } from "../schemas/bottle.schema";
import type { Page } from "../schemas/common.schema";
import { getBottleResults } from "./bottle.service";
import type { Viewer } from "./viewer";

const SUGGESTION_COUNT = 8;
/** Counting only the newest items keeps the query's cost fixed and the list current. */
const SAMPLED_HUNT_ITEM_COUNT = 2000;

/** The most hunted bottles, then allocated ones while the server has few hunters. */
export async function listHuntSuggestions(
  context: Context,
  viewer: Viewer,
): Promise<Page<BottleResult>> {
  const { database } = context;
  const newestItems = database
    .selectFrom("huntItems")
    .select("bottleId")
    .where("status", "=", "hunting")
    .orderBy("createdAt", "desc")
    .limit(SAMPLED_HUNT_ITEM_COUNT);
  const bottles = await database
    .selectFrom(newestItems.as("newestItems"))
    .select("bottleId as id")
    .groupBy("bottleId")
    .orderBy(sql`count(*) desc, id`)
    .limit(SUGGESTION_COUNT)
    .execute();
  if (bottles.length < SUGGESTION_COUNT) {
    const allocatedBottles = await database
      .selectFrom("bottles")
      .select("id")
      .where("isAllocated", "=", true)
      .where("mergedInto", "is", null)
      // The bottles that hunters talk about most have the most nicknames.
      .orderBy(sql`cardinality(nicknames) desc, name`)
      .limit(SUGGESTION_COUNT)
      .execute();
    bottles.push(...allocatedBottles);
  }
  const bottleIds = [...new Set(bottles.map((bottle) => bottle.id))].slice(0, SUGGESTION_COUNT);
  return { items: await getBottleResults(context, viewer, bottleIds), nextCursor: null };
}
