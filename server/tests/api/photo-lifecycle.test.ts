import { beforeEach, describe, expect, test } from "vitest";
import { deleteExpiredData } from "../../src/services/maintenance.service";
import { deleteOrphanedFiles } from "../../src/services/photo-deletion.service";
import {
  createReportItems,
  getSighting,
  listPhotoFiles,
  moderateSighting,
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

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function recognizeTestPhoto(mode = "shelf") {
  const photo = await uploadTestPhoto(user, { mode });
  await server.runJobs();
  return (await user.get(`/photos/${photo.body.id}`)).body;
}

describe("recognition", () => {
  test("returns detections with their catalog candidates", async () => {
    const bottle = await createTestBottle({ name: "Eagle Rare 10 Year" });

    expect(await recognizeTestPhoto("single")).toMatchObject({
      state: "analyzed",
      detections: [{ priceCents: 4499, confidence: 0.97, candidates: [{ id: bottle.id }] }],
    });
  });

  describe("of 18 bottles", () => {
    beforeEach(async () => {
      await createReportItems(18);
      server.recognizer.scenario = "eighteen";
    });

    test("keeps 15 detections", async () => {
      expect((await recognizeTestPhoto()).detections).toHaveLength(15);
    });

    test("drops the least confident", async () => {
      expect((await recognizeTestPhoto()).detections.at(-1).confidence).toBeCloseTo(0.83);
    });

    test("reports the total count", async () => {
      expect((await recognizeTestPhoto()).totalDetectionCount).toBe(18);
    });
  });

  test("marks the photo failed when the recognizer throws", async () => {
    server.recognizer.scenario = "failure";

    expect((await recognizeTestPhoto()).state).toBe("failed");
  });

  test("matches a bottle that was created after the worker loaded the catalog", async () => {
    await recognizeTestPhoto("single");
    const bottle = await createTestBottle({ name: "Eagle Rare 10 Year" });

    const photo = await recognizeTestPhoto("single");

    expect(photo.detections[0].candidates[0].id).toBe(bottle.id);
  });

  test("stores the user's choice beside the detection", async () => {
    const [photo, bottle, store] = [
      await recognizeTestPhoto("single"),
      await createTestBottle(),
      await createTestStore(),
    ];
    const items = [{ bottleId: bottle.id, priceCents: 3999, detectionIndex: 0 }];

    await user.post("/reports", { photoId: photo.id, storeId: store.id, items });

    expect(await server.database.selectFrom("detections").selectAll().execute()).toMatchObject([
      { priceCents: 4499, chosenBottleId: bottle.id, chosenPriceCents: 3999 },
    ]);
  });

  test("gives a sighting the box of its detection", async () => {
    const [photo, bottle, store] = [
      await recognizeTestPhoto(),
      await createTestBottle(),
      await createTestStore(),
    ];
    const items = [{ bottleId: bottle.id, detectionIndex: 2 }];

    const report = await user.post("/reports", { photoId: photo.id, storeId: store.id, items });

    const sighting = await getSighting(user, { id: report.body.items[0].sightingId });
    expect(sighting.photo.box).toEqual(photo.detections[2].box);
  });
});

describe("visibility", () => {
  async function getImageStatus(viewer: TestUser, sighting: { id: string; reporter: TestUser }) {
    const { photoId } = await getSighting(sighting.reporter, sighting);
    return (await viewer.get(`/photos/${photoId}/image`)).status;
  }

  test("shows the photo of a visible sighting to any user", async () => {
    expect(await getImageStatus(user, await createTestSighting())).toBe(200);
  });

  test.each([
    ["hunter", 404],
    ["moderator", 200],
  ] as const)(
    "gives a %s status %i for the photo of a hidden sighting",
    async (role, expectedStatus) => {
      const sighting = await createTestSighting();
      await moderateSighting(sighting, "hide");

      expect(await getImageStatus(await createTestUser({ role }), sighting)).toBe(expectedStatus);
    },
  );
});

describe("deletion", () => {
  test("discards an unreported photo with its files", async () => {
    const photo = await uploadTestPhoto(user);

    await user.delete(`/photos/${photo.body.id}`);
    await server.runJobs();

    expect(await listPhotoFiles()).toEqual([]);
  });

  test("does not discard a reported photo", async () => {
    const { photoId } = await getSighting(user, await createTestSighting({ reporter: user }));

    expect((await user.delete(`/photos/${photoId}`)).body.error.code).toBe("photo_reported");
  });

  test.each([
    [{ days: 14, seconds: -1 }, 200],
    [{ days: 14 }, 404],
  ])("after %o, an unreported photo has status %i", async (age, expectedStatus) => {
    const photo = await uploadTestPhoto(user);
    server.clock.advanceTime(age);

    await deleteExpiredData(server.context);

    expect((await user.get(`/photos/${photo.body.id}`)).status).toBe(expectedStatus);
  });

  test("keeps a reported photo past 14 days", async () => {
    await createTestSighting();
    server.clock.advanceTime({ days: 15 });

    await deleteExpiredData(server.context);
    await server.runJobs();

    expect(await listPhotoFiles()).toHaveLength(2);
  });

  test("keeps the files of a committed upload when the orphan check runs", async () => {
    const photo = await uploadTestPhoto(user);

    await deleteOrphanedFiles(server.context, photo.body.id);

    expect(await listPhotoFiles()).toHaveLength(2);
  });
});
