import { sql, type RawBuilder } from "kysely";
import { ApiError } from "../api-error";
import { sortByIds } from "../collections";
import type { Context } from "../context";
import { computeDistance, isWithinRadius } from "../database/geography";
import type { Bottle, BottleDetail, BottleResult, OwnHuntItem } from "../schemas/bottle.schema";
import { getPriceRange } from "./price.service";
import { isActive } from "./sighting-status.service";
import { getRadiusMeters, type Viewer } from "./viewer";

/** The API's view of the bottle whose id is in `bottleIdColumn`. */
export function selectBottle(bottleIdColumn: string): RawBuilder<Bottle> {
  return sql`(
    select to_json(fields) from (
      select bottle.id, bottle.name, bottle.brand, bottle.category, bottle.proof, bottle.size_ml,
        bottle.is_allocated, bottle.nicknames,
        (select upc from barcodes where barcodes.bottle_id = bottle.id order by upc limit 1),
        (select median_cents from bottle_prices where bottle_prices.bottle_id = bottle.id)
          as median_price_cents
      from bottles as bottle where bottle.id = ${sql.ref(bottleIdColumn)}
    ) as fields
  )`;
}

function selectOwnHuntItem({ user }: Viewer): RawBuilder<OwnHuntItem | null> {
  return sql`(
    select json_build_object('id', id, 'status', status, 'max_price_cents', max_price_cents)
    from hunt_items where user_id = ${user.id} and bottle_id = bottles.id
  )`;
}

/** A condition on the `sightings` table: active, and within the viewer's radius. */
export function isActiveNearby(context: Context, viewer: Viewer): RawBuilder<boolean> {
  if (!viewer.origin) return sql`false`;
  return sql`(${isActive(context)} and ${isWithinRadius("sightings.", viewer.origin, getRadiusMeters(viewer))})`;
}

/** Maps each existing id to itself or, after a merge, to the bottle that replaced it. */
export async function resolveBottleIds(
  { database }: Context,
  bottleIds: string[],
): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom("bottles")
    .select(["id", "mergedInto"])
    .where("id", "=", sql<string>`any(${bottleIds})`)
    .execute();
  return new Map(rows.map(({ id, mergedInto }) => [id, mergedInto ?? id]));
}

export async function resolveBottleId(
  context: Context,
  bottleId: string,
  field?: string,
): Promise<string> {
  const resolvedId = (await resolveBottleIds(context, [bottleId])).get(bottleId);
  if (resolvedId) return resolvedId;
  throw new ApiError("bottle_not_found", `bottle ${bottleId} does not exist`, { field });
}

export async function getBottles({ database }: Context, bottleIds: string[]): Promise<Bottle[]> {
  const rows = await database
    .selectFrom("bottles")
    .select(selectBottle("bottles.id").as("bottle"))
    .where("id", "=", sql<string>`any(${bottleIds})`)
    .execute();
  return sortByIds(
    rows.map((row) => row.bottle),
    bottleIds,
  );
}

/** The bottles, in order, with the viewer's hunt item and what is on shelves near them. */
export async function getBottleResults(
  context: Context,
  viewer: Viewer,
  bottleIds: string[],
): Promise<BottleResult[]> {
  const nearby = sql<BottleResult["nearby"]>`(
    select json_build_object(
      'store_count', count(*),
      'lowest_price_cents', min(price_cents),
      'nearest_distance_meters', min(${computeDistance("sightings.", viewer.origin)})
    )
    from sightings where bottle_id = bottles.id and ${isActiveNearby(context, viewer)}
  )`;
  const rows = await context.database
    .selectFrom("bottles")
    .select([
      selectBottle("bottles.id").as("bottle"),
      selectOwnHuntItem(viewer).as("huntItem"),
      nearby.as("nearby"),
    ])
    .where("id", "=", sql<string>`any(${bottleIds})`)
    .execute();
  return sortByIds(
    rows.map(({ bottle, ...fields }) => ({ ...bottle, ...fields })),
    bottleIds,
  );
}

export async function getBottleDetail(
  context: Context,
  viewer: Viewer,
  requestedId: string,
): Promise<BottleDetail> {
  const bottleId = await resolveBottleId(context, requestedId);
  const { bottle, huntItem } = await context.database
    .selectFrom("bottles")
    .select([selectBottle("bottles.id").as("bottle"), selectOwnHuntItem(viewer).as("huntItem")])
    .where("id", "=", bottleId)
    .executeTakeFirstOrThrow();
  return { ...bottle, huntItem, priceRange: await getPriceRange(context, bottleId) };
}
