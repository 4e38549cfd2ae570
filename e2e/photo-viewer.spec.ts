import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { reportDetectedBottle } from "./support/sighting-steps";

function getViewerPhoto(page: Page) {
  return page.getByRole("dialog").getByRole("img", { name: "Photo of Eagle Rare 10 Year" });
}

async function getViewerPhotoWidth(page: Page) {
  return Math.round((await getViewerPhoto(page).boundingBox())?.width ?? 0);
}

test.beforeEach(async ({ api, app, page }) => {
  const { sightingId } = await reportDetectedBottle(
    await api.createUser(),
    await api.createStore(),
  );
  await app.open({ user: await api.createUser(), path: `/sightings/${sightingId}` });
  await page.getByRole("button", { name: "View the photo full screen" }).click();
  await getViewerPhoto(page).click({ trial: true });
});

test("marks the bottle's box", async ({ page }) => {
  await expect(
    page.getByRole("dialog").getByRole("img", { name: "Box around Eagle Rare 10 Year" }),
  ).toBeVisible();
});

test("zooms on a double tap", async ({ page }) => {
  await getViewerPhoto(page).dblclick();

  await expect.poll(() => getViewerPhotoWidth(page)).toBe(1560);
});

test("zooms on a pinch", async ({ page }) => {
  const session = await page.context().newCDPSession(page);

  for (let offset = 30; offset <= 130; offset += 10) {
    await session.send("Input.dispatchTouchEvent", {
      type: offset === 30 ? "touchStart" : "touchMove",
      touchPoints: [
        { id: 0, x: 195 - offset, y: 420 },
        { id: 1, x: 195 + offset, y: 420 },
      ],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect.poll(() => getViewerPhotoWidth(page)).toBeGreaterThan(600);
});
