import { expect, test } from "vitest";
import { acquireKeyLocks, acquireWriteLock } from "../../src/database/locks";
import { sendAlerts } from "../../src/jobs/send-alerts";
import { expireSightings } from "../../src/services/sighting-status.service";
import {
  createHunterOf,
  createReportItems,
  getPoints,
  getSighting,
  listIds,
  repeatConcurrently,
  sendConfirmation,
} from "../support/actions";
import {
  createTestBottle,
  createTestSighting,
  createTestStore,
  createTestUser,
  uploadTestPhoto,
  type TestUser,
} from "../support/factories";
import { holdLocks, holdUserLocks, waitForBlockedConnections } from "../support/locks";
import { server } from "../support/test-server";

// Each race runs several times, since one run can miss the overlap.
const REPEAT_OPTIONS = { repeats: 4 };

/** Uploads first, so that the returned function sends nothing but the report. */
async function prepareReport(user: TestUser, store: { id: string }, items: object[]) {
  const photo = await uploadTestPhoto(user);
  return () => user.post("/reports", { photoId: photo.body.id, storeId: store.id, items });
}

function sendConcurrently<Result>(requests: (() => Promise<Result>)[]) {
  return Promise.all(requests.map((sendRequest) => sendRequest()));
}

test("two first reports at one store make one sighting", REPEAT_OPTIONS, async () => {
  const [store, items] = [await createTestStore(), await createReportItems(1)];
  const reports = await repeatConcurrently(2, async () =>
    prepareReport(await createTestUser(), store, items),
  );

  const responses = await sendConcurrently(reports);

  expect(responses.map(({ body }) => body.items?.[0].outcome).sort()).toEqual([
    "confirmed",
    "created",
  ]);
});

test("two first reports in one area pay one bonus", REPEAT_OPTIONS, async () => {
  const items = await createReportItems(1);
  const reports = await repeatConcurrently(2, async () =>
    prepareReport(await createTestUser(), await createTestStore(), items),
  );

  const responses = await sendConcurrently(reports);

  expect(responses.map(({ body }) => body.pointsEarned).sort()).toEqual([10, 15]);
});

test("two shelves that list bottles in opposite order do not deadlock", async () => {
  const [store, items] = [await createTestStore(), await createReportItems(3)];
  const reports = [
    await prepareReport(await createTestUser(), store, items),
    await prepareReport(await createTestUser(), store, items.toReversed()),
  ];
  // Holding the middle bottle stops both reports halfway through their locks.
  const bottleIds = items.slice(1, 2).map((item) => item.bottleId);
  const releaseLocks = await holdLocks((transaction) => acquireKeyLocks(transaction, bottleIds));

  const responses = sendConcurrently(reports);
  await waitForBlockedConnections(2);
  await releaseLocks();

  expect(await responses).toMatchObject([{ status: 201 }, { status: 201 }]);
});

test("eight concurrent reports stop at the 200-point cap", REPEAT_OPTIONS, async () => {
  const [user, store] = [await createTestUser(), await createTestStore()];
  const reports = await repeatConcurrently(8, async () =>
    prepareReport(user, store, await createReportItems(4)),
  );

  await sendConcurrently(reports);

  expect(await getPoints(user)).toBe(200);
});

test("two concurrent gone confirmations make the sighting gone", REPEAT_OPTIONS, async () => {
  const sighting = await createTestSighting();
  const users = await repeatConcurrently(2, () => createTestUser());

  await Promise.all(users.map((user) => sendConfirmation(sighting, { user, kind: "gone" })));

  expect((await getSighting(sighting.reporter, sighting)).status).toBe("gone");
});

test("32 concurrent alert jobs stop at the 20-alert cap", async () => {
  const bottle = await createTestBottle();
  const hunters = await repeatConcurrently(3, () => createHunterOf([bottle]));
  const sightings = await repeatConcurrently(32, () => createTestSighting({ bottle }));

  await Promise.all(sightings.map((sighting) => sendAlerts(server.context, [sighting.id])));

  const alertLists = await Promise.all(hunters.map((hunter) => listIds(hunter, "/alerts")));
  expect(alertLists.map((alertIds) => alertIds.length)).toEqual([20, 20, 20]);
});

test("an alert job that runs twice at once is counted once", REPEAT_OPTIONS, async () => {
  const bottle = await createTestBottle();
  await createHunterOf([bottle]);
  const sighting = await createTestSighting({ bottle });

  await repeatConcurrently(2, () => sendAlerts(server.context, [sighting.id]));

  expect(await server.database.selectFrom("dailyAlertCounts").select("dueCount").execute()).toEqual(
    [{ dueCount: 1 }],
  );
});

test("the expiry job skips a sighting that is being confirmed", async () => {
  const [sighting, user] = [await createTestSighting(), await createTestUser()];
  server.clock.advanceTime({ days: 14, seconds: -1 });
  const releaseLocks = await holdUserLocks([user]);
  const response = sendConfirmation(sighting, { user });
  await waitForBlockedConnections(1);

  server.clock.advanceTime({ seconds: 1 });
  await expireSightings(server.context);
  await releaseLocks();

  expect((await response).body.sighting.status).toBe("active");
});

test("two accounts that exchange push tokens do not deadlock", REPEAT_OPTIONS, async () => {
  const [first, second] = [await createTestUser(), await createTestUser()];
  await first.put("/me/push-token", { token: "ios:first" });
  await second.put("/me/push-token", { token: "ios:second" });
  const releaseLocks = await holdUserLocks([first, second]);

  const responses = Promise.all([
    first.put("/me/push-token", { token: "ios:second" }),
    second.put("/me/push-token", { token: "ios:first" }),
  ]);
  await waitForBlockedConnections(2);
  await releaseLocks();

  expect(await responses).toMatchObject([{ status: 204 }, { status: 204 }]);
});

/** The request passes authentication before the deletion commits, and writes after it. */
async function sendDuringDeletion<Result>(user: TestUser, sendRequest: () => Promise<Result>) {
  const releaseLocks = await holdLocks((transaction) => acquireWriteLock(transaction, "shared"));
  const deletion = user.delete("/me");
  await waitForBlockedConnections(1);
  const response = sendRequest();
  await waitForBlockedConnections(2);
  await releaseLocks();
  await deletion;
  return response;
}

test.each([
  ["an upload", (user: TestUser) => uploadTestPhoto(user)],
  ["a change of settings", (user: TestUser) => user.patch("/me", { units: "km" })],
])("%s that overlaps the account's deletion is unauthorized", async (_description, sendRequest) => {
  const user = await createTestUser();

  const response = await sendDuringDeletion(user, () => sendRequest(user));

  expect(response.status).toBe(401);
});
