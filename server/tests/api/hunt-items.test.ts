import { beforeEach, expect, test } from "vitest";
import { insertBottles } from "../../src/catalog/insert-bottles";
import { createHunterOf, listIds, listItems, repeatConcurrently } from "../support/actions";
import {
  createTestBottle,
  createTestSighting,
  createTestStore,
  createTestUser,
  type TestUser,
} from "../support/factories";
import { START_TIME } from "../support/fake-clock";
import { getPositionAt } from "../support/positions";
import { server } from "../support/test-server";

let user: TestUser;
let bottle: { id: string };
let itemPath: string;

beforeEach(async () => {
  user = await createTestUser();
  bottle = await createTestBottle();
  const response = await user.post("/hunt-items", { bottleId: bottle.id });
  itemPath = `/hunt-items/${response.body.id}`;
});

async function insertHuntItems(itemCount: number) {
  const product = { source: "bundled", brand: "Test", category: "rye" } as const;
  const bottles = await insertBottles(
    server.database,
    Array.from({ length: itemCount }, (_, index) => ({ ...product, name: `Batch ${index}` })),
  );
  await server.database
    .insertInto("huntItems")
    .values(bottles.map(({ id }) => ({ bottleId: id, userId: user.id, createdAt: START_TIME })))
    .execute();
}

test("adds a bottle as hunting", async () => {
  expect((await user.get("/hunt-items")).body).toMatchObject({
    items: [{ bottleId: bottle.id, status: "hunting", latestSighting: null }],
    huntingCount: 1,
    baggedCount: 0,
  });
});

test("rejects the same bottle again", async () => {
  const response = await user.post("/hunt-items", { bottleId: bottle.id });

  expect(response.body.error.message).toBe("Already on your list");
});

test.each([
  [999, undefined],
  [1000, "hunt_list_full"],
])("adding to a list of %i gives the error %s", async (itemCount, expectedCode) => {
  await insertHuntItems(itemCount - 1);

  const response = await user.post("/hunt-items", { bottleId: (await createTestBottle()).id });

  expect(response.body.error?.code).toBe(expectedCode);
});

test("records when an item is bagged", async () => {
  expect((await user.patch(itemPath, { status: "bagged" })).body.baggedAt).toBe(START_TIME);
});

test("clears that time when it is hunted again", async () => {
  await user.patch(itemPath, { status: "bagged" });

  expect((await user.patch(itemPath, { status: "hunting" })).body.baggedAt).toBeNull();
});

test("removes a maximum price", async () => {
  await user.patch(itemPath, { maxPriceCents: 6000 });

  expect((await user.patch(itemPath, { maxPriceCents: null })).body.maxPriceCents).toBeNull();
});

test("deletes an item", async () => {
  await user.delete(itemPath);

  expect(await listItems(user, "/hunt-items")).toEqual([]);
});

test("lists hunting items before bagged ones", async () => {
  server.clock.advanceTime({ hours: 1 });
  await user.post("/hunt-items", { bottleId: (await createTestBottle()).id, status: "bagged" });

  expect(await listItems(user, "/hunt-items")).toMatchObject([
    { status: "hunting" },
    { status: "bagged" },
  ]);
});

test("shows the latest sighting within the radius, with its distance", async () => {
  await createTestSighting({ bottle, takenAt: server.clock.getTimeAgo({ hours: 2 }) });
  const store = await createTestStore(getPositionAt({ meters: 5000 }));
  const latest = await createTestSighting({
    bottle,
    store,
    takenAt: server.clock.getTimeAgo({ hours: 1 }),
  });
  await createTestSighting({ bottle, store: await createTestStore(getPositionAt({ miles: 11 })) });

  const [item] = await listItems(user, "/hunt-items");

  expect(item.latestSighting).toMatchObject({
    id: latest.id,
    distanceMeters: expect.closeTo(5000),
  });
});

test("suggests the most hunted bottles, then allocated ones", async () => {
  const allocatedBottle = await createTestBottle({ isAllocated: true });
  const popularBottle = await createTestBottle();
  await repeatConcurrently(2, () => createHunterOf([popularBottle]));

  expect(await listIds(user, "/hunt-suggestions")).toEqual([
    popularBottle.id,
    bottle.id,
    allocatedBottle.id,
  ]);
});
