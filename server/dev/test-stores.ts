import { randomUUID } from "node:crypto";
import { z } from "zod";
import type { Context } from "../src/context";
import { positionSchema } from "../src/schemas/common.schema";

export const testStoreSchema = positionSchema.extend({
  name: z.string(),
  addressLine: z.string().optional(),
  placeId: z.string().optional(),
});
export type TestStore = z.infer<typeof testStoreSchema>;

export function insertTestStore(
  { database }: Context,
  store: TestStore,
): Promise<Required<TestStore> & { id: string }> {
  return database
    .insertInto("stores")
    .values({ placeId: `test:${randomUUID()}`, ...store })
    .returning(["id", "placeId", "name", "lat", "lng", "addressLine"])
    .executeTakeFirstOrThrow();
}
