import { subMinutes } from "date-fns/subMinutes";
import { createHuntItem } from "@/lib/api/generated";
import { createUniqueWord, type ApiDriver } from "../support/api-driver";
import { findBottle } from "../support/catalog";
import { expect, test } from "../support/fixtures";

const HUNT_LIST = [
  { query: "sazerac rye", status: "bagged" },
  { query: "lagavulin 16" },
  {
    query: "fortaleza reposado",
    sighting: { storeName: "Riverside Liquors", priceCents: 7499, ageMinutes: 3000 },
  },
  {
    query: "weller antique 107",
    maxPriceCents: 7000,
    sighting: { storeName: "Highland Bottle Shop", priceCents: 5999, ageMinutes: 190 },
  },
  {
    query: "eagle rare 10",
    sighting: { storeName: "Oak Street Spirits", priceCents: 4499, ageMinutes: 25 },
  },
] as const;

async function createHunter(api: ApiDriver, origin: { lat: number }) {
  const user = await api.createUser();
  const { client } = user;
  for (const [index, { query, ...entry }] of HUNT_LIST.entries()) {
    const bottle = await findBottle(user, query);
    const { sighting, ...huntItem } = { sighting: undefined, ...entry };
    if (sighting) {
      const store = await api.createStore({
        name: sighting.storeName,
        lat: origin.lat + 0.09 - index * 0.018,
      });
      await api.createSighting(
        { bottleId: bottle.id, priceCents: sighting.priceCents },
        { store, takenAt: subMinutes(new Date(), sighting.ageMinutes) },
      );
    }
    await createHuntItem({ client, body: { bottleId: bottle.id, ...huntItem } });
  }
  return user;
}

test("hunt list", async ({ api, app, page, origin, capture }) => {
  await app.open({ user: await createHunter(api, origin) });
  const row = page.getByRole("button", { name: /Weller Antique 107,.*Hunting/ });
  await expect(row).toBeVisible();
  await capture("hunt/list", { includeSmall: true });

  for (const direction of ["right", "left"] as const) {
    await app.swipe(row, direction, { distancePixels: 140, isHeld: true });
    await capture(`hunt/swipe-${direction}`);
    await page.reload();
  }

  await row.click({ delay: 800 });
  await expect(page.getByRole("button", { name: "Save" })).toBeVisible();
  await capture("hunt/max-price", { includeSmall: true });
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await app.swipe(row, "right");
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await capture("hunt/undo");

  await page.reload();
  await page.getByRole("radio", { name: "Bagged 2" }).click();
  await capture("hunt/bagged");

  await page.getByRole("radio", { name: "All 5" }).click();
  await app.updateDevice({ isOnline: false });
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await capture("hunt/offline");
});

test("hunt list with a long name", async ({ api, app, page, capture }) => {
  const user = await api.createUser();
  const bottle = await api.createBottle({
    name: `${createUniqueWord()} Master's Keep Bottled-in-Bond Single Barrel 17 Year`,
  });
  const store = await api.createStore({ name: "Bardstown Road Wine, Beer and Fine Spirits" });
  await api.createSighting({ bottleId: bottle.id, priceCents: 129999 }, { store });
  await createHuntItem({
    client: user.client,
    body: { bottleId: bottle.id, maxPriceCents: 150000 },
  });
  await app.open({ user });
  await expect(page.getByText("Max $1,500")).toBeVisible();
  await capture("hunt/long-name", { includeSmall: true });

  await page.getByRole("radio", { name: "Bagged 0" }).click();
  await capture("hunt/nothing-bagged");
});

test("hunt list without data", async ({ api, app, page, capture }) => {
  const user = await api.createUser();
  await app.open({ user });
  const addButton = page.getByRole("button", { name: /to hunt$/ }).first();
  await expect(addButton).toBeVisible();
  await capture("hunt/empty", { includeSmall: true });

  await addButton.click();
  await expect(page.getByText("All 1")).toBeVisible();
  await capture("hunt/first-bottle");

  await app.open({ user, device: { isOnline: false } });
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture("hunt/offline-uncached");

  await app.stallRequests("/hunt-items*");
  await app.open({ user });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("hunt/loading");

  await app.failRequests("/hunt-items*");
  await app.open({ user });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture("hunt/error");
});
