import { test as base, type BrowserContext } from "@playwright/test";

import type { Coordinates } from "@/lib/coordinates";

import { ApiDriver } from "./api-driver";
import { AppDriver } from "./app-driver";
import { captureScreen, type CaptureOptions } from "./capture-screen";
import { createUniqueOrigin } from "./coordinates";

interface Fixtures {
  /** A position with no other test's users or stores within 50 miles. */
  origin: Coordinates;
  api: ApiDriver;
  app: AppDriver;
  /** A second phone. */
  otherApp: AppDriver;
  /** Saves the page as screenshots/NAME.light.png and NAME.dark.png. */
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}

/** Keeps a running preview from reloading the page when a source file changes. */
async function blockHotReload(context: BrowserContext): Promise<void> {
  await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
}

export const test = base.extend<Fixtures>({
  origin: async ({}, provide) => {
    await provide(createUniqueOrigin());
  },
  api: async ({ origin }, provide) => {
    const api = new ApiDriver(origin);
    await api.setRecognizer("fixed");
    await provide(api);
  },
  app: async ({ page }, provide) => {
    await blockHotReload(page.context());
    await provide(new AppDriver(page));
  },
  otherApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await blockHotReload(context);
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },
  capture: async ({ page }, provide) => {
    await provide((name, options) => captureScreen(page, name, options));
  },
});

export { expect } from "@playwright/test";
