import { addHours } from "date-fns/addHours";
import { sql, type RawBuilder } from "kysely";
import { sortByIds } from "../collections";
import type { Context } from "../context";
import type { Sighting } from "../schemas/sighting.schema";
import { selectPublicIdentity } from "./block.service";
import { selectBottle } from "./bottle.service";
import { isGoodPrice } from "./price.service";
import { getCurrentStatus } from "./sighting-status.service";
import { selectStore } from "./store.service";
import type { Viewer } from "./viewer";

const CONFIRMATION_INTERVAL_HOURS = 12;

/** Returns when a user may confirm a sighting again, or null if they may at `observedAt`. */
export function getNextConfirmationTime(
  previousObservedAt: Date | null,
  observedAt: Date,
): Date | null {
  const allowedAt = previousObservedAt && addHours(previousObservedAt, CONFIRMATION_INTERVAL_HOURS);
  return allowedAt && allowedAt > observedAt ? allowedAt : null;
}

/** The sightings, in order, as the viewer sees them. The caller decides which they may read. */
export async function getSightings(
  context: Context,
  viewer: Viewer,
  sightingIds: string[],
): Promise<Sighting[]> {
  if (sightingIds.length === 0) return [];
  const userId = viewer.user.id;
  const rows = await context.database
    .selectFrom("sightings")
    .select(["id", "bottleId", "storeId", "photoId", "priceCents", "isNewArrival", "isRare"])
    .select(["status", "hiddenReason", "confirmCount", "goneCount"])
    .select(["takenAt", "lastConfirmedAt", "createdAt"])
    .select([
      selectBottle("sightings.bottleId").as("bottle"),
      selectStore("sightings.storeId", viewer.origin).as("store"),
      selectPublicIdentity("sightings.userId", viewer).as("reporter"),
      isGoodPrice().as("isGoodPrice"),
      isHuntedBy(userId).as("isHunted"),
      sql<Date | null>`(
        select max(observed_at) from confirmations
        where sighting_id = sightings.id and confirmations.user_id = ${userId}
      )`.as("ownConfirmationAt"),
    ])
    .where("id", "=", sql<string>`any(${sightingIds})`)
    .execute();
  return sortByIds(rows, sightingIds).map(({ reporter, ownConfirmationAt, ...row }) => ({
    ...row,
    status: getCurrentStatus(context, row),
    distanceMeters: row.store.distanceMeters,
    reporterId: reporter.id,
    reporterHandle: reporter.handle,
    photoId: reporter.id === null ? null : row.photoId,
    isOwn: reporter.id === userId,
    nextConfirmationAt: getNextConfirmationTime(ownConfirmationAt, context.clock.now()),
  }));
}

/** A condition on the `sightings` table. */
export function isHuntedBy(userId: string): RawBuilder<boolean> {
  return sql`(sightings.bottle_id in (
    select bottle_id from hunt_items where user_id = ${userId} and status = 'hunting'
  ))`;
}
