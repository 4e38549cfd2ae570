import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import sharp from "sharp";
import { prepareZXingModule, readBarcodes as scanPixels } from "zxing-wasm/reader";

const MAX_SIDE_PIXELS = 2400;

// Without `wasmBinary`, zxing-wasm downloads its binary from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

/** Returns the distinct UPC and EAN codes in the image, each as 13 digits. */
export async function readBarcodes(image: Buffer): Promise<string[]> {
  const { data, info } = await sharp(image)
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const results = await scanPixels(
    { data: new Uint8ClampedArray(data), width: info.width, height: info.height },
    { formats: ["EAN13", "EAN8", "UPCA", "UPCE"] },
  );
  return [...new Set(results.map((result) => result.text.padStart(13, "0")))];
}
