import type { Page } from "@playwright/test";
import { METERS_PER_MILE } from "@/lib/format";
import { moveNorth } from "./support/coordinates";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/report-steps";

function getSectionCards(page: Page, title: string) {
  return page.getByRole("region", { name: title }).getByRole("button", { name: "Small Batch" });
}

test("Search sorts nearby sightings into three lists", async ({ api, app, page }) => {
  const rareBottle = await api.createBottle();
  const discountedBottle = await api.createBottle();
  const newBottle = await api.createBottle();
  await api.createSighting({ bottleId: discountedBottle.id, priceCents: 3400 });
  await api.createSighting({ bottleId: discountedBottle.id, priceCents: 3600 });
  await api.createReport([
    { bottleId: rareBottle.id, isRare: true },
    { bottleId: discountedBottle.id, priceCents: 2800 },
    { bottleId: newBottle.id, isNewArrival: true },
  ]);

  await app.open({ user: await api.createUser(), path: "/search" });

  await expect(getSectionCards(page, "Rare finds near you")).toContainText(rareBottle.name);
  await expect(getSectionCards(page, "Good prices")).toContainText("$6 under median");
  await expect(getSectionCards(page, "New arrivals")).toContainText(newBottle.name);
});

test("a longer distance adds a sighting from outside the radius", async ({
  api,
  app,
  page,
  origin,
}) => {
  const bottle = await api.createBottle();
  const store = await api.createStore(moveNorth(origin, 12 * METERS_PER_MILE));
  await api.createSighting({ bottleId: bottle.id, isNewArrival: true });
  await api.createSighting({ bottleId: bottle.id, isNewArrival: true }, { store });
  await app.open({ user: await api.createUser(), path: "/search" });
  await getButton(page, "See all: New arrivals").click();
  await expect(page.getByRole("button", { name: bottle.name })).toHaveCount(1);

  await getButton(page, "Filters").click();
  await page.getByRole("radio", { name: "25 mi" }).click();
  await getButton(page, "Show finds").click();

  await expect(page.getByRole("button", { name: bottle.name })).toHaveCount(2);
});

test("a price pin leads to its sighting", async ({ api, app, page, origin }) => {
  const bottle = await api.createBottle();
  const item = { bottleId: bottle.id, isRare: true };
  const store = await api.createStore({ name: "Riverside Liquors", ...moveNorth(origin, 3000) });
  const id = await api.createSighting({ ...item, priceCents: 5999 }, { store });
  await api.createSighting({ ...item, priceCents: 7499 });
  await app.open({ user: await api.createUser(), path: "/search" });

  await getButton(page, "Map: Rare finds near you").click();
  await getButton(page, "$60 at Riverside Liquors").click();
  await page.getByRole("button", { name: `${bottle.name}, $59.99` }).click();

  await expect(page).toHaveURL(`/sightings/${id}`);
});

test("a town without reports lists its stores, nearest first", async ({
  api,
  app,
  page,
  origin,
}) => {
  await api.createStore({ name: "Depot Liquors", ...moveNorth(origin, 900) });
  await api.createStore({ name: "Corner Liquors", ...moveNorth(origin, 400) });

  await app.open({ user: await api.createUser(), path: "/search" });

  await expect(page.getByRole("button", { name: /^(Depot|Corner) Liquors/ })).toContainText([
    "Corner Liquors",
    "Depot Liquors",
  ]);
});

test("a town without stores invites the first report", async ({ api, app, page }) => {
  await app.open({ user: await api.createUser(), path: "/search" });
  await expect(page.getByText("No stores listed here yet")).toBeVisible();

  await getButton(page, "Report a find").click();

  await expect(page.getByRole("tab", { name: "Report", selected: true })).toBeVisible();
});
