import type { ApiDriver, TestUser } from "./support/api-driver";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/report-steps";
import { scrollUntilRendered } from "./support/scroll";

/** Outside the grid of test origins, so that it is nearby for no test. */
const HONOLULU = { lat: 21.3069, lng: -157.8583 };

/** Each new bottle earns 10 points and the first-report bonus of 5. */
async function reportNewBottles(api: ApiDriver, user: TestUser, bottleCount: number) {
  const bottles = await Promise.all(Array.from({ length: bottleCount }, () => api.createBottle()));
  await api.createReport(
    bottles.map(({ id }) => ({ bottleId: id })),
    { user },
  );
}

test("shows the user's rank and the points to the next one", async ({ api, app, page }) => {
  const user = await api.createUser();
  await reportNewBottles(api, await api.createUser(), 3);
  await reportNewBottles(api, user, 1);

  await app.open({ user, path: "/top-dog" });

  await expect(page.getByLabel("Your rank: 2nd with 15 points. 30 points to 1st")).toBeVisible();
});

test("tied hunters share a rank", async ({ api, app, page }) => {
  const [user, otherUser] = [await api.createUser(), await api.createUser()];
  await reportNewBottles(api, user, 1);
  await reportNewBottles(api, otherUser, 1);

  await app.open({ user, path: "/top-dog" });

  await expect(page.getByLabel(`1st, ${otherUser.handle}, 15 points`)).toBeVisible();
  await expect(page.getByLabel("1st, You, 15 points")).toBeVisible();
});

test("a distant hunter is ranked under All but not under Nearby", async ({ api, app, page }) => {
  const distantUser = await api.createUser({ home: HONOLULU });
  await reportNewBottles(api, distantUser, 13);
  await app.open({ user: await api.createUser(), path: "/top-dog" });
  await expect(page.getByText("No top dog yet")).toBeVisible();

  await page.getByRole("radio", { name: "All" }).click();

  const row = page.getByLabel(distantUser.handle);
  await scrollUntilRendered(row);
  await expect(row).toContainText("195");
});

test("a confirmation updates an open leaderboard", async ({ api, app, page }) => {
  const bottle = await api.createBottle();
  await api.createSighting({ bottleId: bottle.id });
  await app.open({ user: await api.createUser(), path: "/top-dog" });
  await expect(page.getByLabel("Your rank: no points yet")).toBeVisible();

  await page.getByRole("tab", { name: "Search" }).click();
  await page.getByRole("button", { name: bottle.name }).click();
  await getButton(page, "Confirm").click();
  await page.getByRole("tab", { name: "Top Dog" }).click();

  await expect(page.getByLabel("Your rank: 2nd with 3 points")).toBeVisible();
});
