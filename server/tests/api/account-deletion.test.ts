import { expect, test } from "vitest";
import {
  createHunterOf,
  getSighting,
  listPhotoFiles,
  requestCode,
  sendConfirmation,
  verifyCode,
} from "../support/actions";
import { createTestBottle, createTestSighting, createTestUser } from "../support/factories";
import { server } from "../support/test-server";

test("treats the e-mail as new afterwards", async () => {
  const user = await createTestUser();

  await user.delete("/me");

  expect((await verifyCode(user.email, await requestCode(user.email))).body.user).toBeNull();
});

test("ends the user's sessions", async () => {
  const user = await createTestUser();

  await user.delete("/me");

  expect((await user.get("/me")).status).toBe(401);
});

test("attributes the user's sightings to a former hunter, without a photo", async () => {
  const sighting = await createTestSighting();

  await sighting.reporter.delete("/me");

  expect(await getSighting(await createTestUser(), sighting)).toMatchObject({
    status: "active",
    reporterHandle: "former hunter",
    reporterId: null,
    photo: null,
  });
});

test("deletes the photo files", async () => {
  const { reporter } = await createTestSighting();

  await reporter.delete("/me");
  await server.runJobs();

  expect(await listPhotoFiles()).toEqual([]);
});

test.each(["huntItems", "alerts", "pointEvents"] as const)(
  "deletes the user's %s",
  async (table) => {
    const bottle = await createTestBottle();
    const user = await createHunterOf([bottle]);
    await createTestSighting({ bottle });
    await createTestSighting({ reporter: user });
    await server.runJobs();

    await user.delete("/me");

    expect(
      await server.database.selectFrom(table).selectAll().where("userId", "=", user.id).execute(),
    ).toEqual([]);
  },
);

test("removes the user from the leaderboard and from others' ranks", async () => {
  const { reporter } = await createTestSighting();

  await reporter.delete("/me");

  const { body } = await (await createTestUser()).get("/leaderboard");
  expect(body).toMatchObject({ items: [], currentUserEntry: { rank: 1 } });
});

test("keeps the user's confirmations without their coordinates", async () => {
  const user = await createTestUser();
  await sendConfirmation(await createTestSighting(), { user });

  await user.delete("/me");

  const confirmations = await server.database
    .selectFrom("confirmations")
    .select(["userId", "lat", "lng"])
    .execute();
  expect(confirmations).toEqual([{ userId: null, lat: null, lng: null }]);
});
