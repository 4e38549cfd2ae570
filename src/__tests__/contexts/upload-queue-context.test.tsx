import { focusManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

import { getUploadQueue } from "@/lib/upload-queue/upload-queue";

import { CAPTURE_REQUEST, REPORT } from "../lib/upload-queue/test-phone";
import { createUser } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { advanceTime, renderApp } from "../support/render-app";

async function renderAppWithWaitingReport() {
  fakeApi.respond("POST /photos");
  fakeApi.respond("POST /reports", { pointsEarned: 15, isDailyCapReached: false, items: [] });
  const user = createUser();
  const { adapters, device } = await renderApp({
    user,
    device: { isOnline: false, nextPhotoUri: "file:///cache/1.jpg" },
  });
  const queue = getUploadQueue(user.id, adapters);
  await act(async () =>
    queue.submitReport(String(await queue.capturePhoto(CAPTURE_REQUEST)), REPORT),
  );

  async function reconnectDevice() {
    act(() => device.update({ isOnline: true }));
    await advanceTime(0);
  }
  return { device, reconnectDevice };
}

test("thanks the user when a waiting report is sent", async () => {
  const { device, reconnectDevice } = await renderAppWithWaitingReport();

  await reconnectDevice();

  expect(device.getState().toasts).toEqual(["Thanks! You earned 15 points."]);
});

describe("when a report is sent in the background", () => {
  async function sendReportInBackground() {
    const { device, reconnectDevice } = await renderAppWithWaitingReport();
    act(() => focusManager.setFocused(false));
    await reconnectDevice();
    return device;
  }

  async function returnToApp() {
    act(() => focusManager.setFocused(true));
    await advanceTime(0);
  }

  test("thanks the user on their return", async () => {
    const device = await sendReportInBackground();
    expect(device.getState().toasts).toEqual([]);

    await returnToApp();

    expect(device.getState().toasts).toEqual(["Thanks! You earned 15 points."]);
  });

  test("reloads the user's points on their return", async () => {
    await sendReportInBackground();
    const requestCount = fakeApi.getRequests("GET /me").length;

    await returnToApp();

    expect(fakeApi.getRequests("GET /me")).toHaveLength(requestCount + 1);
  });
});
