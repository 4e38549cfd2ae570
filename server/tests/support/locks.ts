import { sql } from "kysely";
import { expect, onTestFinished } from "vitest";
import type { Database } from "../../src/database/connect";
import { server } from "./test-server";

const WAIT_TIMEOUT_MS = 30_000;

/** Holds the locks that `acquireLocks` takes, until the returned function is called. */
export async function holdLocks(acquireLocks: (transaction: Database) => Promise<unknown>) {
  const transaction = await server.database.startTransaction().execute();
  async function releaseLocks() {
    if (!transaction.isCommitted) await transaction.commit().execute();
  }
  onTestFinished(releaseLocks);
  await acquireLocks(transaction);
  return releaseLocks;
}

/** `FOR UPDATE` also blocks the insertion of rows that refer to the users. */
export function holdUserLocks(users: { id: string }[]) {
  const userIds = users.map((user) => user.id);
  return holdLocks((transaction) =>
    transaction.selectFrom("users").select("id").where("id", "in", userIds).forUpdate().execute(),
  );
}

async function countBlockedConnections() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database);
  return rows.length;
}

export async function waitForBlockedConnections(expectedCount: number) {
  await expect.poll(countBlockedConnections, { timeout: WAIT_TIMEOUT_MS }).toBe(expectedCount);
}
