import type { BundledProduct } from "../../catalog/bundled-catalog";
import { isInitial, isNumber, isReleaseYear } from "../../catalog/normalize-name";
import { getComparedWords, removeOmissibleWords, subtractWords } from "./compared-words";
import type { ListedBottle } from "./price-list";

/** Lists round proofs. */
const EQUAL_PROOF_TOLERANCE = 1;
const MIN_SPIRIT_PROOF = 80;
const TEQUILA_CLASS_WORDS = ["blanco", "reposado", "extra", "anejo"];

export interface Candidate {
  bottle: BundledProduct;
  /** The words of its name, or of one nickname. */
  words: string[];
  brandWords: string[];
  /** What a list may say about it beyond those words. */
  factWords: string[];
}

export interface Comparison {
  bottle: BundledProduct;
  /** Every word that only one of the names has. */
  differentWords: string[];
  /** Those that could mean another product: of the listed name, and of the bottle's. */
  extraWords: string[];
  missingWords: string[];
  /** The words of both names, apart from the brand. */
  sharedWords: string[];
  /** Undefined if either proof is unknown. */
  proofDifference: number | undefined;
  hasEqualProof: boolean;
}

/** One candidate for the bottle's name, and one for each nickname. */
export function listCandidates(
  bottle: BundledProduct,
  spellBrand: (name: string) => string,
): Candidate[] {
  const brandWords = getComparedWords(bottle.brand);
  const factWords = [bottle.name, bottle.category, ...bottle.labelPhrases].flatMap(
    getComparedWords,
  );
  // "Casamigas" is respelled to its brand, which alone means only the flagship.
  const nicknames = bottle.nicknames
    .map(spellBrand)
    .filter((nickname) => nickname !== bottle.brand);
  return [spellBrand(bottle.name), ...nicknames].map((name) => ({
    bottle,
    words: getComparedWords(name),
    brandWords,
    factWords,
  }));
}

function computeProofDifference(listed: ListedBottle, bottle: BundledProduct): number | undefined {
  if (listed.proof === null || bottle.proof === null) return undefined;
  // Some rows have the ABV in the proof column. For a cocktail, half the proof is as plausible.
  const isAbv =
    bottle.proof >= MIN_SPIRIT_PROOF &&
    Math.abs(listed.proof * 2 - bottle.proof) <= EQUAL_PROOF_TOLERANCE;
  return isAbv ? 0 : Math.abs(listed.proof - bottle.proof);
}

/** Lists keep the single-digit ages that many bourbon and rye labels have dropped. */
function isUnstatedAge(word: string, listed: ListedBottle, bottle: BundledProduct): boolean {
  return (
    ["bourbon", "rye"].includes(bottle.category) &&
    !bottle.name.includes("Year") &&
    word.length === 1 &&
    listed.name.includes(` ${word} Year`)
  );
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
  const sharedWords = removeOmissibleWords(
    subtractWords(subtractWords(words, missingWords), brandWords),
  );
  const isProof = (word: string): boolean =>
    bottle.proof !== null && Math.abs(Number(word) - bottle.proof) < EQUAL_PROOF_TOLERANCE;
  const proofDifference = computeProofDifference(listed, bottle);
  const hasEqualProof = proofDifference !== undefined && proofDifference <= EQUAL_PROOF_TOLERANCE;
  const meansFlagship =
    listed.brand === bottle.brand &&
    !extraWords.some(isReleaseYear) &&
    (hasEqualProof || removeOmissibleWords(extraWords).every(isProof));
  // A brand alone means its flagship. A longer name may leave out the age and the category.
  const isImplied = (word: string): boolean => {
    if (brandWords.includes(word)) return isInitial(word);
    if (hasEqualProof && isProof(word)) return true;
    if (sharedWords.length === 0) return bottle.isFlagship && meansFlagship;
    return (isNumber(word) && !isReleaseYear(word)) || word === listed.category;
  };
  // "Herradura Legend" is an añejo, though its name has no class.
  const isUnstatedClass = (word: string): boolean =>
    bottle.category === "tequila" &&
    sharedWords.length > 0 &&
    TEQUILA_CLASS_WORDS.includes(word) &&
    !TEQUILA_CLASS_WORDS.some((classWord) => factWords.includes(classWord));
  const isFact = (word: string): boolean =>
    factWords.includes(word) ||
    isReleaseYear(word) ||
    isProof(word) ||
    (hasEqualProof && isUnstatedAge(word, listed, bottle)) ||
    isUnstatedClass(word);
  return {
    bottle,
    differentWords: [...extraWords, ...missingWords],
    extraWords: removeOmissibleWords(extraWords).filter((word) => !isFact(word)),
    missingWords: removeOmissibleWords(missingWords).filter((word) => !isImplied(word)),
    sharedWords,
    proofDifference,
    hasEqualProof,
  };
}
