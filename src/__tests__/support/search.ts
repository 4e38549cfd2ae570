import type { BottleResult } from "@/lib/api/generated";
import { createBottle } from "./factories";
import { fillField } from "./interactions";
import { advanceTime } from "./render-app";

export function createBottleResult(overrides: Partial<BottleResult> = {}): BottleResult {
  const nearby = { storeCount: 0, lowestPriceCents: null, nearestDistanceMeters: null };
  return { ...createBottle(), huntItem: null, nearby, ...overrides };
}

/** Types into a field and advances past the search debounce. */
export async function enterText(label: string, text: string): Promise<void> {
  await fillField(label, text);
  await advanceTime(500);
}
