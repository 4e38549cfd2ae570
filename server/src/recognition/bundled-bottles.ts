import { readBundledCatalog } from "../catalog/bundled-catalog";
import type { CatalogBottle } from "./label-recognizer";

/** The bundled catalog without a database: each bottle's `id` is its catalog key. */
export function readBundledBottles(): CatalogBottle[] {
  return readBundledCatalog().map(({ catalogKey, ...bottle }) => ({
    ...bottle,
    id: catalogKey,
    isBundled: true,
    upcs: [],
  }));
}
