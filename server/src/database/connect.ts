import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { OperatorError } from "../operator-error";
import type { DB } from "./generated/schema";

export type Database = Kysely<DB>;

export interface Connection {
  database: Database;
  pool: pg.Pool;
}

const MAX_CONNECTION_COUNT = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
const EXAMPLE_URL = "postgres://USER:PASSWORD@localhost:5432/bluetick";

// A calendar date stays a string: pg would parse it as local midnight.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
// Counts, sums and sequence numbers stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** The pool replaces a broken connection, and its query rejects with the same error. */
function ignoreConnectionError(): void {}

/** Opens no connection until the first query. */
export function createConnection(databaseUrl: string): Connection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any of our queries.
    options: "-c jit=off",
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  const dialect = new PostgresDialect({ pool });
  return { pool, database: new Kysely<DB>({ dialect, plugins: [new CamelCasePlugin()] }) };
}

export async function connectDatabase(databaseUrl: string | undefined): Promise<Connection> {
  if (!databaseUrl) {
    throw new OperatorError(`Set DATABASE_URL to PostgreSQL's address, such as ${EXAMPLE_URL}.`);
  }
  const connection = createConnection(databaseUrl);
  try {
    await connection.pool.query("select 1");
  } catch (cause) {
    const reason = (cause instanceof Error && cause.message) || "connection refused";
    throw new OperatorError(
      `PostgreSQL is unreachable (${reason}): start it, or set DATABASE_URL to its address, such as ${EXAMPLE_URL}.`,
    );
  }
  return connection;
}
