import { subHours } from "date-fns/subHours";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../context";
import type { PriceRange } from "../schemas/bottle.schema";

export const PRICE_WINDOW_HOURS = 90 * 24;
const MIN_MEDIAN_REPORT_COUNT = 3;
const GOOD_PRICE_MAX_PERCENT_OF_MEDIAN = 90;

export async function getPriceRange(
  { database, clock }: Context,
  bottleId: string,
): Promise<PriceRange | null> {
  const range = await database
    .selectFrom("sightings")
    .select([
      sql<number>`min(price_cents)`.as("minCents"),
      // Through numeric, which rounds half a cent up.
      sql<number>`(percentile_cont(0.5) within group (order by price_cents))::numeric::integer`.as(
        "medianCents",
      ),
      sql<number>`max(price_cents)`.as("maxCents"),
      sql<number>`count(price_cents)`.as("reportCount"),
    ])
    .where("bottleId", "=", bottleId)
    .where("takenAt", ">=", subHours(clock.now(), PRICE_WINDOW_HOURS))
    .where("status", "!=", "hidden")
    .executeTakeFirstOrThrow();
  return range.reportCount > 0 ? range : null;
}

/** Call it, holding the bottle's lock, after any change to the bottle's prices. */
export async function refreshMedianPrice(transaction: Context, bottleId: string): Promise<void> {
  const { database } = transaction;
  const range = await getPriceRange(transaction, bottleId);
  if (!range || range.reportCount < MIN_MEDIAN_REPORT_COUNT) {
    await database.deleteFrom("bottlePrices").where("bottleId", "=", bottleId).execute();
    return;
  }
  const median = { medianCents: range.medianCents, reportCount: range.reportCount };
  await database
    .insertInto("bottlePrices")
    .values({ bottleId, ...median })
    .onConflict((conflict) => conflict.column("bottleId").doUpdateSet(median))
    .execute();
}

/** A condition on the `sightings` table. */
export function isGoodPrice(): RawBuilder<boolean> {
  return sql`exists (
    select from bottle_prices
    where bottle_prices.bottle_id = sightings.bottle_id
      and sightings.price_cents * 100 <= median_cents * ${GOOD_PRICE_MAX_PERCENT_OF_MEDIAN}
  )`;
}
