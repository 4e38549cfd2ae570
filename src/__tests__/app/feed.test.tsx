import { fireEvent, screen, within } from "@testing-library/react-native";
import type { Sighting } from "@/lib/api/generated";
import {
  createBottle,
  createPage,
  createSighting,
  createStore,
  createUser,
} from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton, pressControl, scrollToListEnd } from "../support/interactions";
import { renderApp, type RenderOptions } from "../support/render-app";

const ORIGIN = { lat: "38.2527", lng: "-85.7585" };
const OAK_STREET = createStore();
const EAGLE_RARE = createSighting({ store: OAK_STREET });
const WELLER = createSighting({
  store: OAK_STREET,
  bottle: createBottle({ name: "Weller Antique 107" }),
  priceCents: 5999,
});
const SAZERAC = createSighting({
  store: createStore({ name: "Riverside Liquors", lat: 38.3 }),
  bottle: createBottle({ name: "Sazerac Rye" }),
  priceCents: 2849,
});

function renderFeed(sightings: Sighting[], options?: RenderOptions) {
  fakeApi.respond("GET /sightings", createPage(sightings));
  return renderApp({ path: "/feed", ...options });
}

function renderTwoPages(path: string) {
  fakeApi.respond("GET /sightings", ({ query }) =>
    query.cursor === "1" ? createPage([SAZERAC]) : createPage([EAGLE_RARE], "1"),
  );
  return renderApp({ path });
}

function selectOption(fieldLabel: string, name: string) {
  fireEvent.press(within(screen.getByLabelText(fieldLabel)).getByRole("radio", { name }));
}

describe("the list", () => {
  test("loads the next page at its end", async () => {
    await renderTwoPages("/feed");

    await scrollToListEnd("Eagle Rare 10 Year");

    expect(await screen.findByText("Sazerac Rye")).toBeOnTheScreen();
  });

  test("requests the feed type of the pressed chip", async () => {
    await renderFeed([EAGLE_RARE]);

    await pressControl("radio", "New");

    expect(fakeApi.getLastQuery("GET /sightings")).toEqual({ ...ORIGIN, feedType: "new_arrival" });
  });

  test("ignores unknown values in a deep link", async () => {
    await renderFeed([EAGLE_RARE], { path: "/feed?feedType=free&category=beer" });
    await screen.findByText("Eagle Rare 10 Year");

    expect(fakeApi.getLastQuery("GET /sightings")).toEqual(ORIGIN);
  });

  test("offers to clear a filter that matches nothing", async () => {
    await renderFeed([], { path: "/feed?feedType=rare&category=gin" });

    await pressButton("Show all finds");

    expect(fakeApi.getLastQuery("GET /sightings")).toEqual(ORIGIN);
  });

  test("replaces the map in a build without one", async () => {
    await renderFeed([EAGLE_RARE, SAZERAC], {
      path: "/feed?view=map",
      device: { isMapAvailable: false },
    });

    expect(await screen.findByText("Sazerac Rye")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Show (map|list)$/ })).toBeNull();
  });
});

describe("the filter sheet", () => {
  test("applies every field", async () => {
    await renderFeed([EAGLE_RARE]);
    await pressButton("Filters");

    selectOption("Show", "Good price");
    selectOption("Category", "Rye");
    selectOption("Maximum price", "$50");
    selectOption("Distance", "25 mi");
    selectOption("Sort by", "Cheapest");
    await pressButton("Show finds");

    expect(fakeApi.getLastQuery("GET /sightings")).toEqual({
      ...ORIGIN,
      feedType: "good_price",
      category: "rye",
      maxPriceCents: "5000",
      radiusMi: "25",
      sort: "cheapest",
    });
  });

  test("discards its changes when closed", async () => {
    await renderFeed([EAGLE_RARE]);
    await pressButton("Filters");
    selectOption("Category", "Rye");

    await pressButton("Close");
    await pressButton("Filters");

    expect(screen.getByRole("radio", { name: "Rye" })).not.toBeChecked();
  });

  test("resets every field", async () => {
    await renderFeed([EAGLE_RARE], { path: "/feed?feedType=rare&category=rye" });
    await pressButton("Filters, 1 on");

    await pressButton("Reset");
    await pressButton("Show finds");

    expect(fakeApi.getLastQuery("GET /sightings")).toEqual(ORIGIN);
  });

  test("preselects the user's radius, in their units", async () => {
    await renderFeed([EAGLE_RARE], { user: createUser({ radiusMi: 15, units: "km" }) });

    await pressButton("Filters");

    expect(screen.getByRole("radio", { name: "24 km" })).toBeChecked();
  });
});

describe("the map", () => {
  test("has one pin for a store with two sightings", async () => {
    await renderFeed([EAGLE_RARE, WELLER]);

    await pressButton("Show map");

    expect(await screen.findAllByRole("button", { name: /at Oak Street Spirits$/ })).toHaveLength(
      1,
    );
  });

  test("has a card for each sighting at the selected store", async () => {
    await renderFeed([EAGLE_RARE, SAZERAC, WELLER], { path: "/feed?view=map" });

    expect(await screen.findByText("2 finds at Oak Street Spirits · 1.2 mi")).toBeOnTheScreen();
    expect(screen.getByText("Weller Antique 107")).toBeOnTheScreen();
    expect(screen.queryByText("Sazerac Rye")).toBeNull();
  });

  test("shows the card of a pressed pin", async () => {
    await renderFeed([EAGLE_RARE, SAZERAC], { path: "/feed?view=map" });

    await pressButton("$28 at Riverside Liquors");

    expect(screen.getByText("Sazerac Rye")).toBeOnTheScreen();
  });

  test("adds the pins of the next page on request", async () => {
    await renderTwoPages("/feed?view=map");

    await pressButton("Show more finds");

    expect(
      await screen.findByRole("button", { name: "$28 at Riverside Liquors" }),
    ).toBeOnTheScreen();
  });
});
