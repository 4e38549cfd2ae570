import { ApiError, hasErrorCode, isTransientError } from "@/lib/api/api-error";

import { NO_ATTEMPTS, type QueuedPhoto, type QueueError, type Step } from "./queued-photo";

const MAX_ATTEMPT_COUNT = 24;
const FIRST_RETRY_DELAY_MS = 30_000;
const EARLY_RETRY_DELAYS_MS = [FIRST_RETRY_DELAY_MS, 120_000, 600_000];
const LATE_RETRY_DELAY_MS = 3_600_000;
/** Request Timeout and Too Many Requests. */
const RETRYABLE_STATUSES: (number | null)[] = [408, 429];

export function createQueueError(
  code: QueueError["code"],
  message: string,
  field: string | null = null,
): QueueError {
  const itemIndex = field?.match(/^items\.(\d+)/)?.[1];
  return { code, message, field, itemIndex: itemIndex === undefined ? null : Number(itemIndex) };
}

function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !isTransientError(error) &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}

interface FailedAttempt {
  photo: QueuedPhoto;
  step: Step;
  error: unknown;
  /** True if the device was offline at any time during the attempt. */
  wasOffline: boolean;
}

/** Decides between a later retry, a return to Review and a visible failure. */
export function getChangesAfterError({
  photo,
  step,
  error,
  wasOffline,
}: FailedAttempt): Partial<QueuedPhoto> {
  // Time offline or signed out uses no attempts.
  if (wasOffline || hasErrorCode(error, "offline", "unauthorized", "account_suspended")) {
    return { nextAttemptAtMs: Date.now() + FIRST_RETRY_DELAY_MS };
  }

  if (isPermanentError(error)) {
    const queueError = createQueueError(error.code, error.message, error.body?.field);
    return step === "report"
      ? { ...NO_ATTEMPTS, report: null, rejection: queueError }
      : { ...NO_ATTEMPTS, failure: queueError };
  }

  const attemptCount = photo.attemptCount + 1;
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    const message = `We couldn't send this after ${MAX_ATTEMPT_COUNT} tries.`;
    return {
      attemptCount,
      nextAttemptAtMs: null,
      failure: createQueueError("attempts_exhausted", message),
    };
  }

  const delayMs = EARLY_RETRY_DELAYS_MS[attemptCount - 1] ?? LATE_RETRY_DELAY_MS;
  return { attemptCount, nextAttemptAtMs: Date.now() + delayMs };
}
