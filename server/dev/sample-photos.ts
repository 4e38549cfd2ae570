import { ApiError } from "../src/api-error";
import type { Context } from "../src/context";
import type { RenderedBottle } from "./render-photo";

/** A catalog bottle's name and its price. */
type ShelfEntry = [bottleName: string, priceCents: number | null];

export const SAMPLE_SHELF: ShelfEntry[] = [
  ["Eagle Rare 10 Year", 4499],
  ["Buffalo Trace", 2799],
  ["Weller Antique 107", 5999],
  ["Sazerac Rye", 3299],
];

export async function getShelfBottle(
  { database }: Context,
  [bottleName, priceCents]: ShelfEntry,
): Promise<RenderedBottle & { id: string }> {
  const bottle = await database
    .selectFrom("bottles")
    .select(["id", "name", "brand", "category", "proof"])
    .where("name", "=", bottleName)
    .orderBy("source")
    .executeTakeFirstOrThrow(
      () => new ApiError("bottle_not_found", `no bottle is named "${bottleName}"`),
    );
  return { ...bottle, priceCents };
}
