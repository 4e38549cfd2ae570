import { beforeEach, describe, expect, test } from "vitest";
import { createReportItems, listItems } from "../support/actions";
import {
  createTestStore,
  createTestUser,
  submitTestReport,
  type TestUser,
} from "../support/factories";
import { CENTER } from "../support/positions";
import { server } from "../support/test-server";

/** Each bottle earns 15 points. */
async function createScorer(handle: string, bottleCount: number, home = CENTER) {
  const user = await createTestUser({ handle, home });
  await submitTestReport(user, {
    store: await createTestStore(),
    items: await createReportItems(bottleCount),
  });
  return user;
}

async function listHandles(user: TestUser, query: string) {
  const entries: { handle: string }[] = await listItems(user, `/leaderboard?${query}`);
  return entries.map((entry) => entry.handle);
}

describe.each(["all", "nearby"])("the %s board", (scope) => {
  let lastUser: TestUser;

  beforeEach(async () => {
    await createScorer("leader", 3, { lat: 38.5, lng: -85.75 });
    await createScorer("tied_one", 2);
    await createScorer("tied_two", 2, { lat: 38.25, lng: -85.5 });
    lastUser = await createScorer("last", 1);
  });

  test("gives tied users one rank", async () => {
    expect(await listItems(lastUser, `/leaderboard?scope=${scope}`)).toMatchObject([
      { rank: 1, points: 45 },
      { rank: 2, points: 30 },
      { rank: 2, points: 30 },
      { rank: 4, points: 15, isCurrentUser: true },
    ]);
  });

  test("keeps a tied rank across pages", async () => {
    const entries = await listItems(lastUser, `/leaderboard?scope=${scope}&limit=2&cursor=2`);

    expect(entries).toMatchObject([{ rank: 2 }, { rank: 4 }]);
  });

  test("ranks the user who is outside the page", async () => {
    const { body } = await lastUser.get(`/leaderboard?scope=${scope}&limit=1`);

    expect(body.currentUserEntry).toEqual({
      rank: 4,
      handle: "last",
      points: 15,
      nextRank: { rank: 2, points: 30 },
    });
  });
});

test.each([
  ["week", "2027-01-17T23:59:59-05:00", ["scorer"]],
  ["week", "2027-01-18T00:00:00-05:00", []],
  ["month", "2027-01-31T23:59:59-05:00", ["scorer"]],
  ["month", "2027-02-01T00:00:00-05:00", []],
  ["all", "2030-01-01T00:00:00-05:00", ["scorer"]],
])(
  "after points on Wednesday 13 January, the %s board at %s lists %j",
  async (period, time, expectedHandles) => {
    const user = await createScorer("scorer", 1);
    server.clock.setTime(time);

    expect(await listHandles(user, `period=${period}`)).toEqual(expectedHandles);
  },
);

test("says when the week ends", async () => {
  const { body } = await (await createTestUser()).get("/leaderboard?period=week");

  expect(body.periodEndsAt).toBe("2027-01-18T05:00:00.000Z");
});

// Both homes are about 43 miles away. They snap to grid points 35 and 52 miles away.
test.each([
  [38.87, ["scorer"]],
  [38.88, []],
])("with a home at latitude %f, the nearby board lists %j", async (lat, expectedHandles) => {
  await createScorer("scorer", 1, { ...CENTER, lat });

  expect(await listHandles(await createTestUser(), "scope=nearby")).toEqual(expectedHandles);
});

test("moves a user's points with their home", async () => {
  const scorer = await createScorer("scorer", 1, { lat: 45, lng: -120 });

  await scorer.patch("/me", { homeLat: CENTER.lat, homeLng: CENTER.lng });

  const { body } = await (await createTestUser()).get("/leaderboard?scope=nearby");
  expect(body).toMatchObject({ items: [{ handle: "scorer" }], currentUserEntry: { rank: 2 } });
});
