import { sql } from "kysely";
import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import { enqueueJob } from "../database/job-queue";
import type { ConfirmationResult, NewConfirmation } from "../schemas/sighting.schema";
import { awardPoints } from "./point.service";
import { getSightingDetail } from "./sighting-detail.service";
import {
  createOwnSightingError,
  createSightingNotFoundError,
  getCurrentStatus,
  lockSighting,
  type SightingRow,
} from "./sighting-status.service";
import { getNextConfirmationTime } from "./sighting.service";
import { getVisitedStore, verifyStore } from "./store.service";
import { applyOrigin, type Viewer } from "./viewer";

const GONE_CONFIRMATION_THRESHOLD = 2;

interface Observation extends NewConfirmation {
  userId: string;
  observedAt: Date;
  priceCents?: number | null;
}

/** Returns why the user may not confirm the sighting at `observedAt`, or null if they may. */
export async function findConfirmationError(
  { database }: Context,
  sighting: SightingRow,
  { userId, observedAt }: Observation,
): Promise<ApiError | null> {
  if (sighting.userId === userId) return createOwnSightingError(sighting.id);
  const { previousObservedAt } = await database
    .selectFrom("confirmations")
    .select(sql<Date | null>`max(observed_at)`.as("previousObservedAt"))
    .where("sightingId", "=", sighting.id)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  const allowedAt = getNextConfirmationTime(previousObservedAt, observedAt);
  if (!allowedAt) return null;
  return new ApiError(
    "already_confirmed",
    `the next confirmation is allowed at ${allowedAt.toISOString()}`,
  );
}

async function countGoneUsers({ database }: Context, sightingId: string): Promise<number> {
  const confirmations = database.selectFrom("confirmations").where("sightingId", "=", sightingId);
  const lastStillThere = confirmations
    .select(sql<number>`coalesce(max(sequence_number), 0)`.as("sequenceNumber"))
    .where("kind", "=", "still_there");
  const { userCount } = await confirmations
    // A deleted user's confirmation has no user_id and still counts.
    .select(sql<number>`count(distinct coalesce(user_id, id))`.as("userCount"))
    .where("sequenceNumber", ">", lastStillThere)
    .executeTakeFirstOrThrow();
  return userCount;
}

/** Stores a confirmation and updates its sighting, which the caller has locked. */
export async function recordConfirmation(
  transaction: Context,
  sighting: SightingRow,
  observation: Observation,
): Promise<void> {
  const { database } = transaction;
  await database
    .insertInto("confirmations")
    .values({ ...observation, sightingId: sighting.id })
    .execute();
  const updateSighting = database.updateTable("sightings").where("id", "=", sighting.id);
  if (observation.kind === "gone") {
    const goneCount = await countGoneUsers(transaction, sighting.id);
    const status = goneCount >= GONE_CONFIRMATION_THRESHOLD ? "gone" : "active";
    await updateSighting.set({ goneCount, status }).execute();
    return;
  }
  await updateSighting
    .set({
      lastConfirmedAt: observation.observedAt,
      confirmCount: sighting.confirmCount + 1,
      goneCount: 0,
      priceCents: observation.priceCents ?? sighting.priceCents,
    })
    .execute();
}

export async function confirmSighting(
  context: Context,
  viewer: Viewer,
  sightingId: string,
  confirmation: NewConfirmation,
): Promise<ConfirmationResult> {
  const userId = viewer.user.id;
  const award = await runTransaction(context, async (transaction) => {
    const sighting = await lockSighting(transaction, sightingId);
    const status = getCurrentStatus(transaction, sighting);
    if (status === "hidden") throw createSightingNotFoundError(sightingId);
    if (status === "gone") throw new ApiError("sighting_gone", `sighting ${sightingId} is gone`);
    const store = await getVisitedStore(transaction, sighting.storeId, confirmation);
    const observation = { ...confirmation, userId, observedAt: context.clock.now() };
    const error = await findConfirmationError(transaction, sighting, observation);
    if (error) throw error;

    await recordConfirmation(transaction, sighting, observation);
    await verifyStore(transaction, store, userId);
    if (confirmation.kind === "still_there") {
      await enqueueJob(transaction.database, "send-alerts", { sightingIds: [sightingId] });
    }
    return awardPoints(transaction, userId, [{ kind: "confirm", sightingId }]);
  });
  const sighting = await getSightingDetail(context, applyOrigin(viewer, confirmation), sightingId);
  return { ...award, sighting };
}
