import { subMinutes } from "date-fns/subMinutes";
import { findBottle } from "../support/catalog";
import { expect, test } from "../support/fixtures";
import { createLongNameSighting } from "../support/long-name-sighting";
import { confirmSighting } from "../support/sighting-steps";

const SIGHTINGS = [
  {
    name: "Oak Street Spirits",
    north: 0.012,
    east: -0.016,
    priceCents: 4499,
    ageMinutes: 25,
    confirmCount: 3,
  },
  {
    name: "Riverside Liquors",
    north: 0.02,
    east: 0.06,
    priceCents: 3999,
    ageMinutes: 3000,
    confirmCount: 0,
  },
  {
    name: "Depot Wine & Spirits",
    north: -0.015,
    east: 0.1,
    priceCents: 5999,
    ageMinutes: 13_000,
    confirmCount: 0,
  },
];

test("bottle detail", async ({ api, app, page, origin, capture }) => {
  const user = await api.createUser();
  const bottle = await findBottle(user, "blanton's single barrel");
  for (const { name, north, east, priceCents, ageMinutes, confirmCount } of SIGHTINGS) {
    const store = await api.createStore({ name, lat: origin.lat + north, lng: origin.lng + east });
    const takenAt = subMinutes(new Date(), ageMinutes);
    const sightingId = await api.createSighting(
      { bottleId: bottle.id, priceCents },
      { store, takenAt },
    );
    for (let index = 0; index < confirmCount; index++) {
      await confirmSighting(await api.createUser(), sightingId, store);
    }
  }
  await app.open({ user, path: `/bottles/${bottle.id}` });
  await expect(page.getByText("Riverside Liquors").first()).toBeVisible();
  await capture("bottle/loaded", { includeSmall: true });

  await page.getByRole("button", { name: "Add to hunt" }).click();
  await expect(page.getByRole("button", { name: "Set max price" })).toBeVisible();
  await capture("bottle/hunting", { includeSmall: true });

  await page.getByRole("button", { name: "Mark Bagged" }).click();
  await expect(page.getByRole("button", { name: "Hunt again" })).toBeVisible();
  await capture("bottle/bagged");

  await app.updateDevice({ isMapAvailable: false });
  await page.reload();
  await expect(page.getByText("Riverside Liquors").first()).toBeVisible();
  await capture("bottle/map-unavailable");

  await app.updateDevice({ isOnline: false });
  await expect(page.getByText("Offline").last()).toBeVisible();
  await capture("bottle/offline");
});

test("bottle detail without sightings", async ({ api, app, page, capture }) => {
  const user = await api.createUser();
  await app.open({ user, path: `/bottles/${(await findBottle(user, "talisker 10")).id}` });
  await expect(page.getByText("No sightings right now")).toBeVisible();
  await capture("bottle/empty", { includeSmall: true });
});

test("bottle detail with long names", async ({ api, app, page, capture }) => {
  const { bottle, reporter } = await createLongNameSighting(api);
  await app.open({ user: reporter, path: `/bottles/${bottle.id}` });
  await expect(page.getByText("Spotted at 1 store")).toBeVisible();
  await capture("bottle/long-names", { includeSmall: true });

  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByText("Fresh").scrollIntoViewIfNeeded();
  await capture("bottle/long-names-small-list");
});
