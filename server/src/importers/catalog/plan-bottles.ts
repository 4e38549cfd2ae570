import { randomUUID } from "node:crypto";
import { group } from "d3-array";
import { getProductFacts, type BottleRow, type NewBottleRow } from "../../catalog/insert-bottles";
import { computeProductKey, isSameProduct } from "../../catalog/product-identity";
import { isSameSize } from "../../catalog/sizes";
import { identifyProducts } from "./identify-products";
import type { ListedBottle } from "./price-list";

type PlannedBottle = NewBottleRow & { id: string };

export interface PlannedRow {
  listed: ListedBottle;
  /** The stored bottle that the row means, or the one to insert for it. */
  bottle: PlannedBottle;
  isNew: boolean;
}

/** Decides for each row whether it is a stored bottle, a new size of a product or a new product. */
export function planBottles(
  listedBottles: ListedBottle[],
  storedBottles: BottleRow[],
): PlannedRow[] {
  const bundledBottles = storedBottles.filter((bottle) => bottle.source === "bundled");
  const bottlesByKey: Map<string, PlannedBottle[]> = group(
    storedBottles,
    (bottle) => bottle.productKey,
  );

  return identifyProducts(listedBottles, bundledBottles).map(({ listed, product }) => {
    const productKey = computeProductKey(product);
    const candidates = bottlesByKey.get(productKey) ?? [];
    const sizes = candidates.filter((bottle) => isSameProduct(bottle, product));
    const existing = sizes.find((bottle) => isSameSize(listed.sizeMl, bottle.sizeMl));
    if (existing) return { listed, bottle: existing, isNew: false };
    const facts = getProductFacts(sizes[0] ?? product);
    const bottle: PlannedBottle = {
      ...facts,
      id: randomUUID(),
      source: "imported",
      sizeMl: listed.sizeMl,
    };
    bottlesByKey.set(productKey, [...candidates, bottle]);
    return { listed, bottle, isNew: true };
  });
}
