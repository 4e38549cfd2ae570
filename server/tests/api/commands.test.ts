import { spawnSync } from "node:child_process";
import { expect, test } from "vitest";
import { migrateDatabase } from "../../src/database/migrate";
import { createTestUser } from "../support/factories";
import { server, TEST_DATABASE_URL } from "../support/test-server";

function runEntry(entryPath: string, commandArguments: string[], environment: NodeJS.ProcessEnv) {
  const env = { PATH: process.env.PATH, ...environment };
  return spawnSync(process.execPath, ["--import", "tsx", entryPath, ...commandArguments], {
    env,
    encoding: "utf8",
  });
}

test("set-role makes a moderator", async () => {
  const user = await createTestUser({ email: "hunter@example.com" });

  runEntry("src/cli/set-role.ts", ["Hunter@example.com", "moderator"], {
    DATABASE_URL: TEST_DATABASE_URL,
  });

  expect((await user.get("/me")).body.role).toBe("moderator");
});

test("set-role names an unknown e-mail", () => {
  const result = runEntry("src/cli/set-role.ts", ["nobody@example.com", "moderator"], {
    DATABASE_URL: TEST_DATABASE_URL,
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: "No account has the e-mail nobody@example.com.\n",
  });
});

test.each([
  ["is not set", undefined],
  ["names no database", `${TEST_DATABASE_URL}_missing`],
])("the API says in one sentence what to set when DATABASE_URL %s", (_description, databaseUrl) => {
  const result = runEntry("src/index.ts", [], { DATABASE_URL: databaseUrl });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^.*set DATABASE_URL.*\n$/i),
  });
});

test("the API names each missing setting", () => {
  const { stderr } = runEntry("src/index.ts", [], {
    DATABASE_URL: TEST_DATABASE_URL,
    AUTH_SECRET: "short",
  });

  expect(stderr.trim().split("\n")).toEqual([
    "Set SMTP_URL to an address such as smtps://USER:PASSWORD@HOST.",
    "Set MAIL_FROM to the sender's e-mail address.",
    "Set AUTH_SECRET to random text of at least 32 characters.",
    "Set PHOTO_DIRECTORY to the directory that stores photos.",
  ]);
});

test("migrating again applies nothing", async () => {
  expect(await migrateDatabase(server.context)).toEqual([]);
});
