import { sql } from "kysely";
import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import { fetchPage } from "../database/paging";
import type { Bottle } from "../schemas/bottle.schema";
import type { Page, PageQuery } from "../schemas/common.schema";
import type { MergeRequest, MergeSummary } from "../schemas/moderation.schema";
import { resolveBottleId, selectBottle } from "./bottle.service";
import { refreshMedianPrice } from "./price.service";
import { getExpiryCutoff } from "./sighting-status.service";

/** The bottles that users created, newest first: where most duplicates come from. */
export async function listUserBottles(
  { database }: Context,
  page: PageQuery,
): Promise<Page<Bottle>> {
  const query = database
    .selectFrom("bottles")
    .select(selectBottle("bottles.id").as("bottle"))
    .where("source", "=", "user")
    .where("mergedInto", "is", null)
    .orderBy("createdAt", "desc")
    .orderBy("id");
  const { items, nextCursor } = await fetchPage(query, page);
  return { items: items.map((row) => row.bottle), nextCursor };
}

export async function previewMerge(context: Context, request: MergeRequest): Promise<MergeSummary> {
  const sourceId = await resolveBottleId(context, request.sourceId, "sourceId");
  const targetId = await resolveBottleId(context, request.targetId, "targetId");
  if (sourceId === targetId) {
    throw new ApiError("invalid_merge", `sourceId and targetId both resolve to bottle ${targetId}`);
  }
  return context.database
    .selectFrom(["bottles as source", "bottles as target"])
    .select([
      selectBottle("source.id").as("source"),
      selectBottle("target.id").as("target"),
      sql<number>`(select count(*) from hunt_items where bottle_id = source.id)`.as(
        "huntItemCount",
      ),
      sql<number>`(select count(*) from sightings where bottle_id = source.id)`.as("sightingCount"),
      sql<number>`(select count(*) from barcodes where bottle_id = source.id)`.as("barcodeCount"),
    ])
    .where("source.id", "=", sourceId)
    .where("target.id", "=", targetId)
    .executeTakeFirstOrThrow();
}

/** A user who lists both bottles keeps one item: the target's, unless only the source's is hunting. */
async function deleteDuplicateHuntItems(
  { database }: Context,
  { sourceId, targetId }: MergeRequest,
): Promise<void> {
  await sql`
    delete from hunt_items where id in (
      select case when source.status = 'hunting' and target.status = 'bagged'
        then target.id else source.id end
      from hunt_items as source join hunt_items as target using (user_id)
      where source.bottle_id = ${sourceId} and target.bottle_id = ${targetId}
    )
  `.execute(database);
}

/** An expired sighting counts as the older one, even while its stored status is still active. */
async function supersedeOlderSightings(
  context: Context,
  { sourceId, targetId }: MergeRequest,
): Promise<void> {
  const expiryCutoff = getExpiryCutoff(context);
  await sql`
    update sightings as older set status = 'gone', superseded_by_id = newer.id
    from sightings as newer
    where older.bottle_id in (${sourceId}, ${targetId}) and older.status = 'active'
      and newer.bottle_id in (${sourceId}, ${targetId}) and newer.status = 'active'
      and newer.store_id = older.store_id
      and (newer.last_confirmed_at > ${expiryCutoff}, newer.taken_at, newer.id)
        > (older.last_confirmed_at > ${expiryCutoff}, older.taken_at, older.id)
  `.execute(context.database);
}

async function moveBottleRows(transaction: Context, request: MergeRequest): Promise<MergeSummary> {
  const { database } = transaction;
  const summary = await previewMerge(transaction, request);
  const [sourceId, targetId] = [summary.source.id, summary.target.id];
  await deleteDuplicateHuntItems(transaction, { sourceId, targetId });
  await supersedeOlderSightings(transaction, { sourceId, targetId });
  for (const table of ["huntItems", "sightings", "barcodes"] as const) {
    await database
      .updateTable(table)
      .set({ bottleId: targetId })
      .where("bottleId", "=", sourceId)
      .execute();
  }
  await database
    .updateTable("bottles")
    .set({ mergedInto: targetId })
    .where((eb) => eb("id", "=", sourceId).or("mergedInto", "=", sourceId))
    .execute();
  await refreshMedianPrice(transaction, sourceId);
  await refreshMedianPrice(transaction, targetId);
  return summary;
}

export function mergeBottles(context: Context, request: MergeRequest): Promise<MergeSummary> {
  return runTransaction(
    context,
    (transaction) => moveBottleRows(transaction, request),
    "exclusive",
  );
}
