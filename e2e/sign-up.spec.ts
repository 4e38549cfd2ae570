import { getMe } from "@/lib/api/generated";

import { createUniqueWord } from "./support/api-driver";
import { expect, test } from "./support/fixtures";
import { API_URL } from "./support/settings";
import { signInByEmail, submitBirthDate, submitHandle } from "./support/sign-up-steps";

test("blocks a 20-year-old without contacting the server", async ({ app, page }) => {
  await app.open();
  await page.getByText("When were you born?").waitFor();
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await submitBirthDate(page, "01", "01", String(new Date().getFullYear() - 20));

  await expect(page.getByRole("heading", { name: "You must be 21 or older" })).toBeVisible();
  expect(requestUrls.filter((url) => url.startsWith(API_URL))).toEqual([]);
});

test("takes a new user from the age gate to an empty Hunt tab", async ({
  api,
  app,
  origin,
  page,
}) => {
  const handle = createUniqueWord().toLowerCase();
  await app.open({ position: origin, device: { locationPermission: "undetermined" } });

  await signInByEmail(page, api, `${handle}@example.com`);
  await submitHandle(page, handle);
  await page.getByRole("button", { name: "Use my location" }).click();
  await page.getByRole("button", { name: "Start hunting" }).click();

  await expect(page.getByText("Add the bottles you're chasing")).toBeVisible();
});

test("keeps a returning user signed in after a restart", async ({ api, app, page }) => {
  const user = await api.createUser();
  await app.open();
  await signInByEmail(page, api, user.email);
  await page.getByRole("heading", { name: "Your hunt" }).waitFor();

  await page.reload();

  await expect(page.getByRole("heading", { name: "Your hunt" })).toBeVisible();
});

test.describe("with the location permission denied", () => {
  const device = { locationPermission: "undetermined", permissionAnswer: "denied" } as const;

  test("cannot pass the set-up without a home", async ({ api, app, page }) => {
    await app.open({ user: await api.createUser({ home: null }), path: "/search", device });

    await page.getByRole("button", { name: "Use my location" }).click();

    await expect(page.getByRole("button", { name: "Start hunting" })).toBeDisabled();
  });

  test("passes the set-up with a ZIP code", async ({ api, app, page }) => {
    await app.open({ user: await api.createUser({ home: null }), device });
    await page.getByRole("button", { name: "Use my location" }).click();

    await page.getByLabel("Home ZIP code").fill("02108");
    await page.getByRole("button", { name: "Start hunting" }).click();

    await expect(page.getByText("Boston, MA · within 10 mi")).toBeVisible();
  });

  test("passes the set-up with a map pin", async ({ api, app, page }) => {
    const user = await api.createUser({ home: null });
    await app.open({ user, device });
    await page.getByRole("button", { name: "Use my location" }).click();

    await page.getByRole("group", { name: "Map for your home pin" }).click();
    await page.getByRole("button", { name: "Start hunting" }).click();

    await expect(page.getByRole("heading", { name: "Your hunt" })).toBeVisible();
    expect((await getMe({ client: user.client })).data.homeAreaName).toBe("Louisville, KY");
  });
});
