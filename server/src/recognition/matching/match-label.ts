import { sort, sum } from "d3-array";
import type { CatalogIndex } from "./catalog-index";
import { collectEvidence, type LabelEvidence } from "./collect-evidence";
import type { MatchedLine } from "./find-words";
import { hasOtherTitle } from "./label-text";
import type { Product } from "./product";
import { getCoverage, scoreAttributes, scoreProduct, scoreUnlistedRelease } from "./score-product";

const MAX_CANDIDATE_COUNT = 3;
/** The odds, on the scale of `scoreProduct`, that the catalog lacks the label's brand. */
const UNLISTED_BRAND_ODDS = 10;
/** For a label that shows only part of the brand, under a name that is not the product's. */
const OTHER_TITLE_SCORE = -7;
const MIN_BRAND_COVERAGE = 0.7;
/** A runner-up of another brand is offered only with this share of the best product's odds. */
const MIN_OTHER_BRAND_ODDS_RATIO = 0.02;

export interface LabelMatch {
  lines: MatchedLine[];
  /** The lines that print a word of `product`. */
  productLines: MatchedLine[];
  evidence: LabelEvidence;
  product: Product;
  /** `product` and its runners-up. */
  candidates: Product[];
  /** The log odds that the label is of the product's brand. */
  score: number;
  /** The probability of `product` if the catalog lists every release of its brand. */
  catalogShare: number;
  confidence: number;
}

function scoreTitle(lines: MatchedLine[], evidence: LabelEvidence, product: Product): number {
  const hasBrand = getCoverage(evidence, product.brandWords) >= MIN_BRAND_COVERAGE;
  return !hasBrand && hasOtherTitle(lines, product.allWords) ? OTHER_TITLE_SCORE : 0;
}

/** Ranks the products that have a keyword in `keyLines` by all of `lines`. */
export function matchLabel(
  index: CatalogIndex,
  lines: MatchedLine[],
  keyLines = lines,
): LabelMatch | null {
  const keywords = keyLines.flatMap((line) => [...line.probabilityByWord.keys()]);
  const products = new Set(keywords.flatMap((word) => index.productsByKeyword.get(word) ?? []));
  const evidence = collectEvidence(index, lines);
  const ranking = sort(
    [...products].map((product) => ({
      product,
      odds: Math.exp(scoreProduct(index, evidence, product)),
    })),
    ({ odds }) => -odds,
  );
  if (!ranking[0]) return null;

  const { product, odds } = ranking[0];
  const siblings = ranking.filter((entry) => entry.product.brandKey === product.brandKey);
  const titleScore = scoreTitle(lines, evidence, product);
  const totalOdds =
    sum(ranking, (entry) => entry.odds) + UNLISTED_BRAND_ODDS * Math.exp(-titleScore);
  const unlistedReleaseOdds = odds * Math.exp(scoreUnlistedRelease(index, evidence, product));
  // A conflicting age or proof lowers the score of the product, but not of its brand.
  const conflictScore = Math.min(0, scoreAttributes(evidence, product));
  return {
    lines,
    productLines: lines.filter((line) =>
      product.allWords.some((word) => line.probabilityByWord.has(word)),
    ),
    evidence,
    product,
    candidates: ranking
      .filter((entry) => siblings.includes(entry) || entry.odds > MIN_OTHER_BRAND_ODDS_RATIO * odds)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((entry) => entry.product),
    score: Math.log(sum(siblings, (entry) => entry.odds)) + titleScore - conflictScore,
    catalogShare: odds / totalOdds,
    confidence: odds / (totalOdds + unlistedReleaseOdds),
  };
}
