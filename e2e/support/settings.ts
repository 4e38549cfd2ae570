const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/bluetick";

/** The test database is dropped at every start, so its name always extends that of DATABASE_URL. */
function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += `_${process.env.E2E_DATABASE_SUFFIX ?? "e2e"}`;
  return url.href;
}

export const DATABASE_URL = getTestDatabaseUrl();

export const API_PORT = process.env.E2E_API_PORT ?? "3100";
export const API_URL = `http://localhost:${API_PORT}`;

/** The address of a running `expo start --web dev`. Without it, the app is exported and served. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL;
export const APP_PORT = process.env.E2E_APP_PORT ?? "8100";
export const APP_URL = PREVIEW_URL ?? `http://localhost:${APP_PORT}`;
