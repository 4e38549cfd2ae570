import { group, least } from "d3-array";
import { BOTTLE_CATEGORIES, WHISKEY_CATEGORIES } from "../../catalog/categories";
import type { BottleRow } from "../../catalog/insert-bottles";
import { isNumber } from "../../catalog/normalize-name";
import { getSpiritWords } from "../../catalog/product-identity";
import { createWordSet } from "../../catalog/vocabulary";
import { compareNames, getComparedWords, listCandidates, type Comparison } from "./compare-names";
import type { ListedBottle } from "./price-list";

// A wrong match gives a bundled bottle another product's barcode, which is worse than a duplicate
// that a moderator can merge. So the words of both names must be accounted for.

const MAX_PROOF_DIFFERENCE = 6;
/** Lists round proofs. */
const EQUAL_PROOF_TOLERANCE = 1;

const GRADE_WORDS = createWordSet("small batch single barrel cask strength select reserve vintage");
const VARIANT_MARKERS = createWordSet("cask finish finished edition");

function hasCompatibleType(listed: ListedBottle, bottle: BottleRow): boolean {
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
  const { bottle, differentWords, extraWords, missingWords, sharedWords } = comparison;
  const unexplainedWords = [...extraWords, ...missingWords];
  const proofDifference = listed.proof && bottle.proof && Math.abs(listed.proof - bottle.proof);
  if (unexplainedWords.length === 0) {
    return differentWords.length === 0 || (proofDifference ?? 0) <= MAX_PROOF_DIFFERENCE;
  }
  if (listed.brand !== bottle.brand || sharedWords.length === 0) return false;
  const hasEqualProof = proofDifference !== null && proofDifference <= EQUAL_PROOF_TOLERANCE;
  // A shortened name: "Baker's 7 Year" for "Baker's 7 Year Single Barrel".
  const mayBeShortened = bottle.isFlagship || missingWords.every((word) => GRADE_WORDS.has(word));
  if (extraWords.length === 0 && mayBeShortened) {
    return hasEqualProof || (proofDifference === null && sharedWords.some(isNumber));
  }
  // One more word that names no variant: "12 Year Centenario", but not "12 Year Jamaican Cask".
  const namesVariant =
    unexplainedWords.some((word) => isNumber(word) || descriptiveWords.has(word)) ||
    differentWords.some((word) => VARIANT_MARKERS.has(word));
  const isSpecific = sharedWords.some((word) => word !== bottle.category);
  return hasEqualProof && isSpecific && unexplainedWords.length === 1 && !namesVariant;
}

function compareMatches(first: Comparison, second: Comparison): number {
  const countUnexplained = (match: Comparison): number =>
    match.extraWords.length + match.missingWords.length;
  return (
    countUnexplained(first) - countUnexplained(second) ||
    first.differentWords.length - second.differentWords.length
  );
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
      .filter((comparison) => isMatch(listed, comparison, descriptiveWords))
      .filter(({ bottle }) => hasCompatibleType(listed, bottle));
    const best = least(matches, compareMatches);
    const bestMatches = matches.filter((match) => best && compareMatches(match, best) === 0);
    const bottles = [...new Set(bestMatches.map((match) => match.bottle))];
    return bottles.length === 1 ? bottles[0] : bottles.find((bottle) => bottle.isFlagship);
  };
}
