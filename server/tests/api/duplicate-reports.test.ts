import { beforeEach, describe, expect, test } from "vitest";
import {
  createReportItems,
  getSighting,
  repeatConcurrently,
  sendConfirmation,
} from "../support/actions";
import {
  createTestSighting,
  createTestUser,
  submitTestReport,
  type TestUser,
} from "../support/factories";
import { server } from "../support/test-server";

let sighting: Awaited<ReturnType<typeof createTestSighting>>;
let user: TestUser;

beforeEach(async () => {
  sighting = await createTestSighting({ priceCents: 4000 });
  user = await createTestUser();
});

async function submitDuplicate({
  reporter = user,
  takenAt = server.clock.now().toISOString(),
} = {}) {
  const items = [{ bottleId: sighting.bottle.id, priceCents: 4500 }];
  return (await submitTestReport(reporter, { store: sighting.store, items, takenAt })).body;
}

test.each([
  [{ hours: 24, seconds: -1 }, "confirmed", 3],
  [{ hours: 24 }, "created", 10],
])("a report %o later is %s, for %i points", async (delay, outcome, pointsEarned) => {
  server.clock.advanceTime(delay);

  expect(await submitDuplicate()).toMatchObject({ pointsEarned, items: [{ outcome }] });
});

test("starts the 24 hours at the sighting's photo, not its last confirmation", async () => {
  server.clock.advanceTime({ hours: 20 });
  await sendConfirmation(sighting);
  server.clock.advanceTime({ hours: 5 });

  expect((await submitDuplicate()).items[0].outcome).toBe("created");
});

test("gives no points for the reporter's own duplicate", async () => {
  expect(await submitDuplicate({ reporter: sighting.reporter })).toMatchObject({
    pointsEarned: 0,
    items: [{ sightingId: sighting.id, outcome: "already_reported" }],
  });
});

test("applies the 12-hour confirmation limit to duplicates", async () => {
  await sendConfirmation(sighting, { user });
  server.clock.advanceTime({ hours: 11 });

  expect((await submitDuplicate()).items[0].outcome).toBe("already_reported");
});

test("shows the duplicate's price and who saw it", async () => {
  await submitDuplicate();

  expect(await getSighting(user, sighting)).toMatchObject({
    priceCents: 4500,
    reportedPriceCents: 4000,
    confirmations: [{ handle: user.handle, priceCents: 4500 }],
  });
});

test("creates the rest of a shelf that holds a duplicate", async () => {
  const items = [{ bottleId: sighting.bottle.id }, ...(await createReportItems(1))];

  const response = await submitTestReport(sighting.reporter, { store: sighting.store, items });

  expect(response.body.items).toMatchObject([
    { outcome: "already_reported" },
    { outcome: "created" },
  ]);
});

test("points a superseded sighting at the newest one", async () => {
  server.clock.advanceTime({ hours: 25 });
  await submitDuplicate();
  server.clock.advanceTime({ hours: 25 });

  const { items } = await submitDuplicate();

  expect(await getSighting(user, sighting)).toMatchObject({
    status: "gone",
    supersededById: items[0].sightingId,
  });
});

test("ignores a photo older than the sighting", async () => {
  const { items } = await submitDuplicate({ takenAt: server.clock.getTimeAgo({ minutes: 1 }) });

  expect(items[0].outcome).toBe("already_reported");
});

describe("after the sighting is marked gone", () => {
  beforeEach(async () => {
    server.clock.advanceTime({ hours: 2 });
    await repeatConcurrently(2, () => sendConfirmation(sighting, { kind: "gone" }));
  });

  test("ignores a photo from before that", async () => {
    const { items } = await submitDuplicate({ takenAt: server.clock.getTimeAgo({ hours: 1 }) });

    expect(items[0].outcome).toBe("already_reported");
  });

  test("creates a new sighting for a restock", async () => {
    server.clock.advanceTime({ hours: 1 });

    expect((await submitDuplicate()).items[0].outcome).toBe("created");
  });
});
