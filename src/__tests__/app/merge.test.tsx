import { screen } from "@testing-library/react-native";
import { createBottle, createPage, createUser } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";

const SOURCE = createBottle({ id: "source-1", name: "Eagle Rare Ten" });
const TARGET = createBottle({ id: "target-1", name: "Eagle Rare 10 Year" });
const SUMMARY = {
  source: SOURCE,
  target: TARGET,
  sightingCount: 3,
  huntItemCount: 2,
  barcodeCount: 1,
};

/** Opens the merge tool from the list of bottles that hunters added. */
async function openDuplicate() {
  fakeApi.respond("GET /moderation/flags", createPage([]));
  fakeApi.respond("GET /moderation/bottles", createPage([SOURCE]));
  fakeApi.respond("GET /bottles/source-1", { ...SOURCE, huntItem: null, priceRange: null });
  fakeApi.respond("GET /similar-bottles", { items: [SOURCE, TARGET] });
  fakeApi.respond("GET /moderation/merge-preview", SUMMARY);
  const app = await renderApp({ path: "/moderation", user: createUser({ role: "moderator" }) });
  await pressControl("tab", "Bottles");
  await pressButton(/Eagle Rare Ten/);
  return app;
}

async function openPreview() {
  const app = await openDuplicate();
  await pressButton(/Eagle Rare 10 Year/);
  return app;
}

async function confirmMerge() {
  await pressButton("Merge");
  await pressButton("Merge bottles");
}

test("does not suggest the duplicate as its own match", async () => {
  await openDuplicate();
  await screen.findByText("Close matches");

  expect(screen.queryByRole("button", { name: /Eagle Rare Ten/ })).toBeNull();
});

test("previews what will move", async () => {
  await openPreview();

  expect(await screen.findByLabelText("3 sightings")).toBeOnTheScreen();
  expect(screen.getByLabelText("2 hunt lists")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 barcode")).toBeOnTheScreen();
});

test("previews a bottle that was picked from the catalog", async () => {
  fakeApi.respond(
    "GET /bottles",
    createPage([createBottle({ id: "other-1", name: "Eagle Rare 17 Year" })]),
  );
  await openDuplicate();

  await pressButton(/Pick the bottle to keep/);
  await pressButton(/Eagle Rare 17 Year/);

  expect(fakeApi.getLastQuery("GET /moderation/merge-preview")).toEqual({
    sourceId: "source-1",
    targetId: "other-1",
  });
});

test("rejects the same bottle on both sides", async () => {
  fakeApi.respond("GET /bottles", createPage([SOURCE]));
  await openDuplicate();

  await pressButton(/Pick the bottle to keep/);
  await pressButton(/Eagle Rare Ten/);

  expect(await screen.findByText("Pick two different bottles.")).toBeOnTheScreen();
});

test("swaps the duplicate and the bottle to keep", async () => {
  await openPreview();

  await pressButton("Swap the two bottles");

  expect(fakeApi.getLastQuery("GET /moderation/merge-preview")).toEqual({
    sourceId: "target-1",
    targetId: "source-1",
  });
});

test("merges the duplicate into the bottle to keep once confirmed", async () => {
  fakeApi.respond("POST /moderation/merges", SUMMARY);
  await openPreview();

  await confirmMerge();

  expect(fakeApi.getRequests("POST /moderation/merges")).toMatchObject([
    { body: { sourceId: "source-1", targetId: "target-1" } },
  ]);
});

test("returns to Moderation after a merge", async () => {
  fakeApi.respond("POST /moderation/merges", SUMMARY);
  const { getPathname } = await openPreview();

  await confirmMerge();

  expect(getPathname()).toBe("/moderation");
});

test("does not request the preview again after a merge", async () => {
  fakeApi.respond("POST /moderation/merges", SUMMARY);
  await openPreview();

  await confirmMerge();

  expect(fakeApi.getRequests("GET /moderation/merge-preview")).toHaveLength(1);
});

test("shows a rejected merge in the dialog", async () => {
  const message = "Those two are already the same bottle.";
  fakeApi.reject("POST /moderation/merges", 409, { code: "invalid_merge", message });
  await openPreview();

  await confirmMerge();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
