import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import sharp from "sharp";
import { prepareZXingModule, readBarcodes as scanPixels } from "zxing-wasm/reader";
import type { MatchedLine } from "./matching/find-words";
import { decodeImage, type RgbImage } from "./ocr/rgb-image";

const MAX_SIDE_PIXELS = 2400;
/** The height of the digits under the bars, as a share of the barcode's width. */
const DIGIT_HEIGHT_RATIO = 0.1;

// Without `wasmBinary`, zxing-wasm downloads its binary from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

/** Returns each UPC or EAN barcode as a line whose only word is its 13 digits. */
export async function readBarcodeLines({ data, width, height }: RgbImage): Promise<MatchedLine[]> {
  const rgba = await sharp(data, { raw: { width, height, channels: 3 } })
    .ensureAlpha()
    .raw()
    .toBuffer();
  const samples = new Uint8ClampedArray(rgba.buffer, rgba.byteOffset, rgba.length);
  const imageData = { data: samples, width, height, colorSpace: "srgb" } as const;
  const results = await scanPixels(imageData, { formats: ["EAN13", "EAN8", "UPCA", "UPCE"] });
  return results.map(({ text, position: { topLeft, bottomRight } }) => {
    const code = text.padStart(13, "0");
    const length = Math.hypot(bottomRight.x - topLeft.x, bottomRight.y - topLeft.y);
    return {
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
      angle: 0,
      length,
      height: DIGIT_HEIGHT_RATIO * length,
      curvature: 0,
      text: code,
      confidence: 1,
      hasRaisedCents: false,
      probabilityByWord: new Map([[code, 1]]),
    };
  });
}

/** Returns the distinct UPC and EAN codes in the image, each as 13 digits. */
export async function readBarcodes(image: Buffer): Promise<string[]> {
  const lines = await readBarcodeLines(await decodeImage(image, MAX_SIDE_PIXELS));
  return [...new Set(lines.map((line) => line.text))];
}
