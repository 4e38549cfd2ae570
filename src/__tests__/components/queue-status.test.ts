import { getQueueStatus } from "@/components/queue/queue-status";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import { createQueuedPhoto } from "@/lib/upload-queue/queued-photo";
import { createQueueError } from "@/lib/upload-queue/retry-policy";

import { CAPTURE_REQUEST } from "../lib/upload-queue/test-phone";

function createQueueItem(overrides: Partial<QueueItem>): QueueItem {
  return {
    ...createQueuedPhoto({ ...CAPTURE_REQUEST, id: "1", takenAt: "2027-01-09T18:00:00.000Z" }),
    status: "queued",
    photoUri: "file:///documents/1.jpg",
    uploadProgress: 0,
    retryAtMs: null,
    ...overrides,
  };
}

test("gives an upload's progress in percent", () => {
  const item = createQueueItem({ status: "uploading", uploadProgress: 0.624 });

  expect(getQueueStatus(item, true).title).toBe("Sending… 62%");
});

test("offers Retry after the last attempt", () => {
  const failure = createQueueError("attempts_exhausted", "We couldn't send this after 24 tries.");

  expect(getQueueStatus(createQueueItem({ status: "failed", failure }), true).action).toBe("retry");
});

test("offers no Retry offline", () => {
  expect(getQueueStatus(createQueueItem({ retryAtMs: 1000 }), false).action).toBeUndefined();
});

test("counts down to the retry when a reading could not be fetched", () => {
  const item = createQueueItem({ status: "reading", retryAtMs: 1000 });

  expect(getQueueStatus(item, true)).toMatchObject({ retryAtMs: 1000, action: "retry" });
});
