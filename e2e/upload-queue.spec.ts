import { moveNorth } from "./support/coordinates";
import { expect, test } from "./support/fixtures";
import { getButton, takePhoto } from "./support/report-steps";

const RECONNECT_TIMEOUT_MS = 60_000;

test.beforeEach(async ({ api, app, page }) => {
  await api.createStore();
  await app.open({ user: await api.createUser(), path: "/report" });
  await expect(page.getByText("You're at Oak Street Spirits")).toBeVisible();
});

test("a photo taken in airplane mode is queued, and read once the network is back", async ({
  app,
  page,
}) => {
  await app.updateDevice({ isOnline: false });
  await takePhoto(app, "shelf");
  await expect(page.getByText("Queued")).toBeVisible();

  await app.updateDevice({ isOnline: true });

  await expect(page.getByText("4 bottles found")).toBeVisible({ timeout: RECONNECT_TIMEOUT_MS });
});

test("a report submitted offline is accepted later, far from the store", async ({
  app,
  page,
  origin,
}) => {
  await takePhoto(app, "single");
  await expect(getButton(page, "Submit 1 sighting")).toBeEnabled();
  await app.updateDevice({ isOnline: false });
  await getButton(page, "Submit 1 sighting").click();
  await expect(page.getByText("Waiting for a connection")).toBeVisible();

  await app.moveTo(moveNorth(origin, 8000));
  await app.updateDevice({ isOnline: true });

  await expect(page.getByText("Thanks! You earned 15 points.")).toBeVisible();
});
