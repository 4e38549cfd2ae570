import { z } from "@hono/zod-openapi";
import { API_ERRORS } from "../api-error";

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const COORDINATE_DECIMAL_COUNT = 15;

export const MAX_RADIUS_MI = 50;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.date().openapi({ type: "string", format: "date-time" });
/** PostgreSQL raises an underflow error for a distance from a coordinate such as 1e-200. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

export const latSchema = z.number().min(-90).max(90).overwrite(roundCoordinate);
export const lngSchema = z.number().min(-180).max(180).overwrite(roundCoordinate);
export const positionSchema = z.object({ lat: latSchema, lng: lngSchema });
export const radiusMiSchema = z.int().min(1).max(MAX_RADIUS_MI).openapi("RadiusMi");
export const priceCentsSchema = z.int().min(100).max(10_000_000).openapi("PriceCents");

/** A number in a query string or form. Unlike `z.coerce`, it does not read empty text as 0. */
export function acceptNumericText<Schema extends z.ZodNumber>(
  schema: Schema,
): z.ZodPreprocess<Schema> {
  return z.preprocess(
    (value) => (typeof value === "string" && value.trim() ? Number(value) : value),
    schema,
  );
}

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .optional(),
  limit: acceptNumericText(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Where distances are measured from. The default is the user's home, then their last location. */
export const originQuerySchema = z
  .object({
    lat: acceptNumericText(latSchema).optional(),
    lng: acceptNumericText(lngSchema).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    error: "A location needs both a latitude and a longitude.",
  });
export type OriginQuery = z.infer<typeof originQuerySchema>;

export const originPageQuerySchema = originQuerySchema.safeExtend(pageQuerySchema.shape);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `.nullable()` would make the named OpenAPI component itself nullable. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<readonly [Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(API_ERRORS)).openapi("ErrorCode"),
      message: z.string().describe("The text that the screen shows."),
      detail: z.string().optional().describe("Names the parameter and its value."),
      field: z.string().optional().describe("The rejected input, such as items.1.priceCents."),
    }),
  })
  .openapi("ErrorResponse");
