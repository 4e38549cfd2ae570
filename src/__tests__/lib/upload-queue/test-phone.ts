import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Adapters } from "@/adapters/adapters";
import { getQueueItems } from "@/lib/upload-queue/queue-item";
import type { CaptureRequest } from "@/lib/upload-queue/queued-photo";
import { getUploadQueue } from "@/lib/upload-queue/upload-queue";

import { createFakeAdapters } from "../../../../dev/adapters/fake-adapters";
import { createFakeDevice, type FakeDeviceState } from "../../../../dev/adapters/fake-device";
import { createFakeQueueServer } from "./fake-queue-server";

export const HOUR_MS = 3_600_000;
export const REPORT = { storeId: "store", items: [{ bottleId: "bottle", priceCents: 4499 }] };
export const CAPTURE_REQUEST: CaptureRequest = {
  mode: "shelf",
  position: { lat: 38.25, lng: -85.75, accuracyMeters: 12 },
  suggestedBottleId: null,
};

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** A device and a server that outlive the app's process, which a test can kill and restart. */
export async function createTestPhone(initialState: Partial<FakeDeviceState> = {}) {
  jest.useFakeTimers({ now: new Date("2027-01-09T12:00:00Z") });
  const device = createFakeDevice({
    nextPhotoUri: "file:///cache/1.jpg",
    position: null,
    ...initialState,
  });
  const adapters = createFakeAdapters(device);
  const server = createFakeQueueServer();
  let remainingEffectCount = Infinity;

  /** In a killed process, a side effect does not happen and its promise never settles. */
  function makeKillable<Arguments extends unknown[], Result>(
    runEffect: (...values: Arguments) => Promise<Result>,
  ) {
    return (...values: Arguments) => {
      remainingEffectCount -= 1;
      return remainingEffectCount < 0 ? new Promise<Result>(() => undefined) : runEffect(...values);
    };
  }

  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementation(
      makeKillable((key: string, value: string) => AsyncStorage.multiSet([[key, value]])),
    );

  async function startProcess(userId: string) {
    const { photoFiles } = adapters;
    const processAdapters: Adapters = {
      ...adapters,
      photoFiles: {
        ...photoFiles,
        save: makeKillable((...values) => photoFiles.save(...values)),
        remove: makeKillable(photoFiles.remove),
      },
    };
    const queue = getUploadQueue(userId, processAdapters);
    const stopQueue = queue.startQueue({
      ...server.api,
      uploadPhoto: makeKillable(server.api.uploadPhoto),
      createReport: makeKillable(server.api.createReport),
    });
    await queue.recoverCapture();
    await advanceTime();
    return { queue, stopQueue };
  }

  let app = await startProcess("first-user");

  return {
    adapters,
    device,
    server,
    get queue() {
      return app.queue;
    },
    getItems: () => getQueueItems(app.queue.getState(), adapters.photoFiles),
    getStatuses() {
      return this.getItems().map(({ status }) => status);
    },
    async capturePhoto(request = CAPTURE_REQUEST) {
      const photoId = await app.queue.capturePhoto(request);
      if (photoId === null) throw new Error("capturePhoto resolved to null");
      await advanceTime();
      return photoId;
    },
    async setOnline(isOnline: boolean) {
      device.update({ isOnline });
      await advanceTime();
    },
    /** Kills the process after `effectCount` more storage writes, file operations and requests. */
    killAfter(effectCount: number) {
      remainingEffectCount = Math.min(remainingEffectCount, effectCount);
    },
    async restartApp(userId = "first-user") {
      remainingEffectCount = 0;
      app.stopQueue();
      await advanceTime();
      remainingEffectCount = Infinity;
      app = await startProcess(userId);
    },
  };
}
