import { beforeEach, describe, expect, test } from "vitest";
import { expireSightings } from "../../src/services/sighting-status.service";
import {
  getPoints,
  getSighting,
  listIds,
  repeatConcurrently,
  sendConfirmation,
} from "../support/actions";
import { createTestSighting, createTestUser, type TestUser } from "../support/factories";
import { getPositionAt } from "../support/positions";
import { server } from "../support/test-server";

let sighting: Awaited<ReturnType<typeof createTestSighting>>;
let user: TestUser;

beforeEach(async () => {
  sighting = await createTestSighting();
  user = await createTestUser();
});

test("refreshes the sighting", async () => {
  server.clock.setTime("2027-01-15T17:00:00Z");

  const response = await sendConfirmation(sighting);

  expect(response.body.sighting).toMatchObject({
    confirmCount: 1,
    lastConfirmedAt: "2027-01-15T17:00:00.000Z",
  });
});

describe.each(["still_there", "gone"])("a %s confirmation", (kind) => {
  test("earns 3 points", async () => {
    await sendConfirmation(sighting, { user, kind });

    expect(await getPoints(user)).toBe(3);
  });

  test.each([
    [300, undefined],
    [301, "too_far"],
  ])("from %i m away gives the error %s", async (meters, expectedCode) => {
    const response = await sendConfirmation(sighting, {
      kind,
      position: getPositionAt({ meters }),
    });

    expect(response.body.error?.code).toBe(expectedCode);
  });

  test("is rejected for the reporter", async () => {
    const response = await sendConfirmation(sighting, { kind, user: sighting.reporter });

    expect(response.body.error.code).toBe("own_sighting");
  });

  test.each([
    [{ hours: 12, seconds: -1 }, "already_confirmed"],
    [{ hours: 12 }, undefined],
  ])("%o after the user's last one gives the error %s", async (delay, expectedCode) => {
    await sendConfirmation(sighting, { user });
    server.clock.advanceTime(delay);

    expect((await sendConfirmation(sighting, { user, kind })).body.error?.code).toBe(expectedCode);
  });
});

test("tells the user when they can confirm again", async () => {
  const response = await sendConfirmation(sighting);

  expect(response.body.sighting.nextConfirmationAt).toBe("2027-01-14T05:00:00.000Z");
});

describe("gone confirmations", () => {
  test.each([
    [1, "active"],
    [2, "gone"],
  ])("from %i users leave the sighting %s", async (goneCount, status) => {
    await repeatConcurrently(goneCount, () => sendConfirmation(sighting, { kind: "gone" }));

    expect(await getSighting(user, sighting)).toMatchObject({ status, goneCount });
  });

  test("count one user once", async () => {
    await sendConfirmation(sighting, { user, kind: "gone" });
    server.clock.advanceTime({ hours: 13 });

    const response = await sendConfirmation(sighting, { user, kind: "gone" });

    expect(response.body.sighting).toMatchObject({ status: "active", goneCount: 1 });
  });

  test("count from the last Confirm", async () => {
    await sendConfirmation(sighting, { kind: "gone" });
    await sendConfirmation(sighting);

    const response = await sendConfirmation(sighting, { kind: "gone" });

    expect(response.body.sighting).toMatchObject({ status: "active", goneCount: 1 });
  });
});

describe("expiry", () => {
  const BOUNDARY_CASES = [
    [{ days: 14, seconds: -1 }, "active"],
    [{ days: 14 }, "gone"],
  ] as const;

  test.each(BOUNDARY_CASES)(
    "after %o, a read reports %s before the job has run",
    async (age, status) => {
      server.clock.advanceTime(age);

      expect((await getSighting(user, sighting)).status).toBe(status);
    },
  );

  test.each(BOUNDARY_CASES)("after %o, the job stores %s", async (age, status) => {
    server.clock.advanceTime(age);

    await expireSightings(server.context);

    expect(await server.database.selectFrom("sightings").select("status").execute()).toEqual([
      { status },
    ]);
  });

  test("removes the sighting from its bottle's list", async () => {
    server.clock.advanceTime({ days: 14 });

    expect(await listIds(user, `/bottles/${sighting.bottle.id}/sightings`)).toEqual([]);
  });

  test("counts from the last Confirm", async () => {
    server.clock.advanceTime({ days: 10 });
    await sendConfirmation(sighting);
    server.clock.advanceTime({ days: 10 });

    expect((await getSighting(user, sighting)).status).toBe("active");
  });

  test("rejects a later confirmation", async () => {
    server.clock.advanceTime({ days: 14 });

    expect((await sendConfirmation(sighting)).body.error.code).toBe("sighting_gone");
  });
});
