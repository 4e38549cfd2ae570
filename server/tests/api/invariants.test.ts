import fc from "fast-check";
import { expect, test } from "vitest";
import { listViolatedInvariants } from "../../dev/invariants";
import {
  createHunterOf,
  mergeTestBottles,
  moderateSighting,
  repeatConcurrently,
  sendConfirmation,
  sendFlags,
} from "../support/actions";
import {
  createTestBottle,
  createTestSighting,
  createTestStore,
  submitTestReport,
} from "../support/factories";
import { CENTER } from "../support/positions";
import { server } from "../support/test-server";

const RUN_SETTINGS = { seed: 20270109, numRuns: 8, endOnFailure: true };
const USER_COUNT = 4;
const BOTTLE_COUNT = 20;
const STORE_COUNT = 3;

const ACTION_WEIGHTS = {
  report: 6,
  confirm: 3,
  markGone: 3,
  flag: 6,
  hide: 1,
  dismiss: 2,
  withdraw: 1,
  merge: 1,
  deleteUser: 1,
  moveHome: 1,
  wait: 2,
};
const indexArbitrary = fc.noBias(fc.nat(999));
const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  userIndex: indexArbitrary,
  targetIndex: indexArbitrary,
  bottleIndexes: fc.array(indexArbitrary, { minLength: 1, maxLength: 15, size: "max" }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickItem<Item>(items: Item[], index: number) {
  const item = items[index % items.length];
  if (!item) throw new Error(`items has no element for index ${index}`);
  return item;
}

async function createScenario() {
  const bottles = await repeatConcurrently(BOTTLE_COUNT, () => createTestBottle());
  const stores = await repeatConcurrently(STORE_COUNT, () => createTestStore());
  const users = await repeatConcurrently(USER_COUNT, () => createHunterOf(bottles));
  const sightings = [{ id: (await createTestSighting()).id }];
  return { bottles, stores, users, sightings };
}

async function runStep(
  { bottles, stores, users, sightings }: Awaited<ReturnType<typeof createScenario>>,
  step: Step,
) {
  const user = pickItem(users, step.userIndex);
  // Few targets, so that flags and gone confirmations reach their thresholds.
  const sighting = pickItem(sightings.slice(-2), step.targetIndex);
  switch (step.action) {
    case "report": {
      const items = step.bottleIndexes.map((index) => ({
        bottleId: pickItem(bottles, index).id,
        priceCents: 3000 + index,
      }));
      const response = await submitTestReport(user, {
        store: pickItem(stores, step.targetIndex),
        items,
      });
      sightings.push({ id: response.body.items[0].sightingId });
      return;
    }
    case "confirm":
      return sendConfirmation(sighting, { user });
    case "markGone":
      return sendConfirmation(sighting, { user, kind: "gone" });
    case "flag":
      return sendFlags(sighting, 2);
    case "hide":
    case "dismiss":
      return moderateSighting(sighting, step.action);
    case "withdraw":
      return user.delete(`/sightings/${sighting.id}`);
    case "merge":
      return mergeTestBottles(
        pickItem(bottles, step.userIndex),
        pickItem(bottles, step.targetIndex),
      );
    case "deleteUser":
      users[users.indexOf(user)] = await createHunterOf(bottles);
      return user.delete("/me");
    case "moveHome":
      return user.patch("/me", { homeLat: 38 + step.targetIndex / 2000, homeLng: CENTER.lng });
    case "wait":
      return server.clock.advanceTime({ hours: step.targetIndex % 100 });
  }
}

test("random activity breaks no invariant and logs no error", { timeout: 300_000 }, async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }),
    async (steps) => {
      const scenario = await createScenario();

      for (const step of steps) {
        await runStep(scenario, step);
        await server.runJobs();
        expect(await listViolatedInvariants(server.context)).toEqual([]);
      }

      expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
    },
  );

  await fc.assert(property, RUN_SETTINGS);
});
