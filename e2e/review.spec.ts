import { listMySightings } from "@/lib/api/generated";

import { createUniqueWord, type TestUser } from "./support/api-driver";
import { moveNorth } from "./support/coordinates";
import { expect, test } from "./support/fixtures";
import { getButton, getItemCard, submitReport, takePhoto } from "./support/report-steps";

let user: TestUser;

async function getOwnSightings() {
  return (await listMySightings({ client: user.client })).data.items;
}

test.beforeEach(async ({ api, app }) => {
  await api.createStore();
  user = await api.createUser();
  await app.open({ user, path: "/report" });
});

test("a shelf of 18 bottles shows 15 items and the limit", async ({ api, app, page }) => {
  await api.setRecognizer("eighteen");

  await takePhoto(app, "shelf");

  await expect(page.getByText("Only 15 bottles per shelf photo", { exact: true })).toBeVisible();
  await expect(getButton(page, /^Remove /)).toHaveCount(15);
});

test("a low-confidence item is submitted only after it is answered", async ({ app, page }) => {
  await takePhoto(app, "shelf");
  await expect(getButton(page, "Submit 4 sightings")).toBeDisabled();

  await getButton(page, "Full Proof").click();
  await submitReport(page, "Submit 4 sightings");

  const sightings = await getOwnSightings();
  expect(sightings.map(({ bottle, priceCents }) => [bottle.name, priceCents]).sort()).toEqual([
    ["Buffalo Trace", 2799],
    ["Eagle Rare 10 Year", 4499],
    ["Sazerac Rye", 3299],
    ["Weller Full Proof", 5999],
  ]);
});

test("the hint above Submit scrolls to the item to check", async ({ app, page }) => {
  await takePhoto(app, "shelf");
  await getButton(page, "Antique 107").click();
  const lastCard = getItemCard(page, "Sazerac Rye");
  await lastCard.getByLabel("Price").fill("0.50");
  await getButton(page, "View the photo full screen").focus();
  await expect(lastCard).not.toBeInViewport();

  await getButton(page, "Check 1 bottle before you submit").click();

  await expect(lastCard.getByText("Enter a price from $1 to $100,000")).toBeInViewport();
});

test("Different size reports that size of the bottle", async ({ app, page }) => {
  await takePhoto(app, "single");

  await getButton(page, /^Eagle Rare 10 Year/).click();
  await getButton(page, "Different size").click();
  await page.getByRole("radio", { name: "1.75 L" }).click();
  await submitReport(page, "Submit 1 sighting");

  expect(await getOwnSightings()).toMatchObject([
    { bottle: { name: "Eagle Rare 10 Year", sizeMl: 1750 } },
  ]);
});

test("a label that is not in the catalog becomes a new bottle", async ({ api, app, page }) => {
  await api.setRecognizer("unknown_label");
  const brand = createUniqueWord();
  await takePhoto(app, "single");

  await getButton(page, "Create bottle").click();
  const form = page.getByRole("dialog");
  await form.getByLabel("Brand").fill(brand);
  await form.getByRole("radio", { name: "Bourbon" }).click();
  await getButton(form, /^(Create bottle|Mine is different, create it)$/).click();
  await submitReport(page, "Submit 1 sighting");

  expect(await getOwnSightings()).toMatchObject([
    { bottle: { name: "Copper Hollow Small Batch", brand }, priceCents: 3899 },
  ]);
});

test("a typed store is offered to the next hunter as added by a hunter", async ({
  api,
  app,
  page,
  otherApp,
  origin,
}) => {
  const position = moveNorth(origin, 5000);
  await app.open({ user, path: "/report", position });
  await takePhoto(app, "single");

  await getButton(page, "Pick store").click();
  await page.getByLabel("Store name").fill("Corner Package");
  await getButton(page, "Add “Corner Package”").click();
  await submitReport(page, "Submit 1 sighting");

  await otherApp.open({ user: await api.createUser(), path: "/report", position });
  await takePhoto(otherApp, "single");
  await expect(getButton(otherApp.page, /^Corner Package Added by a hunter/)).toBeVisible();
});

test("edits survive a restart", async ({ app, page }) => {
  await takePhoto(app, "single");
  await page.getByLabel("Price", { exact: true }).fill("39.99");

  await page.reload();
  await submitReport(page, "Submit 1 sighting");

  expect(await getOwnSightings()).toMatchObject([{ priceCents: 3999 }]);
});
