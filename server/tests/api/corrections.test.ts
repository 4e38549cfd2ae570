import { beforeEach, expect, test } from "vitest";
import { getPoints, listItems, moderateSighting, sendFlags } from "../support/actions";
import { createTestSighting, createTestUser } from "../support/factories";
import { server } from "../support/test-server";

let sighting: Awaited<ReturnType<typeof createTestSighting>>;
let path: string;

beforeEach(async () => {
  sighting = await createTestSighting({ priceCents: 44_900 });
  path = `/sightings/${sighting.id}`;
});

test("corrects the price", async () => {
  expect((await sighting.reporter.patch(path, { priceCents: 4490 })).body.priceCents).toBe(4490);
});

test("updates the bottle's median", async () => {
  await createTestSighting({ bottle: sighting.bottle, priceCents: 4000 });
  await createTestSighting({ bottle: sighting.bottle, priceCents: 6000 });

  const response = await sighting.reporter.patch(path, { priceCents: 4490 });

  expect(response.body.bottle.medianPriceCents).toBe(4490);
});

test("keeps showing a newer price that another user saw", async () => {
  await createTestSighting({ bottle: sighting.bottle, store: sighting.store, priceCents: 4999 });

  const response = await sighting.reporter.patch(path, { priceCents: 4490 });

  expect(response.body).toMatchObject({ priceCents: 4999, reportedPriceCents: 4490 });
});

test("alerts a hunter whose maximum the corrected price meets", async () => {
  const hunter = await createTestUser();
  await hunter.post("/hunt-items", { bottleId: sighting.bottle.id, maxPriceCents: 6000 });
  await server.runJobs();

  await sighting.reporter.patch(path, { priceCents: 4490 });
  await server.runJobs();

  expect(await listItems(hunter, "/alerts")).toHaveLength(1);
});

test("hides a withdrawn sighting from others", async () => {
  await sighting.reporter.delete(path);

  expect((await (await createTestUser()).get(path)).status).toBe(404);
});

test("revokes a withdrawn sighting's points", async () => {
  await sighting.reporter.delete(path);

  expect(await getPoints(sighting.reporter)).toBe(0);
});

test("does not restore a withdrawn sighting when its flags are dismissed", async () => {
  await sendFlags(sighting, 3);
  await sighting.reporter.delete(path);

  await moderateSighting(sighting, "dismiss");

  expect((await sighting.reporter.get(path)).body.hiddenReason).toBe("withdrawn");
});
