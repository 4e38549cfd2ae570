import { sql, type RawBuilder } from "kysely";
import type { Context } from "../src/context";

/** Each query selects the rows that break its invariant. */
function getViolationQueries(timeZone: string): Record<string, RawBuilder<unknown>> {
  const expectedTotals = sql`
    select user_id, period_key, sum(points) as points
    from point_events, lateral (select created_at at time zone ${timeZone}) as local (time),
      unnest(array[
        'all',
        'week:' || date_trunc('week', local.time)::date,
        'month:' || date_trunc('month', local.time)::date
      ]) as period_key
    where not is_revoked group by 1, 2`;
  return {
    "a user's points equal their unrevoked events": sql`
      select from users where points <> (
        select coalesce(sum(points), 0) from point_events where user_id = users.id and not is_revoked
      )`,
    "leaderboard totals equal the unrevoked events": sql`
      select from point_totals full join (${expectedTotals}) as expected using (user_id, period_key)
      where point_totals.points is distinct from expected.points`,
    "rank counts equal the totals": sql`
      select from point_total_counts full join (
        select period_key, cell as grid_cell, points, count(*)
        from point_totals, unnest(array[grid_cell, 'all']) as cell
        where cell is not null group by 1, 2, 3
      ) as expected using (period_key, grid_cell, points)
      where coalesce(user_count, 0) <> coalesce(count, 0)`,
    "exactly the hidden sightings have revoked points": sql`
      select from point_events join sightings on sightings.id = sighting_id
      where is_revoked <> (status = 'hidden')`,
    "nobody earns over 200 points a day": sql`
      select user_id, (created_at at time zone ${timeZone})::date from point_events
      group by 1, 2 having sum(points) > 200`,
    "nobody gets over 20 alerts a day": sql`
      select user_id, (sent_at at time zone ${timeZone})::date from alerts
      group by 1, 2 having count(*) > 20`,
    "a bottle has at most one active sighting at a store": sql`
      select from sightings join bottles on bottles.id = bottle_id where status = 'active'
      group by coalesce(merged_into, bottle_id), store_id having count(*) > 1`,
  };
}

/** Recomputes what the services maintain, and names each invariant that the database breaks. */
export async function listViolatedInvariants({
  database,
  timeZone,
}: Pick<Context, "database" | "timeZone">): Promise<string[]> {
  const violatedInvariants = [];
  for (const [invariant, query] of Object.entries(getViolationQueries(timeZone))) {
    const { rows } = await query.execute(database);
    if (rows.length > 0) violatedInvariants.push(invariant);
  }
  return violatedInvariants;
}
