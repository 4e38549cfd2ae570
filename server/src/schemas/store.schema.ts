import { z } from "@hono/zod-openapi";
import { idSchema, originPageQuerySchema } from "./common.schema";
import { searchTextSchema } from "./text.schema";

export const storeSchema = z
  .object({
    id: idSchema,
    placeId: z.string(),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    addressLine: z.string().describe("Empty when unknown."),
    isAddedByHunter: z.boolean().describe("Typed by one user and not yet seen by a second."),
    distanceMeters: z.number().nullable(),
  })
  .openapi("Store");
export type Store = z.infer<typeof storeSchema>;

export const storeQuerySchema = originPageQuerySchema.safeExtend({
  query: searchTextSchema.optional(),
});
export type StoreQuery = z.infer<typeof storeQuerySchema>;
