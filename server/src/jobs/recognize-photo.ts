import type { Context } from "../context";
import type { LabelRecognizer } from "../recognition/label-recognizer";
import { getCatalogVersion, listCatalogBottles } from "../services/catalog-snapshot.service";
import {
  findPendingPhoto,
  markRecognitionFailed,
  saveDetections,
} from "../services/detection.service";

/** Stops a photo that crashes the worker process from doing so indefinitely. */
const MAX_ATTEMPT_COUNT = 5;

export function createRecognizePhotoJob(
  context: Context,
  recognizer: LabelRecognizer,
): (photoId: string, attemptNumber: number) => Promise<void> {
  let loadedCatalogVersion: number | undefined;

  async function refreshCatalog(): Promise<void> {
    const catalogVersion = await getCatalogVersion(context);
    if (catalogVersion === loadedCatalogVersion) return;
    recognizer.setCatalog(await listCatalogBottles(context));
    loadedCatalogVersion = catalogVersion;
  }

  return async (photoId, attemptNumber) => {
    const photo = await findPendingPhoto(context, photoId);
    if (!photo) return;
    if (attemptNumber > MAX_ATTEMPT_COUNT) return markRecognitionFailed(context, photoId);
    await refreshCatalog();
    const image = await context.photoStorage.readPhoto(photo.storageKey, "full");
    // Recognition is deterministic, so its failure is not retried: the user picks the bottle.
    const detections = await recognizer
      .recognizePhoto(image, photo.mode)
      .catch((error: unknown) => {
        context.logger.error({ error, photoId }, "recognition failed");
        return null;
      });
    if (!detections) return markRecognitionFailed(context, photoId);
    await saveDetections(context, photoId, detections);
  };
}
