import { max, sort } from "d3-array";
import { distance } from "fastest-levenshtein";
import { listCandidateIds, type Facing } from "./create-detection";
import { formatLabelText } from "./matching/label-text";
import { getExpressionCoverage } from "./matching/score-product";

/** Below this, a facing that shows only its brand is taken for a sibling that was read better. */
const MIN_DISTINCT_CONFIDENCE = 0.7;
const MAX_UNKNOWN_LABEL_COUNT = 3;

function isSameUnknownLabel(first: Facing, second: Facing): boolean {
  const [firstText, secondText] = [formatLabelText(first.lines), formatLabelText(second.lines)];
  return distance(firstText, secondText) < Math.max(firstText.length, secondText.length) / 2;
}

function isFacingOf(facing: Facing, kept: Facing): boolean {
  if (!facing.match || !kept.match) return isSameUnknownLabel(facing, kept);
  const { product, confidence, evidence } = facing.match;
  if (product.brandKey !== kept.match.product.brandKey) return false;
  const isBrandOnly =
    confidence < MIN_DISTINCT_CONFIDENCE &&
    facing.priceCents === null &&
    getExpressionCoverage(evidence, product) < 0.5;
  return isBrandOnly || listCandidateIds(facing.match)[0] === listCandidateIds(kept.match)[0];
}

function getTextSize({ lines }: Facing): number {
  return max(lines, (line) => line.length * line.height) ?? 0;
}

/** Gives each bottle its most confident match, its first price and its largest label. */
export function mergeFacings(facings: Facing[]): Facing[] {
  const keptFacings: Facing[] = [];
  for (const facing of sort(facings, ({ match }) => -(match?.confidence ?? 0))) {
    const kept = keptFacings.find((candidate) => isFacingOf(facing, candidate));
    if (!kept) {
      keptFacings.push({ ...facing });
    } else if (facing.match?.product === kept.match?.product) {
      kept.priceCents ??= facing.priceCents;
      if (getTextSize(facing) > getTextSize(kept)) kept.lines = facing.lines;
    }
  }
  const matchedCount = keptFacings.filter((facing) => facing.match).length;
  return keptFacings.slice(0, matchedCount + MAX_UNKNOWN_LABEL_COUNT);
}
