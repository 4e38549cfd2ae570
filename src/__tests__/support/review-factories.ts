import { randomUUID } from "node:crypto";

import type { Detection, Photo } from "@/lib/api/generated";
import type { ReviewItem } from "@/lib/review/draft";

import { createBottle } from "./factories";

export const EAGLE_RARE = createBottle({ isAllocated: true });
export const BUFFALO_TRACE = createBottle({ name: "Buffalo Trace", brand: "Buffalo Trace" });
export const WELLER_ANTIQUE = createBottle({ name: "Weller Antique 107", brand: "Weller" });
export const WELLER_FULL_PROOF = createBottle({ name: "Weller Full Proof", brand: "Weller" });

export function createDetection(overrides: Partial<Detection> = {}): Detection {
  return {
    label: "Eagle Rare",
    brand: null,
    proof: null,
    priceCents: 4499,
    box: [0.1, 0.1, 0.2, 0.6],
    confidence: 0.97,
    candidates: [EAGLE_RARE],
    ...overrides,
  };
}

export function createAnalysis(detections: Detection[], overrides: Partial<Photo> = {}): Photo {
  return {
    id: randomUUID(),
    mode: "shelf",
    state: "analyzed",
    width: 1600,
    height: 1200,
    detections,
    totalDetectionCount: detections.length,
    ...overrides,
  };
}

export function createReviewItem(overrides: Partial<ReviewItem> = {}): ReviewItem {
  return {
    id: randomUUID(),
    detectionIndex: null,
    bottle: BUFFALO_TRACE,
    isChosenByUser: false,
    priceText: "",
    isPriceConfirmed: false,
    isNewArrival: false,
    isRare: false,
    ...overrides,
  };
}
