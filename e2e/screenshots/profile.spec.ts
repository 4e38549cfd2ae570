import type { Locator } from "@playwright/test";

import { blockUser, hideSighting, suspendUser, withdrawSighting } from "@/lib/api/generated";

import { createUniqueWord } from "../support/api-driver";
import { test } from "../support/fixtures";
import { createLongHandle } from "../support/handles";
import { takePhoto } from "../support/report-steps";
import { API_URL } from "../support/settings";

const PROFILE_PATH = "/profile";

function scrollToTop(target: Locator) {
  return target.evaluate((element) => element.scrollIntoView());
}

test("profile", async ({ api, app, capture, page }) => {
  await app.open({ user: await api.getDemoUser(), path: PROFILE_PATH });
  await page.getByRole("button", { name: "See all" }).waitFor();
  await capture("profile/loaded", { includeSmall: true });

  await scrollToTop(page.getByRole("heading", { name: "Settings" }));
  await capture("profile/settings", { includeSmall: true });

  await scrollToTop(page.getByRole("heading", { name: "Account" }));
  await capture("profile/account");

  await page.getByRole("button", { name: "Delete account" }).click();
  await capture("profile/delete-confirmation", { includeSmall: true });
  await page.getByRole("button", { name: "Keep my account" }).click();

  await page.getByRole("button", { name: /^Sign out/ }).click();
  await capture("profile/sign-out-confirmation");
  await page.getByRole("button", { name: "Cancel" }).click();

  await app.updateDevice({ isOnline: false });
  await scrollToTop(page.getByRole("status").filter({ hasText: "Offline" }));
  await capture("profile/offline");

  await scrollToTop(page.getByRole("heading", { name: "Settings" }));
  await page.getByRole("switch", { name: "Alerts" }).click();
  await page.getByRole("alert").waitFor();
  await capture("profile/save-failed");
});

test("no reports, loading and error", async ({ api, app, capture, page }) => {
  const user = await api.createUser({ role: "moderator", handle: createLongHandle() });
  await app.open({ user, path: PROFILE_PATH });
  await page.getByText("No reports yet").waitFor();
  await capture("profile/no-reports", { includeSmall: true });

  await app.failRequests("/me/sightings*");
  await app.open({ user, path: PROFILE_PATH });
  await page.getByRole("button", { name: "Retry" }).waitFor();
  await capture("profile/error");

  await app.stallRequests("/me/sightings*");
  await page.getByRole("button", { name: "Retry" }).click();
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await capture("profile/loading");

  await app.updateDevice({ isOnline: false });
  await capture("profile/offline-uncached");
});

test("own reports", async ({ api, app, capture, page }) => {
  const [user, moderator] = [await api.createUser(), await api.createUser({ role: "moderator" })];
  const store = await api.createStore();
  async function reportBottle(...options: Parameters<typeof api.createBottle>) {
    const bottle = await api.createBottle(...options);
    return {
      id: await api.createSighting({ bottleId: bottle.id, priceCents: 5999 }, { user, store }),
    };
  }
  await withdrawSighting({
    client: user.client,
    path: await reportBottle({ category: "tequila" }),
  });
  await hideSighting({
    client: moderator.client,
    path: await reportBottle({ category: "scotch" }),
  });
  await reportBottle({
    name: `${createUniqueWord()} Single Barrel Kentucky Straight Bourbon Cask 12 Year`,
  });

  await app.open({ user, path: `${PROFILE_PATH}/reports` });
  await page.getByText("Withdrawn").waitFor();
  await capture("profile/reports", { includeSmall: true });
});

test("blocked hunters", async ({ api, app, capture, page }) => {
  const [user, blockedUser] = [
    await api.createUser(),
    await api.createUser({ handle: createLongHandle() }),
  ];
  await blockUser({ client: user.client, path: { id: blockedUser.id } });
  await app.open({ user, path: `${PROFILE_PATH}/blocked` });
  await page.getByText(blockedUser.handle).waitFor();
  await capture("profile/blocked", { includeSmall: true });

  await page.getByRole("button", { name: "Unblock" }).click();
  await page.getByText("You haven't blocked anyone").waitFor();
  await capture("profile/blocked-empty");
});

test("pages", async ({ api, app, capture, page }) => {
  const titles = { home: "Home location", rules: "Community rules", privacy: "Your data" };
  await app.open({ user: await api.getDemoUser(), path: PROFILE_PATH });

  for (const [name, title] of Object.entries(titles)) {
    await page.getByRole("button", { name: title }).click();
    await page.getByRole("heading", { name: title }).waitFor();
    await capture(`profile/${name}`);
    await page.getByRole("button", { name: "Back" }).click();
  }
});

test("sign-out with an unsent photo", async ({ api, app, capture, page }) => {
  await app.open({ user: await api.createUser(), path: "/report", device: { isOnline: false } });
  await takePhoto(app, "shelf");
  await page.getByText("Queued").first().waitFor();
  await page.goto(PROFILE_PATH);
  await page.getByRole("button", { name: /^Sign out/ }).click();
  await page.getByRole("button", { name: "Sign out anyway" }).waitFor();
  await capture("profile/sign-out-unsent-photo");
});

test("suspended account", async ({ api, app, capture, page }) => {
  const [user, moderator] = [await api.createUser(), await api.createUser({ role: "moderator" })];
  await suspendUser({ client: moderator.client, path: { id: user.id } });
  await app.open({ user });
  await page.getByRole("heading", { name: "Your account is suspended" }).waitFor();
  await capture("profile/suspended");
});

test("unknown link", async ({ api, app, capture, page }) => {
  await app.open({ user: await api.createUser(), path: "/no-such-route" });
  await page.getByText("This trail has gone cold").waitFor();
  await capture("profile/not-found");
});

test("crashed screen", async ({ api, app, capture, page }) => {
  const malformedPage = { items: [{ id: "malformed" }], nextCursor: null };
  await page.route(`${API_URL}/me/sightings*`, (route) => route.fulfill({ json: malformedPage }));
  await app.open({ user: await api.createUser() });
  await page.getByRole("button", { name: "Profile" }).click();
  await page.getByText("We lost the scent").waitFor();
  await capture("profile/crash");

  await page.getByRole("button", { name: "Back to Bluetick" }).click();
  await page.getByRole("heading", { name: "Your hunt" }).waitFor();
});
