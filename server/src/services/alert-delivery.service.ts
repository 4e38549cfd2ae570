import { randomUUID } from "node:crypto";
import { subHours } from "date-fns/subHours";
import { sql, type RawBuilder } from "kysely";
import { runTransaction, type Context } from "../context";
import {
  computeDistance,
  getBoundingBox,
  isInBoundingBox,
  METERS_PER_MILE,
  type Position,
} from "../database/geography";
import { acquireKeyLocks } from "../database/locks";
import { MAX_RADIUS_MI } from "../schemas/common.schema";
import { getCalendarDate } from "./calendar";
import { isActive } from "./sighting-status.service";
import { LAST_LOCATION_MAX_AGE_HOURS } from "./viewer";

const MAX_DAILY_ALERT_COUNT = 20;

/** One user's new alerts from one report, the rarest bottle first. */
export interface AlertBatch {
  userId: string;
  sightingIds: string[];
}

/** Allocated bottles first, then those marked rare, then those with the fewest prices in 90 days. */
function listRarestFirst(
  context: Context,
  sightingIds: string[],
): Promise<({ id: string } & Position)[]> {
  return context.database
    .selectFrom("sightings")
    .innerJoin("bottles", "bottles.id", "sightings.bottleId")
    .leftJoin("bottlePrices", "bottlePrices.bottleId", "bottles.id")
    .select(["sightings.id", "lat", "lng"])
    .where("sightings.id", "in", sightingIds)
    .where(isActive(context))
    .orderBy(sql`is_allocated desc, is_rare desc, report_count nulls first, name`)
    .execute();
}

/** A condition on the `users` table. The constant box spares most rows the distance. */
function isWithinUserRadius(columnPrefix: string, store: Position): RawBuilder<boolean> {
  const widestBox = getBoundingBox(store, MAX_RADIUS_MI * METERS_PER_MILE);
  return sql`(
    ${isInBoundingBox(columnPrefix, widestBox)}
    and ${computeDistance(columnPrefix, store)} <= users.radius_mi * ${METERS_PER_MILE}::float8
  )`;
}

async function insertDueAlerts(
  { database, clock, timeZone }: Context,
  sightingIds: string[],
  store: Position,
): Promise<AlertBatch[]> {
  const now = clock.now();
  const { rows } = await sql<AlertBatch>`
    with due as (
      select users.id as user_id, sightings.id as sighting_id, rarity_rank,
        count(*) over (partition by users.id order by rarity_rank desc) - 1 as later_count
      from unnest(${sightingIds}::uuid[]) with ordinality as reported (id, rarity_rank)
      join sightings using (id)
      join hunt_items on hunt_items.bottle_id = sightings.bottle_id
      join users on users.id = hunt_items.user_id
      where hunt_items.status = 'hunting'
        and (sightings.price_cents > hunt_items.max_price_cents) is not true
        and users.alerts_on and users.suspended_at is null
        and (
          ${isWithinUserRadius("users.home_", store)}
          or ${isWithinUserRadius("users.last_", store)}
            and users.last_located_at >= ${subHours(now, LAST_LOCATION_MAX_AGE_HOURS)}
        )
        and users.id is distinct from sightings.user_id
        and (sightings.id, users.id) not in (
          select sighting_id, user_id from alerts where sighting_id = any(${sightingIds})
          union all
          select sighting_id, user_id from confirmations
          where sighting_id = any(${sightingIds}) and user_id is not null
        )
    ),
    -- The upsert serializes concurrent jobs per user; user id order keeps them from deadlocking.
    counts as (
      insert into daily_alert_counts as stored (user_id, day, due_count)
      select user_id, ${getCalendarDate(now, timeZone)}::date, count(*)
      from due group by user_id order by user_id
      on conflict (user_id) do update set
        day = greatest(stored.day, excluded.day),
        due_count = excluded.due_count
          + case when stored.day < excluded.day then 0 else stored.due_count end
      returning user_id, due_count
    ),
    inserted as (
      insert into alerts (user_id, sighting_id, batch_id, sent_at)
      select user_id, sighting_id, ${randomUUID()}::uuid, ${now}::timestamptz
      from due join counts using (user_id)
      where due_count - later_count <= ${MAX_DAILY_ALERT_COUNT}
      order by user_id, rarity_rank
      returning user_id, sighting_id, sequence_number
    )
    select user_id, array_agg(sighting_id order by sequence_number) as sighting_ids
    from inserted group by user_id
  `.execute(database);
  return rows;
}

/** Alerts the hunters near the sightings, which are all at one store. Safe to repeat. */
export function createAlerts(context: Context, sightingIds: string[]): Promise<AlertBatch[]> {
  return runTransaction(context, async (transaction) => {
    // A repeated job waits here and then finds its alerts, so it counts none of them twice.
    await acquireKeyLocks(transaction.database, sightingIds);
    const sightings = await listRarestFirst(transaction, sightingIds);
    const [rarest] = sightings;
    if (!rarest) return [];
    return insertDueAlerts(
      transaction,
      sightings.map((sighting) => sighting.id),
      rarest,
    );
  });
}
