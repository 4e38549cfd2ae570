import type { Detection, Photo } from "@/lib/api/generated";
import { formatPriceInput } from "@/lib/price";

import { getReadingOrder } from "./boxes";
import type { Draft, ReviewItem } from "./draft";
import { MAX_ITEM_COUNTS } from "./photo-modes";

const MIN_CONFIDENCE = 0.6;
const MAX_SHOWN_PERCENT = 99;

/** Never "100% sure", which no reading of a photo can promise. */
export function formatConfidence(confidence: number): string {
  return `${Math.min(Math.round(confidence * 100), MAX_SHOWN_PERCENT)}% sure`;
}

function createDetectedItem(detection: Detection, detectionIndex: number): ReviewItem {
  const [bestCandidate = null] = detection.candidates;
  const bottle = detection.confidence >= MIN_CONFIDENCE ? bestCandidate : null;
  return {
    id: `detection-${detectionIndex}`,
    detectionIndex,
    bottle,
    isChosenByUser: false,
    priceText: formatPriceInput(detection.priceCents),
    isPriceConfirmed: false,
    isNewArrival: false,
    isRare: bottle?.isAllocated ?? false,
  };
}

/** Questions come first, and each group is in reading order. */
function createDetectedItems(detections: Detection[]): ReviewItem[] {
  const unorderedItems = detections.map(createDetectedItem);
  const items = getReadingOrder(detections).flatMap((index) => unorderedItems[index] ?? []);
  return [...items.filter((item) => !item.bottle), ...items.filter((item) => item.bottle)];
}

/** The user can add bottles before the photo is read. Those items take precedence. */
export function mergeDetections(draft: Draft, analysis: Photo | null): Draft {
  if (!analysis || draft.hasDetections) return draft;

  const detectedItems = createDetectedItems(analysis.detections);
  const addedItems = draft.items.map((item) => {
    const match = detectedItems.find(({ bottle }) => bottle?.id === item.bottle?.id);
    if (!match) return item;
    return {
      ...item,
      detectionIndex: match.detectionIndex,
      priceText: item.priceText || match.priceText,
    };
  });
  const remainingItems = detectedItems.filter(
    ({ detectionIndex }) => !addedItems.some((item) => item.detectionIndex === detectionIndex),
  );
  const items = [...addedItems, ...remainingItems].slice(0, MAX_ITEM_COUNTS[analysis.mode]);
  return { ...draft, items, hasDetections: true };
}
