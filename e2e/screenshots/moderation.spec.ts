import type { Page } from "@playwright/test";
import { listFlaggedSightings } from "@/lib/api/generated";
import { createUniqueWord } from "../support/api-driver";
import { expect, test } from "../support/fixtures";
import { flagSighting } from "../support/flags";
import { createLongHandle } from "../support/handles";
import { getButton } from "../support/report-steps";
import { scrollUntilRendered } from "../support/scroll";
import { API_URL } from "../support/settings";

const PATH = "/moderation";

/** The moderation lists are shared by every test, so a scenario replaces their content. */
async function stubList(page: Page, listName: string, items: object[]) {
  await page.route(`${API_URL}/moderation/${listName}*`, (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
}

test("flags", async ({ api, app, page, capture }) => {
  await app.open({ user: await api.getDemoUser("moderator"), path: PATH });
  await expect(page.getByRole("img", { name: "Box around" }).first()).toBeVisible();
  await capture("moderation/flags", { includeSmall: true });

  for (const action of ["Hide", "Suspend"]) {
    await getButton(page, new RegExp(`^${action} `))
      .first()
      .click();
    await capture(`moderation/${action.toLowerCase()}-confirmation`);
    await getButton(page, "Cancel").click();
  }

  await app.updateDevice({ isOnline: false });
  await getButton(page, /^Dismiss/)
    .first()
    .click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("moderation/offline");

  await page.getByRole("tab", { name: "Suspended" }).click();
  await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
  await capture("moderation/offline-empty");
});

test("moderation with long names", async ({ api, app, page, capture }) => {
  const user = await api.createUser({ role: "moderator" });
  const reporter = await api.createUser({ handle: createLongHandle() });
  const bottle = await api.createBottle({
    name: `${createUniqueWord()} Master's Keep Bottled-in-Bond Single Barrel 17 Year`,
  });
  const store = await api.createStore({ name: "Bardstown Road Wine, Beer and Fine Spirits" });
  const id = await api.createSighting(
    { bottleId: bottle.id, priceCents: 129999 },
    { user: reporter, store },
  );
  await flagSighting(api, id, ["resale", "wrong_price", "resale"]);
  const { data } = await listFlaggedSightings({ client: user.client });
  const flag = data.items.find(({ sighting }) => sighting.id === id);
  await stubList(page, "flags", [{ ...flag, isReporterSuspended: true }]);
  await stubList(page, "suspensions", [
    { id: reporter.id, handle: reporter.handle },
    { id: user.id, handle: "flip_it" },
  ]);

  await app.open({ user, path: PATH });
  await expect(page.getByText("Hidden until reviewed")).toBeVisible();
  await capture("moderation/flags-long-names", { includeSmall: true });

  await page.getByRole("tab", { name: "Suspended" }).click();
  await expect(getButton(page, "Reinstate flip_it")).toBeVisible();
  await capture("moderation/suspended", { includeSmall: true });

  await page.goto(`${PATH}/merge?sourceId=${bottle.id}`);
  await getButton(page, "Pick the bottle to keep").click();
  await page.getByLabel("Find a bottle").fill("wild turkey masters keep");
  await page.getByRole("dialog").getByRole("button", { name: "Wild Turkey" }).first().click();
  await expect(page.getByText("What will move")).toBeVisible();
  await capture("moderation/merge-long-names", { includeSmall: true });
});

test("merge", async ({ api, app, page, capture }) => {
  await app.open({ user: await api.getDemoUser("moderator"), path: PATH });
  await page.getByRole("tab", { name: "Bottles" }).click();
  await expect(page.getByText("Added by hunters")).toBeVisible();
  await capture("moderation/bottles", { includeSmall: true });

  const duplicate = page.getByRole("button", { name: "Eagle Rare Ten" });
  await scrollUntilRendered(duplicate);
  await duplicate.click();
  await expect(page.getByText("Close matches")).toBeVisible();
  await capture("moderation/merge-matches");

  await page.getByRole("button", { name: "Eagle Rare 10 Year" }).first().click();
  await expect(page.getByText("What will move")).toBeVisible();
  await capture("moderation/merge-preview", { includeSmall: true });

  await getButton(page, "Merge").click();
  await capture("moderation/merge-confirmation");

  await page.goto(`${PATH}/merge`);
  await expect(getButton(page, "Pick the duplicate")).toBeVisible();
  await capture("moderation/merge-start");
});

test("empty moderation lists", async ({ api, app, page, capture }) => {
  await stubList(page, "", []);
  await app.open({ user: await api.createUser({ role: "moderator" }), path: PATH });

  for (const [name, title] of [
    ["Flags", "Nothing to review"],
    ["Bottles", "No new bottles"],
    ["Suspended", "Nobody is suspended"],
  ] as const) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByText(title)).toBeVisible();
    await capture(`moderation/${name.toLowerCase()}-empty`);
  }
});

test("moderation: loading and error", async ({ api, app, page, capture }) => {
  await app.stallRequests("/moderation/*");
  await app.open({ user: await api.createUser({ role: "moderator" }), path: PATH });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("moderation/loading");

  await app.failRequests("/moderation/*");
  await page.reload();
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture("moderation/error");
});
