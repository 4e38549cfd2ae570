import type { Product } from "./product";

// The log odds that a label gains when everything else in the photo is of one kind.
export const SAME_CATEGORY_SCORE = 2;
const OTHER_DRINK_SCORE = -5;

interface ShelfContext {
  /** The product of each label that matches without context. */
  products: Product[];
  /** The number of lines that name a wine or a beer. */
  otherDrinkCount: number;
}

/** Stores shelve by category, so a partly read gin is likely among gins and unlikely among wines. */
export function scoreShelfContext(
  product: Product,
  { products, otherDrinkCount }: ShelfContext,
): number {
  const neighbors = products.filter(({ brandKey }) => brandKey !== product.brandKey);
  const sameCategoryCount = neighbors.filter(
    ({ defaultBottle }) => defaultBottle.category === product.defaultBottle.category,
  ).length;
  const labelCount = 1 + neighbors.length + otherDrinkCount;
  return (
    (SAME_CATEGORY_SCORE * sameCategoryCount + OTHER_DRINK_SCORE * otherDrinkCount) / labelCount
  );
}
