import { act, fireEvent, screen } from "@testing-library/react-native";
import { createBottle, createStore } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton } from "../support/interactions";
import { advanceTime } from "../support/render-app";
import { createConfirmation, createSightingDetail } from "../support/sighting-factories";
import { renderSighting } from "../support/sighting-steps";

const PHOTO_LABEL = "Photo of Eagle Rare 10 Year";
const BOX_LABEL = "Box around Eagle Rare 10 Year";
const CACHE_WRITE_DELAY_MS = 2000;

async function firePhotoEvent(eventName: "load" | "error") {
  fireEvent(await screen.findByLabelText(PHOTO_LABEL), eventName, { nativeEvent: {} });
}

describe("the summary", () => {
  test.each([
    [{}, "Spotted by @rickhouse_7 · just now"],
    [{ isOwn: true }, "Spotted by you · just now"],
    [{ reporterId: null, reporterHandle: "former hunter" }, "Spotted by former hunter · just now"],
  ])("names the reporter of %j", async (overrides, expectedText) => {
    await renderSighting(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("credits the price to the newest confirmation that has one", async () => {
    await renderSighting({
      confirmations: [
        createConfirmation(),
        createConfirmation({ handle: "high_rye", priceCents: 4499 }),
        createConfirmation({ handle: "agave_trail", priceCents: 4999 }),
      ],
    });

    expect(await screen.findByText("Price seen by @high_rye · just now")).toBeOnTheScreen();
  });

  test("compares the price with the median", async () => {
    await renderSighting({ isGoodPrice: true, bottle: createBottle({ medianPriceCents: 5099 }) });

    expect(await screen.findByText("$6 under median")).toBeOnTheScreen();
  });

  test.each([
    ["Eagle Rare 10 Year", "/bottles/b1"],
    ["Oak Street Spirits, 410 Oak St · 1.2 mi", "/stores/t1"],
  ])("the link %s opens %s", async (name, expectedPathname) => {
    const { getPathname } = await renderSighting({
      bottle: createBottle({ id: "b1" }),
      store: createStore({ id: "t1" }),
    });

    fireEvent.press(await screen.findByRole("link", { name }));
    await advanceTime(0);

    expect(getPathname()).toBe(expectedPathname);
  });

  test("lists a gone confirmation in the history", async () => {
    await renderSighting({ confirmations: [createConfirmation({ kind: "gone" })] });

    expect(await screen.findByLabelText("@peat_repeat · Gone · just now")).toBeOnTheScreen();
  });
});

describe("the photo", () => {
  test("marks the bottle's box on a shelf", async () => {
    await renderSighting();

    await firePhotoEvent("load");

    expect(screen.getByLabelText(BOX_LABEL)).toHaveStyle({
      left: "10%",
      top: "20%",
      width: "25%",
      height: "50%",
    });
  });

  test("marks no box on a single bottle", async () => {
    await renderSighting({
      photo: { id: "p1", mode: "single", width: 300, height: 400, box: [0, 0, 1, 1] },
    });

    await firePhotoEvent("load");

    expect(screen.queryByLabelText(BOX_LABEL)).toBeNull();
  });

  test("loads again on Retry", async () => {
    await renderSighting();
    await firePhotoEvent("error");

    await pressButton("Retry the photo");

    expect(screen.getByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
  });
});

describe("the status", () => {
  test("shows the first gone confirmation", async () => {
    await renderSighting({ goneCount: 1 });

    expect(await screen.findByText("1 hunter says it's gone")).toBeOnTheScreen();
  });

  test("offers no Confirm on an expired sighting", async () => {
    await renderSighting({ status: "gone", takenAt: "2026-12-10T12:00:00" });

    await screen.findByText("Nobody has seen it since Dec 10.");
    expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull();
  });

  test("tells the reporter why the sighting is hidden", async () => {
    await renderSighting({ isOwn: true, status: "hidden", hiddenReason: "flags" });

    expect(await screen.findByText(/^Hunters flagged this sighting/)).toBeOnTheScreen();
  });

  test("drops a cached sighting that has been hidden", async () => {
    const { restartApp } = await renderSighting();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    fakeApi.reject("GET /sightings/s1", 404, { code: "sighting_not_found", message: "Not found" });

    await restartApp("/sightings/s1");

    expect(await screen.findByText("No longer available")).toBeOnTheScreen();
  });

  test("marks the alerts of a superseded sighting and its successor read", async () => {
    fakeApi.respond("GET /sightings/s2", createSightingDetail({ id: "s2" }));

    await renderSighting({ status: "gone", supersededById: "s2" });
    await screen.findByText("Spotted again. This is the newest report.");
    await advanceTime(0);

    expect(fakeApi.getRequests("POST /alerts/read").map(({ body }) => body)).toEqual([
      { sightingId: "s1" },
      { sightingId: "s2" },
    ]);
  });
});

test("stays readable offline after a restart elsewhere", async () => {
  const { device, restartApp } = await renderSighting();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  act(() =>
    device.update({ isOnline: false, position: { lat: 38.3, lng: -85.7, accuracyMeters: 10 } }),
  );

  await restartApp("/sightings/s1");

  expect(await screen.findByText("$44.99")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("says when the cached sighting could not be refreshed", async () => {
  const { restartApp } = await renderSighting();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  fakeApi.disconnect("GET /sightings/s1");

  await restartApp("/sightings/s1");

  expect(
    await screen.findByText("Couldn't refresh this sighting.", {}, { timeout: 5000 }),
  ).toBeOnTheScreen();
});
