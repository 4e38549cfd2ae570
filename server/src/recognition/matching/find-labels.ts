import { greatest } from "d3-array";
import { isVertical, toRegionCoordinates } from "../geometry";
import { listProductWords, type CatalogIndex } from "./catalog-index";
import type { MatchedLine } from "./find-words";
import { matchLabel, type LabelMatch } from "./match-label";

export const MIN_LABEL_SCORE = 1;
/** A label is at least this many text heights wide, however short its brand name. */
const MIN_WIDTH_TO_HEIGHT = 3;
// A label's extent around one of its lines, in label widths.
const EXTENT_SIDEWAYS = 0.5;
const EXTENT_ABOVE = 1;
const EXTENT_BELOW = 1.5;

/** Bottles stand upright, so a label's lines are stacked even where they slant. */
export function groupLabelLines(anchor: MatchedLine, lines: MatchedLine[]): MatchedLine[] {
  const width = Math.max(anchor.length, MIN_WIDTH_TO_HEIGHT * anchor.height);
  const maxOffsetX = isVertical(anchor) ? 1.5 * anchor.height : EXTENT_SIDEWAYS * width;
  return lines.filter(
    ({ x, y }) =>
      Math.abs(x - anchor.x) <= maxOffsetX &&
      y >= anchor.y - EXTENT_ABOVE * width &&
      y <= anchor.y + EXTENT_BELOW * width,
  );
}

/** The lines that print a word of the matched product. */
export function listProductLines({ lines, product }: LabelMatch): MatchedLine[] {
  const words = listProductWords(product);
  return lines.filter((line) => words.some((word) => line.probabilityByWord.has(word)));
}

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
    for (const line of listProductLines(best)) freeLines.delete(line);
    for (const [anchor, match] of matchesByAnchor) {
      if (match.lines.some((line) => !freeLines.has(line))) updateMatch(anchor);
    }
  }
}
