import type { Position } from "@/adapters/location";
import type { ApiError } from "@/lib/api/api-error";
import type { NewReport, Photo, PhotoMode } from "@/lib/api/generated";

export type Report = Omit<NewReport, "photoId">;

export interface QueueError {
  code: ApiError["code"] | "file_missing" | "attempts_exhausted";
  /** The text that the screen shows. */
  message: string;
  /** The rejected input, such as `items.1.priceCents`. */
  field: string | null;
  /** The index of the rejected item in the submitted report. */
  itemIndex: number | null;
}

export interface CaptureRequest {
  mode: PhotoMode;
  position: Position;
  /** The bottle whose detail screen the report was started from. */
  suggestedBottleId: string | null;
}

export interface Capture extends CaptureRequest {
  /** Generated on the device, which makes every request about the photo safe to repeat. */
  id: string;
  takenAt: string;
}

/** The persisted record. Each finished step is stored, so that a retry skips it. */
export interface QueuedPhoto extends Capture {
  uploadedAtMs: number | null;
  /** The result of recognition, with state `analyzed` or `failed`. */
  analysis: Photo | null;
  /** Review's unsent edits. The queue stores them as JSON and never reads them. */
  draft: unknown;
  /** Submitted, but not yet accepted by the server. */
  report: Report | null;
  /** Why the server rejected the last report. Review shows it. */
  rejection: QueueError | null;
  /** Why the queue stopped. Only Retry or Discard continues from here. */
  failure: QueueError | null;
  /** Failed attempts of the current step. */
  attemptCount: number;
  nextAttemptAtMs: number | null;
}

export type Step = "upload" | "poll" | "report";

export const NO_ATTEMPTS = { attemptCount: 0, nextAttemptAtMs: null };

export function createQueuedPhoto(capture: Capture): QueuedPhoto {
  return {
    ...capture,
    ...NO_ATTEMPTS,
    uploadedAtMs: null,
    analysis: null,
    draft: null,
    report: null,
    rejection: null,
    failure: null,
  };
}

/** Returns null if the photo waits for the user. */
export function getNextStep(photo: QueuedPhoto): Step | null {
  if (photo.failure) return null;
  if (photo.uploadedAtMs === null) return "upload";
  if (photo.report) return "report";
  return photo.analysis ? null : "poll";
}

export function getFileName(photoId: string): string {
  return `${photoId}.jpg`;
}
