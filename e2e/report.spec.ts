import { createHuntItem, listAlerts, type HuntStatus } from "@/lib/api/generated";
import { METERS_PER_MILE } from "@/lib/format";

import { getPhotoUrl, type ApiDriver, type TestUser } from "./support/api-driver";
import type { AppDriver } from "./support/app-driver";
import { findBottle } from "./support/catalog";
import { moveNorth } from "./support/coordinates";
import { expect, test } from "./support/fixtures";
import { getButton, getItemCard, submitReport, takePhoto } from "./support/report-steps";

const MAKERS_MARK_PHOTO_URL = getPhotoUrl("single", { bottle: "Maker's Mark", priceCents: "2899" });

async function createHunter(api: ApiDriver, bottleNames: string[], status: HuntStatus = "hunting") {
  const hunter = await api.createUser({ radiusMi: 10 });
  for (const bottleName of bottleNames) {
    const { id: bottleId } = await findBottle(hunter, bottleName);
    await createHuntItem({ client: hunter.client, body: { bottleId, status } });
  }
  return hunter;
}

async function getAlerts({ client }: TestUser) {
  return (await listAlerts({ client })).data.items;
}

async function reportThreeBottles(app: AppDriver) {
  await takePhoto(app, "shelf");
  await getButton(app.page, "Remove Bottle 3").click();
  await submitReport(app.page, "Submit 3 sightings");
}

let reporter: TestUser;

// The reporter stands in a store 5 miles from where the hunters live.
test.beforeEach(async ({ api, app, origin }) => {
  const position = moveNorth(origin, 5 * METERS_PER_MILE);
  await api.createStore(position);
  reporter = await api.createUser({ home: position });
  await app.open({ user: reporter });
  await app.page.getByRole("tab", { name: "Report" }).click();
});

test("a photographed label alerts a hunter 5 miles away, who opens the sighting", async ({
  api,
  app,
  otherApp,
}) => {
  await api.setRecognizer("real");
  const hunter = await createHunter(api, ["Maker's Mark"]);

  await takePhoto(app, "single", MAKERS_MARK_PHOTO_URL);
  await expect(getItemCard(app.page, "Maker's Mark").getByLabel("Price")).toHaveValue("28.99");
  await submitReport(app.page, "Submit 1 sighting");

  await expect.poll(() => api.getPushes(hunter.id)).not.toEqual([]);
  const { page } = otherApp;
  await otherApp.open({ user: hunter });
  await page.getByRole("tab", { name: "Alerts, 1 unread" }).click();
  await page.getByRole("button", { name: /Maker's Mark/ }).click();
  await expect(page.getByText(`Spotted by @${reporter.handle}`)).toBeVisible();
  expect(await api.getPushes(hunter.id)).toMatchObject([
    { sightingId: new URL(page.url()).pathname.split("/").at(-1) },
  ]);
  expect(await getAlerts(hunter)).toHaveLength(1);
});

test("a hunter who has bagged the bottle gets no alert", async ({ api, app }) => {
  const baggedHunter = await createHunter(api, ["Eagle Rare 10 Year"], "bagged");
  const activeHunter = await createHunter(api, ["Eagle Rare 10 Year"]);

  await takePhoto(app, "single");
  await submitReport(app.page, "Submit 1 sighting");

  // The other hunter's push shows that the alert job has run.
  await expect.poll(() => api.getPushes(activeHunter.id)).toHaveLength(1);
  expect(await api.getPushes(baggedHunter.id)).toEqual([]);
  expect(await getAlerts(baggedHunter)).toEqual([]);
});

test("a shelf with three hunted bottles makes three alerts and one push", async ({ api, app }) => {
  const hunter = await createHunter(api, ["Eagle Rare 10 Year", "Buffalo Trace", "Sazerac Rye"]);

  await reportThreeBottles(app);

  await expect.poll(() => getAlerts(hunter)).toHaveLength(3);
  await expect
    .poll(() => api.getPushes(hunter.id))
    .toMatchObject([{ title: expect.stringContaining("and 2 more") }]);
});

test.describe("three first sightings earn 30 points and 15 in bonuses", () => {
  test.beforeEach(({ app }) => reportThreeBottles(app));

  test("on Profile", async ({ page }) => {
    await getButton(page, "Profile").click();

    await expect(page.getByText("45 points", { exact: true })).toBeVisible();
  });

  test("on the weekly leaderboard", async ({ page }) => {
    await page.getByRole("tab", { name: "Top Dog" }).click();

    await expect(page.getByLabel(/you.*\b45 points/i).first()).toBeVisible();
  });
});
