import { sql } from "kysely";
import { expect, test } from "vitest";
import { acquireKeyLocks } from "../../src/database/locks";
import { sendAlerts } from "../../src/jobs/send-alerts";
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
import { server } from "../support/test-server";

// Each race runs several times, since one run can miss the overlap.
const REPEATED = { repeats: 4 };

/** Uploads first, so that the returned function sends nothing but the report. */
async function prepareReport(user: TestUser, store: { id: string }, items: object[]) {
  const photo = await uploadTestPhoto(user);
  return () => user.post("/reports", { photoId: photo.body.id, storeId: store.id, items });
}

function sendConcurrently<Result>(requests: (() => Promise<Result>)[]) {
  return Promise.all(requests.map((sendRequest) => sendRequest()));
}

test("two first reports at one store make one sighting", REPEATED, async () => {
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

test("two first reports in one area pay one bonus", REPEATED, async () => {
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
  const blocker = await server.database.startTransaction().execute();
  await acquireKeyLocks(
    blocker,
    items.slice(1, 2).map((item) => item.bottleId),
  );

  const responses = sendConcurrently(reports);
  await expect.poll(countWaitingConnections, { timeout: 30_000 }).toBe(2);
  await blocker.commit().execute();

  expect(await responses).toMatchObject([{ status: 201 }, { status: 201 }]);
});

async function countWaitingConnections() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'
  `.execute(server.database);
  return rows.length;
}

test("eight concurrent reports stop at the 200-point cap", REPEATED, async () => {
  const [user, store] = [await createTestUser(), await createTestStore()];
  const reports = await repeatConcurrently(8, async () =>
    prepareReport(user, store, await createReportItems(4)),
  );

  await sendConcurrently(reports);

  expect(await getPoints(user)).toBe(200);
});

test("two concurrent gone confirmations make the sighting gone", REPEATED, async () => {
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

test("an alert job that runs twice at once is counted once", REPEATED, async () => {
  const bottle = await createTestBottle();
  await createHunterOf([bottle]);
  const sighting = await createTestSighting({ bottle });

  await repeatConcurrently(2, () => sendAlerts(server.context, [sighting.id]));

  expect(await server.database.selectFrom("dailyAlertCounts").select("dueCount").execute()).toEqual(
    [{ dueCount: 1 }],
  );
});
