import type { BottleRow } from "../../catalog/insert-bottles";
import { isInitial, isNumber, isReleaseYear } from "../../catalog/normalize-name";
import { getIdentityWords } from "../../catalog/product-identity";
import { isTypoOf } from "../../catalog/typos";
import type { ListedBottle } from "./price-list";

const MIN_MISSPELLED_WORD_LENGTH = 5;

/** Words that a list adds to a name, or leaves out, without meaning another product. */
const OMISSIBLE_WORDS = new Set(
  getIdentityWords(`
    original classic premium label edition series finish finished blended blend handmade imported
    organic london dry distillery distilling company spirits grande amber infused natural joven
    liquor cocktail flask us american canadian japanese tennessee texas french swedish polish
    italian mexican english russian dutch dominican islay highland speyside
    twist tw square ceramic junior distillers collection malt british vi colonel
  `),
);
const OMISSIBLE_PHRASE_PATTERN = /\b(single malt|sm|(100 )?agave|cask(?= finish|$))\b/g;
const EQUIVALENT_WORDS = new Map([
  ["silver", "blanco"],
  ["plata", "blanco"],
  ["proof", "strength"],
  ["sb", "single barrel"],
]);

export function getComparedWords(text: string): string[] {
  return getIdentityWords(text).flatMap((word) => EQUIVALENT_WORDS.get(word)?.split(" ") ?? word);
}

function isSameWord(first: string, second: string): boolean {
  if (first === second) return true;
  const isLongEnough = Math.min(first.length, second.length) >= MIN_MISSPELLED_WORD_LENGTH;
  return isLongEnough && first[0] === second[0] && isTypoOf(first, second);
}

/** Removes one occurrence per word, so that "Double Double Oaked" differs from "Double Oaked". */
function subtractWords(words: string[], otherWords: string[]): string[] {
  return otherWords.reduce((remainingWords, otherWord) => {
    const index = remainingWords.findIndex((word) => isSameWord(word, otherWord));
    return index === -1 ? remainingWords : remainingWords.toSpliced(index, 1);
  }, words);
}

function removeOmissibleWords(words: string[]): string[] {
  const text = words.join(" ").replace(OMISSIBLE_PHRASE_PATTERN, "");
  return text.split(" ").filter((word) => word !== "" && !OMISSIBLE_WORDS.has(word));
}

interface Candidate {
  bottle: BottleRow;
  /** The words of its name, or of one nickname. */
  words: string[];
  brandWords: string[];
  /** What a list may say about it beyond those words. */
  factWords: string[];
}

export interface Comparison {
  bottle: BottleRow;
  /** Every word that only one of the names has. */
  differentWords: string[];
  /** Those that could mean another product: of the listed name, and of the bottle's. */
  extraWords: string[];
  missingWords: string[];
  /** The words of both names, apart from the brand. */
  sharedWords: string[];
}

export function listCandidates(bottle: BottleRow): Candidate[] {
  const brandWords = getComparedWords(bottle.brand);
  const facts = [bottle.name, bottle.category, ...bottle.labelPhrases];
  const factWords = facts.flatMap(getComparedWords);
  return [bottle.name, ...bottle.nicknames].map((name) => ({
    bottle,
    words: getComparedWords(name),
    brandWords,
    factWords,
  }));
}

export function compareNames(
  listed: ListedBottle,
  listedWords: string[],
  candidate: Candidate,
): Comparison {
  const { bottle, brandWords, factWords } = candidate;
  const words = listedWords.join("") === candidate.words.join("") ? listedWords : candidate.words;
  const extraWords = subtractWords(listedWords, words);
  const missingWords = subtractWords(words, listedWords);
  const variantWords = removeOmissibleWords(subtractWords(listedWords, brandWords));
  const sharedWords = variantWords.filter((word) => words.includes(word));
  // A brand alone means its flagship. A longer name may leave out the age and the category.
  const isImplied = (word: string): boolean => {
    if (brandWords.includes(word)) return isInitial(word);
    if (variantWords.length === 0) return bottle.isFlagship;
    return (
      sharedWords.length > 0 &&
      ((isNumber(word) && !isReleaseYear(word)) || word === listed.category)
    );
  };
  const isFact = (word: string): boolean =>
    factWords.includes(word) || Number(word) === bottle.proof || isReleaseYear(word);
  return {
    bottle,
    differentWords: [...extraWords, ...missingWords],
    extraWords: removeOmissibleWords(extraWords).filter((word) => !isFact(word)),
    missingWords: removeOmissibleWords(missingWords).filter((word) => !isImplied(word)),
    sharedWords,
  };
}
