import { beforeEach, describe, expect, test } from "vitest";
import { refreshAgedMedianPrices } from "../../src/services/maintenance.service";
import { listItems, moderateSighting } from "../support/actions";
import {
  createTestBottle,
  createTestSighting,
  createTestStore,
  createTestUser,
  type TestUser,
} from "../support/factories";
import { getPositionAt } from "../support/positions";
import { server } from "../support/test-server";

let user: TestUser;
let bottle: { id: string };

beforeEach(async () => {
  user = await createTestUser();
  bottle = await createTestBottle();
});

function reportPrices(prices: (number | null)[]) {
  return Promise.all(prices.map((priceCents) => createTestSighting({ bottle, priceCents })));
}

async function getBottle() {
  return (await user.get(`/bottles/${bottle.id}`)).body;
}

describe("the price range", () => {
  test("has the minimum, median and maximum", async () => {
    await reportPrices([4000, 4500, 6000, null]);

    expect((await getBottle()).priceRange).toEqual({
      minCents: 4000,
      medianCents: 4500,
      maxCents: 6000,
      reportCount: 3,
    });
  });

  test("is null without prices", async () => {
    await reportPrices([null]);

    expect((await getBottle()).priceRange).toBeNull();
  });

  test("rounds a median between two cents", async () => {
    await reportPrices([4000, 4001]);

    expect((await getBottle()).priceRange.medianCents).toBe(4001);
  });

  test.each([
    [{ days: 90 }, 1],
    [{ days: 90, seconds: 1 }, undefined],
  ])("after %o, has a report count of %s", async (age, expectedCount) => {
    await reportPrices([4000]);
    server.clock.advanceTime(age);

    expect((await getBottle()).priceRange?.reportCount).toBe(expectedCount);
  });

  test("covers distant stores", async () => {
    await createTestSighting({
      bottle,
      priceCents: 4000,
      store: await createTestStore(getPositionAt({ miles: 500 })),
    });

    expect((await getBottle()).priceRange.reportCount).toBe(1);
  });

  test("leaves out hidden sightings", async () => {
    await reportPrices([4000]);

    await moderateSighting(await createTestSighting({ bottle, priceCents: 99_900 }), "hide");

    expect((await getBottle()).priceRange.maxCents).toBe(4000);
  });
});

test.each([
  [[5000, 5000, 4500], [{ priceCents: 4500, bottle: { medianPriceCents: 5000 } }]],
  [[5000, 5000, 4501], []],
  [[5000, 3000], []],
])("of the prices %j, the good ones are %j", async (prices, expectedSightings) => {
  await reportPrices(prices);

  expect(await listItems(user, "/sightings?feedType=good_price")).toMatchObject(expectedSightings);
});

test("drops a median whose prices have left the 90 days", async () => {
  await reportPrices([4000, 4500, 6000]);
  server.clock.advanceTime({ days: 90, hours: 1 });

  await refreshAgedMedianPrices(server.context);

  expect((await getBottle()).medianPriceCents).toBeNull();
});
