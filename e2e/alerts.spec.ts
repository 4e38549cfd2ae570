import { createHuntItem } from "@/lib/api/generated";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ api, app, page }) => {
  const user = await api.createUser();
  const bottles = await Promise.all([api.createBottle(), api.createBottle()]);
  const items = bottles.map(({ id }) => ({ bottleId: id }));
  await Promise.all(items.map((body) => createHuntItem({ client: user.client, body })));
  await api.createReport(items);
  await expect.poll(() => api.getPushes(user.id)).toHaveLength(1);
  await app.open({ user });
  await page.getByRole("tab", { name: "Alerts, 2 unread" }).click();
});

test("opening a sighting marks only its alert read", async ({ page }) => {
  await page
    .getByRole("button", { name: /^Unread/ })
    .first()
    .click();
  await expect(page.getByRole("heading", { name: "Still there?" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: /^Unread/ })).toHaveCount(1);
  await expect(page.getByRole("tab", { name: "Alerts, 1 unread" })).toBeVisible();
});

test("Mark all read survives a restart", async ({ page }) => {
  const receipt = page.waitForResponse("**/alerts/read");
  await page.getByRole("button", { name: "Mark all read" }).click();
  await receipt;

  await page.reload();

  await expect(page.getByRole("button", { name: /^\w+ Small Batch/ })).toHaveCount(2);
  await expect(page.getByRole("tab", { name: "Alerts", exact: true })).toBeVisible();
});
