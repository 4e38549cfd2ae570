import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import {
  createReportItems,
  listIds,
  listItems,
  moderateSighting,
  repeatConcurrently,
  sendConfirmation,
} from "../support/actions";
import {
  createTestSighting,
  createTestStore,
  createTestUser,
  uploadTestPhoto,
  type TestUser,
} from "../support/factories";
import { CENTER, getPositionAt } from "../support/positions";
import { server } from "../support/test-server";

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function reportAtTypedStore(storeName: string, reporter = user) {
  const photo = await uploadTestPhoto(reporter);
  const items = await createReportItems(1);
  return (await reporter.post("/reports", { photoId: photo.body.id, storeName, items })).body;
}

test("lists stores nearest first, from the request's position", async () => {
  const atHome = await createTestStore();
  const position = getPositionAt({ miles: 3 });
  const atPosition = await createTestStore(position);

  const ids = await listIds(user, `/stores?lat=${position.lat}&lng=${position.lng}`);

  expect(ids).toEqual([atPosition.id, atHome.id]);
});

test("finds a store by part of its name", async () => {
  await createTestStore({ name: "Oak Street Spirits" });
  const store = await createTestStore({ name: "Riverside Liquors" });

  expect(await listIds(user, "/stores?query=river")).toEqual([store.id]);
});

test("continues a list at its cursor", async () => {
  const stores = await repeatConcurrently(3, (index) =>
    createTestStore(getPositionAt({ miles: index })),
  );
  const { nextCursor } = (await user.get("/stores?limit=2")).body;

  const response = await user.get(`/stores?limit=2&cursor=${nextCursor}`);

  expect(response.body).toMatchObject({ items: [{ id: stores[2]?.id }], nextCursor: null });
});

describe("a typed store", () => {
  test.each([
    ["oak st spirits", 149, true],
    ["Oak Street Spirits", 151, false],
    ["Elm Street Spirits", 20, false],
  ])('"%s" at %i m from Oak Street Spirits is that store: %s', async (name, meters, isSame) => {
    const store = await createTestStore({
      name: "Oak Street Spirits",
      ...getPositionAt({ meters }),
    });

    const { storeId } = await reportAtTypedStore(name);

    expect(storeId === store.id).toBe(isSame);
  });

  test("is created at the photo's position, as added by a hunter", async () => {
    await reportAtTypedStore("Corner Cask");

    expect(await listItems(user, "/stores")).toMatchObject([
      { name: "Corner Cask", ...CENTER, isAddedByHunter: true },
    ]);
  });

  test("stays added by a hunter when the same user reports again", async () => {
    await repeatConcurrently(2, () => reportAtTypedStore("Corner Cask"));

    expect(await listItems(user, "/stores")).toMatchObject([{ isAddedByHunter: true }]);
  });

  test("is verified by a second user's report", async () => {
    await reportAtTypedStore("Corner Cask");

    await reportAtTypedStore("Corner Cask", await createTestUser());

    expect(await listItems(user, "/stores")).toMatchObject([{ isAddedByHunter: false }]);
  });

  test("is verified by a second user's confirmation", async () => {
    const { items } = await reportAtTypedStore("Corner Cask");

    await sendConfirmation({ id: items[0].sightingId });

    expect(await listItems(user, "/stores")).toMatchObject([{ isAddedByHunter: false }]);
  });

  test("is unlisted when all its sightings are hidden", async () => {
    const { items } = await reportAtTypedStore("Corner Cask");

    await moderateSighting({ id: items[0].sightingId }, "hide");

    expect(await listItems(user, "/stores")).toEqual([]);
  });

  test.each([
    "Pappy FOR SALE",
    "Pappy 4sale",
    "See https://example.com",
    "bottles.example.com",
    "me@example.com",
    "Text (502) 555-0142",
    "Call 5025550142",
    "Call 502–555–0142",
    "Call 502/555-0142",
    "Text +15025550142",
    "Pappy_for_sale",
    "rarebourbon.us",
    "DM @flip_king",
  ])('cannot be named "%s"', async (name) => {
    expect((await reportAtTypedStore(name)).error.message).toMatch(/^Names can't include links/);
  });

  test.each([
    [80, undefined],
    [81, "invalid_input"],
  ])("with a name of %i characters gives the error %s", async (length, expectedCode) => {
    expect((await reportAtTypedStore("a".repeat(length))).error?.code).toBe(expectedCode);
  });

  test.each(["Dr.Cork Wines", "Wholesale Liquor #1042", "A.B.C. Store 1792", "Total Wine & More"])(
    'can be named "%s"',
    async (name) => {
      expect((await reportAtTypedStore(name)).items).toHaveLength(1);
    },
  );
});

describe("a store's sightings", () => {
  async function createShelf() {
    const store = await createTestStore();
    const oldest = await createTestSighting({
      store,
      takenAt: server.clock.getTimeAgo({ days: 2 }),
    });
    const hunted = await createTestSighting({
      store,
      takenAt: server.clock.getTimeAgo({ days: 1 }),
    });
    const newest = await createTestSighting({ store });
    await user.post("/hunt-items", { bottleId: hunted.bottle.id });
    return { path: `/stores/${store.id}/sightings`, oldest, hunted, newest };
  }

  test("start with the user's hunt bottles", async () => {
    const { path, oldest, hunted, newest } = await createShelf();

    expect(await listIds(user, path)).toEqual([hunted.id, newest.id, oldest.id]);
  });

  test("are an error for an unknown store", async () => {
    const response = await user.get(`/stores/${randomUUID()}/sightings`);

    expect(response.body.error.code).toBe("store_not_found");
  });

  test("can be sorted oldest first", async () => {
    const { path, oldest, hunted, newest } = await createShelf();

    expect(await listIds(user, `${path}?sort=oldest`)).toEqual([oldest.id, hunted.id, newest.id]);
  });
});
