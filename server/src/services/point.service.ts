import { sum } from "d3-array";
import type { Context } from "../context";
import type { PointKind } from "../database/generated/schema";
import type { PointAward } from "../schemas/report.schema";
import { getDayStart } from "./calendar";
import { applyPointChanges } from "./point-total.service";

const POINTS_BY_KIND: Record<PointKind, number> = { report: 10, confirm: 3, first_report_bonus: 5 };
const MAX_DAILY_POINTS = 200;

export interface Contribution {
  kind: PointKind;
  sightingId: string;
}

/** Includes revoked points: revoking does not free the daily cap. */
async function sumPointsSince({ database }: Context, userId: string, since: Date): Promise<number> {
  const events = await database
    .selectFrom("pointEvents")
    .select("points")
    .where("userId", "=", userId)
    .where("createdAt", ">=", since)
    .execute();
  return sum(events, (event) => event.points);
}

/** Credits contributions in order, the last one partially, up to the daily cap. */
export async function awardPoints(
  transaction: Context,
  userId: string,
  contributions: Contribution[],
): Promise<PointAward> {
  const { database, clock, timeZone } = transaction;
  // Concurrent reports wait here, so that each sees the other's points.
  await database
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .execute();
  const createdAt = clock.now();
  const pointsToday = await sumPointsSince(transaction, userId, getDayStart(createdAt, timeZone));

  let remainingPoints = MAX_DAILY_POINTS - pointsToday;
  const events = [];
  for (const contribution of contributions) {
    const points = Math.min(POINTS_BY_KIND[contribution.kind], remainingPoints);
    if (points <= 0) break;
    events.push({ ...contribution, userId, points, createdAt });
    remainingPoints -= points;
  }
  if (events.length > 0) {
    await database.insertInto("pointEvents").values(events).execute();
    await applyPointChanges(transaction, events);
  }
  return {
    pointsEarned: sum(events, (event) => event.points),
    isDailyCapReached: remainingPoints <= 0,
  };
}

/** Revokes or restores a sighting's points, in the periods in which they were earned. */
export async function setPointsRevoked(
  transaction: Context,
  sightingId: string,
  isRevoked: boolean,
): Promise<void> {
  const events = await transaction.database
    .updateTable("pointEvents")
    .set({ isRevoked })
    .where("sightingId", "=", sightingId)
    .where("isRevoked", "!=", isRevoked)
    .returning(["userId", "points", "createdAt"])
    .execute();
  const sign = isRevoked ? -1 : 1;
  await applyPointChanges(
    transaction,
    events.map((event) => ({ ...event, points: sign * event.points })),
  );
}
