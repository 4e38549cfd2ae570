import type { ReportItem } from "@/lib/api/generated";
import { formatCount } from "@/lib/format";
import { parsePrice } from "@/lib/price";
import type { QueueError, Report } from "@/lib/upload-queue/queued-photo";

import type { ReviewItem, StoreChoice } from "./draft";
import { MAX_ITEM_COUNTS, SHELF_LIMIT_MESSAGE } from "./photo-modes";
import { getStoreError } from "./store-choice";

/** A price is unusual when it is more than this many times above or below the bottle's median. */
const MAX_USUAL_PRICE_RATIO = 2;

export type ItemValidation =
  | { status: "unanswered" }
  | { status: "invalidPrice"; message: string }
  | { status: "unusualPrice"; priceCents: number; medianPriceCents: number }
  | { status: "valid"; reportItem: ReportItem };

interface SubmitBlocker {
  message: string;
  /** The first item that needs the user's attention, or null if the cause is elsewhere. */
  itemId: string | null;
}

export type ReviewValidation =
  { report: Report; blocker?: undefined } | { report?: undefined; blocker: SubmitBlocker };

function isUnusualPrice(priceCents: number, medianPriceCents: number): boolean {
  const ratio = priceCents / medianPriceCents;
  return Math.max(ratio, 1 / ratio) > MAX_USUAL_PRICE_RATIO;
}

export function validateItem(item: ReviewItem): ItemValidation {
  const { bottle, detectionIndex, isNewArrival, isRare } = item;
  if (!bottle) return { status: "unanswered" };

  const price = parsePrice(item.priceText);
  if ("error" in price) return { status: "invalidPrice", message: price.error };

  const { priceCents } = price;
  const { medianPriceCents } = bottle;
  const isComparable = priceCents !== null && medianPriceCents !== null;
  if (isComparable && !item.isPriceConfirmed && isUnusualPrice(priceCents, medianPriceCents)) {
    return { status: "unusualPrice", priceCents, medianPriceCents };
  }
  return {
    status: "valid",
    reportItem: { bottleId: bottle.id, priceCents, isNewArrival, isRare, detectionIndex },
  };
}

function createBlocker(message: string, itemId: string | null = null): ReviewValidation {
  return { blocker: { message, itemId } };
}

/** Returns the report to submit, or else what the user must do first. */
export function validateReview(
  items: ReviewItem[],
  storeChoice: StoreChoice | null,
): ReviewValidation {
  if (items.length > MAX_ITEM_COUNTS.shelf) return createBlocker(SHELF_LIMIT_MESSAGE);

  const reportItems: ReportItem[] = [];
  const invalidItemIds: string[] = [];
  for (const item of items) {
    const validation = validateItem(item);
    if (validation.status === "valid") reportItems.push(validation.reportItem);
    else invalidItemIds.push(item.id);
  }
  if (invalidItemIds.length > 0) {
    const message = `Check ${formatCount(invalidItemIds.length, "bottle")} before you submit`;
    return createBlocker(message, invalidItemIds[0]);
  }

  if (!storeChoice) return createBlocker("Pick the store before you submit");
  if (getStoreError(storeChoice)) return createBlocker("Change the store before you submit");
  const storeFields =
    storeChoice.kind === "listed"
      ? { storeId: storeChoice.store.id }
      : { storeName: storeChoice.name };
  return { report: { ...storeFields, items: reportItems } };
}

interface ReportErrors {
  storeError?: string;
  generalError?: string;
}

/** The errors that belong to no item. An item's own error is on its row. */
export function getReportErrors(
  storeChoice: StoreChoice | null,
  rejection: QueueError | null,
): ReportErrors {
  if (!rejection || rejection.itemIndex !== null) return { storeError: getStoreError(storeChoice) };
  const isAboutStore = rejection.field === "storeId" || rejection.field === "storeName";
  return isAboutStore ? { storeError: rejection.message } : { generalError: rejection.message };
}
