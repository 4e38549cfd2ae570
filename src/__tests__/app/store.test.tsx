import { screen } from "@testing-library/react-native";
import type { Sighting, Store } from "@/lib/api/generated";
import type { FakeDeviceState } from "../../../dev/adapters/fake-device";
import { createBottle, createPage, createSighting, createStore } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/render-app";

function createNumberedSighting(number: number, overrides: Partial<Sighting> = {}) {
  return createSighting({
    id: `s${number}`,
    bottle: createBottle({ name: `Batch ${number}` }),
    ...overrides,
  });
}

function renderStore(
  store: Partial<Store>,
  sightings = [createNumberedSighting(1)],
  device?: Partial<FakeDeviceState>,
) {
  fakeApi.respond("GET /stores/t1", createStore({ id: "t1", ...store }));
  fakeApi.respond("GET /stores/t1/sightings", createPage(sightings));
  return renderApp({ path: "/stores/t1", device });
}

test("labels a store that a hunter typed", async () => {
  await renderStore({ addressLine: "", isAddedByHunter: true });

  expect(await screen.findByText("Added by a hunter · 1.2 mi")).toBeOnTheScreen();
});

test("marks the bottles that the user hunts", async () => {
  await renderStore({}, [createNumberedSighting(1, { isHunted: true })]);

  expect(await screen.findByRole("button", { name: /^Batch 1,.*Hunting$/ })).toBeOnTheScreen();
});

test.each([
  [300, "Still there?"],
  [301, "On the shelves"],
])("from %i m away the list is titled %s", async (distanceMeters, expectedTitle) => {
  await renderStore({ distanceMeters });
  await advanceTime(1000);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test.each(["blocked", "approximate"] as const)(
  "shows no checklist with location %s",
  async (locationPermission) => {
    await renderStore({ distanceMeters: 10 }, undefined, { locationPermission });
    await advanceTime(1000);

    expect(await screen.findByText("On the shelves")).toBeOnTheScreen();
  },
);

describe("the checklist", () => {
  const [first, second, third] = [
    createNumberedSighting(1),
    createNumberedSighting(2),
    createNumberedSighting(3),
  ];

  async function renderChecklist(sightings = [first, second]) {
    const app = await renderStore({ distanceMeters: 10 }, sightings);
    await screen.findByText("Still there?");
    return app;
  }

  test.each([
    ["reorders", [third, second, first]],
    ["drops", [third, second]],
  ])("keeps an answered row in position when the server %s it", async (_change, newSightings) => {
    await renderChecklist();
    fakeApi.respond("POST /sightings/s1/confirmations", {
      pointsEarned: 3,
      isDailyCapReached: false,
      sighting: first,
    });
    fakeApi.respond("GET /stores/t1/sightings", createPage(newSightings));

    await pressButton("Confirm Batch 1");

    await screen.findByText("Batch 3");
    expect(screen.getAllByText(/^Batch/).map(({ props }) => props.children)).toEqual([
      "Batch 1",
      "Batch 2",
      "Batch 3",
    ]);
  });

  test("accepts the next bottle while one is pending", async () => {
    fakeApi.stall("POST /sightings/s1/confirmations");
    await renderChecklist();
    await pressButton("Confirm Batch 1");

    await pressButton("Mark Batch 2 gone");

    expect(fakeApi.getRequests("POST /sightings/s2/confirmations")).toMatchObject([
      { body: { kind: "gone" } },
    ]);
  });

  test("disables a pending row", async () => {
    fakeApi.stall("POST /sightings/s1/confirmations");
    await renderChecklist();

    await pressButton("Confirm Batch 1");

    expect(screen.getByRole("button", { name: "Mark Batch 1 gone" })).toBeDisabled();
  });

  test("reopens a row whose answer was rejected", async () => {
    fakeApi.reject("POST /sightings/s1/confirmations", 422, {
      code: "too_far",
      message: "You need to be at the store",
    });
    const { device } = await renderChecklist();

    await pressButton("Confirm Batch 1");

    expect(device.getState().toasts).toEqual(["You need to be at the store"]);
    expect(screen.getByRole("button", { name: "Confirm Batch 1" })).toBeEnabled();
  });

  test("closes a row whose answer the server already has", async () => {
    fakeApi.reject("POST /sightings/s1/confirmations", 409, {
      code: "already_confirmed",
      message: "Already checked",
    });
    await renderChecklist();

    await pressButton("Confirm Batch 1");

    expect(screen.getByText("Checked")).toBeOnTheScreen();
  });

  test.each([{ isOwn: true }, { nextConfirmationAt: "2099-01-01T00:00:00.000Z" }])(
    "has nothing to check for %j",
    async (overrides) => {
      await renderChecklist([createNumberedSighting(1, overrides)]);

      expect(screen.getByText("All checked")).toBeOnTheScreen();
      expect(screen.queryByRole("button", { name: "Confirm Batch 1" })).toBeNull();
    },
  );
});
