import { subHours } from "date-fns/subHours";
import { deleteMe, hideSighting } from "@/lib/api/generated";
import type { ApiDriver } from "../support/api-driver";
import { moveNorth } from "../support/coordinates";
import { expect, test } from "../support/fixtures";
import { createLongNameSighting } from "../support/long-name-sighting";
import { confirmSighting, reportDetectedBottle } from "../support/sighting-steps";

async function createShelfSighting(api: ApiDriver, ageHours = 5) {
  await api.setRecognizer("real");
  const [user, reporter, store] = await Promise.all([
    api.createUser(),
    api.createUser(),
    api.createStore(),
  ]);
  const item = await reportDetectedBottle(reporter, store, subHours(new Date(), ageHours));
  return { ...item, user, reporter, store, path: `/sightings/${item.sightingId}` };
}

const BOX = { name: /^Box around/ };

test("sighting detail", async ({ api, app, page, capture }) => {
  const { user, store, sightingId, path } = await createShelfSighting(api);
  for (const handle of ["corn_forward", "mash_bill", "angels_portion"]) {
    await confirmSighting(
      await api.createUser({ handle, email: `${handle}@example.com` }),
      sightingId,
      store,
    );
  }
  await app.open({ user, path, position: moveNorth(store, 2000) });
  await expect(page.getByRole("img", BOX)).toBeVisible();
  await capture("sighting/loaded", { includeSmall: true });

  await page.getByRole("button", { name: "View the photo full screen" }).click();
  await capture("sighting/full-screen-photo");
  await page.getByRole("button", { name: "Close" }).click();

  const confirmButton = page.getByRole("button", { name: "Confirm" });
  await confirmButton.click();
  await expect(page.getByText("You need to be at the store")).toBeVisible();
  await capture("sighting/too-far");

  for (const locationPermission of ["blocked", "approximate"] as const) {
    await app.updateDevice({ locationPermission });
    await confirmButton.click();
    await expect(page.getByRole("button", { name: "Settings" })).toBeVisible();
    await capture(`sighting/location-${locationPermission}`);
  }

  await app.updateDevice({ locationPermission: "granted" });
  await app.moveTo(store);
  await confirmButton.click();
  await expect(page.getByText("Thanks for checking")).toBeVisible();
  await capture("sighting/confirmed");

  await app.updateDevice({ isOnline: false });
  await capture("sighting/offline");
});

test("flagging and blocking", async ({ api, app, page, capture }) => {
  await app.open(await createShelfSighting(api));
  await page.getByRole("button", { name: "Flag" }).click();
  await page.getByRole("radio", { name: "Wrong price" }).click();
  await capture("sighting/flag-sheet", { includeSmall: true });

  await page.getByRole("button", { name: "Send flag" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.reload();
  await page.getByRole("button", { name: "Flag" }).click();
  await expect(page.getByText("You already flagged this sighting.")).toBeVisible();
  await capture("sighting/flagged");

  await page.getByRole("button", { name: /^Block @/ }).click();
  await capture("sighting/block");
});

test("gone confirmations and a former hunter", async ({ api, app, page, capture }) => {
  const { user, reporter, store, sightingId, path } = await createShelfSighting(api, 50);
  await confirmSighting(await api.createUser(), sightingId, store, "gone");
  await app.open({ user, path });
  await expect(page.getByRole("img", BOX)).toBeVisible();
  await capture("sighting/one-gone-confirmation");

  await page.getByRole("button", { name: "Mark gone" }).click();
  await expect(page.getByText("This one's gone")).toBeVisible();
  await capture("sighting/gone");

  await deleteMe({ client: reporter.client });
  await page.reload();
  await expect(page.getByText("former hunter")).toBeVisible();
  await capture("sighting/former-hunter");
});

test("own and hidden sighting", async ({ api, app, page, capture }) => {
  const { user, reporter, sightingId, path } = await createShelfSighting(api);
  await app.open({ user: reporter, path });
  await expect(page.getByRole("img", BOX)).toBeVisible();
  await capture("sighting/own");

  await page.getByRole("button", { name: "Change price" }).click();
  await capture("sighting/change-price");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Withdraw" }).click();
  await capture("sighting/withdraw");

  const { client } = await api.createUser({ role: "moderator" });
  await hideSighting({ client, path: { id: sightingId } });
  await page.reload();
  await expect(page.getByText("A moderator hid this sighting.")).toBeVisible();
  await capture("sighting/hidden");

  await app.open({ user, path });
  await expect(page.getByText("No longer available")).toBeVisible();
  await capture("sighting/unavailable");
});

test("superseded sighting with a newer price", async ({ api, app, page, capture }) => {
  const { user, store, bottleId, path } = await createShelfSighting(api, 50);
  await reportDetectedBottle(await api.createUser(), store, subHours(new Date(), 3));
  await api.createSighting({ bottleId, priceCents: 3799 }, { store });
  await app.open({ user, path });
  await expect(page.getByRole("img", BOX)).toBeVisible();
  await capture("sighting/superseded", { includeSmall: true });

  await app.failRequests("/photos/*/image*");
  await page.reload();
  await expect(page.getByText("The photo didn't load")).toBeVisible();
  await capture("sighting/photo-error");
});

test("sighting detail with long names", async ({ api, app, page, capture }) => {
  const { sightingId } = await createLongNameSighting(api);
  await app.open({ user: await api.createUser(), path: `/sightings/${sightingId}` });
  await expect(page.getByText("Still there?")).toBeVisible();
  await capture("sighting/long-names", { includeSmall: true });
});
