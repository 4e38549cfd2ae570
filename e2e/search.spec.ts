import { createHuntItem } from "@/lib/api/generated";
import { createUniqueWord } from "./support/api-driver";
import { createUniqueUpc, renderBarcodePhoto } from "./support/barcode";
import { expect, test } from "./support/fixtures";

test.describe("with a signal", () => {
  test.beforeEach(async ({ api, app }) => {
    await app.open({ user: await api.createUser(), path: "/search" });
  });

  test("creates a bottle that the catalog lacks", async ({ page }) => {
    const name = createUniqueWord();
    await page.getByRole("searchbox").fill(name);
    await page.getByRole("button", { name: "Create bottle" }).click();

    const form = page.getByRole("dialog");
    await form.getByLabel("Brand").fill(name);
    await form.getByRole("radio", { name: "Mezcal" }).click();
    await form.getByLabel("Proof").fill("96");
    await form.getByRole("button", { name: "Create bottle" }).click();

    await expect(page.getByRole("heading", { name })).toBeVisible();
  });

  test("Create bottle offers the existing bottle first", async ({ page }) => {
    await page.getByRole("searchbox").fill(createUniqueWord());
    await page.getByRole("button", { name: "Create bottle" }).click();

    await page.getByLabel("Name on the label").fill("patron anejo");
    await page.getByRole("dialog").getByText("Patrón Añejo", { exact: true }).click();

    await expect(page.getByRole("heading", { name: "Patrón Añejo" })).toBeVisible();
  });

  test("finds a bottle by a photographed barcode", async ({ api, app, page }) => {
    const upc = createUniqueUpc();
    const bottle = await api.createBottle({ upc });
    await expect(page.getByRole("searchbox")).toBeVisible();
    await app.updateDevice({ nextPhotoUri: await renderBarcodePhoto(page, upc) });

    await page.getByRole("button", { name: "Photograph a barcode" }).click();

    await expect(page.getByText(bottle.name)).toBeVisible();
  });

  test("finds a bottle by a barcode that was attached to it", async ({ api, page }) => {
    const bottle = await api.createBottle();
    await page.getByRole("searchbox").fill(createUniqueUpc());
    await page.getByRole("button", { name: "Pick the bottle" }).click();

    await page.getByLabel("Find a bottle").fill(bottle.name);
    await page.getByRole("dialog").getByText(bottle.name).click();
    await page.getByRole("button", { name: "Save barcode" }).click();

    await expect(page.getByRole("button", { name: `Add ${bottle.name} to hunt` })).toBeVisible();
  });

  test("rejects a barcode with a wrong check digit", async ({ page }) => {
    await page.getByRole("searchbox").fill("012345678906");

    await expect(page.getByRole("alert")).toContainText("check digit");
  });
});

test("finds a cached bottle offline with a query that was never sent", async ({
  api,
  app,
  page,
}) => {
  const user = await api.createUser();
  const bottle = await api.createBottle();
  await createHuntItem({ client: user.client, body: { bottleId: bottle.id } });
  await app.open({ user });
  await page.getByRole("button", { name: "Add bottle" }).click();
  await app.updateDevice({ isOnline: false });

  await page.getByRole("searchbox").fill(`batch ${bottle.brand.slice(0, 5)}`);

  await expect(page.getByRole("button", { name: `${bottle.name} Bourbon` })).toBeVisible();
});
