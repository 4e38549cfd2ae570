import { group, min } from "d3-array";
import type { BundledProduct } from "../../catalog/bundled-catalog";
import { getBaseName } from "./base-name";
import { compareNames, type Candidate, type Comparison } from "./compare-names";
import { getComparedWords } from "./compared-words";
import { isMatch } from "./match-rules";
import type { ListedBottle } from "./price-list";

function listContestedWords(
  { bottle, sharedWords }: Comparison,
  comparisons: Comparison[],
): string[] {
  return comparisons
    .filter((other) => other.bottle !== bottle && other.bottle.brand === bottle.brand)
    .filter((other) => other.sharedWords.length >= sharedWords.length)
    .flatMap((other) => other.sharedWords);
}

/** Lower is closer. Each criterion breaks the ties of the one before. */
const RANKING_CRITERIA: ((match: Comparison) => number)[] = [
  // "Evan Williams 1783" is not the flagship, though that has the year on its label too.
  ({ sharedWords }) => (sharedWords.length > 0 ? 0 : 1),
  // A name that shortens several names is no closer to the shortest of them.
  ({ extraWords, missingWords }) => extraWords.length + Math.sign(missingWords.length),
  ({ hasEqualProof, proofDifference = 0 }) => (hasEqualProof ? 0 : proofDifference),
  ({ missingWords, differentWords }) => (missingWords.length > 0 ? 0 : differentWords.length),
];

/** The closest match. Of equally close ones the flagship, and otherwise none. */
function chooseBottle(matches: Comparison[]): BundledProduct | undefined {
  const closestMatches = RANKING_CRITERIA.reduce((tiedMatches, computeRank) => {
    const minRank = min(tiedMatches, computeRank);
    return tiedMatches.filter((match) => computeRank(match) === minRank);
  }, matches);
  const bottles = [...new Set(closestMatches.map((match) => match.bottle))];
  return bottles.length === 1 ? bottles[0] : bottles.find((bottle) => bottle.isFlagship);
}

/** Returns a function that finds the one bundled product that a listed name means, if any. */
export function createBundledMatcher(
  candidates: Candidate[],
  descriptiveWords: ReadonlySet<string>,
): (listed: ListedBottle) => BundledProduct | undefined {
  const candidatesByBrand = group(candidates, ({ bottle }) => bottle.brand);
  const candidatesByFirstWord = group(candidates, ({ words }) => words[0]);
  const candidatesByWordAfterBrand = group(
    candidates,
    ({ words, brandWords }) => words[brandWords.length],
  );

  function findBottle(listed: ListedBottle): BundledProduct | undefined {
    const listedWords = getComparedWords(listed.name);
    const relatedCandidates = new Set([
      ...(candidatesByBrand.get(listed.brand) ?? []),
      ...(candidatesByWordAfterBrand.get(listedWords[0] ?? "") ?? []),
      ...listedWords.flatMap((word) => candidatesByFirstWord.get(word) ?? []),
    ]);
    const comparisons = [...relatedCandidates].map((candidate) =>
      compareNames(listed, listedWords, candidate),
    );
    const matches = comparisons.filter((comparison) => {
      const contestedWords = listContestedWords(comparison, comparisons);
      return isMatch(listed, comparison, { descriptiveWords, contestedWords });
    });
    return chooseBottle(matches);
  }

  // The whole name comes first, since the catalog has some barrel picks as products.
  return (listed) =>
    findBottle(listed) ?? findBottle({ ...listed, name: getBaseName(listed.name) });
}
