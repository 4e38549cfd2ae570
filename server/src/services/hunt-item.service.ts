import { sql, type Updateable } from "kysely";
import { ApiError } from "../api-error";
import { indexById } from "../collections";
import { runTransaction, type Context } from "../context";
import type { HuntItems } from "../database/generated/schema";
import { fetchPage } from "../database/paging";
import type { Page } from "../schemas/common.schema";
import type {
  HuntItem,
  HuntItemChanges,
  HuntItemPage,
  HuntItemQuery,
  NewHuntItem,
} from "../schemas/hunt-item.schema";
import { isActiveNearby, resolveBottleId, selectBottle } from "./bottle.service";
import { getSightings } from "./sighting.service";
import type { Viewer } from "./viewer";

const MAX_HUNT_ITEM_COUNT = 1000;

function createNotFoundError(huntItemId: string): ApiError {
  return new ApiError("not_found", `hunt item ${huntItemId} does not exist`);
}

/** Hunting before bagged; within each, the most recently spotted first. */
async function fetchHuntItems(
  context: Context,
  viewer: Viewer,
  request: HuntItemQuery & { id?: string },
): Promise<Page<HuntItem>> {
  let query = context.database
    .selectFrom("huntItems")
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom("sightings")
          .select(["sightings.id as sightingId", "lastConfirmedAt"])
          .whereRef("sightings.bottleId", "=", "huntItems.bottleId")
          .where(isActiveNearby(context, viewer))
          .orderBy("lastConfirmedAt", "desc")
          .limit(1)
          .as("latest"),
      (join) => join.onTrue(),
    )
    .select(["id", "bottleId", "status", "maxPriceCents", "baggedAt", "createdAt", "sightingId"])
    .select(selectBottle("huntItems.bottleId").as("bottle"))
    .where("userId", "=", viewer.user.id)
    .orderBy(sql`status, bagged_at desc, last_confirmed_at desc nulls last, created_at desc, id`);
  if (request.status) query = query.where("status", "=", request.status);
  if (request.id) query = query.where("id", "=", request.id);

  const { items: rows, nextCursor } = await fetchPage(query, request);
  const sightingIds = rows.flatMap((row) => row.sightingId ?? []);
  const sightings = indexById(await getSightings(context, viewer, sightingIds));
  const items = rows.map(({ sightingId, ...row }) => ({
    ...row,
    latestSighting: (sightingId && sightings.get(sightingId)) || null,
  }));
  return { items, nextCursor };
}

async function getHuntItem(context: Context, viewer: Viewer, id: string): Promise<HuntItem> {
  const [item] = (await fetchHuntItems(context, viewer, { id, limit: 1 })).items;
  if (!item) throw createNotFoundError(id);
  return item;
}

function countHuntItems(
  { database }: Context,
  userId: string,
): Promise<{ huntingCount: number; baggedCount: number }> {
  return database
    .selectFrom("huntItems")
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere("status", "=", "hunting").as("huntingCount"),
      fn.countAll<number>().filterWhere("status", "=", "bagged").as("baggedCount"),
    ])
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
}

function getColumnValues({ clock }: Context, changes: HuntItemChanges): Updateable<HuntItems> {
  if (!changes.status) return changes;
  return { ...changes, baggedAt: changes.status === "bagged" ? clock.now() : null };
}

export async function listHuntItems(
  context: Context,
  viewer: Viewer,
  request: HuntItemQuery,
): Promise<HuntItemPage> {
  const [page, counts] = await Promise.all([
    fetchHuntItems(context, viewer, request),
    countHuntItems(context, viewer.user.id),
  ]);
  return { ...page, ...counts };
}

export async function addHuntItem(
  context: Context,
  viewer: Viewer,
  item: NewHuntItem,
): Promise<HuntItem> {
  const userId = viewer.user.id;
  const { id } = await runTransaction(context, async (transaction) => {
    const { huntingCount, baggedCount } = await countHuntItems(transaction, userId);
    if (huntingCount + baggedCount >= MAX_HUNT_ITEM_COUNT) {
      throw new ApiError("hunt_list_full", `the list has ${MAX_HUNT_ITEM_COUNT} hunt items`);
    }
    const bottleId = await resolveBottleId(transaction, item.bottleId, "bottleId");
    return transaction.database
      .insertInto("huntItems")
      .values({
        ...getColumnValues(context, item),
        userId,
        bottleId,
        createdAt: context.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(
        () => new ApiError("already_on_list", `bottle ${bottleId} has a hunt item`),
      );
  });
  return getHuntItem(context, viewer, id);
}

export async function updateHuntItem(
  context: Context,
  viewer: Viewer,
  id: string,
  changes: HuntItemChanges,
): Promise<HuntItem> {
  if (Object.keys(changes).length > 0) {
    await context.database
      .updateTable("huntItems")
      .set(getColumnValues(context, changes))
      .where("id", "=", id)
      .where("userId", "=", viewer.user.id)
      .execute();
  }
  return getHuntItem(context, viewer, id);
}

export async function deleteHuntItem(
  { database }: Context,
  userId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom("huntItems")
    .where("id", "=", id)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}
