import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain price_cents as integer check (value between 100 and 10000000);

    create type photo_mode as enum ('single', 'shelf');
    create type photo_state as enum ('uploaded', 'analyzed', 'failed');

    create table photos (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      storage_key text not null,
      mode photo_mode not null,
      state photo_state not null default 'uploaded',
      width integer not null,
      height integer not null,
      lat latitude not null,
      lng longitude not null,
      taken_at timestamptz not null,
      total_detection_count integer not null default 0,
      -- The response to the photo's report, which a repeated request receives again.
      report_result jsonb,
      created_at timestamptz not null
    );
    create index photos_user on photos (user_id);
    create index photos_unreported on photos (created_at) where report_result is null;

    create table detections (
      photo_id uuid not null references photos on delete cascade,
      detection_index integer not null check (detection_index between 0 and 14),
      label text not null,
      brand text,
      proof double precision,
      price_cents integer,
      box double precision[] not null check (cardinality(box) = 4),
      confidence double precision not null check (confidence between 0 and 1),
      candidate_ids uuid[] not null,
      -- What the user reported for this detection: the ground truth for measuring accuracy.
      chosen_bottle_id uuid references bottles,
      chosen_price_cents price_cents,
      primary key (photo_id, detection_index)
    );

    create type sighting_status as enum ('active', 'gone', 'hidden');
    create type hidden_reason as enum ('flags', 'moderator', 'withdrawn');

    create table sightings (
      id uuid primary key default gen_random_uuid(),
      bottle_id uuid not null references bottles,
      store_id uuid not null references stores,
      user_id uuid references users on delete set null,
      photo_id uuid references photos on delete set null,
      box double precision[] check (cardinality(box) = 4),
      -- The store's position, copied so that one index finds a bottle near a point.
      lat latitude not null,
      lng longitude not null,
      reported_price_cents price_cents,
      -- The newest price: a confirmation's, or else the reporter's.
      price_cents price_cents,
      is_new_arrival boolean not null default false,
      is_rare boolean not null default false,
      status sighting_status not null default 'active',
      hidden_reason hidden_reason,
      status_before_hidden sighting_status check (status_before_hidden <> 'hidden'),
      superseded_by_id uuid references sightings deferrable initially deferred,
      confirm_count integer not null default 0,
      gone_count integer not null default 0,
      taken_at timestamptz not null,
      last_confirmed_at timestamptz not null,
      created_at timestamptz not null,
      check ((status = 'hidden') = (hidden_reason is not null)),
      check ((status = 'hidden') = (status_before_hidden is not null))
    );
    create unique index sightings_one_active on sightings (store_id, bottle_id)
      where status = 'active';
    create index sightings_history on sightings (store_id, bottle_id, taken_at);
    create index sightings_active_by_bottle on sightings (bottle_id, lat, lng)
      include (last_confirmed_at, price_cents, id) where status = 'active';
    create index sightings_active_by_position on sightings (lat, lng) where status = 'active';
    create index sightings_prices on sightings (bottle_id, taken_at) include (price_cents, status);
    create index sightings_user on sightings (user_id, created_at);
    create index sightings_photo on sightings (photo_id);

    create type confirmation_kind as enum ('still_there', 'gone');

    create table confirmations (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      sighting_id uuid not null references sightings,
      user_id uuid references users on delete set null,
      kind confirmation_kind not null,
      price_cents price_cents,
      lat latitude,
      lng longitude,
      -- When the user saw the shelf: the photo's time for a duplicate report.
      observed_at timestamptz not null
    );
    create index confirmations_sighting on confirmations (sighting_id, sequence_number);
    create index confirmations_user on confirmations (user_id);

    create type flag_reason as enum ('wrong_bottle', 'wrong_price', 'fake', 'resale', 'offensive');

    create table flags (
      id uuid primary key default gen_random_uuid(),
      sighting_id uuid not null references sightings,
      user_id uuid references users on delete set null,
      reason flag_reason not null,
      resolved boolean not null default false,
      created_at timestamptz not null,
      unique (sighting_id, user_id)
    );
    create index flags_unresolved on flags (sighting_id, created_at) where not resolved;
    create index flags_user on flags (user_id);

    -- Each bottle's 90-day median, so that a list compares prices without aggregating per row.
    create table bottle_prices (
      bottle_id uuid primary key references bottles,
      median_cents price_cents not null,
      report_count integer not null
    );
  `.execute(database);
}
