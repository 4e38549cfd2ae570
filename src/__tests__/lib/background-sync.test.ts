import axios from "axios";

import { saveSession } from "@/lib/auth/session-store";
import { runBackgroundSync } from "@/lib/background-sync";
import { getUploadQueue } from "@/lib/upload-queue/upload-queue";

import { createFakeAdapters } from "../../../dev/adapters/fake-adapters";
import { createFakeDevice } from "../../../dev/adapters/fake-device";
import { createUser } from "../support/factories";
import { API_URL, fakeApi } from "../support/fake-api";
import { respondWithOneAlert, TEST_NOTIFICATION } from "../support/notifications";
import { CAPTURE_REQUEST, REPORT } from "./upload-queue/test-phone";

async function createSignedInPhone() {
  const device = createFakeDevice({ nextPhotoUri: "file:///cache/1.jpg" });
  const adapters = createFakeAdapters(device);
  const user = createUser();
  await saveSession(adapters.secureStore, { sessionToken: "test-token", user });
  return {
    device,
    queue: getUploadQueue(user.id, adapters),
    runTask: () => runBackgroundSync(adapters, API_URL),
  };
}

beforeEach(() => {
  axios.defaults.adapter = fakeApi.adapter;
  respondWithOneAlert();
  fakeApi.respond("POST /photos");
  fakeApi.respond("POST /reports", { pointsEarned: 15, isDailyCapReached: false, items: [] });
});

test("shows an alert once when two checks overlap", async () => {
  const { device, runTask } = await createSignedInPhone();
  await runTask();

  await Promise.all([runTask(), runTask()]);

  expect(device.getState().notifications).toEqual([TEST_NOTIFICATION]);
});

test("sends a waiting photo and its report with the stored session", async () => {
  const { queue, runTask } = await createSignedInPhone();
  const photoId = String(await queue.capturePhoto(CAPTURE_REQUEST));
  await queue.submitReport(photoId, REPORT);

  await runTask();

  expect(fakeApi.getRequests("POST /reports")).toMatchObject([
    { authorization: "Bearer test-token", body: { photoId } },
  ]);
});

test("advances the queue although the alert check fails", async () => {
  const { queue, runTask } = await createSignedInPhone();
  await queue.submitReport(String(await queue.capturePhoto(CAPTURE_REQUEST)), REPORT);
  fakeApi.disconnect("GET /notifications");

  await expect(runTask()).rejects.toMatchObject({ code: "unreachable" });

  expect(queue.getState().photos).toEqual([]);
});

test("unregisters the task after sign-out", async () => {
  const device = createFakeDevice({ isBackgroundTaskRegistered: true });

  await runBackgroundSync(createFakeAdapters(device), API_URL);

  expect(device.getState().isBackgroundTaskRegistered).toBe(false);
});
