import { spawnSync } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { renderSinglePhoto } from "../../dev/render-photo";
import { createBottle } from "./factories";

const directory = await mkdtemp(join(tmpdir(), "bluetick-recognize-"));
const photo = await renderSinglePhoto({ ...createBottle("Buffalo Trace", ""), priceCents: 2799 });
await writeFile(join(directory, "bottle.jpg"), photo);
await writeFile(join(directory, "notes.txt"), "not an image");
afterAll(() => rm(directory, { recursive: true }));

function runRecognize(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", "src/cli/recognize.ts", ...commandArguments],
    {
      cwd: join(import.meta.dirname, "../.."),
      env: { ...process.env, INIT_CWD: directory },
      encoding: "utf8",
    },
  );
}

test("prints a JSON line for a path relative to the caller's directory", () => {
  const { file, detections } = JSON.parse(runRecognize("--mode", "single", "bottle.jpg").stdout);

  expect(file).toBe("bottle.jpg");
  expect(detections[0].candidates[0]).toMatchObject({
    name: "Buffalo Trace",
    brand: "Buffalo Trace",
  });
});

test("names a file that is not an image, continues and fails", () => {
  const { status, stdout, stderr } = runRecognize("--mode", "single", "notes.txt", "bottle.jpg");

  expect(stderr).toContain("Cannot recognize notes.txt");
  expect(JSON.parse(stdout).file).toBe("bottle.jpg");
  expect(status).toBe(1);
});

test("prints the usage for an unknown mode", () => {
  expect(runRecognize("--mode", "aisle", "bottle.jpg")).toMatchObject({
    status: 1,
    stderr: "Usage: npm run recognize -- --mode single|shelf FILE...\n",
  });
});
