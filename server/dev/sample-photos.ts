import { ApiError } from "../src/api-error";
import type { Context } from "../src/context";
import type { CatalogBottle } from "../src/recognition/label-recognizer";
import type { RenderedBottle } from "./render-photo";

/** A catalog bottle's name and its price. */
type ShelfEntry = [bottleName: string, priceCents: number | null];

export const SAMPLE_SHELF: ShelfEntry[] = [
  ["Eagle Rare 10 Year", 4499],
  ["Buffalo Trace", 2799],
  ["Weller Antique 107", 5999],
  ["Sazerac Rye", 3299],
];

/** The first `bottleCount` bourbons of `catalog`, with rising prices. */
export function listPricedBourbons(
  catalog: CatalogBottle[],
  bottleCount: number,
): (CatalogBottle & { priceCents: number })[] {
  return catalog
    .filter((bottle) => bottle.category === "bourbon")
    .slice(0, bottleCount)
    .map((bottle, index) => ({ ...bottle, priceCents: 2999 + index * 200 }));
}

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
