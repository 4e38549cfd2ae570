import { beforeEach, describe, expect, test } from "vitest";
import {
  createModerator,
  getPoints,
  getSighting,
  listIds,
  listItems,
  moderateSighting,
  repeatConcurrently,
  sendConfirmation,
  sendFlags,
} from "../support/actions";
import {
  createTestSighting,
  createTestUser,
  uploadTestPhoto,
  type TestUser,
} from "../support/factories";
import { server } from "../support/test-server";

let sighting: Awaited<ReturnType<typeof createTestSighting>>;
let moderator: TestUser;

beforeEach(async () => {
  sighting = await createTestSighting();
  moderator = await createModerator();
});

describe("flags", () => {
  test("put a sighting in the moderation list", async () => {
    await sendFlags(sighting, 1, "resale");

    expect(await listItems(moderator, "/moderation/flags")).toMatchObject([
      { sighting: { id: sighting.id }, reasons: ["resale"] },
    ]);
  });

  test.each([
    [2, "active"],
    [3, "hidden"],
  ])("from %i users leave a sighting %s", async (flagCount, expectedStatus) => {
    await sendFlags(sighting, flagCount);

    expect((await getSighting(moderator, sighting)).status).toBe(expectedStatus);
  });

  test("no longer count once dismissed", async () => {
    await sendFlags(sighting, 2);
    await moderateSighting(sighting, "dismiss");

    await sendFlags(sighting, 1);

    expect((await getSighting(moderator, sighting)).status).toBe("active");
  });

  test("are limited to one for each user", async () => {
    await moderator.post(`/sightings/${sighting.id}/flags`, { reason: "fake" });

    const response = await moderator.post(`/sightings/${sighting.id}/flags`, {
      reason: "offensive",
    });

    expect(response.body.error.code).toBe("already_flagged");
  });

  test("are rejected on one's own sighting", async () => {
    const response = await sighting.reporter.post(`/sightings/${sighting.id}/flags`, {
      reason: "fake",
    });

    expect(response.body.error.code).toBe("own_sighting");
  });

  test.each(["hide", "dismiss"] as const)("leave the moderation list on %s", async (decision) => {
    await sendFlags(sighting, 1);

    await moderateSighting(sighting, decision);

    expect(await listItems(moderator, "/moderation/flags")).toEqual([]);
  });
});

describe("an auto-hidden sighting", () => {
  beforeEach(async () => {
    await sendFlags(sighting, 3);
  });

  test("is unavailable to other hunters", async () => {
    expect((await getSighting(await createTestUser(), sighting)).error.code).toBe(
      "sighting_not_found",
    );
  });

  test("cannot be confirmed for points", async () => {
    const user = await createTestUser();

    await sendConfirmation(sighting, { user });

    expect(await getPoints(user)).toBe(0);
  });

  test("shows as hidden among its reporter's reports", async () => {
    expect(await listItems(sighting.reporter, "/me/sightings")).toMatchObject([
      { status: "hidden", hiddenReason: "flags" },
    ]);
  });

  test("is restored by Dismiss", async () => {
    await moderateSighting(sighting, "dismiss");

    expect((await getSighting(moderator, sighting)).status).toBe("active");
  });

  test("regains its points on Dismiss", async () => {
    await moderateSighting(sighting, "dismiss");

    expect(await getPoints(sighting.reporter)).toBe(15);
  });

  test("is restored as superseded when a newer one is active", async () => {
    server.clock.advanceTime({ hours: 1 });
    const newer = await createTestSighting({ bottle: sighting.bottle, store: sighting.store });

    await moderateSighting(sighting, "dismiss");

    expect(await getSighting(moderator, sighting)).toMatchObject({
      status: "gone",
      supersededById: newer.id,
    });
  });

  test("stays hidden on Dismiss after a moderator hid it", async () => {
    await moderateSighting(sighting, "hide");

    await moderateSighting(sighting, "dismiss");

    expect((await getSighting(moderator, sighting)).status).toBe("hidden");
  });
});

test("restores a gone sighting as gone", async () => {
  await repeatConcurrently(2, () => sendConfirmation(sighting, { kind: "gone" }));
  await sendFlags(sighting, 3);

  await moderateSighting(sighting, "dismiss");

  expect((await getSighting(moderator, sighting)).status).toBe("gone");
});

describe("a suspended user", () => {
  beforeEach(async () => {
    await moderator.put(`/moderation/suspensions/${sighting.reporter.id}`);
  });

  test("cannot upload", async () => {
    expect((await uploadTestPhoto(sighting.reporter)).body.error.code).toBe("account_suspended");
  });

  test("can still delete their account", async () => {
    expect((await sighting.reporter.delete("/me")).status).toBe(204);
  });

  test("is listed for moderators", async () => {
    expect(await listIds(moderator, "/moderation/suspensions")).toEqual([sighting.reporter.id]);
  });

  test("can upload once reinstated", async () => {
    await moderator.delete(`/moderation/suspensions/${sighting.reporter.id}`);

    expect((await uploadTestPhoto(sighting.reporter)).status).toBe(201);
  });
});

test("does not let a moderator suspend themselves", async () => {
  expect((await moderator.put(`/moderation/suspensions/${moderator.id}`)).body.error.code).toBe(
    "own_account",
  );
});
