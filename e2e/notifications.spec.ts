import type { Page } from "@playwright/test";

import { createHuntItem } from "@/lib/api/generated";

import type { ApiDriver } from "./support/api-driver";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

function getNotificationBanner(page: Page) {
  return page.getByRole("button", { name: /^Notification: / });
}

async function receiveReportOfTwoHuntedBottles(api: ApiDriver, app: AppDriver) {
  const user = await api.createUser();
  const [commonBottle, rareBottle] = [await api.createBottle(), await api.createBottle()];
  for (const { id } of [commonBottle, rareBottle]) {
    await createHuntItem({ client: user.client, body: { bottleId: id } });
  }
  await Promise.all([app.page.waitForResponse("**/notifications"), app.open({ user })]);

  await api.createReport([
    { bottleId: commonBottle.id },
    { bottleId: rareBottle.id, isRare: true },
  ]);
  await expect.poll(() => api.getPushes(user.id)).toHaveLength(1);
  await app.page.reload();
  await expect(getNotificationBanner(app.page)).toBeVisible();
  return rareBottle;
}

test("a report makes one notification that names the rarest bottle and counts the rest", async ({
  api,
  app,
}) => {
  const rareBottle = await receiveReportOfTwoHuntedBottles(api, app);

  expect((await app.getDeviceState()).notifications).toHaveLength(1);
  await expect(getNotificationBanner(app.page)).toContainText(
    new RegExp(`${rareBottle.name}.*1 more`),
  );
});

test("tapping a notification opens its sighting", async ({ api, app }) => {
  const rareBottle = await receiveReportOfTwoHuntedBottles(api, app);

  await getNotificationBanner(app.page).click();

  await expect(app.page).toHaveURL(/\/sightings\//);
  await expect(app.page.getByRole("link", { name: rareBottle.name })).toBeVisible();
});

test("a notification that launches the app opens its sighting above the Alerts tab", async ({
  api,
  app,
}) => {
  const bottle = await api.createBottle();
  const tappedSightingId = await api.createSighting({ bottleId: bottle.id });

  await app.open({ user: await api.createUser(), device: { tappedSightingId } });
  await expect(app.page.getByRole("link", { name: bottle.name })).toBeVisible();
  await app.page.getByRole("button", { name: "Back" }).click();

  await expect(app.page).toHaveURL(/\/alerts/);
});
