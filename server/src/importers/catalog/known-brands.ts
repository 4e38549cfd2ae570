import { group } from "d3-array";
import { getStandardWords, stemWord } from "../../catalog/product-identity";
import { computePhoneticKey, isOneEditApart } from "../../catalog/typos";
import { createWordSet } from "../../catalog/vocabulary";
import { BRAND_ALIASES } from "./brand-aliases";

const MAX_BRAND_WORD_COUNT = 5;
const MIN_MISSPELLED_BRAND_LENGTH = 7;
/** Words that may stand before the brand: "The Macallan", "Tequila Ocho". */
const LEADING_WORDS = createWordSet("the tequila mezcal ron rhum colonel");

/** Equal for "Jack Daniel's", "JACK DANIEL" and "JackDaniels". */
function computeBrandKey(text: string): string {
  return stemWord(getStandardWords(text).join(""));
}

/** Returns a function that finds the known brand that a name starts with, and respells it there. */
export function createBrandFinder(
  knownBrands: string[],
): (name: string) => { name: string; brand: string } | undefined {
  const brands = knownBrands.flatMap((brand) =>
    [brand, ...(BRAND_ALIASES.get(brand) ?? [])].map((spelling) => ({
      brand,
      key: computeBrandKey(spelling),
      wordCount: spelling.split(" ").length,
    })),
  );
  const brandsByPhoneticKey = group(brands, ({ key }) => computePhoneticKey(key));

  function findBrand(text: string): string | undefined {
    const key = computeBrandKey(text);
    const candidates = brandsByPhoneticKey.get(computePhoneticKey(key)) ?? [];
    const exactMatch = candidates.find((candidate) => candidate.key === key);
    if (exactMatch || key.length < MIN_MISSPELLED_BRAND_LENGTH) return exactMatch?.brand;
    const wordCount = text.split(" ").length;
    return candidates.find(
      (candidate) => candidate.wordCount === wordCount && isOneEditApart(key, candidate.key),
    )?.brand;
  }

  return (name) => {
    const words = name.split(" ");
    const startIndexes = LEADING_WORDS.has(computeBrandKey(words[0] ?? "")) ? [0, 1] : [0];
    for (const start of startIndexes) {
      for (let end = Math.min(start + MAX_BRAND_WORD_COUNT, words.length); end > start; end--) {
        const brand =
          /\w/.test(words[end - 1] ?? "") && findBrand(words.slice(start, end).join(" "));
        if (brand) return { name: words.toSpliced(start, end - start, brand).join(" "), brand };
      }
    }
    return undefined;
  };
}
