import type { CatalogIndex } from "./matching/catalog-index";
import { findWords, type MatchedLine } from "./matching/find-words";
import type { OcrEngine } from "./ocr/ocr-engine";
import type { RgbImage } from "./ocr/rgb-image";
import type { PhotoMode } from "./label-recognizer";

export async function readLines(
  engine: OcrEngine,
  index: CatalogIndex,
  image: RgbImage,
  mode: PhotoMode,
): Promise<MatchedLine[]> {
  const pixelCount = mode === "single" ? 250_000 : 2_400_000;
  const zoom = Math.min(1.6, Math.sqrt(pixelCount / image.width / image.height));
  const area = { left: 0, top: 0, right: image.width, bottom: image.height };
  const lines: MatchedLine[] = [];
  for (const region of await engine.detectText(image, area, zoom)) {
    lines.push(findWords(index.terms, await engine.recognizeLine(image, region)));
  }
  return lines;
}
