import type { Page } from "@playwright/test";
import { addHours } from "date-fns/addHours";
import {
  createEntry,
  createLeaderboard,
  createOwnEntry,
} from "@/__tests__/support/leaderboard-factories";
import type { Leaderboard } from "@/lib/api/generated";
import { expect, test } from "../support/fixtures";
import { API_URL } from "../support/settings";

const ENTRIES = [
  createEntry(1, "rickhouse_7", 538),
  createEntry(2, "peat_repeat", 412),
  createEntry(3, "agave_trail", 365),
  createEntry(4, "high_rye", 290),
  createEntry(5, "dusty_shelf", 244),
  createEntry(6, "cask_strength", 201),
  createEntry(7, "neat_pour", 188),
  createEntry(8, "char_no_4", 170),
  createEntry(9, "angels_share", 162),
  createEntry(10, "sour_mash", 140),
  createEntry(11, "copper_still", 135),
];

const LEADERBOARDS = {
  "own-row-outside": createLeaderboard(ENTRIES),
  "own-row-inside": createLeaderboard(ENTRIES.with(4, createOwnEntry(5, 244)), {
    rank: 5,
    points: 244,
    nextRank: { rank: 4, points: 290 },
  }),
  "ties-and-long-handles": createLeaderboard(
    [
      createEntry(1, "bardstown_wanderer_1", 12_480),
      createEntry(1, "WheatedWhiskeyWoman9", 12_480),
      createEntry(3, "bottled_in_bond_1897", 9150),
      createEntry(3, "the_mammoth_cave_man", 9150),
      { ...createEntry(5, "blocked hunter", 8020), userId: null },
    ],
    { rank: 10_482, points: 1260, nextRank: { rank: 10_471, points: 1263 } },
  ),
  "one-hunter": createLeaderboard([createOwnEntry(1, 45)], { rank: 1, points: 45, nextRank: null }),
  "no-points": createLeaderboard(ENTRIES.slice(0, 2), { rank: 3, points: 0 }),
  empty: createLeaderboard([], { rank: 1, points: 0, nextRank: null }),
};

/** The daily cap keeps real reports from reaching these totals. */
async function stubLeaderboard(page: Page, leaderboard: Leaderboard, handle: string) {
  const items = leaderboard.items.map((entry) =>
    entry.isCurrentUser ? { ...entry, handle } : entry,
  );
  const json = { ...leaderboard, items, periodEndsAt: addHours(new Date(), 60) };
  await page.route(`${API_URL}/leaderboard*`, (route) => route.fulfill({ json }));
}

for (const [name, leaderboard] of Object.entries(LEADERBOARDS)) {
  test(`top dog: ${name}`, async ({ api, app, page, capture }) => {
    const user = await api.createUser();
    await stubLeaderboard(page, leaderboard, user.handle);
    await app.open({ user, path: "/top-dog" });
    await expect(page.getByLabel("Your rank")).toBeVisible();
    await capture(`top-dog/${name}`, { includeSmall: true });
  });
}

test("top dog: demo data and offline", async ({ api, app, page, capture }) => {
  await app.open({ user: await api.getDemoUser(), path: "/top-dog" });
  await page.getByRole("tab", { name: "All-time" }).click();
  await expect(page.getByLabel("Your rank")).toBeVisible();
  await capture("top-dog/all-time");

  await app.updateDevice({ isOnline: false });
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await capture("top-dog/offline");

  await page.getByRole("tab", { name: "Month" }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture("top-dog/offline-empty");
});

test("top dog: loading and error", async ({ api, app, page, capture }) => {
  await app.stallRequests("/leaderboard*");
  await app.open({ user: await api.createUser(), path: "/top-dog" });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("top-dog/loading");

  await app.failRequests("/leaderboard*");
  await page.reload();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture("top-dog/error");
});
