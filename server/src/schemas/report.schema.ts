import { z } from "@hono/zod-openapi";
import { allowNull, idSchema, priceCentsSchema } from "./common.schema";
import { MAX_DETECTION_COUNT } from "./photo.schema";
import { createPublicNameSchema } from "./text.schema";

const reportItemSchema = z
  .object({
    bottleId: idSchema,
    priceCents: allowNull(priceCentsSchema).optional(),
    isNewArrival: z.boolean().optional(),
    isRare: z.boolean().optional(),
    detectionIndex: z.int().min(0).lt(MAX_DETECTION_COUNT).nullish(),
  })
  .openapi("ReportItem");
export type ReportItem = z.infer<typeof reportItemSchema>;

export const newReportSchema = z
  .object({
    photoId: idSchema,
    storeId: idSchema.optional(),
    storeName: createPublicNameSchema(80).openapi("StoreName").optional(),
    items: z.array(reportItemSchema).min(1).max(MAX_DETECTION_COUNT),
  })
  .describe("Needs storeId or, for a store that is not listed, storeName.")
  .openapi("NewReport");
export type NewReport = z.infer<typeof newReportSchema>;

export const pointAwardSchema = z
  .object({ pointsEarned: z.int(), isDailyCapReached: z.boolean() })
  .openapi("PointAward");
export type PointAward = z.infer<typeof pointAwardSchema>;

const reportOutcomeSchema = z
  .enum(["created", "confirmed", "already_reported"])
  .openapi("ReportOutcome");
export type ReportOutcome = z.infer<typeof reportOutcomeSchema>;

export const reportResultSchema = pointAwardSchema
  .extend({
    storeId: idSchema,
    items: z.array(
      z.object({ sightingId: idSchema, bottleId: idSchema, outcome: reportOutcomeSchema }),
    ),
  })
  .openapi("ReportResult");
export type ReportResult = z.infer<typeof reportResultSchema>;
