import { secondsInMinute } from "date-fns/constants";
import type { IconName } from "@/components/Icon";
import { formatCount } from "@/lib/format";
import { NO_BREAK_SPACE } from "@/lib/line-breaks";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import type { QueueError } from "@/lib/upload-queue/queued-photo";
import type { Tone } from "@/theme/tones";

/** Any other failure is caused by the photo itself, so a retry would repeat it. */
const RETRYABLE_FAILURE_CODES: QueueError["code"][] = [
  "attempts_exhausted",
  "unexpected_response",
  "photo_in_future",
];

export interface QueueStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  /** From 0 to 1, during the upload. */
  progress?: number;
  /** The time of the next attempt, while a countdown to it applies. */
  retryAtMs?: number;
  action?: "review" | "retry";
}

function getReadyStatus({ analysis, rejection }: QueueItem): QueueStatus {
  if (rejection) {
    return {
      icon: "alert-circle-outline",
      tone: "error",
      title: "Needs a fix",
      detail: rejection.message,
      action: "review",
    };
  }
  const bottleCount = analysis?.detections.length ?? 0;
  if (bottleCount === 0) {
    const title = analysis?.state === "failed" ? "Couldn't read it" : "No bottles found";
    return { icon: "help", tone: "aging", title, action: "review" };
  }
  const title = `${formatCount(bottleCount, "bottle")} found`;
  return { icon: "check", tone: "fresh", title, action: "review" };
}

function getWaitingStatus({ report, retryAtMs }: QueueItem, isOnline: boolean): QueueStatus {
  const title = report ? "Report saved" : "Queued";
  if (!isOnline) {
    return { icon: "cloud-off-outline", tone: "aging", title, detail: "Waiting for a connection" };
  }
  if (retryAtMs === null) return { icon: "clock-outline", tone: "info", title };
  return { icon: "clock-outline", tone: "aging", title, retryAtMs, action: "retry" };
}

export function getQueueStatus(item: QueueItem, isOnline: boolean): QueueStatus {
  const { failure, retryAtMs, status, uploadProgress } = item;
  if (failure) {
    return {
      icon: "alert-circle-outline",
      tone: "error",
      title: "Failed",
      detail: failure.message,
      action: RETRYABLE_FAILURE_CODES.includes(failure.code) ? "retry" : undefined,
    };
  }
  if (status === "ready") return getReadyStatus(item);
  if (status === "uploading") {
    const title = `Sending… ${Math.round(uploadProgress * 100)}%`;
    return { icon: "cloud-upload-outline", tone: "info", title, progress: uploadProgress };
  }
  if (status === "reading" && isOnline && retryAtMs === null) {
    return { icon: "line-scan", tone: "info", title: "Reading labels…" };
  }
  return getWaitingStatus(item, isOnline);
}

export function formatRetryMessage(secondCount: number): string {
  if (secondCount === 0) return "Weak signal. Trying again now.";
  const delay =
    secondCount < secondsInMinute
      ? `${secondCount}${NO_BREAK_SPACE}s`
      : `${Math.round(secondCount / secondsInMinute)}${NO_BREAK_SPACE}min`;
  return `Weak signal. Trying again in ${delay}.`;
}
