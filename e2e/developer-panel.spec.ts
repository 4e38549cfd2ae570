import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 1280, height: 900 } });

const DEVICE = { isDeveloperUiVisible: true };

test("a test login signs in without a code", async ({ api, app }) => {
  const { email } = await api.getDemoUser();
  await app.open({ device: DEVICE });

  await app.page.getByLabel("Test login").selectOption(email);

  await expect(app.page.getByRole("heading", { name: "Your hunt" })).toBeVisible();
});

test("the network switch takes the app offline, also after a reload", async ({ api, app }) => {
  await app.open({ user: await api.createUser(), device: DEVICE });

  await app.page.getByLabel("Network").selectOption("off");
  await app.page.reload();

  await expect(app.page.getByText(/offline/i).first()).toBeVisible();
});
