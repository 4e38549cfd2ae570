import { max, sum } from "d3-array";
import { BOTTLE_CATEGORIES } from "../../catalog/categories";
import type { CatalogIndex, Product } from "./catalog-index";
import type { LabelEvidence } from "./collect-evidence";
import { BOILERPLATE_WORDS } from "./label-vocabulary";

// Scores are log odds against a label that is not in the catalog.
const BASE_SCORE = -7;
const FLAGSHIP_SCORE = 1.5;
const UNBUNDLED_SCORE = -2;
/** For a word of rarity 1 in the label's largest type. */
const WORD_SCORE = 6;
const WHOLE_BRAND_SCORE = 4;
const PHRASE_WEIGHT = 0.6;
const MISSING_WORD_SCORE = -1.5;
const AGREEMENT_SCORE = 1;
const CONFLICT_SCORE = -2.5;
const HEIGHT_EXPONENT = 0.25;
const PROOF_TOLERANCE = 0.5;

function getProbability(evidence: LabelEvidence, word: string): number {
  return evidence.words.get(word)?.probability ?? 0;
}

export function scoreWords(index: CatalogIndex, evidence: LabelEvidence, words: string[]): number {
  return sum(words, (word) => {
    const { probability = 0, relativeHeight = 0 } = evidence.words.get(word) ?? {};
    const rarity = index.rarityByWord.get(word) ?? 0;
    return WORD_SCORE * rarity * probability * relativeHeight ** HEIGHT_EXPONENT;
  });
}

/** The share of `words` that was read, from 0 to 1, with rare words counting for more. */
export function getCoverage(index: CatalogIndex, evidence: LabelEvidence, words: string[]): number {
  const getWeight = (word: string): number => (index.rarityByWord.get(word) ?? 0) + 0.2;
  const readWeight = sum(words, (word) => getWeight(word) * getProbability(evidence, word));
  return words.length === 0 ? 0 : readWeight / sum(words, getWeight);
}

export function scoreBrand(index: CatalogIndex, evidence: LabelEvidence, product: Product): number {
  return (
    Math.min(WORD_SCORE * 1.3, scoreWords(index, evidence, product.brandWords)) +
    WHOLE_BRAND_SCORE * getCoverage(index, evidence, product.brandWords) ** 2
  );
}

function scoreExpression(index: CatalogIndex, evidence: LabelEvidence, product: Product): number {
  const missingCount = sum(
    product.expressionWords,
    (word) => (1 - getProbability(evidence, word)) * (BOILERPLATE_WORDS.has(word) ? 0.3 : 1),
  );
  return (
    scoreWords(index, evidence, product.expressionWords) +
    MISSING_WORD_SCORE *
      missingCount ** 0.7 *
      (product.isFlagship ? 0.3 : 1) *
      (1 + evidence.legibility)
  );
}

function scorePhrases(index: CatalogIndex, evidence: LabelEvidence, product: Product): number {
  return sum(
    product.phrases,
    (words) =>
      PHRASE_WEIGHT * scoreWords(index, evidence, words) * getCoverage(index, evidence, words),
  );
}

function scoreCategory(evidence: LabelEvidence, { defaultBottle: { category } }: Product): number {
  // Liqueurs and flavored spirits name the spirit that they are made from.
  if (category === "other") return 0;
  const agreement = getProbability(evidence, category);
  const stated =
    max(BOTTLE_CATEGORIES, (word) => (word === "other" ? 0 : getProbability(evidence, word))) ?? 0;
  return AGREEMENT_SCORE * agreement + CONFLICT_SCORE * (stated - agreement);
}

/** Negative when the label states an age or proof that the product does not have. */
export function scoreAttributes(evidence: LabelEvidence, product: Product): number {
  const { proof } = product.defaultBottle;
  let score = 0;
  if (evidence.proof !== null && proof !== null) {
    score += Math.abs(evidence.proof - proof) <= PROOF_TOLERANCE ? AGREEMENT_SCORE : CONFLICT_SCORE;
  }
  if (evidence.ageYears !== null && evidence.ageYears !== product.ageYears) {
    // Some labels state an age that the product's name leaves out.
    score += product.ageYears === null ? CONFLICT_SCORE : 2 * CONFLICT_SCORE;
  }
  return score;
}

export function scoreProduct(
  index: CatalogIndex,
  evidence: LabelEvidence,
  product: Product,
): number {
  return (
    BASE_SCORE +
    0.3 * Math.log(index.productsByBrand.get(product.brandKey)?.length ?? 1) +
    (product.isFlagship ? FLAGSHIP_SCORE : 0) +
    (product.defaultBottle.isBundled ? 0 : UNBUNDLED_SCORE) +
    scoreBrand(index, evidence, product) +
    scoreExpression(index, evidence, product) +
    scorePhrases(index, evidence, product) +
    scoreCategory(evidence, product) +
    scoreAttributes(evidence, product)
  );
}
