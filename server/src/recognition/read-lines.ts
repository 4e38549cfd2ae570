import { sort } from "d3-array";
import { clampBox, containsPoint, containsRegion, type Box, type TextRegion } from "./geometry";
import { findWords, type MatchedLine } from "./matching/find-words";
import type { CatalogIndex } from "./matching/catalog-index";
import { getFrameCount } from "./ocr/crop-line";
import type { OcrEngine } from "./ocr/ocr-engine";
import type { RgbImage } from "./ocr/rgb-image";

/** A line that was read with less confidence is read again from the next pass's region. */
const MIN_SETTLED_CONFIDENCE = 0.92;
const MAX_ZOOM = 1.7;
const MIN_TEXT_HEIGHT_PIXELS = 8;

export interface PhotoContext {
  engine: OcrEngine;
  index: CatalogIndex;
  image: RgbImage;
}

/** The two budgets bound the time of the detection model and of the recognition model. */
export interface ReadingPass {
  area: Box;
  maxPixelCount: number;
  maxFrameCount: number;
}

function isSettled(region: TextRegion, lines: MatchedLine[]): boolean {
  return lines.some(
    (line) =>
      line.confidence >= MIN_SETTLED_CONFIDENCE &&
      containsRegion(line, region) &&
      region.length < line.length + line.height / 2,
  );
}

/** A coarse pass can take several rows of small type for one tall line, and misread it. */
function isMergedLine(line: MatchedLine, lines: MatchedLine[]): boolean {
  const isRow = (row: MatchedLine): boolean =>
    row.confidence > line.confidence &&
    row.height < line.height / 2 &&
    row.length > line.length / 3 &&
    containsPoint(line, row);
  return line.confidence < MIN_SETTLED_CONFIDENCE && lines.some(isRow);
}

/** Returns `knownLines` and the lines that one more pass over the photo adds. */
export async function readLines(
  { engine, index, image }: PhotoContext,
  pass: ReadingPass,
  knownLines: MatchedLine[],
): Promise<MatchedLine[]> {
  const { maxPixelCount, maxFrameCount } = pass;
  const area = clampBox(pass.area, image);
  const pixelCount = (area.right - area.left) * (area.bottom - area.top);
  const zoom = Math.min(MAX_ZOOM, Math.sqrt(maxPixelCount / pixelCount));
  const regions = await engine.detectText(image, area, zoom);
  const lines = [...knownLines];
  let frameCount = 0;
  // Tall, short lines come first, so that small print is what the budget cuts.
  for (const region of sort(regions, ({ length, height }) => Math.sqrt(length / height) / height)) {
    if (region.height < MIN_TEXT_HEIGHT_PIXELS || isSettled(region, knownLines)) continue;
    frameCount += getFrameCount(region);
    if (frameCount > maxFrameCount) break;
    lines.push(findWords(index.terms, await engine.recognizeLine(image, region)));
  }
  return lines.filter((line) => !isMergedLine(line, lines));
}
