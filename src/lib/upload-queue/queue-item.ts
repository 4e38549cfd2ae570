import type { PhotoFilesAdapter } from "@/adapters/photo-files";

import type { QueueState } from "./queue-store";
import { getFileName, type QueuedPhoto } from "./queued-photo";

type QueueItemStatus = "queued" | "uploading" | "reading" | "ready" | "submitted" | "failed";

/** A queued photo as the screens see it. */
export interface QueueItem extends QueuedPhoto {
  status: QueueItemStatus;
  photoUri: string;
  /** From 0 to 1 while `status` is `uploading`. */
  uploadProgress: number;
  /** Set while the item waits after a failed attempt. */
  retryAtMs: number | null;
}

function getStatus(photo: QueuedPhoto, isUploading: boolean): QueueItemStatus {
  if (photo.failure) return "failed";
  if (isUploading) return "uploading";
  if (photo.report) return "submitted";
  if (photo.uploadedAtMs === null) return "queued";
  return photo.analysis ? "ready" : "reading";
}

/** Oldest first, which is also the upload order. */
export function getQueueItems(
  { photos, upload }: QueueState,
  photoFiles: PhotoFilesAdapter,
): QueueItem[] {
  return photos.map((photo) => {
    const isUploading = upload?.photoId === photo.id;
    return {
      ...photo,
      status: getStatus(photo, isUploading),
      photoUri: photoFiles.getUri(getFileName(photo.id)),
      uploadProgress: isUploading ? upload.progress : 0,
      retryAtMs: photo.attemptCount > 0 ? photo.nextAttemptAtMs : null,
    };
  });
}
