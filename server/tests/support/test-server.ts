import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runOnce } from "graphile-worker";
import { sql } from "kysely";
import { afterAll, afterEach, beforeAll, beforeEach } from "vitest";
import { FakeLabelRecognizer } from "../../dev/fake-label-recognizer";
import { FakePushSender } from "../../dev/fake-push-sender";
import { createDatabase, dropDatabase, getScratchDatabaseUrl } from "../../dev/scratch-database";
import type { Mail } from "../../src/adapters/mailer";
import { createDirectoryPhotoStorage } from "../../src/adapters/photo-storage";
import { createApp } from "../../src/app";
import type { Context } from "../../src/context";
import { createConnection } from "../../src/database/connect";
import { migrateDatabase } from "../../src/database/migrate";
import { DEFAULT_TIME_ZONE } from "../../src/environment";
import { createRunnerOptions } from "../../src/jobs/start-worker";
import { createDatabaseTasks, createRecognitionTasks } from "../../src/jobs/task-lists";
import { createLogger } from "../../src/logger";
import { FakeClock } from "./fake-clock";

// Importing this module gives the test file its own database, emptied before each test.

export const TEST_DATABASE_URL = getScratchDatabaseUrl(`test_${process.env.VITEST_POOL_ID}`);
const connection = createConnection(TEST_DATABASE_URL);

async function createTestServer() {
  const mails: Mail[] = [];
  const logLines: string[] = [];
  const clock = new FakeClock();
  const pushSender = new FakePushSender();
  const recognizer = new FakeLabelRecognizer();
  const photoDirectory = await mkdtemp(join(tmpdir(), "bluetick-photos-"));
  const context: Context = {
    ...connection,
    clock,
    pushSender,
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
    mailer: { sendMail: async (mail) => void mails.push(mail) },
    photoStorage: createDirectoryPhotoStorage(photoDirectory),
    authSecret: "test-secret",
    timeZone: DEFAULT_TIME_ZONE,
    trustedProxyCount: 0,
  };
  const taskList = {
    ...createDatabaseTasks(context),
    ...createRecognitionTasks(context, recognizer),
  };
  return {
    app: createApp(context),
    context,
    database: connection.database,
    clock,
    mails,
    logLines,
    pushSender,
    recognizer,
    photoDirectory,
    /** Runs every job that is due, through the real job queue. */
    runJobs: () => runOnce({ ...createRunnerOptions(context), taskList }),
  };
}

/** The current test's app and the stand-ins behind it. */
export let server: Awaited<ReturnType<typeof createTestServer>>;

/** One statement, so that foreign keys are checked after every table is empty. */
async function emptyTables() {
  const { rows } = await sql<{ tableName: string }>`
    select tablename as table_name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'catalog_version'
  `.execute(connection.database);
  const deletions = rows.map(
    ({ tableName }) => `deleted_${tableName} as (delete from ${tableName})`,
  );
  await connection.pool.query(`with ${deletions.join()} delete from graphile_worker._private_jobs`);
}

beforeAll(async () => {
  await dropDatabase(TEST_DATABASE_URL);
  await createDatabase(TEST_DATABASE_URL);
  await migrateDatabase(connection);
});

beforeEach(async () => {
  await emptyTables();
  server = await createTestServer();
});

afterEach(() => rm(server.photoDirectory, { recursive: true, force: true }));

afterAll(() => connection.pool.end());
