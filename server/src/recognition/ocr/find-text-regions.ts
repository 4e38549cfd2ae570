import { mean, sum } from "d3-array";
import { toRegionCoordinates, type Point, type TextRegion } from "../geometry";

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_REGION_PROBABILITY = 0.4;
const MIN_PIXEL_COUNT = 12;
/** The principal axis of a rounder component, such as one digit, is not its reading direction. */
const MIN_ELONGATION = 1.6;
const MIN_CURVED_ELONGATION = 4;
/** The model marks a shrunken core of each line; this is PaddleOCR's ratio for growing it back. */
const UNCLIP_RATIO = 1.9;

/** The first and last letters fade around the bottle, so the ends grow by more. */
const END_GROWTH_RATIO = 1.5;

/** Removes the component that holds `startIndex` from `mask` and returns its pixel indexes. */
function extractComponent(mask: Uint8Array, width: number, startIndex: number): number[] {
  const indexes = [startIndex];
  mask[startIndex] = 0;
  const visitPixel = (index: number): void => {
    if (!mask[index]) return;
    mask[index] = 0;
    indexes.push(index);
  };
  for (const index of indexes) {
    if (index % width > 0) visitPixel(index - 1);
    if (index % width < width - 1) visitPixel(index + 1);
    visitPixel(index - width);
    visitPixel(index + width);
  }
  return indexes;
}

function getMean(points: Point[], getValue: (point: Point) => number): number {
  return mean(points, getValue) ?? 0;
}

function fitRegion(pixels: Point[]): TextRegion {
  const center = { x: getMean(pixels, ({ x }) => x), y: getMean(pixels, ({ y }) => y) };
  const varianceX = getMean(pixels, ({ x }) => (x - center.x) ** 2);
  const varianceY = getMean(pixels, ({ y }) => (y - center.y) ** 2);
  const covariance = getMean(pixels, ({ x, y }) => (x - center.x) * (y - center.y));
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  const elongation = Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread));
  const angle =
    elongation < MIN_ELONGATION ? 0 : Math.atan2(2 * covariance, varianceX - varianceY) / 2;

  // Least squares fit of y = curvature * (x² - mean x²) in the component's own axes.
  const points = pixels.map((pixel) =>
    toRegionCoordinates({ x: center.x, y: center.y, angle }, pixel),
  );
  const meanSquare = getMean(points, ({ x }) => x ** 2);
  const curvature =
    elongation < MIN_CURVED_ELONGATION
      ? 0
      : sum(points, ({ x, y }) => y * (x ** 2 - meanSquare)) /
        sum(points, ({ x }) => (x ** 2 - meanSquare) ** 2);
  const residual = getMean(points, ({ x, y }) => (y - curvature * (x ** 2 - meanSquare)) ** 2);

  // A uniform strip of n pixels has variance (n² - 1) / 12.
  const length = Math.sqrt(12 * meanSquare + 1);
  const height = Math.sqrt(12 * residual + 1);
  const growth = (UNCLIP_RATIO * length * height) / (length + height);
  const apexOffset = -curvature * meanSquare;
  return {
    x: center.x - apexOffset * Math.sin(angle),
    y: center.y + apexOffset * Math.cos(angle),
    angle,
    length: length + END_GROWTH_RATIO * growth,
    height: height + growth,
    curvature,
  };
}

/** Turns the detection model's per-pixel text probabilities into one region per line. */
export function findTextRegions(probabilities: Float32Array, width: number): TextRegion[] {
  const mask = new Uint8Array(probabilities.length);
  for (let index = 0; index < mask.length; index++) {
    if ((probabilities[index] ?? 0) > MIN_PIXEL_PROBABILITY) mask[index] = 1;
  }
  const regions: TextRegion[] = [];
  for (let start = mask.indexOf(1); start >= 0; start = mask.indexOf(1, start)) {
    const indexes = extractComponent(mask, width, start);
    const probability = mean(indexes, (index) => probabilities[index]) ?? 0;
    if (indexes.length < MIN_PIXEL_COUNT || probability < MIN_REGION_PROBABILITY) continue;
    const pixels = indexes.map((index) => ({
      x: (index % width) + 0.5,
      y: Math.floor(index / width) + 0.5,
    }));
    regions.push(fitRegion(pixels));
  }
  return regions;
}
