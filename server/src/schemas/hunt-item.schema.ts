import { z } from "@hono/zod-openapi";
import { bottleSchema, huntStatusSchema } from "./bottle.schema";
import {
  allowNull,
  createPageSchema,
  idSchema,
  originPageQuerySchema,
  priceCentsSchema,
  timestampSchema,
} from "./common.schema";
import { sightingSchema } from "./sighting.schema";

export const huntItemSchema = z
  .object({
    id: idSchema,
    bottleId: idSchema,
    bottle: bottleSchema,
    status: huntStatusSchema,
    maxPriceCents: z.int().nullable(),
    baggedAt: allowNull(timestampSchema),
    createdAt: timestampSchema,
    latestSighting: allowNull(sightingSchema).describe("The newest within the user's radius."),
  })
  .openapi("HuntItem");
export type HuntItem = z.infer<typeof huntItemSchema>;

export const huntItemPageSchema = createPageSchema(huntItemSchema)
  .extend({ huntingCount: z.int(), baggedCount: z.int() })
  .openapi("HuntItemPage");
export type HuntItemPage = z.infer<typeof huntItemPageSchema>;

export const huntItemQuerySchema = originPageQuerySchema.safeExtend({
  status: huntStatusSchema.optional(),
});
export type HuntItemQuery = z.infer<typeof huntItemQuerySchema>;

export const huntItemChangesSchema = z
  .object({ status: huntStatusSchema, maxPriceCents: allowNull(priceCentsSchema) })
  .partial();
export type HuntItemChanges = z.infer<typeof huntItemChangesSchema>;

export const newHuntItemSchema = huntItemChangesSchema.extend({ bottleId: idSchema });
export type NewHuntItem = z.infer<typeof newHuntItemSchema>;
