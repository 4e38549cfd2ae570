import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import type { FlagReason } from "../database/generated/schema";
import { enforceRateLimit } from "./rate-limit.service";
import {
  createOwnSightingError,
  createSightingNotFoundError,
  hideSighting,
  lockSighting,
} from "./sighting-status.service";

const AUTO_HIDE_FLAG_COUNT = 3;

export async function flagSighting(
  context: Context,
  userId: string,
  sightingId: string,
  reason: FlagReason,
): Promise<void> {
  await enforceRateLimit(context, "flagsPerUser", userId);
  await runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const sighting = await lockSighting(transaction, sightingId);
    if (sighting.status === "hidden") throw createSightingNotFoundError(sightingId);
    if (sighting.userId === userId) throw createOwnSightingError(sightingId);
    await database
      .insertInto("flags")
      .values({ sightingId, userId, reason, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(
        () =>
          new ApiError("already_flagged", `sighting ${sightingId} has a flag by the current user`),
      );
    const unresolvedFlags = await database
      .selectFrom("flags")
      .select("id")
      .where("sightingId", "=", sightingId)
      .where("resolved", "=", false)
      .execute();
    if (unresolvedFlags.length >= AUTO_HIDE_FLAG_COUNT)
      await hideSighting(transaction, sighting, "flags");
  });
}
