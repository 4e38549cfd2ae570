import { expect, type Locator } from "@playwright/test";

const SCROLL_STEP_PIXELS = 500;
const POLL_INTERVAL_MS = 250;
const LIST_POINT = { x: 160, y: 400 };

/** Scrolls a virtualized list down until it has rendered `row`. */
export async function scrollUntilRendered(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await mouse.move(LIST_POINT.x, LIST_POINT.y);
  await expect
    .poll(
      async () => {
        const isRendered = await row.isVisible();
        if (!isRendered) await mouse.wheel(0, SCROLL_STEP_PIXELS);
        return isRendered;
      },
      { intervals: [POLL_INTERVAL_MS] },
    )
    .toBe(true);
}
