import { max, mean, sort, sum } from "d3-array";
import type { CatalogIndex } from "./catalog-index";
import type { LabelEvidence } from "./collect-evidence";
import { BOILERPLATE_WORDS, CATEGORY_WORDS } from "./label-vocabulary";
import type { Product } from "./product";

// A product's score is its log odds against a label of no brand in the catalog.
// The values are tuned on photos: docs/recognition.md has the method.
const BASE_SCORE = -7.5;
const FLAGSHIP_SCORE = 1.5;
const UNBUNDLED_SCORE = -2;
/** A brand with more products fills more of a shelf. */
const BRAND_SIZE_WEIGHT = 0.5;
const MAX_BRAND_WORDS_SCORE = 7;
const WHOLE_BRAND_SCORE = 4;
/** Half of a brand earns an eighth of `WHOLE_BRAND_SCORE`. */
const WHOLE_BRAND_EXPONENT = 3;
/** For a brand such as "Legacy", which other brands use as a word of their names. */
const ORDINARY_WORD_BRAND_WEIGHT = 0.5;
const WHOLE_EXPRESSION_SCORE = 1;
const PAIR_SCORE = 2;
/** For both words of a pair on separate lines, as in "BARREL" over "PROOF". */
const SPLIT_PAIR_WEIGHT = 0.5;
const PHRASE_WEIGHT = 0.7;
const BARCODE_SCORE = 20;
const MISSING_WORD_SCORE = -1.5;
/** Labels often leave out a flagship's expression ("Black Label") and boilerplate ("Blended"). */
const OPTIONAL_WORD_WEIGHT = 0.3;
const AGREEMENT_SCORE = 1;
const CONFLICT_SCORE = -3.5;
/** An age separates siblings more often than a proof or a category does. */
const AGE_WEIGHT = 2;

// These are log odds against the best product.
const UNLISTED_RELEASE_SCORE = -2;
const UNEXPLAINED_WORD_WEIGHT = 0.75;
const MAX_UNEXPLAINED_WORD_COUNT = 3;
const READ_EXPRESSION_SCORE = -1;
const UNREAD_EXPRESSION_SCORE = 4;
const SHORTENED_NAME_SCORE = 3;

function getProbability(evidence: LabelEvidence, word: string): number {
  return evidence.words.get(word)?.probability ?? 0;
}

function scoreWords(evidence: LabelEvidence, words: string[]): number {
  return sum(words, (word) => evidence.words.get(word)?.score);
}

function getWordWeight(word: string): number {
  return BOILERPLATE_WORDS.has(word) ? OPTIONAL_WORD_WEIGHT : 1;
}

/** The share of `words` that was read, from 0 to 1. */
export function getCoverage(evidence: LabelEvidence, words: string[]): number {
  const readWeight = sum(words, (word) => getWordWeight(word) * getProbability(evidence, word));
  return words.length === 0 ? 0 : readWeight / sum(words, getWordWeight);
}

/** How much was read, from 0 to 1, of the words that tell the product from its siblings. */
export function getExpressionCoverage(evidence: LabelEvidence, product: Product): number {
  return getCoverage(
    evidence,
    product.expressionWords.filter((word) => !BOILERPLATE_WORDS.has(word)),
  );
}

function scorePrior(index: CatalogIndex, product: Product): number {
  const brandSize = index.bundledProductsByBrand.get(product.brandKey)?.length ?? 1;
  return (
    BASE_SCORE +
    BRAND_SIZE_WEIGHT * Math.log(brandSize) +
    (product.isFlagship ? FLAGSHIP_SCORE : 0) +
    (product.isBundled ? 0 : UNBUNDLED_SCORE)
  );
}

function scoreBrand(
  index: CatalogIndex,
  evidence: LabelEvidence,
  { brandWords, brandKey }: Product,
): number {
  const prominences = brandWords.map((word) => evidence.words.get(word)?.prominence ?? 0);
  // The words of a brand appear together, so two of them prove little more than one.
  const wordsScore = Math.min(
    scoreWords(evidence, brandWords),
    MAX_BRAND_WORDS_SCORE * (max(prominences) ?? 0),
  );
  // A brand such as "99" appears whole by chance.
  if (brandKey.length <= 2) return wordsScore;
  const weight = index.variantWords.has(brandKey) ? ORDINARY_WORD_BRAND_WEIGHT : 1;
  return wordsScore + weight * WHOLE_BRAND_SCORE * (mean(prominences) ?? 0) ** WHOLE_BRAND_EXPONENT;
}

function scorePair(evidence: LabelEvidence, pair: string): number {
  const [first = "", second = ""] = pair.split(" ");
  const splitProbability =
    first === second
      ? 0
      : Math.min(getProbability(evidence, first), getProbability(evidence, second));
  return (
    PAIR_SCORE * Math.max(getProbability(evidence, pair), SPLIT_PAIR_WEIGHT * splitProbability)
  );
}

function scoreExpression(evidence: LabelEvidence, product: Product): number {
  const { expressionWords, expressionPairs, isFlagship } = product;
  const missingWeight =
    sum(expressionWords, getWordWeight) * (1 - getCoverage(evidence, expressionWords));
  return (
    scoreWords(evidence, expressionWords) +
    WHOLE_EXPRESSION_SCORE * getExpressionCoverage(evidence, product) +
    sum(expressionPairs, (pair) => scorePair(evidence, pair)) +
    // The words of an expression are missed together, so each further one counts for less.
    MISSING_WORD_SCORE *
      Math.log2(1 + missingWeight) *
      (isFlagship ? OPTIONAL_WORD_WEIGHT : 1) *
      (1 + evidence.legibility)
  );
}

function scorePhrases(evidence: LabelEvidence, { phrases }: Product): number {
  return (
    PHRASE_WEIGHT *
    sum(phrases, (words) => scoreWords(evidence, words) * getCoverage(evidence, words))
  );
}

function scoreBarcode(evidence: LabelEvidence, { upcs }: Product): number {
  return BARCODE_SCORE * (max(upcs, (upc) => getProbability(evidence, upc)) ?? 0);
}

function scoreCategory(evidence: LabelEvidence, { defaultBottle: { category } }: Product): number {
  const stated = max(CATEGORY_WORDS, (word) => getProbability(evidence, word)) ?? 0;
  // Liqueurs and flavored spirits often name the spirit that they are made from.
  if (category === "other") return OPTIONAL_WORD_WEIGHT * CONFLICT_SCORE * stated;
  const agreement = getProbability(evidence, category);
  return AGREEMENT_SCORE * agreement + CONFLICT_SCORE * (stated - agreement);
}

function scoreProof(evidence: LabelEvidence, { defaultBottle: { proof } }: Product): number {
  if (evidence.proof === null || proof === null) return 0;
  return Math.abs(evidence.proof - proof) < 1 ? AGREEMENT_SCORE : CONFLICT_SCORE;
}

function scoreAge(evidence: LabelEvidence, { ageYears }: Product): number {
  if (evidence.ageYears === null) {
    if (ageYears === null || evidence.bareNumbers.length === 0) return 0;
    return evidence.bareNumbers.includes(ageYears) ? AGE_WEIGHT * AGREEMENT_SCORE : CONFLICT_SCORE;
  }
  if (evidence.ageYears === ageYears) return AGE_WEIGHT * AGREEMENT_SCORE;
  // Some labels state an age that the product's name leaves out.
  return ageYears === null ? CONFLICT_SCORE : AGE_WEIGHT * CONFLICT_SCORE;
}

/** Negative when the label states an age or proof that the product does not have. */
export function scoreAttributes(evidence: LabelEvidence, product: Product): number {
  return scoreProof(evidence, product) + scoreAge(evidence, product);
}

export function scoreProduct(
  index: CatalogIndex,
  evidence: LabelEvidence,
  product: Product,
): number {
  return (
    scorePrior(index, product) +
    scoreBrand(index, evidence, product) +
    scoreExpression(evidence, product) +
    scorePhrases(evidence, product) +
    scoreBarcode(evidence, product) +
    scoreCategory(evidence, product) +
    scoreAttributes(evidence, product)
  );
}

/** The phrases that no sibling prints, which identify the product as its expression does. */
function listOwnPhrases(index: CatalogIndex, product: Product): string[][] {
  const siblings = index.bundledProductsByBrand.get(product.brandKey) ?? [];
  const isOwnWord = (word: string): boolean =>
    !BOILERPLATE_WORDS.has(word) &&
    siblings.every((sibling) => sibling === product || !sibling.allWords.includes(word));
  return product.phrases.map((words) => words.filter(isOwnWord));
}

/** Price lists drop words, so such an imported product is often a duplicate of a bundled one. */
function isShortenedName(index: CatalogIndex, product: Product): boolean {
  if (product.isBundled) return false;
  const siblings = index.bundledProductsByBrand.get(product.brandKey) ?? [];
  return siblings.some((sibling) =>
    product.expressionWords.every((word) => sibling.allWords.includes(word)),
  );
}

/** The log odds that the label is not `product` but a sibling that the catalog lacks. */
export function scoreUnlistedRelease(
  index: CatalogIndex,
  evidence: LabelEvidence,
  product: Product,
): number {
  const unexplainedScores = [...evidence.words]
    .filter(([word]) => index.variantWords.has(word) && !product.allWords.includes(word))
    .map(([, { score, prominence }]) => score * prominence);
  const hasExpression = product.expressionWords.some((word) => !BOILERPLATE_WORDS.has(word));
  const phraseCoverages = listOwnPhrases(index, product).map((words) =>
    getCoverage(evidence, words),
  );
  const unreadShare = hasExpression
    ? 1 - Math.max(getExpressionCoverage(evidence, product), ...phraseCoverages)
    : 0;
  return (
    UNLISTED_RELEASE_SCORE +
    (isShortenedName(index, product) ? SHORTENED_NAME_SCORE : 0) +
    UNEXPLAINED_WORD_WEIGHT * sum(sort(unexplainedScores).slice(-MAX_UNEXPLAINED_WORD_COUNT)) +
    READ_EXPRESSION_SCORE * getExpressionCoverage(evidence, product) +
    UNREAD_EXPRESSION_SCORE * unreadShare -
    scoreBarcode(evidence, product) -
    scoreAttributes(evidence, product)
  );
}
