import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import type { Sighting, Store } from "@/lib/api/generated";
import { createBottle, createPage, createSighting, createStore } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton, pressControl } from "../support/interactions";
import { renderApp, type RenderOptions } from "../support/render-app";

const RARE_FIND = createSighting({ id: "sighting-1", isRare: true });
const GOOD_PRICE = createSighting({
  isGoodPrice: true,
  priceCents: 2799,
  bottle: createBottle({ name: "Buffalo Trace", medianPriceCents: 3399 }),
});

/** `feeds` is keyed by `feedType`, with "all" for a request without one. */
function renderSearch(feeds: Record<string, Sighting[]>, options?: RenderOptions) {
  fakeApi.respond("GET /sightings", ({ query }) =>
    createPage(feeds[query.feedType ?? "all"] ?? []),
  );
  return renderApp({ path: "/search", ...options });
}

function renderWithoutSightings(stores: Store[]) {
  fakeApi.respond("GET /stores", createPage(stores));
  return renderSearch({});
}

async function findSection(title: string) {
  return within(await screen.findByLabelText(title));
}

describe("the lists", () => {
  test("a rare find opens its sighting", async () => {
    const { getPathname } = await renderSearch({ rare: [RARE_FIND] });

    await pressButton(/^Eagle Rare 10 Year, \$44\.99, 1\.2 mi/);

    expect(getPathname()).toBe("/sightings/sighting-1");
  });

  test("a good price shows its saving", async () => {
    await renderSearch({ good_price: [GOOD_PRICE] });

    expect((await findSection("Good prices")).getByText("$6 under median")).toBeOnTheScreen();
  });

  test("a rare new arrival has the badge of the list that shows it", async () => {
    await renderSearch({ new_arrival: [{ ...RARE_FIND, isNewArrival: true }] });

    expect((await findSection("New arrivals")).getByText("New arrival")).toBeOnTheScreen();
  });

  test("an empty list is omitted", async () => {
    await renderSearch({ good_price: [GOOD_PRICE] });
    await findSection("Good prices");

    expect(screen.queryByText("Rare finds near you")).toBeNull();
  });

  test("the last list holds only the sightings that no other list shows", async () => {
    const plainSighting = createSighting({ bottle: createBottle({ name: "Old Forester 86" }) });
    await renderSearch({ rare: [RARE_FIND], all: [RARE_FIND, plainSighting] });

    const section = await findSection("On shelves nearby");

    expect(section.getByText("Old Forester 86")).toBeOnTheScreen();
    expect(section.queryByText("Eagle Rare 10 Year")).toBeNull();
  });

  test("a category filters every list", async () => {
    await renderSearch({ rare: [RARE_FIND] });

    await pressControl("radio", "Rye");

    const requests = fakeApi
      .getRequests("GET /sightings")
      .filter(({ query }) => query.category === "rye");
    expect(requests.map(({ query }) => query.feedType)).toEqual([
      "rare",
      "good_price",
      "new_arrival",
      undefined,
    ]);
  });

  test("they stay under a notice when a refresh fails", async () => {
    await renderSearch({ good_price: [GOOD_PRICE] });
    await findSection("Good prices");
    fakeApi.reject("GET /sightings", 400, { code: "invalid_input", message: "Try again." });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(await screen.findByText("Couldn't refresh these finds.")).toBeOnTheScreen();
    expect(screen.getByText("Buffalo Trace")).toBeOnTheScreen();
  });

  test("they stay under a banner while offline", async () => {
    const { device } = await renderSearch({ good_price: [GOOD_PRICE] });
    await findSection("Good prices");

    await act(async () => device.update({ isOnline: false }));

    expect(await screen.findByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("Buffalo Trace")).toBeOnTheScreen();
  });
});

describe("the links", () => {
  test("See all opens the full list with its feed type and category", async () => {
    await renderSearch({ good_price: [GOOD_PRICE] });
    await pressControl("radio", "Bourbon");

    await pressButton("See all: Good prices");

    expect(await screen.findByRole("radio", { name: "Good price" })).toBeChecked();
    expect(screen.getByText("Within 10 mi · Bourbon · newest first")).toBeOnTheScreen();
  });

  test("Map opens the rare finds on the map", async () => {
    await renderSearch({ rare: [RARE_FIND] });

    await pressButton("Map: Rare finds near you");

    expect(
      await screen.findByRole("button", { name: "$45 at Oak Street Spirits" }),
    ).toBeOnTheScreen();
  });

  test("See all replaces Map in a build without a map", async () => {
    await renderSearch({ rare: [RARE_FIND] }, { device: { isMapAvailable: false } });

    expect(
      await screen.findByRole("button", { name: "See all: Rare finds near you" }),
    ).toBeOnTheScreen();
  });
});

describe("an area without sightings", () => {
  test("invites the first report", async () => {
    const { getPathname } = await renderWithoutSightings([]);

    await pressButton("Report a find");

    expect(getPathname()).toBe("/report");
  });

  test("lists the nearest stores", async () => {
    await renderWithoutSightings([createStore()]);

    expect(await screen.findByRole("button", { name: /Oak Street Spirits/ })).toBeOnTheScreen();
  });

  test("says how to add a store when none is listed", async () => {
    await renderWithoutSightings([]);

    expect(await screen.findByText("No stores listed here yet")).toBeOnTheScreen();
  });
});
