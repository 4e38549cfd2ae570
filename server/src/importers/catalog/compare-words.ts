import { getIdentityWords } from "../../catalog/product-identity";
import { isTypoOf } from "../../catalog/typos";

const MIN_MISSPELLED_WORD_LENGTH = 5;

/** Words that a list adds to a name, or leaves out, without meaning another product. */
const OMISSIBLE_WORDS = new Set(
  getIdentityWords(`
    original classic premium label edition series finish finished blended blend handmade imported
    organic london dry distillery distilling company spirits grande amber infused natural joven
    liquor cocktail flask us american canadian japanese tennessee texas french swedish polish
    italian mexican english russian dutch dominican islay highland speyside
  `),
);
const OMISSIBLE_PHRASE_PATTERN = /\b(single malt|sm|100 agave|cask(?= finish|$))\b/g;
const EQUIVALENT_WORDS = new Map([
  ["silver", "blanco"],
  ["plata", "blanco"],
]);

export function getComparedWords(text: string): string[] {
  return getIdentityWords(text).map((word) => EQUIVALENT_WORDS.get(word) ?? word);
}

function isSameWord(first: string, second: string): boolean {
  if (first === second) return true;
  const isLongEnough = Math.min(first.length, second.length) >= MIN_MISSPELLED_WORD_LENGTH;
  return isLongEnough && first[0] === second[0] && isTypoOf(first, second);
}

/** Removes one occurrence per word, so that "Double Double Oaked" differs from "Double Oaked". */
export function subtractWords(words: string[], otherWords: string[]): string[] {
  return otherWords.reduce((remainingWords, otherWord) => {
    const index = remainingWords.findIndex((word) => isSameWord(word, otherWord));
    return index === -1 ? remainingWords : remainingWords.toSpliced(index, 1);
  }, words);
}

export function removeOmissibleWords(words: string[]): string[] {
  const text = words.join(" ").replace(OMISSIBLE_PHRASE_PATTERN, "");
  return text.split(" ").filter((word) => word !== "" && !OMISSIBLE_WORDS.has(word));
}
