import { beforeEach, expect, test } from "vitest";
import { listIds } from "../support/actions";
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
let idsByName: Record<string, string>;

beforeEach(async () => {
  user = await createTestUser();
  const rare = await createTestSighting({
    isRare: true,
    priceCents: 9000,
    takenAt: server.clock.getTimeAgo({ hours: 2 }),
  });
  const newRye = await createTestSighting({
    bottle: await createTestBottle({ category: "rye" }),
    store: await createTestStore(getPositionAt({ miles: 9.9 })),
    isNewArrival: true,
    priceCents: 3000,
    takenAt: server.clock.getTimeAgo({ hours: 1 }),
  });
  const distant = await createTestSighting({
    bottle: rare.bottle,
    store: await createTestStore(getPositionAt({ miles: 10.1 })),
  });
  idsByName = { rare: rare.id, newRye: newRye.id, distant: distant.id, rareBottle: rare.bottle.id };
});

test.each([
  ["", ["newRye", "rare"]],
  ["feedType=rare", ["rare"]],
  ["feedType=new_arrival", ["newRye"]],
  ["category=rye", ["newRye"]],
  ["maxPriceCents=3000", ["newRye"]],
  ["radiusMi=11", ["distant", "newRye", "rare"]],
  ["sort=nearest", ["rare", "newRye"]],
  ["sort=cheapest&radiusMi=11", ["newRye", "rare", "distant"]],
  ["lat=45&lng=-120", []],
])('the feed with "%s" lists %j', async (query, expectedNames) => {
  expect(await listIds(user, `/sightings?${query}`)).toEqual(
    expectedNames.map((name) => idsByName[name]),
  );
});

test("lists a bottle's sightings nearest first, beyond the radius too", async () => {
  const ids = await listIds(user, `/bottles/${idsByName.rareBottle}/sightings`);

  expect(ids).toEqual([idsByName.rare, idsByName.distant]);
});

test("gives a user without any location an empty feed", async () => {
  expect(await listIds(await createTestUser({ home: null }), "/sightings")).toEqual([]);
});

test("rejects an empty latitude instead of reading it as 0", async () => {
  expect((await user.get("/sightings?lat=&lng=")).status).toBe(400);
});
