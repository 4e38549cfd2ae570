import { z } from "zod";

import { zBottle, zStore } from "@/lib/api/generated/zod.gen";

const reviewItemSchema = z.object({
  id: z.string(),
  /** Null for a bottle that the user added. */
  detectionIndex: z.int().nullable(),
  /** Null until the user has answered the question about an uncertain detection. */
  bottle: zBottle.nullable(),
  isChosenByUser: z.boolean(),
  priceText: z.string(),
  /** True once the user has confirmed a price that is far from the bottle's median. */
  isPriceConfirmed: z.boolean(),
  isNewArrival: z.boolean(),
  isRare: z.boolean(),
});

const storeChoiceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("listed"), store: zStore }),
  z.object({ kind: z.literal("typed"), name: z.string() }),
]);

const draftSchema = z.object({
  /** In display order, which is also their order in the report. */
  items: z.array(reviewItemSchema),
  /** False until the photo's detections have been merged into `items`. */
  hasDetections: z.boolean(),
  /** Null leaves the store to the preselection. */
  storeChoice: storeChoiceSchema.nullable(),
});

export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type StoreChoice = z.infer<typeof storeChoiceSchema>;
export type Draft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: Draft = { items: [], hasDetections: false, storeChoice: null };

/** Another app version may have stored `storedDraft`, so an invalid one restarts the review. */
export function parseDraft(storedDraft: unknown): Draft {
  return draftSchema.catch(EMPTY_DRAFT).parse(storedDraft);
}
