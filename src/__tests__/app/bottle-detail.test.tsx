import { screen } from "@testing-library/react-native";
import { subHours } from "date-fns/subHours";
import { Linking } from "react-native";
import type { BottleDetail, Sighting } from "@/lib/api/generated";
import {
  createBottle,
  createHuntItem,
  createHuntItemPage,
  createPage,
  createSighting,
  createStore,
} from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/render-app";

const bottle = createBottle({ id: "b1" });

interface BottleOptions extends Partial<BottleDetail> {
  sightings?: Sighting[];
  isMapAvailable?: boolean;
}

async function renderBottle({
  sightings = [],
  isMapAvailable = true,
  ...overrides
}: BottleOptions = {}) {
  fakeApi.respond("GET /bottles/b1", { ...bottle, huntItem: null, priceRange: null, ...overrides });
  fakeApi.respond("GET /bottles/b1/sightings", createPage(sightings));
  const app = await renderApp({ path: "/bottles/b1", device: { isMapAvailable } });
  await screen.findByText("Bourbon · 90 proof · 750 mL");
  return app;
}

test("requests the sightings without waiting for the bottle", async () => {
  fakeApi.stall("GET /bottles/b1");

  await renderApp({ path: "/bottles/b1", device: { locationPermission: "blocked" } });
  await advanceTime(0);

  expect(fakeApi.getRequests("GET /bottles/b1/sightings")).toHaveLength(1);
});

test("says when there are no prices", async () => {
  await renderBottle();

  expect(screen.getByText("No shelf prices yet")).toBeOnTheScreen();
});

test("shows one price instead of a range when all reports agree", async () => {
  await renderBottle({
    priceRange: { minCents: 4499, medianCents: 4499, maxCents: 4499, reportCount: 2 },
  });

  expect(screen.getByText("Seen at $44.99")).toBeOnTheScreen();
});

test("Report starts with this bottle as the suggestion", async () => {
  const { getPathname } = await renderBottle();

  await pressButton("Report this bottle");

  expect(getPathname()).toBe("/report");
  expect(await screen.findByText(/Eagle Rare 10 Year/)).toBeOnTheScreen();
});

describe("the sightings", () => {
  test("show distance, age, confirmation count and freshness", async () => {
    const takenAt = subHours(new Date(), 50).toISOString();

    await renderBottle({ sightings: [createSighting({ takenAt, confirmCount: 3 })] });

    expect(await screen.findByText("1.2 mi · 2 days ago · 3 confirms")).toBeOnTheScreen();
    expect(screen.getByText("Aging")).toBeOnTheScreen();
  });

  test("are listed without a map", async () => {
    await renderBottle({ sightings: [createSighting()], isMapAvailable: false });

    expect(await screen.findByText("Oak Street Spirits")).toBeOnTheScreen();
  });

  test("have no pin beyond the user's radius", async () => {
    const distantStore = createStore({ name: "Denver Spirits", distanceMeters: 1_600_000 });

    await renderBottle({ sightings: [createSighting(), createSighting({ store: distantStore })] });

    await screen.findByRole("button", { name: "$45 at Oak Street Spirits" });
    expect(screen.queryByRole("button", { name: "$45 at Denver Spirits" })).toBeNull();
  });

  test("open from their price pin", async () => {
    const { getPathname } = await renderBottle({ sightings: [createSighting({ id: "s1" })] });

    await pressButton("$45 at Oak Street Spirits");

    expect(getPathname()).toBe("/sightings/s1");
  });

  test("give directions to the store", async () => {
    await renderBottle({
      sightings: [createSighting({ store: createStore({ lat: 38.1, lng: -85.2 }) })],
    });
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);

    await pressButton("Directions to Oak Street Spirits");

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining("38.1,-85.2"));
  });

  test("load their next page at the end of the list", async () => {
    fakeApi.respond("GET /bottles/b1", { ...bottle, huntItem: null, priceRange: null });
    fakeApi.respond("GET /bottles/b1/sightings", ({ query }) =>
      createPage([createSighting()], query.cursor ? null : "1"),
    );

    await renderApp({ path: "/bottles/b1" });

    expect(await screen.findByText("Spotted at 2 stores")).toBeOnTheScreen();
  });
});

describe("the hunt controls", () => {
  const huntItem = createHuntItem({ id: "h1", bottle });

  function renderHuntedBottle() {
    fakeApi.respond("GET /hunt-items", createHuntItemPage([huntItem]));
    return renderBottle({ huntItem });
  }

  test("show Hunting after Add to hunt, without waiting for a refetch", async () => {
    fakeApi.respond("POST /hunt-items", huntItem);
    await renderBottle();
    fakeApi.stall("GET /bottles/b1");

    await pressButton("Add to hunt");

    expect(await screen.findByText("Hunting")).toBeOnTheScreen();
  });

  test("show the server's message for a bottle that is already on the list", async () => {
    fakeApi.reject("POST /hunt-items", 409, {
      code: "already_on_list",
      message: "Already on your list",
    });
    const { device } = await renderBottle();

    await pressButton("Add to hunt");

    expect(device.getState().toasts).toEqual(["Already on your list"]);
  });

  test("show Bagged before the server answers", async () => {
    fakeApi.stall("PATCH /hunt-items/h1");
    await renderHuntedBottle();

    await pressButton("Mark Bagged");

    expect(await screen.findByRole("button", { name: "Hunt again" })).toBeOnTheScreen();
  });

  test("revert a failed removal", async () => {
    const { device } = await renderHuntedBottle();
    fakeApi.disconnect("DELETE /hunt-items/h1");
    fakeApi.disconnect("GET /bottles/b1");

    await pressButton("Remove from hunt");

    expect(device.getState().toasts).toEqual([
      "Can't reach Bluetick. Check your signal and try again.",
    ]);
    expect(await screen.findByText("Hunting")).toBeOnTheScreen();
  });
});
