import { createUniqueWord } from "../support/api-driver";
import { moveNorth } from "../support/coordinates";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/report-steps";

test("nearby feed", async ({ api, app, page, capture }) => {
  await app.open({ user: await api.getDemoUser(), path: "/search" });
  await expect(page.getByRole("heading", { name: "Good prices" })).toBeVisible();
  await capture("feed/nearby", { includeSmall: true });

  await app.updateDevice({ isOnline: false });
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await capture("feed/nearby-offline");

  await page
    .getByRole("heading", { name: "New arrivals" })
    .evaluate((heading) => heading.scrollIntoView());
  await capture("feed/nearby-scrolled");

  await page.getByRole("radio", { name: "Rye" }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture("feed/nearby-offline-empty");
});

test("full feed", async ({ api, app, page, capture }) => {
  await app.open({ user: await api.getDemoUser(), path: "/(search)/feed" });
  await expect(page.getByRole("button", { name: "$" }).first()).toBeVisible();
  await capture("feed/list", { includeSmall: true });

  await getButton(page, "Show map").click();
  await page
    .getByRole("button", { name: /^\$\d+ at / })
    .last()
    .click();
  await capture("feed/map", { includeSmall: true });

  await getButton(page, "Filters").click();
  for (const name of ["Bourbon", "$50", "Cheapest"]) {
    await page.getByRole("radio", { name }).click();
  }
  await capture("feed/filters", { includeSmall: true });

  await getButton(page, "Show finds").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByLabel("Map of finds")).toBeVisible();
  await app.updateDevice({ isOnline: false });
  await capture("feed/map-offline", { includeSmall: true });
});

test("feed with long names", async ({ api, app, page, capture }) => {
  const bottle = await api.createBottle({
    name: `${createUniqueWord()} Master's Keep Bottled-in-Bond Single Barrel 17 Year`,
  });
  const unpricedBottle = await api.createBottle({ category: "tequila" });
  const store = await api.createStore({ name: "Bardstown Road Wine, Beer and Fine Spirits" });
  await api.createSighting({ bottleId: unpricedBottle.id, isRare: true }, { store });
  await api.createSighting({ bottleId: bottle.id, priceCents: 129999, isRare: true }, { store });
  await app.open({ user: await api.createUser(), path: "/search" });
  await expect(page.getByText(bottle.name)).toBeVisible();
  await capture("feed/nearby-long-names", { includeSmall: true });

  await getButton(page, "Map: Rare finds near you").click();
  await expect(page.getByLabel("Map of finds")).toBeVisible();
  await capture("feed/map-long-names", { includeSmall: true });
});

test("feed in a town without reports", async ({ api, app, page, origin, capture }) => {
  await app.open({
    user: await api.createUser(),
    path: "/search",
    device: { isMapAvailable: false },
  });
  await expect(page.getByText("No stores listed here yet")).toBeVisible();
  await capture("feed/nearby-no-stores");

  for (const [index, name] of ["Oak Street Spirits", "Riverside Liquors"].entries()) {
    await api.createStore({ name, ...moveNorth(origin, (index + 1) * 1900) });
  }
  await page.reload();
  await expect(page.getByText("Nearest stores")).toBeVisible();
  await capture("feed/nearby-no-reports", { includeSmall: true });

  await page.goto("/(search)/feed?feedType=rare&category=gin");
  await expect(page.getByText("No finds match")).toBeVisible();
  await capture("feed/no-matches-without-map");
});

for (const [name, path] of [
  ["nearby", "/search"],
  ["list", "/(search)/feed"],
]) {
  test(`${name} feed: loading and error`, async ({ api, app, page, capture }) => {
    await app.stallRequests("/sightings*");
    await app.open({ user: await api.createUser(), path });
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await capture(`feed/${name}-loading`);

    await app.failRequests("/sightings*");
    await page.reload();
    await expect(getButton(page, "Retry")).toBeVisible();
    await capture(`feed/${name}-error`);
  });
}
