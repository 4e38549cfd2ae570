import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { createUniqueHandle } from "./support/handles";
import { getButton, takePhoto } from "./support/report-steps";
import { confirmSighting, reportDetectedBottle } from "./support/sighting-steps";
import { submitBirthDate, submitEmail, submitHandle } from "./support/sign-up-steps";

/** Waits for `loadedText`, then checks the screen. A fade lowers contrast, so the check repeats. */
async function expectNoSeriousViolations(page: Page, loadedText: string | RegExp) {
  await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();

  async function listSeriousViolations() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => [id, node.failureSummary, node.html]));
  }
  await expect.soft.poll(listSeriousViolations, `The screen with ${loadedText}`).toEqual([]);
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`in the ${colorScheme} theme, axe finds nothing serious`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: "reduce" } });

    test("during sign-up", async ({ api, app, page }) => {
      const handle = createUniqueHandle();
      const email = `${handle}@example.com`;
      await app.open();
      await expectNoSeriousViolations(page, "When were you born?");

      await submitBirthDate(page);
      await expectNoSeriousViolations(page, "Send code");

      await submitEmail(page, email);
      await expectNoSeriousViolations(page, email);

      await page.getByLabel("Six-digit code").fill(await api.getSignInCode(email));
      await expectNoSeriousViolations(page, /community rules/i);

      await submitHandle(page, handle);
      await expectNoSeriousViolations(page, "Hunt close to home");

      await getButton(page, "Use my location").click();
      await expectNoSeriousViolations(page, "Where you are now");

      await getButton(page, "Start hunting").click();
      await expectNoSeriousViolations(page, "Worth the hunt");
    });

    test("in the tabs and Profile", async ({ api, app, page }) => {
      await app.open({ user: await api.getDemoUser() });
      await expectNoSeriousViolations(page, "Add bottle");

      for (const [name, loadedText] of [
        ["Report", "Single bottle"],
        ["Alerts", /\d unread/],
        ["Top Dog", /\d pts/],
        ["Search", "Good prices"],
      ] as const) {
        await page.getByRole("tab", { name }).click();
        await expectNoSeriousViolations(page, loadedText);
      }

      await page.getByRole("searchbox").fill("eagle rare");
      await expectNoSeriousViolations(page, /\d nearby/);

      await page.getByRole("button", { name: "Profile" }).click();
      await expectNoSeriousViolations(page, "See all");
    });

    test("in the details of a bottle, sighting and store", async ({ api, app, page }) => {
      const store = await api.createStore();
      const { bottleId, sightingId } = await reportDetectedBottle(await api.createUser(), store);
      await confirmSighting(await api.createUser(), sightingId, store);
      await app.open({ user: await api.createUser(), path: `/bottles/${bottleId}` });
      await expectNoSeriousViolations(page, store.name);

      await page.goto(`/stores/${store.id}`);
      await expectNoSeriousViolations(page, "1 to check");

      await page.goto(`/sightings/${sightingId}`);
      await expectNoSeriousViolations(page, "Mark gone");

      await getButton(page, "Flag").click();
      await expectNoSeriousViolations(page, "Send flag");
    });

    test("in Review and the upload queue", async ({ api, app, page }) => {
      await api.createStore();
      await app.open({ user: await api.createUser(), path: "/report" });
      await takePhoto(app, "shelf");
      await expectNoSeriousViolations(page, "Which Weller is this?");

      await getButton(page, "Close").click();
      await getButton(page, "See all").click();
      await expectNoSeriousViolations(page, "4 bottles found");
    });

    test("in the feed and Moderation", async ({ api, app, page }) => {
      await app.open({ user: await api.getDemoUser("moderator"), path: "/feed" });
      await expectNoSeriousViolations(page, /^\$\d/);

      await page.goto("/moderation");
      await expectNoSeriousViolations(page, "Dismiss");
    });
  });
}
