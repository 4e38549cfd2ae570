import { randomUUID } from "node:crypto";
import { expect, test } from "../support/fixtures";

/** Each screen's route is also the path of its API request. */
const SCREEN_PATHS = {
  bottle: `/bottles/${randomUUID()}`,
  sighting: `/sightings/${randomUUID()}`,
  store: `/stores/${randomUUID()}`,
  alerts: "/alerts",
};

for (const [name, path] of Object.entries(SCREEN_PATHS)) {
  test(`${name} without data`, async ({ api, app, page, capture }) => {
    await app.stallRequests(`${path}*`);
    await app.open({ user: await api.createUser(), path });
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await capture(`${name}/loading`);

    await app.failRequests(`${path}*`);
    await page.reload();
    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await capture(`${name}/error`);

    await app.updateDevice({ isOnline: false });
    await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
    await capture(`${name}/offline-empty`);
  });
}
