import { beforeEach, describe, expect, test } from "vitest";
import {
  createReportItems,
  getPoints,
  moderateSighting,
  repeatConcurrently,
  sendConfirmation,
} from "../support/actions";
import {
  createTestSighting,
  createTestStore,
  createTestUser,
  submitTestReport,
  type TestUser,
} from "../support/factories";
import { getPositionAt } from "../support/positions";
import { server } from "../support/test-server";

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

/** Each new bottle earns 15 points. */
async function reportNewBottles(bottleCount: number) {
  const report = { store: await createTestStore(), items: await createReportItems(bottleCount) };
  return (await submitTestReport(user, report)).body;
}

async function getPeriodPoints(period: string) {
  return (await user.get(`/leaderboard?period=${period}`)).body.currentUserEntry.points;
}

test.each([
  [24.9, 10],
  [25.1, 15],
])(
  "with the bottle active %f miles away, a report earns %i points",
  async (miles, expectedPoints) => {
    const { bottle } = await createTestSighting({
      store: await createTestStore(getPositionAt({ miles })),
    });

    await createTestSighting({ reporter: user, bottle });

    expect(await getPoints(user)).toBe(expectedPoints);
  },
);

test("pays the bonus again once the earlier sighting has expired", async () => {
  const { bottle } = await createTestSighting();
  server.clock.advanceTime({ days: 14 });

  await createTestSighting({ reporter: user, bottle });

  expect(await getPoints(user)).toBe(15);
});

test("dates points at receipt, not at the photo", async () => {
  await createTestSighting({ reporter: user, takenAt: server.clock.getTimeAgo({ days: 8 }) });

  expect(await getPeriodPoints("week")).toBe(15);
});

describe("the daily cap", () => {
  test.each([
    [13, 195, false],
    [14, 200, true],
  ])(
    "credits %i new bottles with %i points",
    async (bottleCount, pointsEarned, isDailyCapReached) => {
      expect(await reportNewBottles(bottleCount)).toMatchObject({
        pointsEarned,
        isDailyCapReached,
      });
    },
  );

  test("still creates sightings", async () => {
    await reportNewBottles(14);

    expect(await reportNewBottles(1)).toMatchObject({
      pointsEarned: 0,
      items: [{ outcome: "created" }],
    });
  });

  test.each([
    ["2027-01-13T23:59:59-05:00", 0],
    ["2027-01-14T00:00:00-05:00", 15],
  ])("once reached, allows a report at %s to earn %i points", async (time, expectedPoints) => {
    await reportNewBottles(14);
    server.clock.setTime(time);

    expect((await reportNewBottles(1)).pointsEarned).toBe(expectedPoints);
  });

  test("is not freed by revoked points", async () => {
    const { items } = await reportNewBottles(14);
    await moderateSighting({ id: items[0].sightingId }, "hide");

    expect((await reportNewBottles(1)).pointsEarned).toBe(0);
  });
});

describe("hiding a sighting", () => {
  test("revokes its report and bonus points once", async () => {
    const { items } = await reportNewBottles(2);

    await repeatConcurrently(2, () => moderateSighting({ id: items[0].sightingId }, "hide"));

    expect(await getPoints(user)).toBe(15);
  });

  test("revokes its confirmation points", async () => {
    const sighting = await createTestSighting();
    await sendConfirmation(sighting, { user });

    await moderateSighting(sighting, "hide");

    expect(await getPoints(user)).toBe(0);
  });

  test("revokes points from the week in which they were earned", async () => {
    const lastWeeksSighting = await createTestSighting({ reporter: user });
    server.clock.advanceTime({ days: 7 });
    await reportNewBottles(2);

    await moderateSighting(lastWeeksSighting, "hide");

    expect([await getPeriodPoints("week"), await getPeriodPoints("month")]).toEqual([30, 30]);
  });
});
