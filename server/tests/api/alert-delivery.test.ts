import { beforeEach, describe, expect, test } from "vitest";
import {
  createHunterOf,
  createModerator,
  listItems,
  repeatConcurrently,
  sendConfirmation,
} from "../support/actions";
import {
  createTestBottle,
  createTestSighting,
  createTestStore,
  createTestUser,
  submitTestReport,
  type TestUser,
} from "../support/factories";
import { CENTER, getPositionAt } from "../support/positions";
import { server } from "../support/test-server";

let bottle: { id: string };

beforeEach(async () => {
  bottle = await createTestBottle({ name: "Maker's Mark" });
});

async function countAlerts(user: TestUser) {
  await server.runJobs();
  return (await user.get("/alerts")).body.unreadCount;
}

test("pushes a report to a hunter 5 miles away", async () => {
  const hunter = await createHunterOf([bottle], { home: getPositionAt({ miles: 5 }) });

  const sighting = await createTestSighting({ bottle, priceCents: 2899 });
  await server.runJobs();

  expect(server.pushSender.pushes).toEqual([
    {
      userId: hunter.id,
      title: "Maker's Mark spotted",
      body: "$28.99 at Oak Street Spirits",
      sightingId: sighting.id,
    },
  ]);
});

test.each([
  [9.99, 1],
  [10.01, 0],
])("with a 10-mile radius, a home %f miles away gets %i alerts", async (miles, expectedCount) => {
  const hunter = await createHunterOf([bottle], { home: getPositionAt({ miles }) });

  await createTestSighting({ bottle });

  expect(await countAlerts(hunter)).toBe(expectedCount);
});

test.each([
  [{ days: 7 }, 1],
  [{ days: 7, seconds: 1 }, 0],
])("a last location from %o ago gets %i alerts", async (age, expectedCount) => {
  const hunter = await createHunterOf([bottle], { home: getPositionAt({ miles: 200 }) });
  await hunter.put("/me/location", CENTER);
  server.clock.advanceTime(age);

  await createTestSighting({ bottle });

  expect(await countAlerts(hunter)).toBe(expectedCount);
});

test("does not alert for a bagged bottle", async () => {
  const hunter = await createTestUser();
  await hunter.post("/hunt-items", { bottleId: bottle.id, status: "bagged" });

  await createTestSighting({ bottle });

  expect(await countAlerts(hunter)).toBe(0);
});

test("does not alert a user with alerts off", async () => {
  const hunter = await createHunterOf([bottle], { alertsOn: false });

  await createTestSighting({ bottle });

  expect(await countAlerts(hunter)).toBe(0);
});

test("does not push to a suspended user", async () => {
  const hunter = await createHunterOf([bottle]);
  await (await createModerator()).put(`/moderation/suspensions/${hunter.id}`);

  await createTestSighting({ bottle });
  await server.runJobs();

  expect(server.pushSender.pushes).toEqual([]);
});

test("does not push a sighting that was withdrawn before the job ran", async () => {
  await createHunterOf([bottle]);
  const { id, reporter } = await createTestSighting({ bottle });

  await reporter.delete(`/sightings/${id}`);
  await server.runJobs();

  expect(server.pushSender.pushes).toEqual([]);
});

test("does not alert the reporter", async () => {
  const reporter = await createHunterOf([bottle]);

  await sendConfirmation(await createTestSighting({ bottle, reporter }));

  expect(await countAlerts(reporter)).toBe(0);
});

test.each([
  [6000, 1],
  [6001, 0],
  [null, 1],
])(
  "with a maximum of $60, a price of %s cents gives %i alerts",
  async (priceCents, expectedCount) => {
    const hunter = await createTestUser();
    await hunter.post("/hunt-items", { bottleId: bottle.id, maxPriceCents: 6000 });

    await createTestSighting({ bottle, priceCents });

    expect(await countAlerts(hunter)).toBe(expectedCount);
  },
);

describe("for a hunter who started after the report", () => {
  let sighting: Awaited<ReturnType<typeof createTestSighting>>;
  let hunter: TestUser;

  beforeEach(async () => {
    sighting = await createTestSighting({ bottle });
    await server.runJobs();
    hunter = await createHunterOf([bottle]);
  });

  test("two reconfirmations give one alert", async () => {
    await repeatConcurrently(2, () => sendConfirmation(sighting));

    expect(await countAlerts(hunter)).toBe(1);
  });

  test("a duplicate report gives one", async () => {
    await createTestSighting({ bottle, store: sighting.store });

    expect(await countAlerts(hunter)).toBe(1);
  });

  test("a gone confirmation gives none", async () => {
    await sendConfirmation(sighting, { kind: "gone" });

    expect(await countAlerts(hunter)).toBe(0);
  });

  test("their own confirmation gives none", async () => {
    await sendConfirmation(sighting, { user: hunter });

    expect(await countAlerts(hunter)).toBe(0);
  });
});

test.each([
  ["2027-01-13T23:59:59-05:00", 20],
  ["2027-01-14T00:00:00-05:00", 21],
])("after 20 alerts, one more sighting at %s makes %i", async (time, expectedCount) => {
  const hunter = await createHunterOf([bottle]);
  await repeatConcurrently(20, () => createTestSighting({ bottle }));
  await server.runJobs();
  server.clock.setTime(time);

  await createTestSighting({ bottle });

  expect(await countAlerts(hunter)).toBe(expectedCount);
});

test("keeps the alert when the push fails", async () => {
  const hunter = await createHunterOf([bottle]);
  server.pushSender.send = () => Promise.reject(new Error("the vendor is down"));

  await createTestSighting({ bottle });

  expect(await countAlerts(hunter)).toBe(1);
});

describe("a shelf with three of a user's bottles", () => {
  const EXPECTED_TEXT = {
    title: "Weller 12 Year and 2 more spotted",
    body: "On the shelf at Oak Street Spirits",
  };
  let hunter: TestUser;

  beforeEach(async () => {
    const bottles = [
      bottle,
      await createTestBottle({ name: "Weller 12 Year", isAllocated: true }),
      await createTestBottle(),
    ];
    hunter = await createHunterOf(bottles);
    const items = bottles.map(({ id }) => ({ bottleId: id }));
    await submitTestReport(await createTestUser(), { store: await createTestStore(), items });
    await server.runJobs();
  });

  test("makes three alerts", async () => {
    expect(await countAlerts(hunter)).toBe(3);
  });

  test("makes one push, which names the rarest", () => {
    expect(server.pushSender.pushes).toMatchObject([EXPECTED_TEXT]);
  });

  test("makes one local notification with the same text", async () => {
    expect(await listItems(hunter, "/notifications?after=0")).toMatchObject([EXPECTED_TEXT]);
  });
});

test("names the bottle marked Rare when none is allocated", async () => {
  const rareBottle = await createTestBottle({ name: "Weller 12 Year" });
  await createHunterOf([bottle, rareBottle]);
  const items = [{ bottleId: bottle.id }, { bottleId: rareBottle.id, isRare: true }];

  await submitTestReport(await createTestUser(), { store: await createTestStore(), items });
  await server.runJobs();

  expect(server.pushSender.pushes).toMatchObject([{ title: "Weller 12 Year and 1 more spotted" }]);
});
