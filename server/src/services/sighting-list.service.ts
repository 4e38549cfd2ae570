import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../context";
import type { DB } from "../database/generated/schema";
import { computeDistance, isWithinRadius, METERS_PER_MILE } from "../database/geography";
import { fetchPage } from "../database/paging";
import type { Page, PageQuery } from "../schemas/common.schema";
import type { FeedQuery, Sighting, StoreSightingsQuery } from "../schemas/sighting.schema";
import { resolveBottleId } from "./bottle.service";
import { isGoodPrice } from "./price.service";
import { isActive } from "./sighting-status.service";
import { getSightings, isHuntedBy } from "./sighting.service";
import { getStore } from "./store.service";
import type { Viewer } from "./viewer";

type SightingIdQuery = SelectQueryBuilder<DB, "sightings", { id: string }>;

async function fetchSightingPage(
  context: Context,
  viewer: Viewer,
  idQuery: SightingIdQuery,
  page: PageQuery,
): Promise<Page<Sighting>> {
  const { items, nextCursor } = await fetchPage(idQuery.orderBy("id"), page);
  const sightingIds = items.map((row) => row.id);
  return { items: await getSightings(context, viewer, sightingIds), nextCursor };
}

function selectActiveIds(context: Context): SightingIdQuery {
  return context.database.selectFrom("sightings").select("id").where(isActive(context));
}

export async function listBottleSightings(
  context: Context,
  viewer: Viewer,
  bottleId: string,
  page: PageQuery,
): Promise<Page<Sighting>> {
  const query = selectActiveIds(context)
    .where("bottleId", "=", await resolveBottleId(context, bottleId))
    .orderBy(computeDistance("sightings.", viewer.origin));
  return fetchSightingPage(context, viewer, query, page);
}

export async function listStoreSightings(
  context: Context,
  viewer: Viewer,
  storeId: string,
  request: StoreSightingsQuery,
): Promise<Page<Sighting>> {
  const store = await getStore(context, storeId, null);
  const query = selectActiveIds(context).where("storeId", "=", store.id);
  const sortedQuery =
    request.sort === "oldest"
      ? query.orderBy("lastConfirmedAt")
      : query.orderBy(isHuntedBy(viewer.user.id), "desc").orderBy("lastConfirmedAt", "desc");
  return fetchSightingPage(context, viewer, sortedQuery, request);
}

export function listOwnSightings(
  context: Context,
  viewer: Viewer,
  page: PageQuery,
): Promise<Page<Sighting>> {
  const query = context.database
    .selectFrom("sightings")
    .select("id")
    .where("userId", "=", viewer.user.id)
    .orderBy("createdAt", "desc");
  return fetchSightingPage(context, viewer, query, page);
}

export async function listFeed(
  context: Context,
  viewer: Viewer,
  request: FeedQuery,
): Promise<Page<Sighting>> {
  const { origin, user } = viewer;
  if (!origin) return { items: [], nextCursor: null };
  const { feedType, category, maxPriceCents, radiusMi = user.radiusMi, sort } = request;

  let query = selectActiveIds(context).where(
    isWithinRadius("sightings.", origin, radiusMi * METERS_PER_MILE),
  );
  if (feedType === "rare") query = query.where("isRare", "=", true);
  if (feedType === "new_arrival") query = query.where("isNewArrival", "=", true);
  if (feedType === "good_price") query = query.where(isGoodPrice());
  if (maxPriceCents) query = query.where("priceCents", "<=", maxPriceCents);
  if (category) {
    const bottleIds = context.database
      .selectFrom("bottles")
      .select("id")
      .where("category", "=", category);
    query = query.where("bottleId", "in", bottleIds);
  }
  const sortOrders = {
    newest: sql`last_confirmed_at desc`,
    nearest: computeDistance("sightings.", origin),
    cheapest: sql`price_cents`,
  };
  return fetchSightingPage(context, viewer, query.orderBy(sortOrders[sort]), request);
}
