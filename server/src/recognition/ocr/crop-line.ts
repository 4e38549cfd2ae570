import type { TextRegion } from "../geometry";
import type { ModelInput } from "./load-model";
import type { RgbImage } from "./rgb-image";

const CROP_HEIGHT_PIXELS = 48;
/** The model emits one frame for this many columns. */
export const FRAME_WIDTH_PIXELS = 8;
const MIN_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 160;
const MAX_SAMPLES_PER_SIDE = 3;
const MAX_SAMPLE_SPACING_PIXELS = 1.5;

export function getFrameCount({ length, height }: TextRegion): number {
  const width = (CROP_HEIGHT_PIXELS * length) / height;
  const frameCount = Math.round(width / FRAME_WIDTH_PIXELS);
  return Math.min(MAX_FRAME_COUNT, Math.max(MIN_FRAME_COUNT, frameCount));
}

/** Adds the image's color at (x, y), by bilinear interpolation, to one pixel of `planes`. */
function addSample(
  planes: Float32Array,
  pixel: number,
  image: RgbImage,
  x: number,
  y: number,
): void {
  const { data, width, height } = image;
  const column = Math.min(Math.max(x - 0.5, 0), width - 1);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1);
  const weightX = column - Math.floor(column);
  const weightY = row - Math.floor(row);
  const stepX = weightX > 0 ? 3 : 0;
  const stepY = weightY > 0 ? 3 * width : 0;
  const blueIndex = 3 * (Math.floor(row) * width + Math.floor(column)) + 2;
  const planeLength = planes.length / 3;
  for (let plane = 0; plane < 3; plane++) {
    const upper = blueIndex - plane;
    const lower = upper + stepY;
    const upperValue = (1 - weightX) * (data[upper] ?? 0) + weightX * (data[upper + stepX] ?? 0);
    const lowerValue = (1 - weightX) * (data[lower] ?? 0) + weightX * (data[lower + stepX] ?? 0);
    const index = plane * planeLength + pixel;
    planes[index] = (planes[index] ?? 0) + (1 - weightY) * upperValue + weightY * lowerValue;
  }
}

/** Straightens a region into the recognition model's input, with values from -1 to 1. */
export function cropLine(image: RgbImage, region: TextRegion): ModelInput {
  const width = getFrameCount(region) * FRAME_WIDTH_PIXELS;
  const height = CROP_HEIGHT_PIXELS;
  // Large text is averaged over several samples, because skipping pixels breaks thin strokes.
  const samplesPerSide = Math.min(
    MAX_SAMPLES_PER_SIDE,
    Math.ceil(region.height / height / MAX_SAMPLE_SPACING_PIXELS),
  );
  const sampleWeight = 2 / 255 / samplesPerSide ** 2;
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const planes = new Float32Array(3 * width * height);

  for (let column = 0; column < width * samplesPerSide; column++) {
    const distance = ((column + 0.5) / (width * samplesPerSide) - 0.5) * region.length;
    const curveOffset = region.curvature * distance ** 2;
    const centerX = region.x + distance * cos - curveOffset * sin;
    const centerY = region.y + distance * sin + curveOffset * cos;
    const tangent = region.angle + Math.atan(2 * region.curvature * distance);
    const [downX, downY] = [-Math.sin(tangent), Math.cos(tangent)];
    for (let row = 0; row < height * samplesPerSide; row++) {
      const depth = ((row + 0.5) / (height * samplesPerSide) - 0.5) * region.height;
      const pixel = Math.floor(row / samplesPerSide) * width + Math.floor(column / samplesPerSide);
      addSample(planes, pixel, image, centerX + depth * downX, centerY + depth * downY);
    }
  }
  for (let index = 0; index < planes.length; index++) {
    planes[index] = (planes[index] ?? 0) * sampleWeight - 1;
  }
  return { planes, width, height };
}
