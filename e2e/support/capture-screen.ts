import type { Page } from "@playwright/test";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

const OUTPUT_DIRECTORY = "screenshots";
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Spinners and skeletons never settle. */
const MAX_FRAME_COUNT = 6;

export interface CaptureOptions {
  /** Also captures the screen on a small phone. */
  includeSmall?: boolean;
}

/** Saves the first frame that equals its predecessor, so that transitions have ended. */
async function saveStableFrame(page: Page, fileName: string): Promise<void> {
  // The first animation frame delivers a theme or size change, and the second one follows its render.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, frame);
}

export async function captureScreen(
  page: Page,
  name: string,
  { includeSmall = false }: CaptureOptions = {},
): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await saveStableFrame(page, `${name}.${colorScheme}.png`);
  }

  const viewport = page.viewportSize();
  if (!includeSmall || !viewport) return;
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveStableFrame(page, `${name}.small.png`);
  await page.setViewportSize(viewport);
}
