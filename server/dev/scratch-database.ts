import { sql } from "kysely";
import { connectDatabase, type Database } from "../src/database/connect";
import { OperatorError } from "../src/operator-error";
import { DEVELOPMENT_DATABASE_URL } from "./environment";

function parseDatabaseUrl(databaseUrl: string): URL {
  if (URL.canParse(databaseUrl)) return new URL(databaseUrl);
  throw new OperatorError(
    "Set DATABASE_URL to an address such as postgres://USER:PASSWORD@localhost:5432/bluetick.",
  );
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
}

/** The address of a database beside the development one, such as bluetick_test. */
export function getScratchDatabaseUrl(suffix: string): string {
  const url = parseDatabaseUrl(DEVELOPMENT_DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.href;
}

async function runOnServer(
  databaseUrl: string,
  callback: (database: Database) => Promise<unknown>,
): Promise<void> {
  const maintenanceUrl = parseDatabaseUrl(databaseUrl);
  maintenanceUrl.pathname = "postgres";
  const { database, pool } = await connectDatabase(maintenanceUrl.href);
  await callback(database).finally(() => pool.end());
}

/** Does nothing if the database exists. */
export function createDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnServer(databaseUrl, async (database) => {
    const { rows } = await sql`select from pg_database where datname = ${name}`.execute(database);
    if (rows.length === 0)
      await sql`create database ${sql.id(name)}`.execute(database.withoutPlugins());
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnServer(databaseUrl, (database) =>
    sql`drop database if exists ${sql.id(name)} with (force)`.execute(database.withoutPlugins()),
  );
}
