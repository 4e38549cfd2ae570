import { randomUUID } from "node:crypto";
import { group } from "d3-array";
import { getProductFacts, type BottleRow, type NewBottleRow } from "../../catalog/insert-bottles";
import { computeProductKey, isSameProduct, type Product } from "../../catalog/product-identity";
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

  const bottlesById = new Map(storedBottles.map((bottle) => [bottle.id, bottle]));

  function listSizes(product: Product): PlannedBottle[] {
    const candidates = bottlesByKey.get(computeProductKey(product)) ?? [];
    return candidates.filter((bottle) => isSameProduct(bottle, product));
  }

  /** Another size of a merged duplicate belongs to the product that replaced it. */
  function findMergeTarget(product: Product): BottleRow | undefined {
    const targetId = listSizes(product)[0]?.mergedInto;
    return targetId ? bottlesById.get(targetId) : undefined;
  }

  return identifyProducts(listedBottles, bundledBottles).map(({ listed, product }) => {
    const target = findMergeTarget(product);
    const sizes = [...listSizes(product), ...(target ? listSizes(target) : [])];
    const existing = sizes.find((bottle) => isSameSize(listed.sizeMl, bottle.sizeMl));
    if (existing) return { listed, bottle: existing, isNew: false };
    const facts = getProductFacts(target ?? sizes[0] ?? product);
    const bottle: PlannedBottle = {
      ...facts,
      id: randomUUID(),
      source: "imported",
      sizeMl: listed.sizeMl,
    };
    const productKey = computeProductKey(bottle);
    bottlesByKey.set(productKey, [...(bottlesByKey.get(productKey) ?? []), bottle]);
    return { listed, bottle, isNew: true };
  });
}
