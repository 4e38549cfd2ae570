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
  await store.update({ pendingCapture: { ...capture, sourceUri } });
  const fileName = getFileName(capture.id);
  if (!photoFiles.exists(fileName))
    await photoFiles.save(sourceUri, fileName, MAX_SIDE_PIXELS[capture.mode]);

  // One write, so that a photo is never both pending and queued.
  const photos = [...store.getState().photos, createQueuedPhoto(capture)];
  await store.update({ photos, pendingCapture: null });
}

/** Opens the camera and queues its photo. Resolves to the photo's id, or null if it is cancelled. */
export async function capturePhoto(
  store: QueueStore,
  adapters: Adapters,
  request: CaptureRequest,
): Promise<string | null> {
  const capture = { ...request, id: randomUUID(), takenAt: new Date().toISOString() };

  // The camera does not wait for a new fix, but one that arrives in time replaces the given one.
  let { position } = request;
  void adapters.location.getPosition().then((newPosition) => (position = newPosition ?? position));

  try {
    // Android can kill the app while the camera is open.
    await store.update({ pendingCapture: { ...capture, sourceUri: null } });
    const photo = await adapters.camera.takePhoto();
    if (!photo) return null;
    await enqueuePhoto(
      store,
      adapters,
      { ...capture, position, takenAt: new Date().toISOString() },
      photo.uri,
    );
    return capture.id;
  } finally {
    await store.update({ pendingCapture: null });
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
    await enqueuePhoto(store, adapters, capture, uri);
    return capture.id;
  } finally {
    await store.update({ pendingCapture: null });
  }
}
