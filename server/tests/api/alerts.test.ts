import { beforeEach, expect, test } from "vitest";
import { createHunterOf, listIds, listItems, moderateSighting } from "../support/actions";
import { createTestBottle, createTestSighting, type TestUser } from "../support/factories";
import { START_TIME } from "../support/fake-clock";
import { server } from "../support/test-server";

let hunter: TestUser;
let older: Awaited<ReturnType<typeof createTestSighting>>;
let newer: typeof older;

async function createAlertedSighting(bottle: { id: string }) {
  const sighting = await createTestSighting({ bottle });
  await server.runJobs();
  return sighting;
}

async function getUnreadCount() {
  return (await hunter.get("/alerts")).body.unreadCount;
}

beforeEach(async () => {
  const bottle = await createTestBottle();
  hunter = await createHunterOf([bottle]);
  older = await createAlertedSighting(bottle);
  newer = await createAlertedSighting(bottle);
});

test("lists alerts newest first", async () => {
  expect(await listItems(hunter, "/alerts")).toMatchObject([
    { sightingId: newer.id },
    { sightingId: older.id },
  ]);
});

test("does not shift the next page when an alert arrives", async () => {
  const { nextCursor } = (await hunter.get("/alerts?limit=1")).body;
  await createAlertedSighting(older.bottle);

  expect(await listItems(hunter, `/alerts?cursor=${nextCursor}`)).toMatchObject([
    { sightingId: older.id },
  ]);
});

test("leaves out the alert of a hidden sighting", async () => {
  await moderateSighting(newer, "hide");

  expect((await hunter.get("/alerts")).body).toMatchObject({
    items: [{ sightingId: older.id }],
    unreadCount: 1,
  });
});

test("marks one alert read", async () => {
  const [alertId] = await listIds(hunter, "/alerts");

  await hunter.patch(`/alerts/${alertId}`, { isRead: true });

  expect(await getUnreadCount()).toBe(1);
});

test("marks a sighting's alert read", async () => {
  await hunter.post("/alerts/read", { sightingId: older.id });

  expect(await listItems(hunter, "/alerts")).toMatchObject([
    { readAt: null },
    { readAt: START_TIME },
  ]);
});

test("marks every alert read", async () => {
  await hunter.post("/alerts/read", {});

  expect(await getUnreadCount()).toBe(0);
});

test("gives a device without a cursor no old notifications", async () => {
  expect(await listItems(hunter, "/notifications")).toEqual([]);
});

test("lists only the notifications after the cursor", async () => {
  const { cursor } = (await hunter.get("/notifications")).body;

  const newest = await createAlertedSighting(older.bottle);

  expect(await listItems(hunter, `/notifications?after=${cursor}`)).toMatchObject([
    { sightingId: newest.id },
  ]);
});
