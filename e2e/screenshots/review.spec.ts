import { getPhotoUrl } from "../support/api-driver";
import { findBottle } from "../support/catalog";
import { moveNorth } from "../support/coordinates";
import { expect, test } from "../support/fixtures";
import { getButton, getItemCard, takePhoto } from "../support/report-steps";

test.describe("at a listed store", () => {
  test.beforeEach(async ({ api, app }) => {
    await api.createStore();
    await app.open({ user: await api.createUser(), path: "/report" });
  });

  test("Review while the photo is read", async ({ app, page, capture }) => {
    await app.stallRequests("/photos/*");
    await takePhoto(app, "shelf");

    await expect(page.getByRole("status").filter({ hasText: "Reading labels…" })).toBeVisible();
    await capture("review/reading");
  });

  test("Review of a shelf", async ({ app, page, capture }) => {
    await takePhoto(app, "shelf");
    await expect(page.getByText("Which Weller is this?")).toBeVisible();
    await capture("review/low-confidence", { includeSmall: true });

    await getButton(page, "Show bottle 3 in the photo").click();
    await capture("review/close-up");
    await getButton(page.getByRole("dialog"), "Close").click();

    await getButton(page, "Antique 107").click();
    await getItemCard(page, "Eagle Rare 10 Year").getByLabel("Price").fill("0.50");
    await expect(page.getByText("Enter a price from $1 to $100,000")).toBeVisible();
    await capture("review/price-error");

    await getButton(page, "Remove Eagle Rare 10 Year").click();
    await getButton(page, /^Weller Antique 107/).click();
    await capture("review/correct-match");

    await getButton(page, "Different size").click();
    await capture("review/different-size", { includeSmall: true });
  });

  test("Review of a single bottle", async ({ app, page, capture }) => {
    await takePhoto(app, "single");

    await expect(getButton(page, "Submit 1 sighting")).toBeEnabled();
    await capture("review/single", { includeSmall: true });
  });

  test("Review of an unusual price, with a long name", async ({
    api,
    app,
    page,
    capture,
    origin,
  }) => {
    const bottle = await findBottle(await api.createUser(), "Pappy Van Winkle 23");
    for (const distanceMeters of [2000, 3000, 4000]) {
      const store = await api.createStore(moveNorth(origin, distanceMeters));
      await api.createSighting({ bottleId: bottle.id, priceCents: 44999 }, { store });
    }
    await takePhoto(app, "shelf");
    await expect(page.getByText("Review 4 bottles")).toBeVisible();
    await getButton(page, "Add a bottle").click();
    await page.getByRole("searchbox").fill(bottle.name);
    await page.getByRole("button", { name: bottle.name }).first().click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await getItemCard(page, bottle.name).getByLabel("Price").fill("4999.99");

    await expect(page.getByText("Is $4,999.99 right?")).toBeVisible();
    await capture("review/unusual-price", { includeSmall: true });
  });

  test("Review, bottle-limit", async ({ api, app, page, capture }) => {
    await api.setRecognizer("eighteen");
    await takePhoto(app, "shelf", getPhotoUrl("shelf", { bottleCount: "18" }));

    await expect(page.getByText("Only 15 bottles per shelf photo")).toBeVisible();
    await capture("review/bottle-limit", { includeSmall: true });
  });

  for (const [scenario, name, expectedText] of [
    ["unknown_label", "unknown-label", "Not in the catalog"],
    ["empty", "nothing-recognized", "No bottles recognized"],
    ["failure", "analysis-failed", "We couldn't read this photo"],
  ] as const) {
    test(`Review, ${name}`, async ({ api, app, page, capture }) => {
      await api.setRecognizer(scenario);
      await takePhoto(app, "single");

      await expect(page.getByText(expectedText)).toBeVisible();
      await capture(`review/${name}`, { includeSmall: true });
    });
  }
});

test("Review with a suggested bottle", async ({ api, app, page, capture }) => {
  await api.createStore();
  await api.setRecognizer("empty");
  const user = await api.createUser();
  const bottle = await findBottle(user, "Eagle Rare 10 Year");
  await app.open({ user, path: `/report?bottleId=${bottle.id}` });
  await takePhoto(app, "single");

  await expect(page.getByText("Is it in this photo?")).toBeVisible();
  await capture("review/suggested-bottle");
});

test("Review without a store nearby", async ({ api, app, page, capture, origin }) => {
  await api.createStore(moveNorth(origin, 220));
  await api.createStore({
    ...moveNorth(origin, 2000),
    name: "Kentucky Discount Wine, Spirits & Fine Cigar Warehouse",
    addressLine: "12850 Old Bardstown Road",
  });
  await app.open({ user: await api.createUser(), path: "/report" });
  await takePhoto(app, "single");
  await expect(page.getByText("Pick the store before you submit")).toBeVisible();
  await capture("review/no-store");

  await getButton(page, "Pick store").click();
  await capture("review/store-picker", { includeSmall: true });

  await getButton(page, /^Kentucky Discount/).click();
  await expect(page.getByText("You need to be at the store")).toBeVisible();
  await capture("review/too-far", { includeSmall: true });

  await getButton(page, "Change store").click();
  await page.getByRole("searchbox").fill("Corner Package");
  await expect(getButton(page, /^Oak Street/)).toBeHidden();
  await capture("review/new-store");

  await getButton(page, "Add “Corner Package”").click();
  await capture("review/typed-store");
});
