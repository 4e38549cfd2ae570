import { moveNorth } from "./support/coordinates";
import { expect, test } from "./support/fixtures";
import { createUniqueHandle } from "./support/handles";
import { getButton, submitReport, takePhoto } from "./support/report-steps";
import { signInByEmail, submitHandle } from "./support/sign-up-steps";

const STORE_SPACING_METERS = 3000;

test("the first hunter in a town signs up, adds a store and tops the leaderboard", async ({
  api,
  app,
  origin,
  page,
}) => {
  const handle = createUniqueHandle();
  await app.open({
    position: origin,
    device: {
      cameraPermission: "undetermined",
      locationPermission: "undetermined",
      notificationPermission: "undetermined",
    },
  });
  await signInByEmail(page, api, `${handle}@example.com`);
  await submitHandle(page, handle);
  await getButton(page, "Use my location").click();
  await getButton(page, "Start hunting").click();
  await getButton(page, /^Add .+ to hunt$/)
    .first()
    .click();
  await expect(page.getByText("Not spotted near you yet")).toBeVisible();

  await page.getByRole("tab", { name: "Report" }).click();
  await takePhoto(app, "single");
  await getButton(page, "Pick store").click();
  await page.getByRole("searchbox").fill("Corner Package");
  await getButton(page, "Add “Corner Package”").click();
  await submitReport(page, "Submit 1 sighting");
  await page.getByRole("tab", { name: "Top Dog" }).click();

  await expect(page.getByLabel("Your rank: 1st")).toContainText("15");
});

test("photos taken without a signal in three stores are reported at those stores later", async ({
  api,
  app,
  origin,
  page,
}) => {
  const stores = await Promise.all(
    ["Oak Street Spirits", "Riverside Liquors", "Corner Cask"].map((name, index) =>
      api.createStore({ name, ...moveNorth(origin, (index + 1) * STORE_SPACING_METERS) }),
    ),
  );
  await app.open({ user: await api.createUser(), path: "/report", device: { isOnline: false } });
  for (const [index, store] of stores.entries()) {
    await app.moveTo(store);
    await takePhoto(app, "single");
    await expect(page.getByText("Queued")).toHaveCount(index + 1);
  }

  await app.moveTo(origin);
  await app.updateDevice({ isOnline: true });
  await expect(page.getByText("1 bottle found")).toHaveCount(3);
  for (const remainingCount of [2, 1, 0]) {
    await getButton(page, "Review").first().click();
    await submitReport(page, "Submit 1 sighting");
    await expect(page.getByText("1 bottle found")).toHaveCount(remainingCount);
  }
  await getButton(page, "Profile").click();
  await getButton(page, "See all").click();

  for (const { name } of stores) {
    await expect(getButton(page, new RegExp(`^Eagle Rare.+${name}`))).toBeVisible();
  }
});
