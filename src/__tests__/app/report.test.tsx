import { act, fireEvent, screen } from "@testing-library/react-native";

import { DEFAULT_POSITION } from "../../../dev/adapters/fake-device";
import { createStore } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton } from "../support/interactions";
import { advanceTime } from "../support/render-app";
import { createAnalysis, EAGLE_RARE } from "../support/review-factories";
import {
  getSubmittedReports,
  OAK_STREET,
  renderReportTab,
  renderReview,
  takePhoto,
} from "../support/review-steps";

test("links to the store that the user is in", async () => {
  const { getPathname } = await renderReportTab();

  fireEvent.press(await screen.findByRole("link", { name: "You're at Oak Street Spirits" }));
  await advanceTime(0);

  expect(getPathname()).toBe(`/stores/${OAK_STREET.id}`);
});

test("keeps naming the store when the signal drops and the fix drifts", async () => {
  const { device } = await renderReportTab();
  await screen.findByText("You're at Oak Street Spirits");

  act(() => device.update({ isOnline: false, position: { ...DEFAULT_POSITION, lat: 38.2528 } }));
  await advanceTime(100);

  expect(screen.getByText("You're at Oak Street Spirits")).toBeOnTheScreen();
});

test("names no store from 200 m away", async () => {
  await renderReportTab({ stores: [createStore({ distanceMeters: 200 })] });
  await advanceTime(100);

  expect(screen.getByText("Take the photo in the store")).toBeOnTheScreen();
});

test("opens Review while the photo is still being read", async () => {
  await renderReview({ analysis: createAnalysis([], { state: "uploaded" }) });

  expect(screen.getByText("Reading labels…")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your photo")).toBeOnTheScreen();
});

test("queues nothing when the camera is cancelled", async () => {
  const { getPathname } = await renderReportTab({ device: { nextPhotoUri: null } });

  await takePhoto();

  expect(getPathname()).toBe("/report");
  expect(screen.queryByText("Upload queue")).toBeNull();
});

test("says so when the photo cannot be saved", async () => {
  const { adapters, device } = await renderReportTab();
  jest.spyOn(adapters.photoFiles, "save").mockRejectedValue(new Error("ENOSPC"));

  await takePhoto();

  expect(device.getState().toasts).toEqual([
    "We couldn't save that photo. Check your free space and try again.",
  ]);
});

test("offline, queues each photo and keeps the camera ready", async () => {
  await renderReportTab({ device: { isOnline: false } });

  await takePhoto("Shelf");
  await takePhoto("Single bottle");

  expect(screen.getAllByText("Queued")).toHaveLength(2);
});

describe("permissions", () => {
  test("are requested on the way to the first photo", async () => {
    await renderReview({
      device: { cameraPermission: "undetermined", locationPermission: "undetermined" },
    });

    expect(screen.getByText("Review 1 bottle")).toBeOnTheScreen();
  });

  test("the photo waits for the first fix after the location prompt", async () => {
    const { adapters } = await renderReportTab({ device: { locationPermission: "undetermined" } });
    let fixDelayMs = 0;
    jest.spyOn(adapters.location, "getPosition").mockImplementation(() => {
      fixDelayMs += 1000;
      return new Promise((resolve) => setTimeout(resolve, fixDelayMs, DEFAULT_POSITION));
    });

    await takePhoto();
    await advanceTime(10_000);

    expect(await screen.findByText("Review 1 bottle")).toBeOnTheScreen();
  });

  test("a refused camera prompt leads to the explanation", async () => {
    await renderReportTab({
      device: { cameraPermission: "undetermined", permissionAnswer: "denied" },
    });

    await takePhoto();

    expect(screen.getByText("Turn on the camera to report")).toBeOnTheScreen();
  });

  test("the prompt can be repeated where the device allows it", async () => {
    const { adapters } = await renderReportTab({ device: { cameraPermission: "denied" } });
    jest.spyOn(adapters.camera, "requestPermission").mockResolvedValue("granted");

    await pressButton("Allow");

    expect(await screen.findByText("Single bottle")).toBeOnTheScreen();
  });

  test("a denied camera links to Settings", async () => {
    const { device } = await renderReportTab({ device: { cameraPermission: "blocked" } });

    await pressButton("Open Settings");

    expect(device.getState().settingsOpenCount).toBe(1);
  });

  test.each([
    ["denied", "Turn on location to report"],
    ["blocked", "Turn on location to report"],
    ["approximate", "Turn on precise location"],
  ] as const)("%s location blocks reporting", async (locationPermission, expectedTitle) => {
    await renderReportTab({ device: { locationPermission } });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText("Single bottle")).toBeNull();
  });

  test("a permission granted in Settings brings the camera back", async () => {
    const { device } = await renderReportTab({ device: { cameraPermission: "blocked" } });
    await screen.findByText("Turn on the camera to report");

    act(() => device.update({ cameraPermission: "granted" }));

    expect(await screen.findByText("Single bottle")).toBeOnTheScreen();
  });
});

describe("position", () => {
  test("without one, the camera does not open", async () => {
    const { device } = await renderReportTab({ device: { position: null } });

    await takePhoto();

    expect(device.getState().toasts).toEqual(["We need your location before you take the photo."]);
    expect(screen.queryByText("Upload queue")).toBeNull();
  });

  test("Retry takes a new fix", async () => {
    const { adapters } = await renderReportTab({ device: { position: null } });
    await screen.findByText("We can't find your location");
    jest.spyOn(adapters.location, "getPosition").mockResolvedValue(DEFAULT_POSITION);

    await pressButton("Retry");

    expect(await screen.findByText("You're at Oak Street Spirits")).toBeOnTheScreen();
  });

  test("an accuracy of 3,000 m asks for a precise location", async () => {
    await renderReportTab({ device: { position: { ...DEFAULT_POSITION, accuracyMeters: 3000 } } });

    expect(await screen.findByText("We need a precise location")).toBeOnTheScreen();
  });
});

describe("a suggested bottle", () => {
  const path = `/report?bottleId=${EAGLE_RARE.id}`;

  beforeEach(() => fakeApi.respond(`GET /bottles/${EAGLE_RARE.id}`, EAGLE_RARE));

  test("can be dismissed", async () => {
    await renderReportTab({ path });
    await screen.findByText("Spotted Eagle Rare 10 Year?");

    await pressButton("Report a different bottle");

    expect(screen.queryByText("Spotted Eagle Rare 10 Year?")).toBeNull();
  });

  test("is added in one tap when it is not recognized", async () => {
    await renderReview({ path, analysis: createAnalysis([]) });

    await pressButton("Yes, report Eagle Rare 10 Year");
    await pressButton("Submit 1 sighting");

    expect(getSubmittedReports()).toMatchObject([{ items: [{ bottleId: EAGLE_RARE.id }] }]);
  });

  test("is not offered when it is recognized", async () => {
    await renderReview({ path });

    expect(screen.getByText("Review 1 bottle")).toBeOnTheScreen();
    expect(screen.queryByText("Is it in this photo?")).toBeNull();
  });

  test("applies to one photo only", async () => {
    await renderReview({ path });

    await pressButton("Close");

    expect(screen.getByText("Report a find")).toBeOnTheScreen();
    expect(screen.queryByText("Spotted Eagle Rare 10 Year?")).toBeNull();
  });
});
