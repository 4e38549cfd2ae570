import { greatest } from "d3-array";
import { createDetection } from "./create-detection";
import { getBoundingBox, type ImageSize } from "./geometry";
import type { Detection } from "./label-recognizer";
import type { CatalogIndex } from "./matching/catalog-index";
import type { MatchedLine } from "./matching/find-words";
import { groupLabelLines } from "./matching/group-lines";
import { isBrandLine } from "./matching/label-text";
import { matchLabel, type LabelMatch } from "./matching/match-label";
import { findPriceTags } from "./prices/find-price-tags";
import { findNearestTag } from "./prices/pair-tags";

/** Lower than on a shelf, because the photo is known to show a bottle. */
const MIN_SINGLE_SCORE = -5;
/** How much less a word counts at the photo's edge, where neighbors and boxes are. */
const EDGE_DISCOUNT = 0.8;
/** Keeps the discount within 5% in the middle half of the photo. */
const EDGE_EXPONENT = 4;

function getCentrality({ x, y }: MatchedLine, { width, height }: ImageSize): number {
  const offset = Math.max(Math.abs((2 * x) / width - 1), Math.abs((2 * y) / height - 1));
  return 1 - EDGE_DISCOUNT * offset ** EDGE_EXPONENT;
}

export function matchSingleLabel(
  index: CatalogIndex,
  lines: MatchedLine[],
  image: ImageSize,
): LabelMatch | null {
  const weightedLines = lines.map((line) => ({
    ...line,
    probabilityByWord: new Map(
      Array.from(line.probabilityByWord, ([word, probability]) => [
        word,
        probability * getCentrality(line, image),
      ]),
    ),
  }));
  const match = matchLabel(index, weightedLines);
  return match && match.score >= MIN_SINGLE_SCORE ? match : null;
}

export function interpretSingle(
  index: CatalogIndex,
  lines: MatchedLine[],
  image: ImageSize,
): Detection[] {
  const match = matchSingleLabel(index, lines, image);
  const tags = findPriceTags(lines);
  const textLines = lines.filter((line) => !tags.some((tag) => tag.priceLine === line));
  const anchor = greatest(
    match?.productLines ?? textLines.filter(isBrandLine),
    (line) => line.length * line.height * getCentrality(line, image),
  );
  if (!anchor) return [];
  const labelLines = groupLabelLines(anchor, match?.productLines ?? textLines);
  const priceCents = findNearestTag(getBoundingBox(labelLines), tags)?.priceCents ?? null;
  return [createDetection({ lines: labelLines, match, priceCents }, image)];
}
