import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain latitude as double precision check (value between -90 and 90);
    create domain longitude as double precision check (value between -180 and 180);

    -- Haversine distance. One immutable expression, so that the planner inlines it.
    create function distance_meters(lat1 float8, lng1 float8, lat2 float8, lng2 float8)
    returns float8 language sql immutable parallel safe
    return 2 * 6371008.8 * asin(float8smaller(1, sqrt(
      sin(radians(lat2 - lat1) / 2) ^ 2
      + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
    )));

    create type user_role as enum ('hunter', 'moderator');
    create type distance_units as enum ('mi', 'km');

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      handle text not null check (handle ~ '^[A-Za-z0-9_]{3,20}$'),
      birth_date date not null,
      role user_role not null default 'hunter',
      home_lat latitude,
      home_lng longitude,
      home_area_name text,
      last_lat latitude,
      last_lng longitude,
      last_area_name text,
      last_located_at timestamptz,
      radius_mi integer not null default 10 check (radius_mi between 1 and 50),
      alerts_on boolean not null default true,
      units distance_units not null default 'mi',
      push_token text unique,
      points integer not null default 0 check (points >= 0),
      suspended_at timestamptz,
      created_at timestamptz not null,
      check (num_nulls(home_lat, home_lng) in (0, 2)),
      check (num_nulls(last_lat, last_lng, last_located_at) in (0, 3))
    );
    create unique index users_handle_key on users (lower(handle));
    create index users_suspended on users (suspended_at) where suspended_at is not null;

    create table sign_in_codes (
      email_hash bytea primary key,
      code_hash bytea not null,
      attempt_count integer not null default 0,
      is_consumed boolean not null default false,
      expires_at timestamptz not null
    );

    -- A sign-up session has an e-mail and an expiry; a full session has a user.
    create table sessions (
      token_hash bytea primary key,
      user_id uuid references users on delete cascade,
      sign_up_email text,
      expires_at timestamptz,
      created_at timestamptz not null,
      check (num_nulls(user_id, sign_up_email) = 1),
      check ((sign_up_email is null) = (expires_at is null))
    );
    create index sessions_user on sessions (user_id);

    create table blocks (
      user_id uuid not null references users on delete cascade,
      blocked_user_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (user_id, blocked_user_id),
      check (user_id <> blocked_user_id)
    );
    create index blocks_blocked_user on blocks (blocked_user_id);

    -- The columns are defined by rate-limiter-flexible.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table zip_codes (
      zip_code text primary key check (zip_code ~ '^[0-9]{5}$'),
      city text not null,
      state text not null,
      lat latitude not null,
      lng longitude not null
    );
    create index zip_codes_position on zip_codes using gist (point(lng, lat));
  `.execute(database);
}
