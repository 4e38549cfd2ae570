import { beforeEach, expect, test } from "vitest";
import {
  createModerator,
  getSighting,
  listItems,
  sendConfirmation,
  sendFlags,
} from "../support/actions";
import { createTestSighting, createTestUser, type TestUser } from "../support/factories";

let sighting: Awaited<ReturnType<typeof createTestSighting>>;
let blocker: TestUser;

beforeEach(async () => {
  sighting = await createTestSighting({ reporter: await createTestUser({ handle: "flip_king" }) });
  blocker = await createTestUser();
  await blocker.put(`/me/blocks/${sighting.reporter.id}`);
});

test("shows the blocked user's sighting without their handle or photo", async () => {
  expect(await getSighting(blocker, sighting)).toMatchObject({
    reporterHandle: "blocked hunter",
    photoId: null,
    photo: null,
  });
});

test("does not serve the blocked user's photo", async () => {
  const { photoId } = await getSighting(sighting.reporter, sighting);

  expect((await blocker.get(`/photos/${photoId}/image`)).status).toBe(404);
});

test("conceals the handle in a confirmation history", async () => {
  const otherSighting = await createTestSighting();
  await sendConfirmation(otherSighting, { user: sighting.reporter });

  expect((await getSighting(blocker, otherSighting)).confirmations).toMatchObject([
    { handle: "blocked hunter" },
  ]);
});

test("conceals the handle on the leaderboard", async () => {
  expect(await listItems(blocker, "/leaderboard")).toMatchObject([{ handle: "blocked hunter" }]);
});

test("changes nothing for other users", async () => {
  expect((await getSighting(await createTestUser(), sighting)).reporterHandle).toBe("flip_king");
});

test("lists the blocked user by handle", async () => {
  expect(await listItems(blocker, "/me/blocks")).toEqual([
    { id: sighting.reporter.id, handle: "flip_king" },
  ]);
});

test("shows the handle again after unblocking", async () => {
  await blocker.delete(`/me/blocks/${sighting.reporter.id}`);

  expect((await getSighting(blocker, sighting)).reporterHandle).toBe("flip_king");
});

test("does not conceal a flagged reporter from a moderator who blocked them", async () => {
  const moderator = await createModerator();
  await moderator.put(`/me/blocks/${sighting.reporter.id}`);
  await sendFlags(sighting, 1);

  expect(await listItems(moderator, "/moderation/flags")).toMatchObject([
    { sighting: { reporterHandle: "flip_king" } },
  ]);
});
