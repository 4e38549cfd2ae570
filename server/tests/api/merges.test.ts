import { beforeEach, expect, test } from "vitest";
import {
  createHunterOf,
  createModerator,
  getSighting,
  listIds,
  listItems,
  mergeTestBottles,
  repeatConcurrently,
  sendConfirmation,
} from "../support/actions";
import {
  createTestBottle,
  createTestSighting,
  createTestUser,
  type TestUser,
} from "../support/factories";
import { server } from "../support/test-server";

let source: { id: string };
let target: { id: string };
let user: TestUser;

beforeEach(async () => {
  source = await createTestBottle({ name: "Screaming Bird Ten" });
  target = await createTestBottle({ name: "Eagle Rare 10 Year" });
  user = await createTestUser();
});

test("previews what will move", async () => {
  await createHunterOf([source]);
  await repeatConcurrently(2, () => createTestSighting({ bottle: source }));
  const moderator = await createModerator();

  const response = await moderator.get(
    `/moderation/merge-preview?sourceId=${source.id}&targetId=${target.id}`,
  );

  expect(response.body).toMatchObject({ huntItemCount: 1, sightingCount: 2, barcodeCount: 0 });
});

test("moves hunt items", async () => {
  const hunter = await createHunterOf([source]);

  await mergeTestBottles(source, target);

  expect(await listItems(hunter, "/hunt-items")).toMatchObject([{ bottleId: target.id }]);
});

test.each([
  ["hunting", "bagged"],
  ["bagged", "hunting"],
])(
  "leaves one hunting item when the source is %s and the target %s",
  async (sourceStatus, targetStatus) => {
    await user.post("/hunt-items", { bottleId: source.id, status: sourceStatus });
    await user.post("/hunt-items", { bottleId: target.id, status: targetStatus });

    await mergeTestBottles(source, target);

    expect(await listItems(user, "/hunt-items")).toMatchObject([
      { bottleId: target.id, status: "hunting" },
    ]);
  },
);

test("keeps the newer of two active sightings at one store", async () => {
  const { store } = await createTestSighting({
    bottle: target,
    takenAt: server.clock.getTimeAgo({ hours: 1 }),
  });
  const newer = await createTestSighting({ bottle: source, store });

  await mergeTestBottles(source, target);

  expect(await listIds(user, `/bottles/${target.id}/sightings`)).toEqual([newer.id]);
});

test("keeps a confirmed sighting over a newer one that has expired", async () => {
  const confirmed = await createTestSighting({ bottle: target });
  server.clock.advanceTime({ days: 1 });
  await createTestSighting({ bottle: source, store: confirmed.store });
  server.clock.advanceTime({ days: 7 });
  await sendConfirmation(confirmed);
  server.clock.advanceTime({ days: 7 });

  await mergeTestBottles(source, target);

  expect(await listIds(user, `/bottles/${target.id}/sightings`)).toEqual([confirmed.id]);
});

test("moves barcodes", async () => {
  await user.post(`/bottles/${source.id}/barcodes`, { upc: "012345678905" });

  await mergeTestBottles(source, target);

  expect(await listIds(user, "/bottles?upc=012345678905")).toEqual([target.id]);
});

test("keeps the old name as an alias", async () => {
  await mergeTestBottles(source, target);

  expect(await listIds(user, "/bottles?query=screaming bird")).toEqual([target.id]);
});

test("resolves an id that was merged twice", async () => {
  const finalTarget = await createTestBottle();
  await mergeTestBottles(source, target);

  await mergeTestBottles(target, finalTarget);

  expect((await user.get(`/bottles/${source.id}`)).body.id).toBe(finalTarget.id);
});

test("reports the target when a queued report names the source", async () => {
  await mergeTestBottles(source, target);

  const sighting = await createTestSighting({ bottle: source });

  expect((await getSighting(user, sighting)).bottleId).toBe(target.id);
});

test("rejects the second of two opposite merges", async () => {
  const responses = await Promise.all([
    mergeTestBottles(source, target),
    mergeTestBottles(target, source),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});
