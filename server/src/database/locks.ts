import { sql } from "kysely";
import type { Database } from "./connect";

// Transactions lock in one order, so that they cannot deadlock: the write lock, the photo,
// bottles (sorted), sightings, users (sorted), and last the leaderboard's counts.

const WRITE_LOCK_KEY = 0;

/**
 * Every transaction holds this lock. Merges, account deletions and store imports rewrite rows
 * of any bottle, sighting or user, so they hold it exclusively.
 */
export async function acquireWriteLock(
  transaction: Database,
  mode: "shared" | "exclusive",
): Promise<void> {
  const lockFunction = mode === "shared" ? "pg_advisory_xact_lock_shared" : "pg_advisory_xact_lock";
  await sql`select ${sql.raw(lockFunction)}(${WRITE_LOCK_KEY})`.execute(transaction);
}

/** Takes an advisory lock on each key, in sorted order, until the transaction ends. */
export async function acquireKeyLocks(transaction: Database, keys: string[]): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(key, 0))
    from unnest(${keys.toSorted()}::text[]) as key
  `.execute(transaction);
}
