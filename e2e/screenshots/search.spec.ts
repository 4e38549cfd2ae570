import { createUniqueUpc } from "../support/barcode";
import { expect, test } from "../support/fixtures";

test.beforeEach(async ({ api, app }) => {
  await app.open({ user: await api.getDemoUser(), path: "/search" });
});

test("search results", async ({ app, page, capture }) => {
  const field = page.getByRole("searchbox");
  await field.fill("eagle rare");
  await expect(page.getByText(/\d nearby/).first()).toBeVisible();
  await capture("search/results", { includeSmall: true });

  await field.fill("weller");
  await expect(page.getByText("Weller Special Reserve")).toBeVisible();
  await page
    .getByRole("button", { name: /^Add .+ to hunt$/ })
    .first()
    .click();
  await expect(page.getByText("Added to your hunt")).toBeVisible();
  await page
    .getByRole("button", { name: /is on your list$/ })
    .first()
    .click();
  await expect(page.getByText("Already on your list")).toBeVisible();
  await capture("search/already-on-list");
  await expect(page.getByText("Already on your list")).toBeHidden();

  await app.updateDevice({ isOnline: false });
  await field.fill("weller res");
  await expect(page.getByText("Weller 12 Year")).toBeHidden();
  await capture("search/offline");

  await field.fill("qwzx");
  await expect(page.getByText("No saved bottle matches")).toBeVisible();
  await capture("search/offline-no-match");
});

test("search without an answer", async ({ app, page, capture }) => {
  await app.stallRequests("/bottles?*");
  await page.getByRole("searchbox").fill("qwzx");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("search/loading");

  await app.failRequests("/bottles?*");
  await page.getByRole("searchbox").fill("qwzxv");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture("search/error");
});

test("create bottle", async ({ page, capture }) => {
  await page.getByRole("searchbox").fill("Quillfeather");
  await expect(page.getByText("No bottles found")).toBeVisible();
  await capture("search/no-results", { includeSmall: true });

  await page.getByRole("button", { name: "Create bottle" }).click();
  const form = page.getByRole("dialog");
  await form.getByLabel("Brand").click();
  await capture("search/create", { includeSmall: true });

  await form.getByLabel("Proof").fill("900");
  await form.getByRole("button", { name: "Create bottle" }).click();
  await expect(form.getByText("Pick a category")).toBeVisible();
  await capture("search/create-invalid");

  await form.getByLabel("Name on the label").fill("patron anejo");
  await form.getByLabel("Brand").fill("Patron");
  await form.getByLabel("Proof").fill("80");
  await form.getByRole("radio", { name: "Tequila" }).click();
  await expect(form.getByText("Is it already in the catalog?")).toBeVisible();
  await capture("search/create-duplicate");

  await form.getByRole("button", { name: "Close" }).click();
  await expect(page.getByText("Discard this bottle?")).toBeVisible();
  await capture("search/create-discard");
});

test("barcode", async ({ page, capture }) => {
  await page.getByRole("searchbox").fill("012345678906");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("search/barcode-invalid");

  await page.getByRole("searchbox").fill(createUniqueUpc());
  await expect(page.getByText("We don't know that barcode")).toBeVisible();
  await capture("search/barcode-unknown");

  await page.getByRole("button", { name: "Pick the bottle" }).click();
  await page.getByLabel("Find a bottle").fill("black");
  await expect(page.getByText(/Black/).first()).toBeVisible();
  await capture("search/bottle-picker");

  await page.getByText(/Black/).first().click();
  await capture("search/barcode-confirmation");
});
