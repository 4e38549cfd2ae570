import { screen } from "@testing-library/react-native";
import { createHuntItem, createHuntItemPage } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton, pressControl } from "../support/interactions";
import { advanceTime, renderApp } from "../support/render-app";

test.each([
  ["Search", "/search"],
  ["Report", "/report"],
  ["Alerts", "/alerts"],
  ["Top Dog", "/top-dog"],
])("the %s tab opens %s", async (label, expectedPathname) => {
  const { getPathname } = await renderApp();

  await pressControl("tab", label);

  expect(getPathname()).toBe(expectedPathname);
});

test("pressing the selected tab returns to its first screen", async () => {
  const item = createHuntItem();
  fakeApi.respond("GET /hunt-items", createHuntItemPage([item]));
  const { getPathname } = await renderApp();
  await pressButton(/^Eagle Rare 10 Year,/);
  expect(getPathname()).toBe(`/bottles/${item.bottleId}`);

  await pressControl("tab", "Hunt");
  await advanceTime(100);

  expect(getPathname()).toBe("/");
});

test("a link to a tab closes the screens that are open in it", async () => {
  await renderApp({ path: "/search" });
  await pressButton("Profile");
  await pressControl("tab", "Hunt");

  await pressButton("Add a bottle");

  expect(screen.getByLabelText("Search bottles")).toBeOnTheScreen();
  expect(screen.queryByText("Upload queue", { includeHiddenElements: true })).toBeNull();
});
