import { PermissionStatus } from "expo";
import * as Location from "expo-location";

import { location } from "@/adapters/native/location";

import { createPermissionResponse } from "./permission-response";

jest.mock("expo-location");
const expoLocation = jest.mocked(Location);

function createFix(accuracy: number) {
  const unusedValues = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return {
    timestamp: 0,
    coords: { latitude: 38.25, longitude: -85.75, accuracy, ...unusedValues },
  };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [{ ios: { scope: "whenInUse", accuracy: "full" } }, "granted"],
  [{ ios: { scope: "whenInUse", accuracy: "reduced" } }, "approximate"],
  [{ android: { accuracy: "fine" } }, "granted"],
  [{ android: { accuracy: "coarse" } }, "approximate"],
] as const)("maps a granted permission with %j to %s", async (details, expectedStatus) => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue({
    ...createPermissionResponse(PermissionStatus.GRANTED),
    ...details,
  });

  expect(await location.getPermission()).toBe(expectedStatus);
});

test("ignores the accuracy of a refused permission", async () => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({
    ...createPermissionResponse(PermissionStatus.DENIED, false),
    ios: { scope: "none", accuracy: "reduced" },
  });

  expect(await location.requestPermission()).toBe("blocked");
});

test("takes a fix with high accuracy", async () => {
  expoLocation.getCurrentPositionAsync.mockResolvedValue(createFix(8));

  expect(await location.getPosition()).toEqual({ lat: 38.25, lng: -85.75, accuracyMeters: 8 });
  expect(expoLocation.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ accuracy: Location.Accuracy.High }),
  );
});

test("uses a fix from the last 2 minutes when none arrives in 10 seconds", async () => {
  expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(createFix(65));

  const position = location.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toMatchObject({ accuracyMeters: 65 });
  expect(expoLocation.getLastKnownPositionAsync).toHaveBeenLastCalledWith({ maxAge: 120_000 });
});

test("returns null when location services are off", async () => {
  expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are off"));
  expoLocation.getLastKnownPositionAsync.mockRejectedValue(new Error("Location services are off"));

  expect(await location.getPosition()).toBeNull();
});
