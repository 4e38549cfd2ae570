import { greatest, sort } from "d3-array";
import { SPIRIT_WORDS } from "../../catalog/vocabulary";
import type { CatalogIndex } from "./catalog-index";
import { hasAnyWord, type MatchedLine } from "./find-words";
import { groupLabelLines } from "./group-lines";
import { isBrandLine } from "./label-text";
import { OTHER_DRINK_WORDS } from "./label-vocabulary";
import { matchLabel, type LabelMatch } from "./match-label";
import { SAME_CATEGORY_SCORE, scoreShelfContext } from "./score-shelf-context";

/** Trades the recall of brands on a shelf against their precision. */
export const MIN_LABEL_SCORE = 0.8;
const MIN_CANDIDATE_SCORE = MIN_LABEL_SCORE - SAME_CATEGORY_SCORE;
const PRINTED_SPIRIT_WORDS = [...SPIRIT_WORDS, "whisky"];

/** Tries a label around every line and takes the best first, so no line names two bottles. */
function findLabelCandidates(index: CatalogIndex, lines: MatchedLine[]): LabelMatch[] {
  const unassignedLines = new Set(lines);
  const matchesByAnchor = new Map<MatchedLine, LabelMatch>();
  const updateMatch = (anchor: MatchedLine): void => {
    const match =
      unassignedLines.has(anchor) &&
      matchLabel(index, groupLabelLines(anchor, [...unassignedLines]), [anchor]);
    if (match && match.score >= MIN_CANDIDATE_SCORE) matchesByAnchor.set(anchor, match);
    else matchesByAnchor.delete(anchor);
  };
  lines.forEach(updateMatch);

  const labels: LabelMatch[] = [];
  for (;;) {
    const best = greatest(matchesByAnchor.values(), (match) => match.score);
    if (!best) return labels;
    labels.push(best);
    for (const line of best.productLines) unassignedLines.delete(line);
    for (const [anchor, match] of matchesByAnchor) {
      if (match.lines.some((line) => !unassignedLines.has(line))) updateMatch(anchor);
    }
  }
}

export function findLabels(index: CatalogIndex, lines: MatchedLine[]): LabelMatch[] {
  const candidates = findLabelCandidates(index, lines);
  const shelf = {
    products: candidates
      .filter(({ score }) => score >= MIN_LABEL_SCORE)
      .map(({ product }) => product),
    otherDrinkCount: lines.filter((line) => hasAnyWord(line, OTHER_DRINK_WORDS)).length,
  };
  return candidates.filter(
    ({ score, product }) => score + scoreShelfContext(product, shelf) >= MIN_LABEL_SCORE,
  );
}

/** Groups the lines that no matched label holds: a legible name over a word such as "bourbon". */
export function findUnknownLabels(lines: MatchedLine[], matches: LabelMatch[]): MatchedLine[][] {
  const matchedLines = new Set(matches.flatMap((match) => match.lines));
  const unassignedLines = new Set(
    sort(lines, (line) => -line.height).filter((line) => !matchedLines.has(line)),
  );
  const labels: MatchedLine[][] = [];
  for (const anchor of unassignedLines) {
    if (!isBrandLine(anchor)) continue;
    const labelLines = groupLabelLines(anchor, [...unassignedLines]);
    if (!labelLines.some((line) => hasAnyWord(line, PRINTED_SPIRIT_WORDS))) continue;
    labels.push(labelLines);
    for (const line of labelLines) unassignedLines.delete(line);
  }
  return labels;
}
