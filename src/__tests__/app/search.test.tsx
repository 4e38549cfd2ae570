import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  createBottleResult,
  createHuntItem,
  createHuntItemPage,
  createPage,
} from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { fillDebouncedField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/render-app";

async function renderSearch(text: string) {
  const app = await renderApp({ path: "/search" });
  await fillDebouncedField("Search bottles", text);
  return app;
}

async function openSearchAfterHunt() {
  fakeApi.respond("GET /hunt-items", createHuntItemPage([createHuntItem()]));
  const app = await renderApp();
  await pressButton("Add bottle");
  return app;
}

test("shows a result's nearby availability", async () => {
  const nearby = { storeCount: 3, lowestPriceCents: 3999, nearestDistanceMeters: 1931 };
  fakeApi.respond("GET /bottles", createPage([createBottleResult({ nearby })]));

  await renderSearch("eagle");

  expect(await screen.findByText("3 nearby · $40+")).toBeOnTheScreen();
});

test("searches within the selected category", async () => {
  fakeApi.respond("GET /bottles", createPage([]));
  await renderSearch("sazerac");

  fireEvent.press(screen.getByRole("radio", { name: "Rye" }));
  await advanceTime(0);

  expect(fakeApi.getLastQuery("GET /bottles")).toMatchObject({
    query: "sazerac",
    category: "rye",
  });
});

test('shows "Already on your list" when the server rejects a second addition', async () => {
  fakeApi.respond("GET /bottles", createPage([createBottleResult()]));
  fakeApi.reject("POST /hunt-items", 409, {
    code: "already_on_list",
    message: "Already on your list",
  });
  const { device } = await renderSearch("eagle");

  await pressButton("Add Eagle Rare 10 Year to hunt");

  expect(device.getState().toasts).toEqual(["Already on your list"]);
});

test("looks up typed digits as a barcode", async () => {
  fakeApi.respond("GET /bottles", createPage([]));

  await renderSearch("0 12345 67890 5");

  expect(fakeApi.getLastQuery("GET /bottles")?.upc).toBe("012345678905");
});

test("shows the server's message for a wrong check digit", async () => {
  fakeApi.reject("GET /bottles", 400, {
    code: "invalid_input",
    message: "The check digit is wrong.",
  });

  await renderSearch("012345678906");

  expect(await screen.findByText("The check digit is wrong.")).toBeOnTheScreen();
});

test("finds a bottle of the cached hunt list while offline", async () => {
  const { device } = await openSearchAfterHunt();
  act(() => device.update({ isOnline: false }));

  await fillDebouncedField("Search bottles", "rare eag");

  expect(await screen.findByText("Bourbon · 90 proof · 750 mL")).toBeOnTheScreen();
});

test("marks an offline match that is on the hunt list", async () => {
  const { device } = await openSearchAfterHunt();
  act(() => device.update({ isOnline: false }));

  await fillDebouncedField("Search bottles", "eagle");

  expect(await screen.findByLabelText("Eagle Rare 10 Year is on your list")).toBeOnTheScreen();
});

test("falls back to cached bottles when the server does not answer", async () => {
  fakeApi.disconnect("GET /bottles");
  await openSearchAfterHunt();

  await fillDebouncedField("Search bottles", "eagle");

  expect(await screen.findByText("Bourbon · 90 proof · 750 mL")).toBeOnTheScreen();
});
