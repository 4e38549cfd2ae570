import { fileURLToPath } from "node:url";
import { parseEnvironment, type Environment } from "../src/environment";

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/bluetick";

/** The production settings with defaults that work on a developer's machine. */
export function getDevelopmentEnvironment(overrides: NodeJS.ProcessEnv = {}): Environment {
  return parseEnvironment({
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "Bluetick <codes@bluetick.example>",
    AUTH_SECRET: "development-only-secret-development-only",
    PHOTO_DIRECTORY: fileURLToPath(new URL("../.photos", import.meta.url)),
    LOG_LEVEL: "warn",
    ...process.env,
    ...overrides,
  });
}
