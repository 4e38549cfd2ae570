import { range } from "d3-array";
import type { Box, TextRegion } from "../geometry";
import { findTextRegions } from "./find-text-regions";
import type { Model, ModelInput } from "./load-model";
import { resizeArea, type RgbImage } from "./rgb-image";

/** The model accepts only sides that are a multiple of this. */
const STRIDE_PIXELS = 32;
/** The model's memory grows with its input, so a large image runs in horizontal strips. */
const MAX_STRIP_PIXEL_COUNT = 800_000;
const STRIP_OVERLAP_PIXELS = STRIDE_PIXELS;
/** ImageNet's channel statistics, which the model was trained with. */
const PLANES = [
  { channel: 2, mean: 0.485, deviation: 0.229 },
  { channel: 1, mean: 0.456, deviation: 0.224 },
  { channel: 0, mean: 0.406, deviation: 0.225 },
];

function ceilToStride(pixels: number): number {
  return Math.max(1, Math.ceil(pixels / STRIDE_PIXELS)) * STRIDE_PIXELS;
}

/** Rows past the end of the image stay 0, which is the mean color. */
function normalizeStrip({ data, width }: RgbImage, top: number, height: number): ModelInput {
  const samples = data.subarray(3 * top * width, 3 * (top + height) * width);
  const planes = new Float32Array(3 * width * height);
  for (const [planeIndex, { channel, mean, deviation }] of PLANES.entries()) {
    const [scale, shift] = [1 / 255 / deviation, -mean / deviation];
    let planeOffset = planeIndex * width * height;
    for (let index = channel; index < samples.length; index += 3) {
      planes[planeOffset++] = (samples[index] ?? 0) * scale + shift;
    }
  }
  return { planes, width, height };
}

async function computeTextProbabilities(model: Model, image: RgbImage): Promise<Float32Array> {
  const { width, height } = image;
  const stripCount = Math.ceil((width * height) / MAX_STRIP_PIXEL_COUNT);
  const stripStep = ceilToStride((height - STRIP_OVERLAP_PIXELS) / stripCount);
  const probabilities = new Float32Array(width * height);
  for (const top of range(0, Math.max(1, height - STRIP_OVERLAP_PIXELS), stripStep)) {
    const stripHeight = Math.min(stripStep + STRIP_OVERLAP_PIXELS, ceilToStride(height - top));
    const strip = await model(normalizeStrip(image, top, stripHeight));
    const firstRow = top === 0 ? 0 : STRIP_OVERLAP_PIXELS / 2;
    const rows = strip.subarray(firstRow * width, (height - top) * width);
    probabilities.set(rows, (top + firstRow) * width);
  }
  return probabilities;
}

/** Finds the lines of text in `area`, which the model sees enlarged by about `zoom`. */
export async function detectText(
  model: Model,
  image: RgbImage,
  area: Box,
  zoom: number,
): Promise<TextRegion[]> {
  const width = ceilToStride((area.right - area.left) * zoom - STRIDE_PIXELS / 2);
  const scale = (area.right - area.left) / width;
  const height = Math.ceil((area.bottom - area.top) / scale);
  const resizedArea = await resizeArea(image, area, width, height);
  const probabilities = await computeTextProbabilities(model, resizedArea);
  return findTextRegions(probabilities, width).map((region) => ({
    x: area.left + region.x * scale,
    y: area.top + region.y * scale,
    angle: region.angle,
    length: region.length * scale,
    height: region.height * scale,
    curvature: region.curvature / scale,
  }));
}
