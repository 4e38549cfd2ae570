import { greatest, sort } from "d3-array";
import { SPIRIT_WORDS } from "../../catalog/vocabulary";
import type { CatalogIndex } from "./catalog-index";
import type { MatchedLine } from "./find-words";
import { groupLabelLines } from "./group-lines";
import { isTitleLine } from "./label-text";
import { matchLabel, type LabelMatch } from "./match-label";

/** Trades the recall of brands on a shelf against their precision. */
export const MIN_LABEL_SCORE = 0.8;

/** Tries a label around every line and takes the best first, so no line names two bottles. */
export function findLabels(index: CatalogIndex, lines: MatchedLine[]): LabelMatch[] {
  const freeLines = new Set(lines);
  const matchesByAnchor = new Map<MatchedLine, LabelMatch>();
  const updateMatch = (anchor: MatchedLine): void => {
    const match =
      freeLines.has(anchor) && matchLabel(index, groupLabelLines(anchor, [...freeLines]), [anchor]);
    if (match && match.score >= MIN_LABEL_SCORE) matchesByAnchor.set(anchor, match);
    else matchesByAnchor.delete(anchor);
  };
  lines.forEach(updateMatch);

  const labels: LabelMatch[] = [];
  for (;;) {
    const best = greatest(matchesByAnchor.values(), (match) => match.score);
    if (!best) return labels;
    labels.push(best);
    for (const line of best.productLines) freeLines.delete(line);
    for (const [anchor, match] of matchesByAnchor) {
      if (match.lines.some((line) => !freeLines.has(line))) updateMatch(anchor);
    }
  }
}

function hasSpiritWord({ probabilityByWord }: MatchedLine): boolean {
  return [...SPIRIT_WORDS, "whisky"].some((word) => (probabilityByWord.get(word) ?? 0) > 0.5);
}

/** Groups the lines that no matched label holds: a legible name over a word such as "bourbon". */
export function findUnknownLabels(lines: MatchedLine[], matches: LabelMatch[]): MatchedLine[][] {
  const matchedLines = new Set(matches.flatMap((match) => match.lines));
  const freeLines = new Set(
    sort(lines, (line) => -line.height).filter((line) => !matchedLines.has(line)),
  );
  const labels: MatchedLine[][] = [];
  for (const anchor of freeLines) {
    if (!isTitleLine(anchor)) continue;
    const labelLines = groupLabelLines(anchor, [...freeLines]);
    if (!labelLines.some(hasSpiritWord)) continue;
    labels.push(labelLines);
    for (const line of labelLines) freeLines.delete(line);
  }
  return labels;
}
