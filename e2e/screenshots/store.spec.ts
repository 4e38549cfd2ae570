import { subHours } from "date-fns/subHours";
import { createHuntItem } from "@/lib/api/generated";
import { findBottle } from "../support/catalog";
import { moveNorth } from "../support/coordinates";
import { expect, test } from "../support/fixtures";
import { createLongNameSighting } from "../support/long-name-sighting";

const SHELF = [
  { query: "eagle rare 10", priceCents: 4499, ageHours: 30, isHunted: true },
  { query: "lagavulin 16", priceCents: 9999, ageHours: 220 },
  { query: "fortaleza reposado", priceCents: 7499, ageHours: 100 },
  { query: "sazerac rye", priceCents: 2849, ageHours: 5 },
  { query: "buffalo trace", priceCents: 2799, ageHours: 1, isOwn: true },
];

test("store", async ({ api, app, page, capture }) => {
  const [user, store] = await Promise.all([api.createUser(), api.createStore()]);
  for (const { query, priceCents, ageHours, isHunted, isOwn } of SHELF) {
    const { id: bottleId } = await findBottle(user, query);
    const takenAt = subHours(new Date(), ageHours);
    await api.createSighting(
      { bottleId, priceCents },
      { store, takenAt, user: isOwn ? user : undefined },
    );
    if (isHunted) await createHuntItem({ client: user.client, body: { bottleId } });
  }
  await app.open({ user, path: `/stores/${store.id}`, position: moveNorth(store, 2000) });
  await expect(page.getByText("On the shelves")).toBeVisible();
  await capture("store/shelves", { includeSmall: true });

  await app.moveTo(moveNorth(store, 20));
  await expect(page.getByText("4 to check")).toBeVisible();
  await capture("store/checklist");

  await page.getByRole("button", { name: /^Confirm Lagavulin/ }).click();
  await page.getByRole("button", { name: /^Mark Fortaleza/ }).click();
  await expect(page.getByText("+3 points")).toHaveCount(2);
  await capture("store/checklist-answered", { includeSmall: true });
});

test("store without sightings", async ({ api, app, page, capture }) => {
  const [user, store] = await Promise.all([api.createUser(), api.createStore()]);
  await app.open({ user, path: `/stores/${store.id}`, position: moveNorth(store, 2000) });
  await expect(page.getByText("Nothing spotted here yet")).toBeVisible();
  await capture("store/empty");
});

test("store with long names", async ({ api, app, page, origin, capture }) => {
  const { storeId } = await createLongNameSighting(api);
  await app.open({ user: await api.createUser(), path: `/stores/${storeId}` });
  await expect(page.getByText("1 to check")).toBeVisible();
  await capture("store/checklist-long-names", { includeSmall: true });

  await app.moveTo(moveNorth(origin, 2000));
  await expect(page.getByText("On the shelves")).toBeVisible();
  await capture("store/shelves-long-names", { includeSmall: true });
});
