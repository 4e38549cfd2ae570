import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { fakeApi } from "../support/fake-api";
import { respondWithOneAlert, TEST_NOTIFICATION } from "../support/notifications";
import { advanceTime, renderApp } from "../support/render-app";
import { renderReview } from "../support/review-steps";

const CHECK_INTERVAL_MS = 30_000;

beforeEach(respondWithOneAlert);

test("shows a new alert while the app is open", async () => {
  const { device } = await renderApp();

  await advanceTime(CHECK_INTERVAL_MS);

  expect(device.getState().notifications).toEqual([TEST_NOTIFICATION]);
});

test("does not show an alert again after a restart", async () => {
  const { device, restartApp } = await renderApp();
  await advanceTime(CHECK_INTERVAL_MS);

  await restartApp();
  await advanceTime(CHECK_INTERVAL_MS);

  expect(device.getState().notifications).toHaveLength(1);
});

test("never shows an alert that arrived while notifications were denied", async () => {
  const { device } = await renderApp({ device: { notificationPermission: "blocked" } });
  await advanceTime(CHECK_INTERVAL_MS);

  act(() => device.update({ notificationPermission: "granted" }));
  await advanceTime(CHECK_INTERVAL_MS);

  expect(device.getState().notifications).toEqual([]);
});

test("registers the push token once", async () => {
  fakeApi.respond("PUT /me/push-token");
  await renderApp();

  await advanceTime(2 * CHECK_INTERVAL_MS);

  expect(fakeApi.getRequests("PUT /me/push-token")).toMatchObject([
    { body: { token: "ios:fake-push-token" } },
  ]);
});

test("registers the push token only after the permission is granted", async () => {
  fakeApi.respond("PUT /me/push-token");
  const { device } = await renderApp({ device: { notificationPermission: "blocked" } });
  expect(fakeApi.getRequests("PUT /me/push-token")).toEqual([]);

  act(() => device.update({ notificationPermission: "granted" }));
  await advanceTime(1);

  expect(fakeApi.getRequests("PUT /me/push-token")).toHaveLength(1);
});

test("registers the background task", async () => {
  const { device } = await renderApp();

  expect(device.getState().isBackgroundTaskRegistered).toBe(true);
});

test("opens the sighting of a tapped notification", async () => {
  const { device, getPathname } = await renderApp();

  act(() => device.update({ tappedSightingId: "s1" }));
  await advanceTime(0);

  expect(getPathname()).toBe("/sightings/s1");
});

test("opens the sighting of the notification that launched the app", async () => {
  const { getPathname } = await renderApp({ device: { tappedSightingId: "s1" } });

  expect(getPathname()).toBe("/sightings/s1");
});

test("goes back from a notification's sighting to the Alerts tab", async () => {
  const { getPathname } = await renderApp({ device: { tappedSightingId: "s1" } });

  act(() => router.back());
  await advanceTime(0);

  expect(getPathname()).toBe("/alerts");
});

test("closes Review when a notification is tapped", async () => {
  const { device, getPathname } = await renderReview();

  act(() => device.update({ tappedSightingId: "s1" }));
  await advanceTime(0);

  expect(getPathname()).toBe("/sightings/s1");
  expect(screen.queryByText("Review 1 bottle", { includeHiddenElements: true })).toBeNull();
});
