import { max, sort, sum } from "d3-array";
import { listProductWords, type CatalogIndex, type Product } from "./catalog-index";
import { collectEvidence, type LabelEvidence } from "./collect-evidence";
import type { MatchedLine } from "./find-words";
import { BOILERPLATE_WORDS } from "./label-vocabulary";
import { getCoverage, scoreAttributes, scoreProduct, scoreWords } from "./score-product";

const MAX_CANDIDATE_COUNT = 3;
/** The log odds of a release that the catalog lacks, when the best product explains every word. */
const UNLISTED_RELEASE_SCORE = -3;
const UNEXPLAINED_WORD_WEIGHT = 0.5;

export interface LabelMatch {
  lines: MatchedLine[];
  evidence: LabelEvidence;
  product: Product;
  /** `product` and its runners-up. */
  candidates: Product[];
  /** The log odds that the label is of the product's brand. */
  score: number;
  confidence: number;
}

function scoreUnlistedRelease(
  index: CatalogIndex,
  evidence: LabelEvidence,
  product: Product,
): number {
  const productWords = listProductWords(product);
  const unexplainedWords = [...evidence.words.keys()].filter(
    (word) => !productWords.includes(word) && !BOILERPLATE_WORDS.has(word),
  );
  const unexplainedScores = sort(
    unexplainedWords.map(
      (word) =>
        scoreWords(index, evidence, [word]) *
        (evidence.words.get(word)?.relativeHeight ?? 0) ** 0.5,
    ),
    (score) => -score,
  );
  return (
    UNLISTED_RELEASE_SCORE +
    UNEXPLAINED_WORD_WEIGHT * sum(unexplainedScores.slice(0, 3)) +
    1.5 *
      (product.expressionWords.some((word) => !BOILERPLATE_WORDS.has(word))
        ? 1 - getCoverage(index, evidence, product.expressionWords) * 1.5
        : 0) +
    2 * (1 - getCoverage(index, evidence, product.brandWords)) -
    scoreAttributes(evidence, product)
  );
}

/** Ranks the products that have a keyword in `keyLines` by all of `lines`. */
export function matchLabel(
  index: CatalogIndex,
  lines: MatchedLine[],
  keyLines = lines,
): LabelMatch | null {
  const keywords = keyLines.flatMap((line) => [...line.probabilityByWord.keys()]);
  const products = new Set(keywords.flatMap((word) => index.productsByKeyword.get(word) ?? []));
  const evidence = collectEvidence(lines);
  const ranking = sort(
    [...products].map((product) => ({
      product,
      odds: Math.exp(scoreProduct(index, evidence, product)),
    })),
    ({ odds }) => -odds,
  );
  const [best] = ranking;
  if (!best) return null;

  const unlistedOdds = best.odds * Math.exp(scoreUnlistedRelease(index, evidence, best.product));
  const siblings = ranking.filter(({ product }) => product.brandKey === best.product.brandKey);
  return {
    lines,
    evidence,
    product: best.product,
    candidates: ranking.slice(0, MAX_CANDIDATE_COUNT).map(({ product }) => product),
    score: Math.log(sum(siblings, ({ odds }) => odds)),
    confidence: best.odds / (10 + unlistedOdds + sum(ranking, ({ odds }) => odds)),
  };
}
