import { clampBox, getBoundingBox, padBox, type ImageSize, type TextRegion } from "./geometry";
import type { CatalogBottle, Detection } from "./label-recognizer";
import type { LabelEvidence } from "./matching/collect-evidence";
import type { MatchedLine } from "./matching/find-words";
import type { LabelMatch } from "./matching/match-label";
import { parseProof } from "./matching/parse-attributes";
import type { Product } from "./matching/product";
import { formatLabelText } from "./matching/label-text";

const BOX_PADDING_RATIO = 0.12;

/** One bottle or tag in the photo. */
export interface Facing {
  /** The lines that print its name. */
  lines: MatchedLine[];
  /** Null for a legible label that is not in the catalog. */
  match: LabelMatch | null;
  priceCents: number | null;
}

/** The label's other print, such as "Bourbon Whiskey" under the name. */
function listAdjacentLines(nameLines: MatchedLine[], labelLines: MatchedLine[]): MatchedLine[] {
  const { left, top, right, bottom } = getBoundingBox(nameLines);
  const width = right - left;
  return labelLines.filter(
    ({ y, length }) => y > top - width / 2 && y < bottom + width && length < 2 * width,
  );
}

function getDetectionBox(regions: TextRegion[], image: ImageSize): Detection["box"] {
  const textBox = getBoundingBox(regions);
  const [width, height] = [textBox.right - textBox.left, textBox.bottom - textBox.top];
  const padding = BOX_PADDING_RATIO * width;
  // A label is rarely wider than tall, even when only one line of it was read.
  const paddedBox = padBox(textBox, padding, padding + Math.max(0, width - height) / 2);
  const { left, top, right, bottom } = clampBox(paddedBox, image);
  return [
    left / image.width,
    top / image.height,
    (right - left) / image.width,
    (bottom - top) / image.height,
  ];
}

/** The product's bottle of the size that a barcode or the text states. */
export function findStatedBottle(
  { bottles }: Product,
  evidence: LabelEvidence,
): CatalogBottle | undefined {
  return (
    bottles.find(({ upcs }) => upcs.some((upc) => evidence.words.has(upc))) ??
    bottles.find(({ sizeMl }) => sizeMl !== null && sizeMl === evidence.sizeMl)
  );
}

function listCandidateIds({ candidates, evidence }: LabelMatch): string[] {
  return candidates.map(
    (product) => (findStatedBottle(product, evidence) ?? product.defaultBottle).id,
  );
}

export function createDetection({ lines, match, priceCents }: Facing, image: ImageSize): Detection {
  return {
    label: formatLabelText(lines),
    brand: match?.product.defaultBottle.brand ?? null,
    proof: match ? match.evidence.proof : parseProof(lines.map((line) => line.text).join("\n")),
    priceCents,
    box: getDetectionBox([...lines, ...listAdjacentLines(lines, match?.lines ?? [])], image),
    confidence: match?.confidence ?? 0,
    candidateIds: match ? listCandidateIds(match) : [],
  };
}
