import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import { enqueueJob } from "../database/job-queue";
import type { SightingDetail } from "../schemas/sighting.schema";
import { refreshMedianPrice } from "./price.service";
import { getSightingDetail } from "./sighting-detail.service";
import {
  createSightingNotFoundError,
  hideSighting,
  lockSighting,
  type SightingRow,
} from "./sighting-status.service";
import type { Viewer } from "./viewer";

async function lockOwnSighting(
  transaction: Context,
  userId: string,
  sightingId: string,
): Promise<SightingRow> {
  const sighting = await lockSighting(transaction, sightingId);
  if (sighting.userId === userId) return sighting;
  throw new ApiError("not_own_sighting", `sighting ${sightingId} belongs to another user`);
}

export async function correctPrice(
  context: Context,
  viewer: Viewer,
  sightingId: string,
  reportedPriceCents: number | null,
): Promise<SightingDetail> {
  await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const sighting = await lockOwnSighting(transaction, viewer.user.id, sightingId);
    if (sighting.status === "hidden") throw createSightingNotFoundError(sightingId);
    const newerPrice = await database
      .selectFrom("confirmations")
      .select("priceCents")
      .where("sightingId", "=", sightingId)
      .where("priceCents", "is not", null)
      .orderBy("sequenceNumber", "desc")
      .executeTakeFirst();
    await database
      .updateTable("sightings")
      .set({ reportedPriceCents, priceCents: newerPrice?.priceCents ?? reportedPriceCents })
      .where("id", "=", sightingId)
      .execute();
    await refreshMedianPrice(transaction, sighting.bottleId);
    // The corrected price may be within a hunter's maximum.
    await enqueueJob(database, "send-alerts", { sightingIds: [sightingId] });
  });
  return getSightingDetail(context, viewer, sightingId);
}

export function withdrawSighting(
  context: Context,
  userId: string,
  sightingId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const sighting = await lockOwnSighting(transaction, userId, sightingId);
    if (sighting.hiddenReason !== "moderator")
      await hideSighting(transaction, sighting, "withdrawn");
  });
}
