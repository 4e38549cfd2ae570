import { subHours } from "date-fns/subHours";
import { runTransaction, type Context } from "../context";
import { acquireKeyLocks } from "../database/locks";
import { deleteUnreportedPhotos } from "./photo-deletion.service";
import { PRICE_WINDOW_HOURS, refreshMedianPrice } from "./price.service";
import { LAST_LOCATION_MAX_AGE_HOURS } from "./viewer";

/** Covers a day without any worker. */
const PRICE_LOOKBACK_HOURS = 25;

export async function deleteExpiredData(context: Context): Promise<void> {
  const { database } = context;
  const now = context.clock.now();
  await database.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
  await database
    .deleteFrom("sessions")
    .where("userId", "is", null)
    .where("expiresAt", "<=", now)
    .execute();
  await database.deleteFrom("rateLimits").where("expire", "<=", now.getTime()).execute();
  await database
    .updateTable("users")
    .set({ lastLat: null, lastLng: null, lastAreaName: null, lastLocatedAt: null })
    .where(
      "id",
      "in",
      database
        .selectFrom("users")
        .select("id")
        .where("lastLocatedAt", "<", subHours(now, LAST_LOCATION_MAX_AGE_HOURS))
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .execute();
  await deleteUnreportedPhotos(context);
}

/** Refreshes the median of each bottle with a price that has just left the 90-day window. */
export async function refreshAgedMedianPrices(context: Context): Promise<void> {
  const windowStart = subHours(context.clock.now(), PRICE_WINDOW_HOURS);
  const bottles = await context.database
    .selectFrom("bottlePrices")
    .select("bottleId")
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("sightings")
          .whereRef("sightings.bottleId", "=", "bottlePrices.bottleId")
          .where("takenAt", ">=", subHours(windowStart, PRICE_LOOKBACK_HOURS))
          .where("takenAt", "<", windowStart),
      ),
    )
    .execute();
  for (const { bottleId } of bottles) {
    await runTransaction(context, async (transaction) => {
      await acquireKeyLocks(transaction.database, [bottleId]);
      await refreshMedianPrice(transaction, bottleId);
    });
  }
}
