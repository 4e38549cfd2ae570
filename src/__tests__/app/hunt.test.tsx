import { act, fireEvent, screen } from "@testing-library/react-native";
import type { HuntItem } from "@/lib/api/generated";
import {
  createBottle,
  createHuntItem,
  createHuntItemPage,
  createPage,
  createSighting,
  createUser,
} from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp, type RenderOptions } from "../support/render-app";

const EAGLE_RARE_ROW = { name: /^Eagle Rare 10 Year,/ };

function renderHunt(items: HuntItem[], options?: RenderOptions) {
  fakeApi.respond("GET /hunt-items", createHuntItemPage(items));
  return renderApp(options);
}

function createBaggedItem() {
  return createHuntItem({ status: "bagged", bottle: createBottle({ name: "Sazerac Rye" }) });
}

async function runRowAction(actionName: string) {
  fireEvent(await screen.findByRole("button", EAGLE_RARE_ROW), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTime(0);
}

describe("the list", () => {
  test("shows the latest nearby sighting of a bottle", async () => {
    await renderHunt([createHuntItem({ latestSighting: createSighting() })]);

    expect(
      await screen.findByLabelText(
        "Eagle Rare 10 Year, $44.99, Oak Street Spirits · 1.2 mi, just now, fresh, Hunting",
      ),
    ).toBeOnTheScreen();
  });

  test("shows distances in the user's units", async () => {
    await renderHunt([createHuntItem({ latestSighting: createSighting() })], {
      user: createUser({ units: "km" }),
    });

    expect(await screen.findByText("Oak Street Spirits · 1.9 km")).toBeOnTheScreen();
  });

  test("says when a bottle has no nearby sighting", async () => {
    await renderHunt([createHuntItem()]);

    expect(await screen.findByText("Not spotted near you yet")).toBeOnTheScreen();
  });

  test("hides hunting items under the Bagged filter", async () => {
    await renderHunt([createHuntItem(), createBaggedItem()]);

    fireEvent.press(await screen.findByRole("radio", { name: "Bagged 1" }));

    expect(await screen.findByText("Sazerac Rye")).toBeOnTheScreen();
    expect(screen.queryByText("Eagle Rare 10 Year")).toBeNull();
  });

  test("suggests the most hunted bottles when it is empty", async () => {
    fakeApi.respond("GET /hunt-suggestions", createPage([createBottle()]));
    await renderHunt([]);

    expect(await screen.findByText("Add the bottles you're chasing")).toBeOnTheScreen();
    expect(
      await screen.findByRole("button", { name: "Add Eagle Rare 10 Year to hunt" }),
    ).toBeOnTheScreen();
  });

  test("keeps the other suggestions after one is added", async () => {
    const item = createHuntItem();
    const otherBottle = createBottle({ id: "other-bottle", name: "Sazerac Rye" });
    fakeApi.respond("GET /hunt-suggestions", createPage([item.bottle, otherBottle]));
    await renderHunt([]);
    await screen.findByText("Sazerac Rye");
    fakeApi.respond("POST /hunt-items", item);
    fakeApi.respond("GET /hunt-items", createHuntItemPage([item]));

    await pressButton("Add Eagle Rare 10 Year to hunt");
    await screen.findByText("All 1");

    expect(screen.getByRole("button", { name: /to hunt$/ })).toHaveAccessibleName(
      "Add Sazerac Rye to hunt",
    );
  });
});

describe("query states", () => {
  test("shows skeletons while loading", async () => {
    fakeApi.stall("GET /hunt-items");
    await renderApp();

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("loads the list on Retry after an error", async () => {
    fakeApi.reject("GET /hunt-items", 429, { code: "rate_limited", message: "Try again later." });
    await renderApp();
    await screen.findByText("Try again later.");
    fakeApi.respond("GET /hunt-items", createHuntItemPage([createHuntItem()]));

    await pressButton("Retry");

    expect(await screen.findByRole("button", EAGLE_RARE_ROW)).toBeOnTheScreen();
  });

  test("shows the age of the cached list while offline", async () => {
    const { device } = await renderHunt([createHuntItem()]);
    await screen.findByRole("button", EAGLE_RARE_ROW);

    act(() => device.update({ isOnline: false }));
    await advanceTime(12 * 60_000);

    expect(screen.getByText("Showing what we had 12 min ago")).toBeOnTheScreen();
  });

  test("says that it is offline when nothing is cached", async () => {
    await renderApp({ device: { isOnline: false } });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe("row actions", () => {
  test("marks an item Bagged before the server answers", async () => {
    const item = createHuntItem();
    fakeApi.stall(`PATCH /hunt-items/${item.id}`);
    await renderHunt([item]);

    await runRowAction("toggleBagged");

    expect(await screen.findByRole("radio", { name: "Bagged 1" })).toBeOnTheScreen();
  });

  test("sends the previous status on Undo", async () => {
    const item = createHuntItem();
    fakeApi.respond(`PATCH /hunt-items/${item.id}`, item);
    await renderHunt([item]);
    await runRowAction("toggleBagged");

    await pressButton("Undo");

    expect(fakeApi.getRequests(`PATCH /hunt-items/${item.id}`).map(({ body }) => body)).toEqual([
      { status: "bagged" },
      { status: "hunting" },
    ]);
  });

  test("restores a deleted item with its maximum price on Undo", async () => {
    const item = createHuntItem({ maxPriceCents: 6000 });
    fakeApi.respond(`DELETE /hunt-items/${item.id}`);
    fakeApi.respond("POST /hunt-items", item);
    await renderHunt([item]);
    await runRowAction("delete");

    await pressButton("Undo");

    expect(fakeApi.getRequests("POST /hunt-items")).toMatchObject([
      { body: { bottleId: item.bottleId, status: "hunting", maxPriceCents: 6000 } },
    ]);
  });

  test("keeps the item and says why when deletion fails offline", async () => {
    const { device } = await renderHunt([createHuntItem()]);
    await screen.findByRole("button", EAGLE_RARE_ROW);
    act(() => device.update({ isOnline: false }));

    await runRowAction("delete");

    expect(await screen.findByRole("radio", { name: "Hunting 1" })).toBeOnTheScreen();
    expect(device.getState().toasts).toEqual(["You're offline. Try again when you have a signal."]);
  });
});

describe("the maximum price", () => {
  async function submitMaxPrice(text: string) {
    await runRowAction("editMaxPrice");
    fireEvent.changeText(screen.getByLabelText("Maximum price in dollars"), text);
    await pressButton("Save");
  }

  test("is shown on the row", async () => {
    await renderHunt([createHuntItem({ maxPriceCents: 6000 })]);

    expect(await screen.findByText("Max $60")).toBeOnTheScreen();
  });

  test.each([
    ["59,99", 5999],
    ["", null],
  ])("is saved from the text %p as %p cents", async (text, maxPriceCents) => {
    const item = createHuntItem({ maxPriceCents: 6000 });
    fakeApi.respond(`PATCH /hunt-items/${item.id}`, item);
    await renderHunt([item]);

    await submitMaxPrice(text);

    expect(fakeApi.getRequests(`PATCH /hunt-items/${item.id}`)).toMatchObject([
      { body: { maxPriceCents } },
    ]);
  });

  test("is rejected under $1", async () => {
    await renderHunt([createHuntItem()]);

    await submitMaxPrice("0.99");

    expect(await screen.findByText("Enter a price from $1 to $100,000")).toBeOnTheScreen();
  });
});
