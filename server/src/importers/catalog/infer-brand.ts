import { group, range } from "d3-array";
import { getStandardWords, stemWord } from "../../catalog/product-identity";
import { COMMON_WORDS, createWordSet, SPIRIT_WORDS, STOP_WORDS } from "../../catalog/vocabulary";

const MAX_BRAND_WORD_COUNT = 3;
const MIN_ONE_WORD_BRAND_LENGTH = 4;
const CONNECTING_WORDS = createWordSet(
  "the and of in de del di el la le los las don dona casa gran ron san santa st mr dr sir",
);

function getKey(word: string): string {
  return getStandardWords(word).join("");
}

function canBeBrand(words: string[]): boolean {
  const lastKey = getKey(words.at(-1) ?? "");
  if (lastKey.length <= 1 || CONNECTING_WORDS.has(lastKey)) return false;
  return (
    words.length > 1 || (lastKey.length >= MIN_ONE_WORD_BRAND_LENGTH && !COMMON_WORDS.has(lastKey))
  );
}

/**
 * Returns a function that infers the brand of one of `names`: its first words, as far as they
 * describe no variant and the other names that start the same way share them.
 */
export function createBrandInferrer(
  names: string[],
  descriptiveWords: ReadonlySet<string>,
): (name: string) => string {
  const namesByFirstWord = group(new Set(names), (name) => name.split(" ")[0]);
  const isVariantWord = (word: string): boolean =>
    descriptiveWords.has(stemWord(getKey(word))) ||
    (STOP_WORDS.has(getKey(word)) && !CONNECTING_WORDS.has(getKey(word)));

  return (name) => {
    const allWords = name.split(" ");
    const spiritIndex = allWords.findIndex(
      (word, index) => index > 0 && SPIRIT_WORDS.has(getKey(word)),
    );
    const words = spiritIndex === -1 ? allWords : allWords.slice(0, spiritIndex);
    const [shortest = words, ...longer] = range(words.length)
      .map((index) => words.slice(0, index + 1))
      .filter(canBeBrand);
    const countNames = (start: string[]): number =>
      namesByFirstWord.get(words[0])?.filter((other) => other.startsWith(start.join(" "))).length ??
      0;
    const nameCount = countNames(shortest);
    const extensions = longer
      .filter((start) => start.length <= MAX_BRAND_WORD_COUNT)
      .filter((start) => !start.slice(shortest.length).some(isVariantWord));
    // One or two names give no evidence, and most brands are not longer than two words.
    const extension =
      nameCount <= 2
        ? extensions.find(() => shortest.length === 1)
        : extensions.findLast((start) => countNames(start) > nameCount / 2);
    return (extension ?? shortest).join(" ");
  };
}
