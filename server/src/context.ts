import type { Logger } from "pino";
import type { Mailer } from "./adapters/mailer";
import type { PhotoStorage } from "./adapters/photo-storage";
import type { PushSender } from "./adapters/push-sender";
import type { Connection } from "./database/connect";
import { acquireWriteLock } from "./database/locks";

interface Clock {
  now(): Date;
}

/** What an entry point hands to the routes, jobs and services. */
export interface Context extends Connection {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  photoStorage: PhotoStorage;
  pushSender: PushSender;
  authSecret: string;
  /** The zone of the days, weeks and months that limits and leaderboards use. */
  timeZone: string;
  /** How many reverse proxies append to X-Forwarded-For. */
  trustedProxyCount: number;
}

/** Calls `callback` with a context whose `database` is one transaction. */
export function runTransaction<Result>(
  context: Context,
  callback: (transaction: Context) => Promise<Result>,
  lockMode: "shared" | "exclusive" = "shared",
): Promise<Result> {
  return context.database.transaction().execute(async (database) => {
    await acquireWriteLock(database, lockMode);
    return callback({ ...context, database });
  });
}
