import { z } from "@hono/zod-openapi";
import { bottleSchema } from "./bottle.schema";
import { allowNull, idSchema, timestampSchema } from "./common.schema";
import { flagReasonSchema, sightingPhotoSchema, sightingSchema } from "./sighting.schema";

export const flaggedSightingSchema = z
  .object({
    sighting: sightingSchema,
    photo: allowNull(sightingPhotoSchema),
    reasons: z.array(flagReasonSchema).describe("One for each unresolved flag."),
    firstFlaggedAt: timestampSchema,
    isReporterSuspended: z.boolean(),
  })
  .openapi("FlaggedSighting");
export type FlaggedSighting = z.infer<typeof flaggedSightingSchema>;

export const mergeRequestSchema = z.object({
  sourceId: idSchema.describe("The duplicate."),
  targetId: idSchema.describe("The bottle that stays."),
});
export type MergeRequest = z.infer<typeof mergeRequestSchema>;

export const mergeSummarySchema = z
  .object({
    source: bottleSchema,
    target: bottleSchema,
    huntItemCount: z.int(),
    sightingCount: z.int(),
    barcodeCount: z.int(),
  })
  .openapi("MergeSummary");
export type MergeSummary = z.infer<typeof mergeSummarySchema>;
