import { max, sort } from "d3-array";
import { distance } from "fastest-levenshtein";
import { findStatedBottle, type Facing } from "./create-detection";
import type { CatalogBottle } from "./label-recognizer";
import { formatLabelText } from "./matching/label-text";
import { getExpressionCoverage } from "./matching/score-product";

/** Below this, a facing that shows only its brand is taken for a sibling that was read better. */
const MIN_DISTINCT_CONFIDENCE = 0.7;
const MIN_DISTINCT_EXPRESSION_COVERAGE = 0.5;
const MAX_UNKNOWN_LABEL_COUNT = 3;

function isSameUnknownLabel(first: Facing, second: Facing): boolean {
  const [firstText, secondText] = [formatLabelText(first.lines), formatLabelText(second.lines)];
  return distance(firstText, secondText) < Math.max(firstText.length, secondText.length) / 2;
}

function getStatedBottle({ match }: Facing): CatalogBottle | undefined {
  return match ? findStatedBottle(match.product, match.evidence) : undefined;
}

/** A facing without a legible size has the size of the other, unless their prices differ. */
function isSameSize(first: Facing, second: Facing): boolean {
  const [firstBottle, secondBottle] = [getStatedBottle(first), getStatedBottle(second)];
  if (firstBottle && secondBottle) return firstBottle === secondBottle;
  const statedBottle = firstBottle ?? secondBottle;
  if (!statedBottle || statedBottle === first.match?.product.defaultBottle) return true;
  return (
    first.priceCents === null ||
    second.priceCents === null ||
    first.priceCents === second.priceCents
  );
}

function isFacingOf(facing: Facing, kept: Facing): boolean {
  if (!facing.match || !kept.match) return isSameUnknownLabel(facing, kept);
  const { product, confidence, evidence } = facing.match;
  if (product.brandKey !== kept.match.product.brandKey) return false;
  const isBrandOnly =
    confidence < MIN_DISTINCT_CONFIDENCE &&
    facing.priceCents === null &&
    getExpressionCoverage(evidence, product) < MIN_DISTINCT_EXPRESSION_COVERAGE;
  return isBrandOnly || (product === kept.match.product && isSameSize(facing, kept));
}

function getTextSize({ lines }: Facing): number {
  return max(lines, (line) => line.length * line.height) ?? 0;
}

/** Gives each bottle its most confident match, its first price and size, and its largest label. */
export function mergeFacings(facings: Facing[]): Facing[] {
  const keptFacings: Facing[] = [];
  for (const facing of sort(facings, ({ match }) => -(match?.confidence ?? 0))) {
    const kept = keptFacings.find((candidate) => isFacingOf(facing, candidate));
    if (!kept) {
      keptFacings.push({ ...facing });
    } else if (facing.match?.product === kept.match?.product) {
      kept.priceCents ??= facing.priceCents;
      if (kept.match && facing.match && !getStatedBottle(kept) && getStatedBottle(facing)) {
        kept.match = { ...kept.match, evidence: facing.match.evidence };
      }
      if (getTextSize(facing) > getTextSize(kept)) kept.lines = facing.lines;
    }
  }
  const matchedCount = keptFacings.filter((facing) => facing.match).length;
  return keptFacings.slice(0, matchedCount + MAX_UNKNOWN_LABEL_COUNT);
}
