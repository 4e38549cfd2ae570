import { subHours } from "date-fns/subHours";
import { getMe, listFlaggedSightings } from "@/lib/api/generated";
import type { ApiDriver } from "./support/api-driver";
import { moveNorth } from "./support/coordinates";
import { expect, test } from "./support/fixtures";
import { confirmSighting } from "./support/sighting-steps";

async function createReportedBottle(api: ApiDriver, takenAt?: Date) {
  const [reporter, store, bottle] = await Promise.all([
    api.createUser(),
    api.createStore(),
    api.createBottle(),
  ]);
  const sightingId = await api.createSighting(
    { bottleId: bottle.id, priceCents: 4499 },
    { user: reporter, store, takenAt },
  );
  return { reporter, store, bottle, sightingId, path: `/sightings/${sightingId}` };
}

test("rejects Confirm from 2 km away", async ({ api, app, page }) => {
  const { store, path } = await createReportedBottle(api);
  await app.open({ user: await api.createUser(), path, position: moveNorth(store, 2000) });

  await page.getByRole("button", { name: "Confirm" }).click();

  await expect(page.getByRole("alert")).toContainText("You need to be at the store");
});

test("pays 3 points for Confirm at the store", async ({ api, app, page }) => {
  const { path } = await createReportedBottle(api);
  const user = await api.createUser();
  await app.open({ user, path });

  await page.getByRole("button", { name: "Confirm" }).click();

  await expect(page.getByText("Thanks! You earned 3 points.")).toBeVisible();
  expect((await getMe({ client: user.client })).data.points).toBe(3);
});

test("a second gone confirmation removes the sighting from Bottle detail", async ({
  api,
  app,
  page,
}) => {
  const { store, bottle, sightingId } = await createReportedBottle(api);
  await confirmSighting(await api.createUser(), sightingId, store, "gone");
  await app.open({ user: await api.createUser(), path: `/bottles/${bottle.id}` });
  await page.getByRole("button", { name: /^Oak Street Spirits.*1 hunter says it's gone/ }).click();

  await page.getByRole("button", { name: "Mark gone" }).click();

  await expect(page.getByRole("heading", { name: "This one's gone" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "No sightings right now" })).toBeVisible();
});

test("shows the newest price and who saw it", async ({ api, app, page }) => {
  const { store, bottle, path } = await createReportedBottle(api, subHours(new Date(), 2));
  const secondReporter = await api.createUser();
  await api.createSighting(
    { bottleId: bottle.id, priceCents: 3999 },
    { user: secondReporter, store },
  );

  await app.open({ user: await api.createUser(), path });

  await expect(page.getByText("$39.99", { exact: true })).toBeVisible();
  await expect(page.getByText(`Price seen by @${secondReporter.handle}`)).toBeVisible();
});

test("opening a superseded sighting shows the new one", async ({ api, app, page }) => {
  const { store, bottle, path } = await createReportedBottle(api, subHours(new Date(), 30));
  const newReporter = await api.createUser();
  await api.createSighting({ bottleId: bottle.id }, { user: newReporter, store });

  await app.open({ user: await api.createUser(), path });

  await expect(page.getByText(`Spotted by @${newReporter.handle}`)).toBeVisible();
});

test("a corrected price reaches the bottle's price range", async ({ api, app, page }) => {
  const { reporter, bottle, path } = await createReportedBottle(api);
  await app.open({ user: reporter, path });

  await page.getByRole("button", { name: "Change price" }).click();
  await page.getByLabel("Price in dollars").fill("54.99");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("$54.99")).toBeVisible();
  await page.getByRole("link", { name: bottle.name }).click();
  await expect(page.getByText("Seen at $54.99")).toBeVisible();
});

test.describe("a withdrawn sighting", () => {
  let report: Awaited<ReturnType<typeof createReportedBottle>>;

  test.beforeEach(async ({ api, app, page }) => {
    report = await createReportedBottle(api);
    await app.open({ user: report.reporter, path: report.path });
    await page.getByRole("button", { name: "Withdraw" }).click();
    await page.getByRole("button", { name: "Withdraw sighting" }).click();
    await expect(page.getByText("Withdrawn", { exact: true })).toBeVisible();
  });

  test("loses its points", async () => {
    expect((await getMe({ client: report.reporter.client })).data.points).toBe(0);
  });

  test("is unavailable to other users", async ({ api, app, page }) => {
    await app.open({ user: await api.createUser(), path: report.path });

    await expect(page.getByRole("heading", { name: "No longer available" })).toBeVisible();
  });
});

test("a sighting flagged as offensive reaches the moderators", async ({ api, app, page }) => {
  const { sightingId, path } = await createReportedBottle(api);
  const { client } = await api.createUser({ role: "moderator" });
  await app.open({ user: await api.createUser(), path });

  await page.getByRole("button", { name: "Flag" }).click();
  await page.getByRole("radio", { name: "Offensive" }).click();
  await page.getByRole("button", { name: "Send flag" }).click();

  await expect(page.getByText("Thanks. A moderator will have a look.")).toBeVisible();
  const { items } = (await listFlaggedSightings({ client, query: { limit: 100 } })).data;
  expect(items.find(({ sighting }) => sighting.id === sightingId)?.reasons).toEqual(["offensive"]);
});

test("blocking the reporter removes their handle and photo", async ({ api, app, page }) => {
  const { reporter, path } = await createReportedBottle(api);
  await app.open({ user: await api.createUser(), path });

  await page.getByRole("button", { name: "Flag" }).click();
  await page.getByRole("button", { name: `Block @${reporter.handle}` }).click();
  await page.getByRole("button", { name: "Block", exact: true }).click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("Spotted by blocked hunter")).toBeVisible();
  await expect(page.getByText("No photo to show")).toBeVisible();
});
