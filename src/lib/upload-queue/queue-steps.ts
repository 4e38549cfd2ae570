import type { PhotoFilesAdapter } from "@/adapters/photo-files";

import type { QueueApi } from "./queue-api";
import type { QueueStore } from "./queue-store";
import { getFileName, NO_ATTEMPTS, type QueuedPhoto, type Step } from "./queued-photo";
import { createQueueError } from "./retry-policy";

const MIN_POLL_DELAY_MS = 500;
const MAX_POLL_DELAY_MS = 30_000;
/** The delay between polls, as a fraction of the time since the upload. */
const POLL_DELAY_FRACTION = 0.2;

interface StepContext {
  api: QueueApi;
  photoFiles: PhotoFilesAdapter;
  signal: AbortSignal;
  store: QueueStore;
}

async function uploadPhoto(
  photo: QueuedPhoto,
  { api, photoFiles, signal, store }: StepContext,
): Promise<void> {
  const fileName = getFileName(photo.id);
  if (!photoFiles.exists(fileName)) {
    const failure = createQueueError("file_missing", "This photo is no longer on your phone.");
    return store.updatePhoto(photo.id, { failure });
  }

  store.setUpload({ photoId: photo.id, progress: 0 });
  try {
    await api.uploadPhoto(photo, {
      file: photoFiles.getFilePart(fileName),
      signal,
      onProgress: (progress) => {
        // axios throttles progress events, so the last one can arrive after the request has ended.
        if (store.getState().upload?.photoId === photo.id)
          store.setUpload({ photoId: photo.id, progress });
      },
    });
    await store.updatePhoto(photo.id, { ...NO_ATTEMPTS, uploadedAtMs: Date.now() });
  } finally {
    store.setUpload(null);
  }
}

async function pollAnalysis(
  photo: QueuedPhoto,
  { api, signal, store }: StepContext,
): Promise<void> {
  const analysis = await api.getPhoto(photo.id, signal);
  if (analysis.state !== "uploaded")
    return store.updatePhoto(photo.id, { ...NO_ATTEMPTS, analysis });

  const elapsedMs = Date.now() - (photo.uploadedAtMs ?? 0);
  const delayMs = Math.min(
    Math.max(elapsedMs * POLL_DELAY_FRACTION, MIN_POLL_DELAY_MS),
    MAX_POLL_DELAY_MS,
  );
  await store.updatePhoto(photo.id, { attemptCount: 0, nextAttemptAtMs: Date.now() + delayMs });
}

async function sendReport(
  { id, report }: QueuedPhoto,
  { api, photoFiles, signal, store }: StepContext,
): Promise<void> {
  if (!report) throw new Error(`Photo ${id} has no report to send`);
  const result = await api.createReport({ ...report, photoId: id }, signal);

  // The file goes first: if the app is killed in between, the record repeats the report, whereas
  // a file without a record would never be deleted.
  await photoFiles.remove(getFileName(id));
  const { photos, unseenResults } = store.getState();
  await store.saveState({
    photos: photos.filter((photo) => photo.id !== id),
    unseenResults: [...unseenResults, result],
  });
}

/** Each function makes one request and stores its result. */
export const STEP_FUNCTIONS: Record<
  Step,
  (photo: QueuedPhoto, context: StepContext) => Promise<void>
> = {
  upload: uploadPhoto,
  poll: pollAnalysis,
  report: sendReport,
};
