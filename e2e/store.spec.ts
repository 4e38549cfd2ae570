import type { Page } from "@playwright/test";
import { subDays } from "date-fns/subDays";
import { createHuntItem, getMe } from "@/lib/api/generated";
import type { ApiDriver } from "./support/api-driver";
import { moveNorth } from "./support/coordinates";
import { expect, test } from "./support/fixtures";
import { confirmSighting } from "./support/sighting-steps";

async function createStockedStore(api: ApiDriver) {
  const store = await api.createStore();
  async function reportBottle(ageDays: number) {
    const { id: bottleId, name } = await api.createBottle();
    const takenAt = subDays(new Date(), ageDays);
    return { bottleId, name, id: await api.createSighting({ bottleId }, { store, takenAt }) };
  }
  const [oldest, middle, newest] = await Promise.all([
    reportBottle(9),
    reportBottle(3),
    reportBottle(1),
  ]);
  return { store, oldest, middle, newest, path: `/stores/${store.id}` };
}

function getBottleNames(page: Page) {
  return page.getByText(/ Small Batch$/).filter({ visible: true });
}

test("lists the user's hunt bottles first", async ({ api, app, page }) => {
  const { store, oldest, middle, newest, path } = await createStockedStore(api);
  const user = await api.createUser();
  await createHuntItem({ client: user.client, body: { bottleId: middle.bottleId } });

  await app.open({ user, path, position: moveNorth(store, 2000) });

  await expect(getBottleNames(page)).toHaveText([middle.name, newest.name, oldest.name]);
});

test("becomes a checklist, oldest first, when the user arrives", async ({ api, app, page }) => {
  const { store, oldest, middle, newest, path } = await createStockedStore(api);
  await app.open({ user: await api.createUser(), path, position: moveNorth(store, 2000) });
  await expect(page.getByRole("heading", { name: "On the shelves" })).toBeVisible();

  await app.moveTo(moveNorth(store, 290));

  await expect(page.getByRole("heading", { name: "Still there?" })).toBeVisible();
  await expect(getBottleNames(page)).toHaveText([oldest.name, middle.name, newest.name]);
});

test("pays for each bottle checked with one tap", async ({ api, app, page }) => {
  const { oldest, middle, newest, path } = await createStockedStore(api);
  const user = await api.createUser();
  await app.open({ user, path });

  await page.getByRole("button", { name: `Confirm ${oldest.name}` }).click();
  await page.getByRole("button", { name: `Mark ${middle.name} gone` }).click();
  await page.getByRole("button", { name: `Confirm ${newest.name}` }).click();

  await expect(page.getByText("+3 points")).toHaveCount(3);
  expect((await getMe({ client: user.client })).data.points).toBe(9);
});

test("keeps the rows still when an answer makes a sighting gone", async ({ api, app, page }) => {
  const { store, oldest, newest, path } = await createStockedStore(api);
  await confirmSighting(await api.createUser(), oldest.id, store, "gone");
  await app.open({ user: await api.createUser(), path });
  const lastButton = page.getByRole("button", { name: `Confirm ${newest.name}` });
  await lastButton.click({ trial: true });
  const expectedBox = await lastButton.boundingBox();
  const refetch = page.waitForResponse(/sort=oldest/);

  await page.getByRole("button", { name: `Mark ${oldest.name} gone` }).click();
  await (await refetch).finished();

  await expect(page.getByText("+3 points")).toBeVisible();
  expect(await lastButton.boundingBox()).toEqual(expectedBox);
});
