import type { Locator } from "@playwright/test";
import {
  createHuntItem,
  getMe,
  getSighting,
  listBottleSightings,
  suspendUser,
  type FlagReason,
} from "@/lib/api/generated";
import type { ApiDriver } from "./support/api-driver";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { flagSighting } from "./support/flags";
import { getButton } from "./support/report-steps";
import { scrollUntilRendered } from "./support/scroll";

async function createFlaggedSighting(api: ApiDriver, reasons: FlagReason[] = ["fake"]) {
  const reporter = await api.createUser();
  const bottle = await api.createBottle();
  const id = await api.createSighting({ bottleId: bottle.id }, { user: reporter });
  await flagSighting(api, id, reasons);
  return { id, reporter, bottle };
}

async function openModeration(api: ApiDriver, app: AppDriver) {
  await app.open({ user: await api.createUser({ role: "moderator" }) });
  await getButton(app.page, "Profile").click();
  await getButton(app.page, /^Moderation/).click();
}

/** The queue is shared with other tests and virtualized, so a new flag may not be rendered yet. */
async function scrollAndClick(button: Locator) {
  await scrollUntilRendered(button);
  await button.click();
}

test("hiding a sighting removes it from its bottle", async ({ api, app, page }) => {
  const { bottle, reporter } = await createFlaggedSighting(api);
  await openModeration(api, app);

  await scrollAndClick(getButton(page, `Hide ${bottle.name}`));
  await getButton(page, "Hide sighting").click();

  await expect(page.getByText(bottle.name)).toHaveCount(0);
  const { data } = await listBottleSightings({ client: reporter.client, path: { id: bottle.id } });
  expect(data.items).toEqual([]);
});

test("dismissing three flags restores the sighting that they hid", async ({ api, app, page }) => {
  const { id, bottle, reporter } = await createFlaggedSighting(api, ["fake", "fake", "resale"]);
  await openModeration(api, app);

  await scrollAndClick(getButton(page, `Dismiss flags on ${bottle.name}`));

  await expect(page.getByText(bottle.name)).toHaveCount(0);
  const { data } = await getSighting({ client: reporter.client, path: { id } });
  expect(data.status).toBe("active");
});

test("a suspended reporter cannot use the app", async ({ api, app, otherApp, page }) => {
  const { reporter } = await createFlaggedSighting(api);
  await openModeration(api, app);

  await scrollAndClick(getButton(page, `Suspend ${reporter.handle}`));
  await getButton(page, "Suspend hunter").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await otherApp.open({ user: reporter });
  await expect(otherApp.page.getByText("Your account is suspended")).toBeVisible();
});

test("reinstating a hunter ends the suspension", async ({ api, app, page }) => {
  const hunter = await api.createUser();
  const { client } = await api.createUser({ role: "moderator" });
  await suspendUser({ client, path: { id: hunter.id } });
  await openModeration(api, app);
  await page.getByRole("tab", { name: "Suspended" }).click();

  await getButton(page, `Reinstate ${hunter.handle}`).click();

  await expect(getButton(page, `Reinstate ${hunter.handle}`)).toBeHidden();
  expect((await getMe({ client: hunter.client })).data.isSuspended).toBe(false);
});

test("a merge moves a hunt item and a sighting to the kept bottle", async ({
  api,
  app,
  otherApp,
  page,
}) => {
  const [duplicate, keptBottle] = [await api.createBottle(), await api.createBottle()];
  const hunter = await api.createUser();
  await createHuntItem({ client: hunter.client, body: { bottleId: duplicate.id } });
  await api.createSighting({ bottleId: duplicate.id, priceCents: 4499 });
  await openModeration(api, app);

  await page.getByRole("tab", { name: "Bottles" }).click();
  await page.getByRole("button", { name: duplicate.name }).click();
  await getButton(page, "Pick the bottle to keep").click();
  await page.getByLabel("Find a bottle").fill(keptBottle.name);
  await page.getByRole("dialog").getByRole("button", { name: keptBottle.name }).click();
  await expect(page.getByRole("group", { name: "1 sighting" })).toBeVisible();
  await getButton(page, "Merge").click();
  await getButton(page, "Merge bottles").click();
  await expect(page.getByRole("tab", { name: "Bottles", selected: true })).toBeVisible();

  await otherApp.open({ user: hunter });
  await expect(
    otherApp.page.getByRole("button", { name: `${keptBottle.name}, $44.99` }),
  ).toBeVisible();
});

test("a hunter who opens Moderation is redirected to Profile", async ({ api, app, page }) => {
  await app.open({ user: await api.createUser(), path: "/moderation" });

  await expect(page).toHaveURL("/profile");
});
