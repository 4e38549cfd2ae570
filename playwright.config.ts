import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_URL,
  PREVIEW_URL,
} from "./e2e/support/settings";

/** In order of preference: the headless shell opens pages faster. */
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];
const OUTPUT_DIRECTORY = path.join(__dirname, "test-results", API_PORT);
const SERVER_START_TIMEOUT_MS = 600_000;

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH. Set CHROMIUM_PATH.`);
}

const apiServer = {
  command: "npm run dev --prefix server",
  env: {
    DATABASE_URL,
    PORT: API_PORT,
    PHOTO_DIRECTORY: path.join(OUTPUT_DIRECTORY, "photos"),
    RESET_DATABASE: "on",
  },
  url: `${API_URL}/health`,
  timeout: SERVER_START_TIMEOUT_MS,
};

const appServer = {
  command: `expo export --platform web dev && serve dev/dist --single --no-clipboard --no-compression --listen tcp://localhost:${APP_PORT}`,
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NO_UPDATE_CHECK: "1" },
  url: APP_URL,
  timeout: SERVER_START_TIMEOUT_MS,
};

export default defineConfig({
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "**/screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
  ],
  webServer: PREVIEW_URL ? [apiServer] : [apiServer, appServer],
  // The server has one recognizer scenario at a time.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  outputDir: OUTPUT_DIRECTORY,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // The headless shell hints fonts by default, which spaces text unlike a phone.
      args: ["--font-render-hinting=none"],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
