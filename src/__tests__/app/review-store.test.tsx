import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Position } from "@/adapters/location";

import { DEFAULT_POSITION, type FakeDevice } from "../../../dev/adapters/fake-device";
import { createPage, createStore } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime } from "../support/render-app";
import {
  getSubmittedReports,
  OAK_STREET,
  renderReportTab,
  renderReview,
  takePhoto,
} from "../support/review-steps";

const RIVERSIDE = createStore({ name: "Riverside Liquors", distanceMeters: 40 });
const RIVERSIDE_POSITION = { ...DEFAULT_POSITION, lat: 38.2977 };

async function moveDevice(device: FakeDevice, position: Position) {
  act(() => device.update({ position }));
  await advanceTime(100);
}

async function addTypedStore(name: string) {
  await pressButton("Pick store");
  await fillField("Store name", name);
  await pressButton(`Add “${name}”`);
}

test("each of two photos that are reviewed at home preselects its own store", async () => {
  const storesByLat: Record<string, unknown[]> = {
    "38.2527": [OAK_STREET],
    "38.2977": [RIVERSIDE],
  };
  fakeApi.respond("GET /stores", ({ query: { lat = "" } }) => createPage(storesByLat[lat] ?? []));
  const { device } = await renderReportTab({ stores: null, device: { isOnline: false } });
  await takePhoto();
  await moveDevice(device, RIVERSIDE_POSITION);
  await takePhoto();
  await moveDevice(device, { ...DEFAULT_POSITION, lat: 38.4 });
  act(() => device.update({ isOnline: true }));
  await advanceTime(100);

  for (const reviewButton of screen.getAllByRole("button", { name: "Review" })) {
    fireEvent.press(reviewButton);
    await advanceTime(100);
    await pressButton("Submit 1 sighting");
  }

  expect(getSubmittedReports()).toMatchObject([
    { storeId: RIVERSIDE.id },
    { storeId: OAK_STREET.id },
  ]);
});

test("preselects a store 40 m away over the last one used, 250 m away", async () => {
  const { device } = await renderReview();
  await pressButton("Submit 1 sighting");
  fakeApi.respond("GET /stores", createPage([RIVERSIDE, { ...OAK_STREET, distanceMeters: 250 }]));
  await moveDevice(device, { ...DEFAULT_POSITION, lat: 38.255 });

  await takePhoto();
  await pressButton("Submit 1 sighting");

  expect(getSubmittedReports()).toMatchObject([
    { storeId: OAK_STREET.id },
    { storeId: RIVERSIDE.id },
  ]);
});

describe("a photo with a position accuracy of 3,000 m", () => {
  beforeEach(() =>
    renderReview({ device: { position: { ...DEFAULT_POSITION, accuracyMeters: 3000 } } }),
  );

  test("preselects no store", () => {
    expect(screen.getByText("This photo has no precise location.")).toBeOnTheScreen();
    expect(screen.getByText("Pick the store before you submit")).toBeOnTheScreen();
  });

  test("cannot add a store", async () => {
    await pressButton("Pick store");
    await fillField("Store name", "Corner Package");

    expect(screen.queryByText("Add “Corner Package”")).toBeNull();
  });
});

describe("the store picker", () => {
  test("changes the store", async () => {
    await renderReview({ stores: [OAK_STREET, RIVERSIDE] });

    await pressButton("Change store");
    await pressButton(/^Riverside Liquors/);
    await pressButton("Submit 1 sighting");

    expect(getSubmittedReports()).toMatchObject([{ storeId: RIVERSIDE.id }]);
  });

  test("searches around the photo's position", async () => {
    const { device } = await renderReview();
    await moveDevice(device, RIVERSIDE_POSITION);

    await pressButton("Change store");
    await fillField("Store name", "river");
    await advanceTime(1000);

    expect(fakeApi.getLastQuery("GET /stores")).toEqual({
      lat: "38.2527",
      lng: "-85.7585",
      query: "river",
    });
  });

  test("marks a store that a hunter added", async () => {
    await renderReview({ stores: [OAK_STREET, { ...RIVERSIDE, isAddedByHunter: true }] });

    await pressButton("Change store");

    expect(screen.getByText(/Added by a hunter/)).toBeOnTheScreen();
  });

  test("explains a store that is too far away", async () => {
    await renderReview({ stores: [{ ...RIVERSIDE, distanceMeters: 2000 }] });

    await pressButton("Pick store");
    await pressButton(/^Riverside Liquors/);

    expect(screen.getByText("You need to be at the store")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Submit 1 sighting" })).toBeDisabled();
  });
});

describe("a typed store", () => {
  test("says that the spot becomes public before it is added", async () => {
    await renderReview({ stores: [] });

    await pressButton("Pick store");
    await fillField("Store name", "Corner Package");

    expect(screen.getByText(/The spot where you took the photo becomes public/)).toBeOnTheScreen();
  });

  test("is submitted when the look-up fails", async () => {
    fakeApi.disconnect("GET /stores");
    await renderReview({ stores: null });

    await addTypedStore("Corner Package");
    await pressButton("Submit 1 sighting");

    expect(getSubmittedReports()).toMatchObject([{ storeName: "Corner Package" }]);
  });

  test("can be added offline", async () => {
    const { device } = await renderReview({ stores: [] });
    act(() => device.update({ isOnline: false }));

    await addTypedStore("Corner Package");

    expect(screen.getByRole("button", { name: "Submit 1 sighting" })).toBeEnabled();
  });

  test("shows why the server rejected its name", async () => {
    await renderReview({ stores: [] });
    const message = "Names can't include links.";
    fakeApi.reject("POST /reports", 400, { code: "invalid_input", message, field: "storeName" });

    await addTypedStore("bourbon.shop");
    await pressButton("Submit 1 sighting");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
