import { act } from "@testing-library/react-native";

import type { FakeDevice } from "../../../dev/adapters/fake-device";
import { fakeApi } from "../support/fake-api";
import { advanceTime, renderApp } from "../support/render-app";

const NASHVILLE = { lat: 36.16271, lng: -86.78162, accuracyMeters: 10 };
const SETTLE_DELAY_MS = 100;

async function getRequestedLatitude() {
  await advanceTime(SETTLE_DELAY_MS);
  await advanceTime(SETTLE_DELAY_MS);
  return fakeApi.getLastQuery("GET /hunt-items")?.lat;
}

async function moveDevice(device: FakeDevice, lat: number) {
  await getRequestedLatitude();
  act(() => device.update({ position: { ...NASHVILLE, lat } }));
}

test("measures distances from home without the location permission", async () => {
  await renderApp({ device: { position: NASHVILLE, locationPermission: "denied" } });

  expect(await getRequestedLatitude()).toBe("38.2527");
});

test("measures distances from the device after it has moved 1 km", async () => {
  const { device } = await renderApp({ device: { position: NASHVILLE } });

  await moveDevice(device, 36.172);

  expect(await getRequestedLatitude()).toBe("36.172");
});

test("ignores a move of 10 m", async () => {
  const { device } = await renderApp({ device: { position: NASHVILLE } });

  await moveDevice(device, 36.1628);

  expect(await getRequestedLatitude()).toBe("36.16271");
});

test("sends the last location rounded to two decimals", async () => {
  await renderApp({ device: { position: NASHVILLE } });
  await getRequestedLatitude();

  expect(fakeApi.getRequests("PUT /me/location")).toMatchObject([
    { body: { lat: 36.16, lng: -86.78 } },
  ]);
});

test("does not refetch at start when the origin stays at home", async () => {
  await renderApp({ device: { locationPermission: "denied" } });
  await getRequestedLatitude();

  expect(fakeApi.getRequests("GET /hunt-items")).toHaveLength(1);
});
