import { expect, type Page } from "@playwright/test";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

const OUTPUT_DIRECTORY = "screenshots";
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Spinners and skeletons never settle. */
const MAX_FRAME_COUNT = 6;
const BACKGROUND_COLORS = { light: "rgb(250, 246, 239)", dark: "rgb(15, 21, 30)" };
const THEME_CHANGE_TIMEOUT_MS = 3000;

export interface CaptureOptions {
  /** Also captures the screen on a small phone. */
  includeSmall?: boolean;
}

/** Chromium drops the change event if the app reads the media query first, so the change repeats. */
async function setColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  const background = page.locator(`[style*="background-color: ${BACKGROUND_COLORS[colorScheme]}"]`);
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === "dark" ? "light" : "dark" });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(background.first()).toBeAttached({ timeout: THEME_CHANGE_TIMEOUT_MS });
  }).toPass();
}

/** Returns the first frame that equals its predecessor, so that transitions have ended. */
async function waitForStableFrame(page: Page): Promise<Buffer> {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

async function saveStableFrame(page: Page, fileName: string): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await waitForStableFrame(page));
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
    await setColorScheme(page, colorScheme);
    await saveStableFrame(page, `${name}.${colorScheme}.png`);
  }

  const viewport = page.viewportSize();
  if (!includeSmall || !viewport) return;
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveStableFrame(page, `${name}.small.png`);
  await page.setViewportSize(viewport);
  // The safe areas change after the size, which would move a control during the next click.
  await waitForStableFrame(page);
}
