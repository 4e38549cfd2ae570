import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type hunt_status as enum ('hunting', 'bagged');

    create table hunt_items (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      bottle_id uuid not null references bottles,
      status hunt_status not null default 'hunting',
      max_price_cents price_cents,
      bagged_at timestamptz,
      created_at timestamptz not null,
      unique (user_id, bottle_id),
      check ((status = 'bagged') = (bagged_at is not null))
    );
    create index hunt_items_bottle on hunt_items (bottle_id, status)
      include (user_id, max_price_cents);
    create index hunt_items_newest on hunt_items (created_at) include (bottle_id)
      where status = 'hunting';

    create table alerts (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      sighting_id uuid not null references sightings,
      -- Shared by the alerts of one report, which make one notification.
      batch_id uuid not null,
      sent_at timestamptz not null,
      read_at timestamptz,
      unique (sighting_id, user_id)
    );
    create index alerts_user on alerts (user_id, sequence_number);

    -- How many alerts were due on the user's latest day with alerts. May exceed the daily limit.
    create table daily_alert_counts (
      user_id uuid primary key references users on delete cascade,
      day date not null,
      due_count integer not null
    ) with (fillfactor = 50);

    create type point_kind as enum ('report', 'confirm', 'first_report_bonus');

    create table point_events (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      sighting_id uuid not null references sightings,
      kind point_kind not null,
      points integer not null check (points > 0),
      is_revoked boolean not null default false,
      created_at timestamptz not null
    );
    create index point_events_user on point_events (user_id, created_at);
    create index point_events_sighting on point_events (sighting_id);

    -- The sum of a user's unrevoked point events in one period, with the grid cell of their home.
    create table point_totals (
      user_id uuid not null references users,
      period_key text not null,
      grid_cell text,
      points integer not null check (points > 0),
      primary key (user_id, period_key)
    );
    create index point_totals_ranking on point_totals (period_key, points desc, user_id);
    create index point_totals_cell_ranking
      on point_totals (period_key, grid_cell, points desc, user_id);

    -- How many users have each total, per grid cell and under 'all'. A rank sums these rows
    -- instead of counting users.
    create table point_total_counts (
      period_key text not null,
      grid_cell text not null,
      points integer not null,
      user_count integer not null,
      primary key (period_key, grid_cell, points)
    );
  `.execute(database);
}
