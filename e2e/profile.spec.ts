import type { Page } from "@playwright/test";

import { blockUser, createHuntItem, getMe } from "@/lib/api/generated";

import { expect, test } from "./support/fixtures";
import { signInByEmail } from "./support/sign-up-steps";

async function deleteAccount(page: Page) {
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByText("When were you born?").waitFor();
}

test("treats the e-mail of a deleted account as new", async ({ api, app, page }) => {
  const user = await api.createUser();
  await app.open({ user, path: "/profile" });
  await deleteAccount(page);

  await signInByEmail(page, api, user.email);

  await expect(page.getByRole("heading", { name: "Pick a handle" })).toBeVisible();
});

test("attributes a deleted account's sighting to a former hunter", async ({ api, app, page }) => {
  const user = await api.createUser();
  const sightingId = await api.createSighting(
    { bottleId: (await api.createBottle()).id },
    { user },
  );
  await app.open({ user, path: "/profile" });
  await deleteAccount(page);

  await app.open({ user: await api.createUser(), path: `/sightings/${sightingId}` });

  await expect(page.getByText(/Spotted by.*former hunter/)).toBeVisible();
});

test("saves the radius that the slider is dragged to", async ({ api, app, page }) => {
  const user = await api.createUser();
  await app.open({ user, path: "/profile" });

  await app.swipe(page.getByRole("slider", { name: "Alert radius" }), "right", {
    distancePixels: 260,
  });

  await expect.poll(async () => (await getMe({ client: user.client })).data.radiusMi).toBe(50);
});

test("shows the radius in kilometers after the units change", async ({ api, app, page }) => {
  await app.open({ user: await api.createUser() });
  await page.getByRole("button", { name: "Profile" }).click();

  await page.getByRole("tab", { name: "Kilometers" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByText(/within 16 km/i)).toBeVisible();
});

test("unblocks a hunter", async ({ api, app, page }) => {
  const [user, blockedUser] = [await api.createUser(), await api.createUser()];
  await blockUser({ client: user.client, path: { id: blockedUser.id } });
  await app.open({ user, path: "/profile/blocked" });

  await page.getByRole("button", { name: `Unblock ${blockedUser.handle}` }).click();

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});

test("opens offline into the cached hunt list", async ({ api, app, page }) => {
  const [user, bottle] = [await api.createUser(), await api.createBottle()];
  await createHuntItem({ client: user.client, body: { bottleId: bottle.id } });
  await app.open({ user });
  await page.waitForFunction((name) => JSON.stringify(localStorage).includes(name), bottle.name);

  await app.updateDevice({ isOnline: false });
  await page.reload();

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByText(bottle.name)).toBeVisible();
});
