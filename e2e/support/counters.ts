import { appendFileSync, mkdirSync, statSync } from "node:fs";
import path from "node:path";

import { test } from "@playwright/test";

/**
 * Returns 0, 1, 2 and so on over a whole run. The count is the size of a file in the run's output
 * directory, because Playwright replaces the worker process after a failure and between projects.
 */
export function getNextIndex(counterName: string): number {
  const { outputDir } = test.info().project;
  const filePath = path.join(outputDir, `${counterName}.counter`);
  mkdirSync(outputDir, { recursive: true });
  appendFileSync(filePath, ".");
  return statSync(filePath).size - 1;
}
