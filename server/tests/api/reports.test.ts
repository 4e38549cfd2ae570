import { beforeEach, describe, expect, test } from "vitest";
import {
  createReportItems,
  getPoints,
  getSighting,
  listItems,
  repeatConcurrently,
} from "../support/actions";
import {
  createTestBottle,
  createTestSighting,
  createTestStore,
  createTestUser,
  submitTestReport,
  uploadTestPhoto,
  type TestUser,
} from "../support/factories";
import { getPositionAt } from "../support/positions";
import { server } from "../support/test-server";

let user: TestUser;
let store: Awaited<ReturnType<typeof createTestStore>>;

beforeEach(async () => {
  user = await createTestUser();
  store = await createTestStore();
});

async function createReport(photoFields?: Parameters<typeof uploadTestPhoto>[1], itemCount = 1) {
  const photo = await uploadTestPhoto(user, photoFields);
  return { photoId: photo.body.id, storeId: store.id, items: await createReportItems(itemCount) };
}

test("creates a sighting with the item's price and marks", async () => {
  const sighting = await createTestSighting({ priceCents: 4499, isRare: true });

  expect(await getSighting(user, sighting)).toMatchObject({
    status: "active",
    priceCents: 4499,
    isRare: true,
    isNewArrival: false,
    reporterHandle: sighting.reporter.handle,
  });
});

test.each([
  [300, undefined],
  [301, "You need to be at the store"],
])("a photo taken %i m from the store gives the message %s", async (meters, expectedMessage) => {
  const response = await user.post("/reports", await createReport(getPositionAt({ meters })));

  expect(response.body.error?.message).toBe(expectedMessage);
});

test("returns the first result when a report is repeated", async () => {
  const report = await createReport();

  const [first, second] = await repeatConcurrently(2, () => user.post("/reports", report));

  expect(first?.body).toMatchObject({ ...second?.body, pointsEarned: 15 });
});

test("credits a repeated report once", async () => {
  const report = await createReport();

  await repeatConcurrently(2, () => user.post("/reports", report));

  expect(await getPoints(user)).toBe(15);
});

test.each([
  [99, 400],
  [100, 201],
  [10_000_000, 201],
  [10_000_001, 400],
  [null, 201],
])("a price of %s cents gets status %i", async (priceCents, expectedStatus) => {
  const bottle = await createTestBottle();

  const response = await submitTestReport(user, {
    store,
    items: [{ bottleId: bottle.id, priceCents }],
  });

  expect(response.status).toBe(expectedStatus);
});

describe("a report whose second item costs $0.50", () => {
  async function submitInvalidReport() {
    const report = await createReport({}, 3);
    const items = report.items.map((item, index) => ({
      ...item,
      priceCents: index === 1 ? 50 : 2999,
    }));
    return { report, response: await user.post("/reports", { ...report, items }) };
  }

  test("names that item in the error", async () => {
    const { response } = await submitInvalidReport();

    expect(response.body.error).toMatchObject({
      field: "items.1.priceCents",
      message: "Enter a price from $1 to $100,000.",
      detail: expect.stringContaining("items.1.priceCents is 50"),
    });
  });

  test("can be corrected and sent with the same photo", async () => {
    const { report } = await submitInvalidReport();

    await user.post("/reports", report);

    expect(await listItems(user, "/me/sightings")).toHaveLength(3);
  });
});

test.each([
  ["shelf", 15, 201],
  ["shelf", 16, 400],
  ["single", 1, 201],
  ["single", 2, 400],
])("a %s photo with %i items gets status %i", async (mode, itemCount, expectedStatus) => {
  const response = await user.post("/reports", await createReport({ mode }, itemCount));

  expect(response.status).toBe(expectedStatus);
});

test("combines two items of one bottle, keeping the price", async () => {
  const { id: bottleId } = await createTestBottle();

  await submitTestReport(user, { store, items: [{ bottleId }, { bottleId, priceCents: 2999 }] });

  expect(await listItems(user, "/me/sightings")).toMatchObject([{ priceCents: 2999 }]);
});

test("rejects a photo that became too old while it waited for review", async () => {
  const report = await createReport({ takenAt: server.clock.getTimeAgo({ days: 13 }) });
  server.clock.advanceTime({ days: 1 });

  expect((await user.post("/reports", report)).body.error.code).toBe("photo_too_old");
});

test("rejects a report without a store", async () => {
  const response = await user.post("/reports", { ...(await createReport()), storeId: undefined });

  expect(response.body.error.field).toBe("storeId");
});
