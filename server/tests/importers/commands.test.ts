import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { TEST_DATABASE_URL } from "../support/test-server";
import { FIXTURE_DIRECTORY } from "./import-support";

function runCommand(scriptName: string, ...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", `src/cli/${scriptName}.ts`, ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: TEST_DATABASE_URL, INIT_CWD: FIXTURE_DIRECTORY },
    },
  );
}

test.each([
  [
    "import-stores",
    "license-list.csv",
    "5 rows: 3 added, 0 updated, 0 unchanged, 2 skipped\n  1 inactive (line 4)",
  ],
  ["import-catalog", "price-list.csv", "6 rows: 3 added, 0 updated, 0 unchanged, 3 skipped"],
])(
  "%s reads a path relative to the caller and prints its report",
  async (scriptName, fileName, expectedText) => {
    const { stdout } = await runCommand(scriptName, fileName);

    expect(stdout).toContain(expectedText);
  },
);

test("exits with status 1 and names a missing file", async () => {
  await expect(runCommand("import-stores", "absent.csv")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Nothing was imported from .*absent.csv: ENOENT/),
  });
});
