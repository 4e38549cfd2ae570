import type { Adapters } from "@/adapters/adapters";
import type { ReportResult } from "@/lib/api/generated";

import { capturePhoto, recoverPhoto } from "./photo-capture";
import type { QueueApi } from "./queue-api";
import { createQueueRunner, type QueueRunner } from "./queue-runner";
import { createQueueStore, type QueueStore } from "./queue-store";
import {
  getFileName,
  NO_ATTEMPTS,
  type CaptureRequest,
  type QueueError,
  type Report,
} from "./queued-photo";

/** `waiting`: the report is stored, and the queue sends it as soon as it can. */
export type SubmitResult =
  { status: "sent" | "waiting" } | { status: "rejected"; error: QueueError };

export interface QueueActions {
  /** Opens the camera. Resolves to the queued photo's id, or null if the user cancels. */
  capturePhoto: (request: CaptureRequest) => Promise<string | null>;
  /** Also clears the photo's `rejection`, whose item index an edit can invalidate. */
  saveDraft: (photoId: string, draft: unknown) => Promise<void>;
  submitReport: (photoId: string, report: Report) => Promise<SubmitResult>;
  retryPhoto: (photoId: string) => Promise<void>;
  discardPhoto: (photoId: string) => Promise<void>;
  discardAllPhotos: () => Promise<void>;
}

export interface UploadQueue
  extends
    QueueActions,
    Pick<QueueStore, "getState" | "subscribe">,
    Pick<QueueRunner, "startQueue" | "startDueSteps" | "skipDelays" | "waitUntilIdle"> {
  /** Queues the photo of a capture during which the app was killed, and resolves to its id. */
  recoverCapture: () => Promise<string | null>;
  /** Returns each accepted report's result once. */
  takeUnseenResults: () => Promise<ReportResult[]>;
}

function createUploadQueue(userId: string, adapters: Adapters): UploadQueue {
  const store = createQueueStore(userId);
  const runner = createQueueRunner(store, adapters);
  let api: QueueApi | undefined;
  let isCapturing = false;

  /** There is one pending capture, so a second call, such as a double tap, resolves to null. */
  async function runCapture(getPhotoId: () => Promise<string | null>): Promise<string | null> {
    if (isCapturing) return null;
    isCapturing = true;
    try {
      await store.loading;
      return await getPhotoId();
    } finally {
      isCapturing = false;
      runner.startDueSteps();
    }
  }

  async function submitReport(photoId: string, report: Report): Promise<SubmitResult> {
    const saving = store.updatePhoto(photoId, {
      ...NO_ATTEMPTS,
      report,
      rejection: null,
      failure: null,
    });
    const previousAttempt = runner.getAttempt(photoId);
    if (previousAttempt?.step === "poll") {
      previousAttempt.controller.abort();
      await previousAttempt.completion;
    }
    await saving;

    runner.startDueSteps();
    // An upload can take minutes, so only the report request itself is awaited.
    const attempt = runner.getAttempt(photoId);
    if (attempt?.step === "report") await attempt.completion;

    const photo = store.getState().photos.find(({ id }) => id === photoId);
    if (photo?.rejection) return { status: "rejected", error: photo.rejection };
    return { status: photo ? "waiting" : "sent" };
  }

  async function discardPhoto(photoId: string): Promise<void> {
    await adapters.photoFiles.remove(getFileName(photoId));
    const { photos } = store.getState();
    runner.getAttempt(photoId)?.controller.abort();
    await store.saveState({ photos: photos.filter(({ id }) => id !== photoId) });

    const isUploaded = photos.some(
      ({ id, uploadedAtMs }) => id === photoId && uploadedAtMs !== null,
    );
    // If this request fails, the server deletes the unreported photo after 14 days.
    if (isUploaded) api?.deletePhoto(photoId).catch(() => undefined);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    startQueue: (newApi) => {
      api = newApi;
      return runner.startQueue(newApi);
    },
    startDueSteps: runner.startDueSteps,
    skipDelays: runner.skipDelays,
    waitUntilIdle: runner.waitUntilIdle,
    capturePhoto: (request) => runCapture(() => capturePhoto(store, adapters, request)),
    recoverCapture: () => {
      // If Android destroyed the activity but kept the process, `capturePhoto` may never settle.
      isCapturing = false;
      return runCapture(() => recoverPhoto(store, adapters));
    },
    saveDraft: (photoId, draft) => store.updatePhoto(photoId, { draft, rejection: null }),
    submitReport,
    retryPhoto: (photoId) =>
      store.updatePhoto(photoId, { ...NO_ATTEMPTS, failure: null }).finally(runner.startDueSteps),
    discardPhoto,
    discardAllPhotos: async () => {
      await Promise.all(store.getState().photos.map(({ id }) => discardPhoto(id)));
    },
    takeUnseenResults: async () => {
      const { unseenResults } = store.getState();
      if (unseenResults.length > 0) await store.saveState({ unseenResults: [] });
      return unseenResults;
    },
  };
}

const queuesByDevice = new WeakMap<Adapters, Map<string, UploadQueue>>();

/**
 * The app and the background task can run at the same time in one JavaScript runtime. They share
 * one instance per account, because two would overwrite each other's records.
 */
export function getUploadQueue(userId: string, adapters: Adapters): UploadQueue {
  const queuesByUserId = queuesByDevice.get(adapters) ?? new Map<string, UploadQueue>();
  const queue = queuesByUserId.get(userId) ?? createUploadQueue(userId, adapters);
  queuesByDevice.set(adapters, queuesByUserId.set(userId, queue));
  return queue;
}
