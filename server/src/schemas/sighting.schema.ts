import { z } from "@hono/zod-openapi";
import { bottleSchema, categorySchema } from "./bottle.schema";
import {
  acceptNumericText,
  allowNull,
  idSchema,
  originPageQuerySchema,
  positionSchema,
  priceCentsSchema,
  radiusMiSchema,
  timestampSchema,
} from "./common.schema";
import { boxSchema, photoModeSchema } from "./photo.schema";
import { pointAwardSchema } from "./report.schema";
import { storeSchema } from "./store.schema";

const sightingStatusSchema = z.enum(["active", "gone", "hidden"]).openapi("SightingStatus");
const confirmationKindSchema = z.enum(["still_there", "gone"]).openapi("ConfirmationKind");
export const flagReasonSchema = z
  .enum(["wrong_bottle", "wrong_price", "fake", "resale", "offensive"])
  .openapi("FlagReason");

export const sightingSchema = z
  .object({
    id: idSchema,
    bottleId: idSchema,
    bottle: bottleSchema,
    storeId: idSchema,
    store: storeSchema,
    distanceMeters: z.number().nullable(),
    priceCents: z.int().nullable().describe("The newest price."),
    isGoodPrice: z.boolean(),
    isNewArrival: z.boolean(),
    isRare: z.boolean(),
    status: sightingStatusSchema,
    hiddenReason: allowNull(z.enum(["flags", "moderator", "withdrawn"]).openapi("HiddenReason")),
    confirmCount: z.int(),
    goneCount: z.int().describe("Users who marked it gone since the last Confirm."),
    takenAt: timestampSchema,
    lastConfirmedAt: timestampSchema,
    createdAt: timestampSchema,
    reporterId: idSchema.nullable().describe("Null for a deleted or blocked user."),
    reporterHandle: z.string().describe('A handle, "former hunter" or "blocked hunter".'),
    photoId: idSchema.nullable().describe("Null for a deleted or blocked user."),
    isOwn: z.boolean(),
    isHunted: z.boolean().describe("The current user is hunting this bottle."),
    nextConfirmationAt: allowNull(timestampSchema).describe(
      "Set while the current user must wait before confirming again.",
    ),
  })
  .openapi("Sighting");
export type Sighting = z.infer<typeof sightingSchema>;

const confirmationSchema = z
  .object({
    id: idSchema,
    kind: confirmationKindSchema,
    userId: idSchema.nullable().describe("Null for a deleted or blocked user."),
    handle: z.string(),
    priceCents: z.int().nullable(),
    createdAt: timestampSchema,
  })
  .openapi("Confirmation");
export type Confirmation = z.infer<typeof confirmationSchema>;

export const sightingPhotoSchema = z
  .object({
    id: idSchema,
    mode: photoModeSchema,
    width: z.int(),
    height: z.int(),
    box: allowNull(boxSchema),
  })
  .openapi("SightingPhoto");

export const sightingDetailSchema = sightingSchema
  .extend({
    photo: allowNull(sightingPhotoSchema),
    reportedPriceCents: z.int().nullable().describe("The reporter's price."),
    confirmations: z
      .array(confirmationSchema)
      .describe("The newest 100, newest first. The first with a price gave priceCents."),
    supersededById: idSchema.nullable().describe("The newest sighting of this bottle here."),
    hasFlagged: z.boolean(),
  })
  .openapi("SightingDetail");
export type SightingDetail = z.infer<typeof sightingDetailSchema>;

export const feedQuerySchema = originPageQuerySchema.safeExtend({
  feedType: z.enum(["rare", "good_price", "new_arrival"]).openapi("FeedType").optional(),
  category: categorySchema.optional(),
  maxPriceCents: acceptNumericText(priceCentsSchema).optional(),
  radiusMi: acceptNumericText(radiusMiSchema).optional(),
  sort: z.enum(["newest", "nearest", "cheapest"]).default("newest"),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const storeSightingsQuerySchema = originPageQuerySchema.safeExtend({
  sort: z.enum(["hunted_first", "oldest"]).default("hunted_first"),
});
export type StoreSightingsQuery = z.infer<typeof storeSightingsQuerySchema>;

export const priceCorrectionSchema = z.object({ priceCents: allowNull(priceCentsSchema) });

export const newConfirmationSchema = positionSchema.extend({ kind: confirmationKindSchema });
export type NewConfirmation = z.infer<typeof newConfirmationSchema>;

export const confirmationResultSchema = pointAwardSchema
  .extend({ sighting: sightingDetailSchema })
  .openapi("ConfirmationResult");
export type ConfirmationResult = z.infer<typeof confirmationResultSchema>;

export const newFlagSchema = z.object({ reason: flagReasonSchema });
