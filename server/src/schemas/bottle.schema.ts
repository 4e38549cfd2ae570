import { z } from "@hono/zod-openapi";
import { BOTTLE_CATEGORIES } from "../catalog/categories";
import { MAX_SIZE_ML, MIN_SIZE_ML } from "../catalog/sizes";
import { hasValidCheckDigit, normalizeUpc } from "../catalog/upc";
import { acceptNumericText, allowNull, idSchema, originPageQuerySchema } from "./common.schema";
import { createPublicNameSchema, searchTextSchema } from "./text.schema";

export const categorySchema = z.enum(BOTTLE_CATEGORIES).openapi("BottleCategory");
export const huntStatusSchema = z.enum(["hunting", "bagged"]).openapi("HuntStatus");
const sizeMlSchema = z.int().min(MIN_SIZE_ML).max(MAX_SIZE_ML).openapi("SizeMl");

const upcSchema = z
  .string()
  .overwrite((upc) => upc.replace(/[\s-]/g, ""))
  .regex(/^(\d{8}|\d{12,13}|0\d{13})$/, { abort: true })
  .overwrite(normalizeUpc)
  .refine(hasValidCheckDigit, "That barcode's check digit is wrong. Look for a typo.")
  .openapi("Upc");

export const bottleSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    brand: z.string(),
    category: categorySchema,
    proof: z.number().nullable(),
    sizeMl: z.int().nullable(),
    upc: z.string().nullable(),
    isAllocated: z.boolean(),
    nicknames: z.array(z.string()),
    medianPriceCents: z.int().nullable().describe("Null under three priced reports in 90 days."),
  })
  .openapi("Bottle");
export type Bottle = z.infer<typeof bottleSchema>;

const ownHuntItemSchema = z
  .object({ id: idSchema, status: huntStatusSchema, maxPriceCents: z.int().nullable() })
  .openapi("OwnHuntItem");
export type OwnHuntItem = z.infer<typeof ownHuntItemSchema>;

export const bottleResultSchema = bottleSchema
  .extend({
    huntItem: allowNull(ownHuntItemSchema),
    nearby: z
      .object({
        storeCount: z.int(),
        lowestPriceCents: z.int().nullable(),
        nearestDistanceMeters: z.number().nullable(),
      })
      .describe("Active sightings within the user's radius."),
  })
  .openapi("BottleResult");
export type BottleResult = z.infer<typeof bottleResultSchema>;

const priceRangeSchema = z
  .object({ minCents: z.int(), medianCents: z.int(), maxCents: z.int(), reportCount: z.int() })
  .openapi("PriceRange");
export type PriceRange = z.infer<typeof priceRangeSchema>;

export const bottleDetailSchema = bottleSchema
  .extend({ huntItem: allowNull(ownHuntItemSchema), priceRange: allowNull(priceRangeSchema) })
  .openapi("BottleDetail");
export type BottleDetail = z.infer<typeof bottleDetailSchema>;

export const bottleSearchQuerySchema = originPageQuerySchema.safeExtend({
  query: searchTextSchema.optional(),
  category: categorySchema.optional(),
  upc: upcSchema.optional(),
});
export type BottleSearchQuery = z.infer<typeof bottleSearchQuerySchema>;

export const similarBottlesQuerySchema = z.object({
  name: searchTextSchema,
  brand: searchTextSchema.optional(),
  sizeMl: acceptNumericText(sizeMlSchema).optional(),
});
export type SimilarBottlesQuery = z.infer<typeof similarBottlesQuerySchema>;

export const newBottleSchema = z
  .object({
    name: createPublicNameSchema(100).openapi("BottleName"),
    brand: createPublicNameSchema(60).openapi("BrandName"),
    category: categorySchema,
    proof: allowNull(z.number().min(1).max(200).openapi("Proof")).optional(),
    sizeMl: allowNull(sizeMlSchema).optional(),
    upc: allowNull(upcSchema).optional(),
  })
  .openapi("NewBottle");
export type NewBottle = z.infer<typeof newBottleSchema>;

export const bottleSizeSchema = z.object({ sizeMl: sizeMlSchema });
export const barcodeSchema = z.object({ upc: upcSchema });
