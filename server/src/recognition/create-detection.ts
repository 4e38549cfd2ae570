import { clampBox, getBoundingBox, padBox, type TextRegion } from "./geometry";
import type { Detection } from "./label-recognizer";
import { listProductLines } from "./matching/find-labels";
import type { LabelMatch } from "./matching/match-label";

const BOX_PADDING_RATIO = 0.15;

export interface ImageSize {
  width: number;
  height: number;
}

export function frameRegions(regions: TextRegion[], image: ImageSize): Detection["box"] {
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

export function createDetection(
  match: LabelMatch,
  priceCents: number | null,
  image: ImageSize,
): Detection {
  const productLines = listProductLines(match);
  const { sizeMl, proof } = match.evidence;
  return {
    label: productLines.map((line) => line.text).join(" "),
    brand: match.product.defaultBottle.brand,
    proof,
    priceCents,
    box: frameRegions(productLines, image),
    confidence: match.confidence,
    candidateIds: match.candidates.map(
      ({ bottles, defaultBottle }) =>
        (bottles.find((bottle) => sizeMl !== null && bottle.sizeMl === sizeMl) ?? defaultBottle).id,
    ),
  };
}
