import { subDays } from "date-fns/subDays";
import { createHuntItem } from "@/lib/api/generated";
import { moveNorth } from "./support/coordinates";
import { expect, test } from "./support/fixtures";

test("shows min $40, median $45 and max $60", async ({ api, app, page }) => {
  const bottle = await api.createBottle();
  for (const priceCents of [4000, 4500, 6000]) {
    await api.createSighting({ bottleId: bottle.id, priceCents });
  }

  await app.open({ user: await api.createUser(), path: `/bottles/${bottle.id}` });

  for (const name of ["Min $40", "Median $45", "Max $60"]) {
    await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
  }
});

test("sorts the stores by distance again after the user moves", async ({
  api,
  app,
  page,
  origin,
}) => {
  const bottle = await api.createBottle();
  const northStore = await api.createStore({ name: "North Spirits", ...moveNorth(origin, 5000) });
  await api.createSighting({ bottleId: bottle.id }, { takenAt: subDays(new Date(), 2) });
  await api.createSighting({ bottleId: bottle.id }, { store: northStore });
  await app.open({ user: await api.createUser(), path: `/bottles/${bottle.id}` });
  const northRow = page.getByRole("button", { name: /^North Spirits/ });
  const homeRow = page.getByRole("button", { name: /^Oak Street Spirits/ });
  // The list recycles its elements, so their document order is not their order on screen.
  async function getNorthRowOffset() {
    const [northBox, homeBox] = await Promise.all([northRow.boundingBox(), homeRow.boundingBox()]);
    return northBox && homeBox ? northBox.y - homeBox.y : 0;
  }
  await expect.poll(getNorthRowOffset).toBeGreaterThan(0);

  await app.moveTo(northStore);

  await expect.poll(getNorthRowOffset).toBeLessThan(0);
});

test("a sighting above the maximum price sends no alert", async ({ api, app, page }) => {
  const [user, bottle] = await Promise.all([api.createUser(), api.createBottle()]);
  await app.open({ user, path: `/bottles/${bottle.id}` });
  await page.getByRole("button", { name: "Add to hunt" }).click();
  await page.getByRole("button", { name: "Set max price" }).click();
  await page.getByLabel("Maximum price in dollars").fill("60");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await api.createSighting({ bottleId: bottle.id, priceCents: 40000 });
  const affordableId = await api.createSighting({ bottleId: bottle.id, priceCents: 6000 });

  await expect.poll(() => api.getPushes(user.id)).toMatchObject([{ sightingId: affordableId }]);
  await page.goto("/alerts");
  await expect(page.getByRole("button", { name: /^Unread/ })).toHaveText([/\$60\.00/]);
});

test("Undo restores a removed bottle with its maximum price", async ({ api, app, page }) => {
  const [user, bottle] = await Promise.all([api.createUser(), api.createBottle()]);
  await createHuntItem({ client: user.client, body: { bottleId: bottle.id, maxPriceCents: 6000 } });
  await app.open({ user, path: `/bottles/${bottle.id}` });
  await page.getByRole("button", { name: "Remove from hunt" }).click();
  await expect(page.getByRole("button", { name: "Add to hunt" })).toBeVisible();

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByRole("button", { name: "Alerts up to $60" })).toBeVisible();
});
