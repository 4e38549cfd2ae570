import type { Page } from "@playwright/test";
import { createHuntItem, listHuntItems, type HuntStatus } from "@/lib/api/generated";
import type { ApiDriver, TestUser } from "./support/api-driver";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

async function openHuntWithItem(api: ApiDriver, app: AppDriver, status: HuntStatus = "hunting") {
  const user = await api.createUser();
  const bottle = await api.createBottle();
  await createHuntItem({ client: user.client, body: { bottleId: bottle.id, status } });
  await app.open({ user });
  return { user, bottle, row: getHuntRow(app.page, bottle.name) };
}

function getHuntRow(page: Page, bottleName: string) {
  return page.getByRole("button", { name: `${bottleName},` });
}

async function getSavedItems({ client }: TestUser) {
  return (await listHuntItems({ client })).data.items;
}

test("a bottle added from Search appears with status Hunting", async ({ api, app, page }) => {
  const bottle = await api.createBottle();
  await app.open({ user: await api.createUser() });

  await page.getByRole("button", { name: "Add a bottle" }).click();
  await page.getByRole("searchbox").fill(bottle.name);
  await page.getByRole("button", { name: `Add ${bottle.name} to hunt` }).click();
  await page.getByRole("tab", { name: "Hunt" }).click();

  await expect(getHuntRow(page, bottle.name)).toContainText("Hunting");
});

test('adding the same bottle again shows "Already on your list"', async ({ api, app, page }) => {
  const { bottle } = await openHuntWithItem(api, app);

  await page.getByRole("button", { name: "Add bottle" }).click();
  await page.getByRole("searchbox").fill(bottle.name);
  await page.getByRole("button", { name: `${bottle.name} is on your list` }).click();

  await expect(page.getByText("Already on your list")).toBeVisible();
});

test("Add bottle focuses the search field", async ({ api, app, page }) => {
  await openHuntWithItem(api, app);

  await page.getByRole("button", { name: "Add bottle" }).click();

  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("an empty hunt list adds a suggestion in one tap", async ({ api, app, page }) => {
  await app.open({ user: await api.createUser() });

  await page
    .getByRole("button", { name: /^Add .+ to hunt$/ })
    .first()
    .click();

  await expect(page.getByRole("radio", { name: "Hunting 1" })).toBeVisible();
});

for (const [status, expectedStatus] of [
  ["hunting", "bagged"],
  ["bagged", "hunting"],
] as const) {
  test(`swiping right changes a ${status} item to ${expectedStatus}`, async ({ api, app }) => {
    const { user, row } = await openHuntWithItem(api, app, status);

    await app.swipe(row, "right");

    await expect.poll(() => getSavedItems(user)).toMatchObject([{ status: expectedStatus }]);
    await expect(row).toContainText(expectedStatus, { ignoreCase: true });
  });
}

test("swiping left deletes an item", async ({ api, app, page }) => {
  const { user, row } = await openHuntWithItem(api, app);

  await app.swipe(row, "left");

  await expect(page.getByText("Add the bottles you're chasing")).toBeVisible();
  await expect.poll(() => getSavedItems(user)).toEqual([]);
});

test("Undo restores a deleted item", async ({ api, app, page }) => {
  const { user, row } = await openHuntWithItem(api, app);
  await app.swipe(row, "left");
  await expect(row).toBeHidden();

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(row).toBeVisible();
  expect(await getSavedItems(user)).toHaveLength(1);
});

test("a row swiped offline returns to its position", async ({ api, app, page }) => {
  const { row } = await openHuntWithItem(api, app);
  await expect(row).toBeVisible();
  await app.updateDevice({ isOnline: false });

  await app.swipe(row, "left");

  await expect(page.getByText("You're offline. Try again when you have a signal.")).toBeVisible();
  await expect(row).toBeInViewport({ ratio: 1 });
});

test("a long press sets a maximum price, also after a rejected one", async ({ api, app, page }) => {
  const { user, row } = await openHuntWithItem(api, app);
  await row.click({ delay: 800 });

  for (const text of ["0.50", "60"]) {
    await page.getByLabel("Maximum price in dollars").fill(text);
    await page.getByRole("button", { name: "Save" }).click();
  }

  await expect.poll(() => getSavedItems(user)).toMatchObject([{ maxPriceCents: 6000 }]);
});
