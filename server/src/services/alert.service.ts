import { ApiError } from "../api-error";
import { indexById } from "../collections";
import type { Context } from "../context";
import type { AlertPage } from "../schemas/alert.schema";
import type { PageQuery } from "../schemas/common.schema";
import { getSightings } from "./sighting.service";
import type { Viewer } from "./viewer";

/** Newest first. The cursor is a sequence number, so that new alerts do not shift later pages. */
export async function listAlerts(
  context: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<AlertPage> {
  const visibleAlerts = context.database
    .selectFrom("alerts")
    .innerJoin("sightings", "sightings.id", "alerts.sightingId")
    .where("alerts.userId", "=", viewer.user.id)
    .where("sightings.status", "!=", "hidden");
  const [rows, { unreadCount }] = await Promise.all([
    visibleAlerts
      .select(["alerts.id", "sightingId", "sentAt", "readAt", "sequenceNumber"])
      .where("sequenceNumber", "<=", cursor ?? Number.MAX_SAFE_INTEGER)
      .orderBy("sequenceNumber", "desc")
      .limit(limit + 1)
      .execute(),
    visibleAlerts
      .select(({ fn }) => fn.countAll<number>().as("unreadCount"))
      .where("readAt", "is", null)
      .executeTakeFirstOrThrow(),
  ]);
  const pageRows = rows.slice(0, limit);
  const sightingIds = pageRows.map((row) => row.sightingId);
  const sightings = indexById(await getSightings(context, viewer, sightingIds));
  const items = pageRows.flatMap(({ id, sightingId, sentAt, readAt }) => {
    const sighting = sightings.get(sightingId);
    return sighting ? { id, sightingId, sighting, sentAt, readAt } : [];
  });
  return { items, nextCursor: rows[limit]?.sequenceNumber.toString() ?? null, unreadCount };
}

export async function setAlertRead(
  { database, clock }: Context,
  userId: string,
  alertId: string,
  isRead: boolean,
): Promise<void> {
  await database
    .updateTable("alerts")
    .set({ readAt: isRead ? clock.now() : null })
    .where("id", "=", alertId)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirstOrThrow(() => new ApiError("not_found", `alert ${alertId} does not exist`));
}

/** Marks all of the user's alerts read, or only the one for `sightingId`. */
export async function markAlertsRead(
  { database, clock }: Context,
  userId: string,
  sightingId?: string,
): Promise<void> {
  let query = database
    .updateTable("alerts")
    .set({ readAt: clock.now() })
    .where("userId", "=", userId)
    .where("readAt", "is", null);
  if (sightingId) query = query.where("sightingId", "=", sightingId);
  await query.execute();
}
