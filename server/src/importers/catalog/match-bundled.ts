import { group, sort } from "d3-array";
import { BOTTLE_CATEGORIES, WHISKEY_CATEGORIES } from "../../catalog/categories";
import type { BottleRow } from "../../catalog/insert-bottles";
import { isNumber } from "../../catalog/normalize-name";
import { getSpiritWords } from "../../catalog/product-identity";
import { getComparedWords, removeOmissibleWords, subtractWords } from "./compare-words";
import type { ListedBottle } from "./price-list";

// A wrong match gives a bundled bottle another product's barcode, which is worse than a duplicate
// that a moderator can merge. So the words of both names must be accounted for.

const MAX_PROOF_DIFFERENCE = 6;
/** Lists round proofs. */
const EQUAL_PROOF_TOLERANCE = 1;

interface Candidate {
  bottle: BottleRow;
  /** The words of its name, or of one nickname. */
  words: string[];
  brandWords: string[];
  /** What a list may say about it beyond those words. */
  factWords: string[];
}

interface Comparison {
  bottle: BottleRow;
  /** Words that only one name has, and that could mean another product. */
  unexplainedWords: string[];
  differentWordCount: number;
  sharesMoreThanBrand: boolean;
}

function listCandidates(bottle: BottleRow): Candidate[] {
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

function compareNames(
  listed: ListedBottle,
  listedWords: string[],
  candidate: Candidate,
): Comparison {
  const { bottle, brandWords, factWords } = candidate;
  const words = listedWords.join("") === candidate.words.join("") ? listedWords : candidate.words;
  const extraWords = subtractWords(listedWords, words);
  const missingWords = subtractWords(words, listedWords);
  const variantWords = removeOmissibleWords(subtractWords(listedWords, brandWords));
  // A brand alone means its flagship. A longer name may leave out the age and the category.
  const isImplied = (word: string): boolean =>
    !brandWords.includes(word) &&
    (variantWords.length === 0 ? bottle.isFlagship : isNumber(word) || word === listed.category);
  const isFact = (word: string): boolean =>
    factWords.includes(word) || Number(word) === bottle.proof;
  return {
    bottle,
    unexplainedWords: [
      ...removeOmissibleWords(extraWords).filter((word) => !isFact(word)),
      ...removeOmissibleWords(missingWords).filter((word) => !isImplied(word)),
    ],
    differentWordCount: extraWords.length + missingWords.length,
    sharesMoreThanBrand:
      listed.brand === bottle.brand && variantWords.some((word) => words.includes(word)),
  };
}

function isSameSpirit(listed: ListedBottle, bottle: BottleRow): boolean {
  const listedWords = getSpiritWords(listed.name);
  const bottleWords = getSpiritWords(bottle.name);
  const knownWords = [...bottleWords, bottle.category];
  if (listedWords.some((word) => word !== "whiskey" && knownWords.includes(word))) return true;
  if (BOTTLE_CATEGORIES.some((category) => listedWords.includes(category))) return false;
  if (bottle.category === "other") {
    return listedWords.length === 0 || bottleWords.every((word) => listedWords.includes(word));
  }
  if (listed.category) return listed.category === bottle.category;
  return !listed.isWhiskey || WHISKEY_CATEGORIES.includes(bottle.category);
}

function isMatch(
  listed: ListedBottle,
  comparison: Comparison,
  descriptiveWords: ReadonlySet<string>,
): boolean {
  const { bottle, unexplainedWords, differentWordCount, sharesMoreThanBrand } = comparison;
  if (unexplainedWords.length > 1 || !isSameSpirit(listed, bottle)) return false;
  const proofDifference = listed.proof && bottle.proof && Math.abs(listed.proof - bottle.proof);
  const [word] = unexplainedWords;
  if (!word) return differentWordCount === 0 || (proofDifference ?? 0) <= MAX_PROOF_DIFFERENCE;
  // An equal proof makes up for one word that names no variant: "12 Year Centenario".
  const hasEqualProof = proofDifference !== null && proofDifference <= EQUAL_PROOF_TOLERANCE;
  return hasEqualProof && sharesMoreThanBrand && !isNumber(word) && !descriptiveWords.has(word);
}

/** Returns a function that finds the one bundled product that a listed name means, if any. */
export function createBundledMatcher(
  bundledBottles: BottleRow[],
  descriptiveWords: ReadonlySet<string>,
): (listed: ListedBottle) => BottleRow | undefined {
  const candidates = bundledBottles.flatMap(listCandidates);
  const candidatesByBrand = group(candidates, ({ bottle }) => bottle.brand);
  const candidatesByFirstWord = group(candidates, ({ words }) => words[0]);
  return (listed) => {
    const listedWords = getComparedWords(listed.name);
    const relatedCandidates = new Set([
      ...(candidatesByBrand.get(listed.brand) ?? []),
      ...listedWords.flatMap((word) => candidatesByFirstWord.get(word) ?? []),
    ]);
    const matches = [...relatedCandidates]
      .map((candidate) => compareNames(listed, listedWords, candidate))
      .filter((comparison) => isMatch(listed, comparison, descriptiveWords));
    const [best, ...others] = sort(
      matches,
      (match) => match.unexplainedWords.length,
      (match) => match.differentWordCount,
      (match) => !match.bottle.isFlagship,
    );
    const isTied = others.some(
      (match) =>
        match.bottle !== best?.bottle &&
        match.differentWordCount === best?.differentWordCount &&
        match.unexplainedWords.length === best.unexplainedWords.length,
    );
    return isTied && !best?.bottle.isFlagship ? undefined : best?.bottle;
  };
}
