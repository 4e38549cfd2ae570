import { randomUUID } from "node:crypto";
import { sql, type RawBuilder } from "kysely";
import { ApiError } from "../api-error";
import { isSameStoreName } from "../catalog/store-names";
import type { Context } from "../context";
import {
  computeDistance,
  isWithinRadius,
  METERS_PER_MILE,
  type Position,
} from "../database/geography";
import { fetchPage } from "../database/paging";
import { MAX_RADIUS_MI, type Page } from "../schemas/common.schema";
import type { Store, StoreQuery } from "../schemas/store.schema";

const MAX_STORE_DISTANCE_METERS = 300;
const SAME_STORE_RADIUS_METERS = 150;
const MIN_NAME_SIMILARITY = 0.5;

/** The API's view of the store whose id is in `storeIdColumn`. */
export function selectStore(storeIdColumn: string, origin: Position | null): RawBuilder<Store> {
  return sql`(
    select to_json(fields) from (
      select store.id, store.place_id, store.name, store.lat, store.lng, store.address_line,
        not store.is_verified as is_added_by_hunter,
        ${computeDistance("store.", origin)} as distance_meters
      from stores as store where store.id = ${sql.ref(storeIdColumn)}
    ) as fields
  )`;
}

export async function getStore(
  { database }: Context,
  storeId: string,
  origin: Position | null,
): Promise<Store> {
  const { store } = await database
    .selectFrom("stores")
    .select(selectStore("stores.id", origin).as("store"))
    .where("id", "=", storeId)
    .executeTakeFirstOrThrow(
      () => new ApiError("store_not_found", `store ${storeId} does not exist`),
    );
  return store;
}

export async function listStores(
  { database }: Context,
  origin: Position | null,
  request: StoreQuery,
): Promise<Page<Store>> {
  if (!origin) return { items: [], nextCursor: null };
  const isListed = sql<boolean>`(not is_user_created or exists (
    select from sightings where store_id = stores.id and status <> 'hidden'
  ))`;
  const matchesQuery = sql<boolean>`
    word_similarity(${request.query}, name || ' ' || address_line) >= ${MIN_NAME_SIMILARITY}
  `;
  const query = database
    .selectFrom("stores")
    .select(selectStore("stores.id", origin).as("store"))
    .where(isWithinRadius("stores.", origin, MAX_RADIUS_MI * METERS_PER_MILE))
    .where(isListed)
    .$if(Boolean(request.query), (builder) => builder.where(matchesQuery))
    .orderBy(computeDistance("stores.", origin))
    .orderBy("id");
  const { items, nextCursor } = await fetchPage(query, request);
  return { items: items.map((row) => row.store), nextCursor };
}

/** Returns the store, or rejects a `position` that is too far away to have seen its shelves. */
export async function getVisitedStore(
  context: Context,
  storeId: string,
  position: Position,
): Promise<Store> {
  const store = await getStore(context, storeId, position);
  const distanceMeters = Math.round(store.distanceMeters ?? Infinity);
  if (distanceMeters <= MAX_STORE_DISTANCE_METERS) return store;
  throw new ApiError(
    "too_far",
    `distance ${distanceMeters} m from store ${storeId} exceeds ${MAX_STORE_DISTANCE_METERS} m`,
    { field: "storeId" },
  );
}

export async function findSimilarStoreId(
  { database }: Context,
  name: string,
  position: Position,
): Promise<string | undefined> {
  const nearbyStores = await database
    .selectFrom("stores")
    .select(["id", "name"])
    .where(isWithinRadius("", position, SAME_STORE_RADIUS_METERS))
    .orderBy(computeDistance("", position))
    .execute();
  return nearbyStores.find((store) => isSameStoreName(store.name, name))?.id;
}

export async function createUserStore(
  { database }: Context,
  userId: string,
  name: string,
  { lat, lng }: Position,
): Promise<string> {
  const id = randomUUID();
  await database
    .insertInto("stores")
    .values({
      id,
      placeId: `hunter:${id}`,
      name,
      lat,
      lng,
      isUserCreated: true,
      isVerified: false,
      createdBy: userId,
    })
    .execute();
  return id;
}

/** A typed store counts as real once a second user has reported or confirmed there. */
export async function verifyStore(
  { database }: Context,
  store: Store,
  userId: string,
): Promise<void> {
  if (!store.isAddedByHunter) return;
  await database
    .updateTable("stores")
    .set({ isVerified: true })
    .where("id", "=", store.id)
    .where("createdBy", "is distinct from", userId)
    .execute();
}
