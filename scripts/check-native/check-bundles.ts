import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runCommand } from "./run-command";

const MAX_BUNDLE_BYTES = 7_500_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|e2e|server|src\/__tests__)\//;

interface ExportMetadata {
  fileMetadata: Record<"ios" | "android", { bundle: string }>;
}

function checkBundle(platform: string, bundlePath: string): void {
  assert.equal(path.extname(bundlePath), ".hbc", `${bundlePath} is not Hermes bytecode`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  assert(sources.includes("/index.tsx"), `The ${platform} bundle lacks the production entry`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  assert(size < MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

export function checkBundles(projectDirectory: string, outputDirectory: string): void {
  runCommand(
    [
      "expo",
      "export",
      "-p",
      "ios",
      "-p",
      "android",
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    projectDirectory,
  );

  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"),
  );
  for (const platform of ["ios", "android"] as const) {
    checkBundle(platform, path.join(outputDirectory, metadata.fileMetadata[platform].bundle));
  }
}
