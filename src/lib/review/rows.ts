import type { Detection } from "@/lib/api/generated";
import type { QueuedPhoto } from "@/lib/upload-queue/queued-photo";

import { getReadingOrder } from "./boxes";
import type { ReviewItem } from "./draft";
import { validateItem, type ItemValidation } from "./validation";

/** An item with everything that its card and its box show. */
export interface ReviewRow {
  item: ReviewItem;
  /** Null for a bottle that the user added. `number` stays the same when items are removed. */
  detection: (Detection & { number: number }) | null;
  validation: ItemValidation;
  /** Why the server rejected this item. */
  rejectionMessage: string | undefined;
  needsAttention: boolean;
}

export function getReviewRows(
  items: ReviewItem[],
  { analysis, rejection }: Pick<QueuedPhoto, "analysis" | "rejection">,
): ReviewRow[] {
  const detections = analysis?.detections ?? [];
  const readingOrder = getReadingOrder(detections);
  const numberedDetections = detections.map((detection, detectionIndex) => ({
    ...detection,
    number: readingOrder.indexOf(detectionIndex) + 1,
  }));

  return items.map((item, itemIndex) => {
    const detection = item.detectionIndex === null ? null : numberedDetections[item.detectionIndex];
    const validation = validateItem(item);
    const isRejected = rejection?.itemIndex === itemIndex;
    return {
      item,
      detection: detection ?? null,
      validation,
      rejectionMessage: isRejected ? rejection.message : undefined,
      needsAttention: isRejected || validation.status !== "valid",
    };
  });
}

/** True if the bottle is an item's match, or one of the answers to an open question. */
export function isBottleOffered(rows: ReviewRow[], bottleId: string): boolean {
  return rows
    .flatMap(({ item, detection }) => item.bottle ?? detection?.candidates ?? [])
    .some(({ id }) => id === bottleId);
}
