import { fireEvent, screen } from "@testing-library/react-native";
import { createBottle, createHuntItem, createHuntItemPage, createPage } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import "../support/list-layout";
import { advanceTime, renderApp } from "../support/render-app";

function createHuntItems(itemCount: number) {
  return Array.from({ length: itemCount }, () => createHuntItem());
}

test("mounts only the rows around the viewport in a list of 500", async () => {
  fakeApi.respond("GET /hunt-items", createHuntItemPage(createHuntItems(500)));

  await renderApp();
  await screen.findByRole("radio", { name: "All 500" });
  await advanceTime(1000);

  expect(screen.getAllByText("Eagle Rare 10 Year").length).toBeLessThan(15);
});

test("loads later pages to find the bagged items", async () => {
  const baggedItem = createHuntItem({
    status: "bagged",
    bottle: createBottle({ name: "Sazerac Rye" }),
  });
  const firstPage = createPage(createHuntItems(100), "100");
  fakeApi.respond("GET /hunt-items", ({ query }) => ({
    ...(query.cursor ? createPage([baggedItem]) : firstPage),
    huntingCount: 100,
    baggedCount: 1,
  }));
  await renderApp();

  fireEvent.press(await screen.findByRole("radio", { name: "Bagged 1" }));

  expect(await screen.findByText("Sazerac Rye")).toBeOnTheScreen();
});

test("stops requesting a page that failed", async () => {
  fakeApi.respond("GET /hunt-items", () => {
    fakeApi.disconnect("GET /hunt-items");
    return { ...createHuntItemPage(createHuntItems(2)), nextCursor: "2" };
  });
  await renderApp({ device: { locationPermission: "blocked" } });

  for (let secondCount = 0; secondCount < 8; secondCount++) await advanceTime(1000);

  // The first page, the second page and its one automatic retry.
  expect(fakeApi.getRequests("GET /hunt-items")).toHaveLength(3);
});
