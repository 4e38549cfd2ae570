import { sql } from "kysely";
import { indexById } from "../collections";
import { runTransaction, type Context } from "../context";
import type { FlagReason } from "../database/generated/schema";
import { fetchPage } from "../database/paging";
import type { Page, PageQuery } from "../schemas/common.schema";
import type { FlaggedSighting } from "../schemas/moderation.schema";
import { selectSightingPhoto } from "./sighting-detail.service";
import { hideSighting, lockSighting, restoreSighting } from "./sighting-status.service";
import { getSightings } from "./sighting.service";
import type { Viewer } from "./viewer";

/** Lists the sightings with unresolved flags, the longest waiting first. */
export async function listFlaggedSightings(
  context: Context,
  viewer: Viewer,
  page: PageQuery,
): Promise<Page<FlaggedSighting>> {
  const isReporterSuspended = sql<boolean>`exists (
    select from sightings join users on users.id = sightings.user_id
    where sightings.id = flags.sighting_id and suspended_at is not null
  )`;
  const query = context.database
    .selectFrom("flags")
    .select([
      "sightingId",
      selectSightingPhoto("flags.sightingId").as("photo"),
      sql<FlagReason[]>`json_agg(reason order by created_at)`.as("reasons"),
      sql<Date>`min(created_at)`.as("firstFlaggedAt"),
      isReporterSuspended.as("isReporterSuspended"),
    ])
    .where("resolved", "=", false)
    .groupBy("sightingId")
    .orderBy("firstFlaggedAt")
    .orderBy("sightingId");
  const { items: rows, nextCursor } = await fetchPage(query, page);
  const sightingIds = rows.map((row) => row.sightingId);
  const sightings = indexById(
    await getSightings(context, { ...viewer, ignoresBlocks: true }, sightingIds),
  );
  const items = rows.flatMap(({ sightingId, ...flags }) => {
    const sighting = sightings.get(sightingId);
    return sighting ? { ...flags, sighting } : [];
  });
  return { items, nextCursor };
}

/** Hiding revokes the sighting's points. Dismissing restores one that its flags had hidden. */
export function resolveFlags(
  context: Context,
  sightingId: string,
  decision: "hide" | "dismiss",
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const sighting = await lockSighting(transaction, sightingId);
    await transaction.database
      .updateTable("flags")
      .set({ resolved: true })
      .where("sightingId", "=", sightingId)
      .execute();
    if (decision === "hide") await hideSighting(transaction, sighting, "moderator");
    else if (sighting.hiddenReason === "flags") await restoreSighting(transaction, sighting);
  });
}
