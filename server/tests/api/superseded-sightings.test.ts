import { beforeEach, describe, expect, test } from "vitest";
import {
  listIds,
  moderateSighting,
  repeatConcurrently,
  sendConfirmation,
  sendFlags,
} from "../support/actions";
import { createTestSighting } from "../support/factories";
import { server } from "../support/test-server";

let older: Awaited<ReturnType<typeof createTestSighting>>;

beforeEach(async () => {
  older = await createTestSighting();
  server.clock.advanceTime({ hours: 25 });
});

function createNewerSighting() {
  return createTestSighting({ bottle: older.bottle, store: older.store });
}

function markGone(sighting: { id: string }) {
  return repeatConcurrently(2, () => sendConfirmation(sighting, { kind: "gone" }));
}

function listActiveIds() {
  return listIds(older.reporter, `/bottles/${older.bottle.id}/sightings`);
}

describe("a superseded sighting", () => {
  test("is active again when its successor is withdrawn", async () => {
    const newer = await createNewerSighting();

    await newer.reporter.delete(`/sightings/${newer.id}`);

    expect(await listActiveIds()).toEqual([older.id]);
  });

  test("is superseded again when its successor is restored", async () => {
    const newer = await createNewerSighting();
    await sendFlags(newer, 3);

    await moderateSighting(newer, "dismiss");

    expect(await listActiveIds()).toEqual([newer.id]);
  });

  test("stays gone when a successor that was marked gone is hidden", async () => {
    const newer = await createNewerSighting();
    await markGone(newer);

    await moderateSighting(newer, "hide");

    expect(await listActiveIds()).toEqual([]);
  });
});

test("restores a sighting as gone when a newer one was marked gone meanwhile", async () => {
  await sendFlags(older, 3);
  await markGone(await createNewerSighting());

  await moderateSighting(older, "dismiss");

  expect(await listActiveIds()).toEqual([]);
});

test("the database rejects a second active sighting of a bottle at a store", async () => {
  await createNewerSighting();

  const update = server.database.updateTable("sightings").set({ status: "active" }).execute();

  await expect(update).rejects.toMatchObject({ constraint: "sightings_one_active" });
});
