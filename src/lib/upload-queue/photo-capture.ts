import { randomUUID } from "expo-crypto";

import type { Adapters } from "@/adapters/adapters";
import type { PhotoMode } from "@/lib/api/generated";

import type { QueueStore } from "./queue-store";
import { createQueuedPhoto, getFileName, type Capture, type CaptureRequest } from "./queued-photo";

/** A shelf's labels and price tags are small, so it needs more pixels than a single bottle. */
const MAX_SIDE_PIXELS: Record<PhotoMode, number> = { single: 1600, shelf: 3200 };

async function enqueuePhoto(
  store: QueueStore,
  { photoFiles }: Adapters,
  capture: Capture,
  sourceUri: string,
): Promise<void> {
  const fileName = getFileName(capture.id);
  if (!photoFiles.exists(fileName))
    await photoFiles.save(sourceUri, fileName, MAX_SIDE_PIXELS[capture.mode]);

  // One write, so that a photo is never both pending and queued.
  const otherPhotos = store.getState().photos.filter(({ id }) => id !== capture.id);
  await store.saveState({
    photos: [...otherPhotos, createQueuedPhoto(capture)],
    pendingCapture: null,
  });
}

/** Opens the camera and queues its photo. Resolves to the photo's id, or null if it is cancelled. */
export async function capturePhoto(
  store: QueueStore,
  adapters: Adapters,
  request: CaptureRequest,
): Promise<string | null> {
  const capture = { ...request, id: randomUUID(), takenAt: new Date().toISOString() };

  // The given position can be from the previous store, so a new fix is taken meanwhile.
  const newPosition = adapters.location.getPosition();

  try {
    // Android can kill the app while the camera is open.
    await store.saveState({ pendingCapture: { ...capture, sourceUri: null } });
    const photo = await adapters.camera.takePhoto();
    if (!photo) return null;

    const takenAt = new Date().toISOString();
    await store.saveState({ pendingCapture: { ...capture, takenAt, sourceUri: photo.uri } });
    // Android delivers no fix while the camera app is in front, so a second one may be needed.
    const position =
      (await newPosition) ?? (await adapters.location.getPosition()) ?? request.position;
    await enqueuePhoto(store, adapters, { ...capture, takenAt, position }, photo.uri);
    return capture.id;
  } finally {
    await store.saveState({ pendingCapture: null });
  }
}

/** Completes a `capturePhoto` call during which the app was killed. Resolves as that call would. */
export async function recoverPhoto(store: QueueStore, adapters: Adapters): Promise<string | null> {
  const { pendingCapture } = store.getState();
  if (!pendingCapture) return null;
  const { sourceUri, ...capture } = pendingCapture;

  try {
    const uri = sourceUri ?? (await adapters.camera.getPendingPhoto())?.uri;
    if (uri === undefined) return null;
    await store.saveState({ pendingCapture: { ...capture, sourceUri: uri } });
    await enqueuePhoto(store, adapters, capture, uri);
    return capture.id;
  } finally {
    await store.saveState({ pendingCapture: null });
  }
}
