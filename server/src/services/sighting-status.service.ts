import { subHours } from "date-fns/subHours";
import { sql, type RawBuilder, type Selectable } from "kysely";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import type { HiddenReason, Sightings, SightingStatus } from "../database/generated/schema";
import { acquireKeyLocks } from "../database/locks";
import { setPointsRevoked } from "./point.service";
import { refreshMedianPrice } from "./price.service";

const EXPIRY_HOURS = 14 * 24;

export type SightingRow = Selectable<Sightings>;

/** A sighting last confirmed at or before this time is gone, whatever its stored status. */
export function getExpiryCutoff({ clock }: Context): Date {
  return subHours(clock.now(), EXPIRY_HOURS);
}

/** A condition on the `sightings` table. */
export function isActive(context: Context): RawBuilder<boolean> {
  return sql`(sightings.status = 'active' and sightings.last_confirmed_at > ${getExpiryCutoff(context)})`;
}

export function getCurrentStatus(
  context: Context,
  { status, lastConfirmedAt }: Pick<SightingRow, "status" | "lastConfirmedAt">,
): SightingStatus {
  return status === "active" && lastConfirmedAt <= getExpiryCutoff(context) ? "gone" : status;
}

export function createSightingNotFoundError(sightingId: string): ApiError {
  return new ApiError("sighting_not_found", `sighting ${sightingId} does not exist or is hidden`);
}

export function createOwnSightingError(sightingId: string): ApiError {
  return new ApiError("own_sighting", `sighting ${sightingId} belongs to the current user`);
}

/** Locks the sighting's bottle against other requests, and then its row against the expiry job. */
export async function lockSighting(
  { database }: Context,
  sightingId: string,
): Promise<SightingRow> {
  const query = database.selectFrom("sightings").selectAll().where("id", "=", sightingId);
  const { bottleId } = await query.executeTakeFirstOrThrow(() =>
    createSightingNotFoundError(sightingId),
  );
  await acquireKeyLocks(database, [bottleId]);
  return query.forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** The active sighting of a bottle at a store, or else the newest gone one. */
export function lockLatestSighting(
  { database }: Context,
  storeId: string,
  bottleId: string,
): Promise<(SightingRow & { lastObservedAt: Date }) | undefined> {
  const lastObservedAt = sql<Date>`greatest(
    taken_at, (select max(observed_at) from confirmations where sighting_id = sightings.id)
  )`;
  return database
    .selectFrom("sightings")
    .selectAll()
    .select(lastObservedAt.as("lastObservedAt"))
    .where("storeId", "=", storeId)
    .where("bottleId", "=", bottleId)
    .where("status", "!=", "hidden")
    .orderBy(sql`status = 'active'`, "desc")
    .orderBy("takenAt", "desc")
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function reactivateSighting({ database }: Context, sightingId: string): Promise<void> {
  await database
    .updateTable("sightings")
    .set({ status: "active", supersededById: null })
    .where("id", "=", sightingId)
    .execute();
}

export async function supersedeSighting(
  { database }: Context,
  sightingId: string,
  supersededById: string,
): Promise<void> {
  await database
    .updateTable("sightings")
    .set({ status: "gone", supersededById })
    .where("id", "=", sightingId)
    .execute();
}

export async function hideSighting(
  transaction: Context,
  sighting: SightingRow,
  hiddenReason: HiddenReason,
): Promise<void> {
  const statusBeforeHidden = sighting.statusBeforeHidden ?? sighting.status;
  await transaction.database
    .updateTable("sightings")
    .set({ status: "hidden", hiddenReason, statusBeforeHidden })
    .where("id", "=", sighting.id)
    .execute();
  if (sighting.status === "active") {
    // Otherwise one user could remove any day-old sighting by reporting the bottle and withdrawing.
    const previous = await lockLatestSighting(transaction, sighting.storeId, sighting.bottleId);
    if (previous?.supersededById === sighting.id)
      await reactivateSighting(transaction, previous.id);
  }
  await refreshMedianPrice(transaction, sighting.bottleId);
  await setPointsRevoked(transaction, sighting.id, true);
}

/** Undoes `hideSighting`. Of it and a sighting reported meanwhile, the newer supersedes the older. */
export async function restoreSighting(transaction: Context, sighting: SightingRow): Promise<void> {
  const other = await lockLatestSighting(transaction, sighting.storeId, sighting.bottleId);
  await transaction.database
    .updateTable("sightings")
    .set({ status: "gone", hiddenReason: null, statusBeforeHidden: null })
    .where("id", "=", sighting.id)
    .execute();
  if (sighting.statusBeforeHidden === "active") {
    if (other && other.takenAt >= sighting.takenAt) {
      await supersedeSighting(transaction, sighting.id, other.id);
    } else {
      if (other?.status === "active") await supersedeSighting(transaction, other.id, sighting.id);
      await reactivateSighting(transaction, sighting.id);
    }
  }
  await refreshMedianPrice(transaction, sighting.bottleId);
  await setPointsRevoked(transaction, sighting.id, false);
}

/** Stores the status that reads already report, which keeps the indexes of active sightings small. */
export async function expireSightings(context: Context): Promise<void> {
  const expiredIds = context.database
    .selectFrom("sightings")
    .select("id")
    .where("status", "=", "active")
    .where("lastConfirmedAt", "<=", getExpiryCutoff(context))
    .forNoKeyUpdate()
    .skipLocked();
  await context.database
    .updateTable("sightings")
    .set({ status: "gone" })
    .where("id", "in", expiredIds)
    .execute();
}
