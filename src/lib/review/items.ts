import { randomUUID } from "expo-crypto";

import type { Bottle, PhotoMode } from "@/lib/api/generated";

import type { ReviewItem } from "./draft";

export function replaceItem(items: ReviewItem[], newItem: ReviewItem): ReviewItem[] {
  return items.map((item) => (item.id === newItem.id ? newItem : item));
}

export interface Removal {
  item: ReviewItem;
  index: number;
}

export function restoreItem(items: ReviewItem[], { item, index }: Removal): ReviewItem[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Keeps the user's Rare toggle unless the new bottle differs in `isAllocated`. */
export function setItemBottle(item: ReviewItem, bottle: Bottle): ReviewItem {
  const isRare = item.bottle?.isAllocated === bottle.isAllocated ? item.isRare : bottle.isAllocated;
  return { ...item, bottle, isRare, isChosenByUser: true, isPriceConfirmed: false };
}

export function setItemPrice(item: ReviewItem, priceText: string): ReviewItem {
  return { ...item, priceText, isPriceConfirmed: false };
}

/** Puts the bottle first, where the user sees it. A bottle that is already listed moves there. */
export function addBottle(items: ReviewItem[], bottle: Bottle, mode: PhotoMode): ReviewItem[] {
  const [firstItem] = items;
  if (mode === "single" && firstItem) return [setItemBottle(firstItem, bottle)];

  const addedItem = items.find((item) => item.bottle?.id === bottle.id) ?? {
    id: randomUUID(),
    detectionIndex: null,
    bottle,
    isChosenByUser: true,
    priceText: "",
    isPriceConfirmed: false,
    isNewArrival: false,
    isRare: bottle.isAllocated,
  };
  return [addedItem, ...items.filter((item) => item !== addedItem)];
}

/** The server combines the items that name the same bottle into one sighting. */
export function countSightings(items: ReviewItem[]): number {
  return new Set(items.map((item) => item.bottle?.id ?? item.id)).size;
}
