import { range } from "d3-array";
import type { Box, TextRegion } from "../geometry";
import { findTextRegions } from "./find-text-regions";
import type { Model, ModelInput } from "./load-model";
import { resizeArea, type RgbImage } from "./rgb-image";

/** The model accepts only sides that are a multiple of this. */
const STRIDE_PIXELS = 32;
/** The model's memory grows with its input, so a large image runs in horizontal strips. */
const MAX_STRIP_PIXEL_COUNT = 500_000;
const STRIP_MARGIN_PIXELS = 16;
/** ImageNet's channel statistics, which the model was trained with. */
const PLANES = [
  { channel: 2, mean: 0.485, deviation: 0.229 },
  { channel: 1, mean: 0.456, deviation: 0.224 },
  { channel: 0, mean: 0.406, deviation: 0.225 },
];

function roundToStride(pixels: number): number {
  return Math.max(1, Math.round(pixels / STRIDE_PIXELS)) * STRIDE_PIXELS;
}

/** Rows past the end of the image stay 0, which is the mean color. */
function normalizeStrip({ data, width }: RgbImage, top: number, height: number): ModelInput {
  const samples = data.subarray(3 * top * width, 3 * (top + height) * width);
  const planes = new Float32Array(3 * width * height);
  PLANES.forEach(({ channel, mean, deviation }, planeIndex) => {
    let planeOffset = planeIndex * width * height;
    for (let index = channel; index < samples.length; index += 3) {
      planes[planeOffset++] = ((samples[index] ?? 0) / 255 - mean) / deviation;
    }
  });
  return { planes, width, height };
}

async function computeTextProbabilities(model: Model, image: RgbImage): Promise<Float32Array> {
  const { width, height } = image;
  const overlap = 2 * STRIP_MARGIN_PIXELS;
  const stripCount = Math.ceil((width * height) / MAX_STRIP_PIXEL_COUNT);
  const stripHeight =
    Math.ceil(((height - overlap) / stripCount + overlap) / STRIDE_PIXELS) * STRIDE_PIXELS;
  const probabilities = new Float32Array(width * height);
  for (const top of range(0, Math.max(1, height - overlap), Math.max(1, stripHeight - overlap))) {
    const strip = await model(normalizeStrip(image, top, stripHeight));
    const firstRow = top === 0 ? 0 : STRIP_MARGIN_PIXELS;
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
  const width = roundToStride((area.right - area.left) * zoom);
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
