import { Logger, runMigrations } from "graphile-worker";
import { Migrator, type Migration } from "kysely";
import type { Connection } from "./connect";
import * as accounts from "./migrations/001-accounts";
import * as catalog from "./migrations/002-catalog";
import * as sightings from "./migrations/003-sightings";
import * as huntsAndPoints from "./migrations/004-hunts-and-points";

const MIGRATIONS: Record<string, Migration> = {
  "001-accounts": accounts,
  "002-catalog": catalog,
  "003-sightings": sightings,
  "004-hunts-and-points": huntsAndPoints,
};

/** Applies the job queue's and our pending migrations. Returns the names of ours. */
export async function migrateDatabase({ database, pool }: Connection): Promise<string[]> {
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
