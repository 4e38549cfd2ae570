import { rollup } from "d3-array";
import type { Product } from "../../catalog/product-identity";
import { COMMON_WORDS, SPIRIT_WORDS } from "../../catalog/vocabulary";
import { getComparedWords } from "./compared-words";

const MIN_BRAND_COUNT = 4;

/** The words that several brands use to name a variant: flavors, casks, colors and grades. */
export function findDescriptiveWords(products: Product[]): ReadonlySet<string> {
  const uses = products.flatMap(({ name, brand }) =>
    getComparedWords(name.replace(brand, " ")).map((word) => ({ word, brand })),
  );
  const brandCounts = rollup(
    uses,
    (wordUses) => new Set(wordUses.map((use) => use.brand)).size,
    (use) => use.word,
  );
  const sharedEntries = [...brandCounts].filter(([, count]) => count >= MIN_BRAND_COUNT);
  return new Set([...SPIRIT_WORDS, ...COMMON_WORDS, ...sharedEntries.map(([word]) => word)]);
}
