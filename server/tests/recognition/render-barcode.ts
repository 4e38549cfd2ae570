import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

export async function renderBarcode(digits: string, format: "UPCA" | "UPCE" | "EAN13" = "UPCA") {
  const { svg } = await writeBarcode(digits, { format, scale: 4 });
  return sharp(Buffer.from(svg))
    .extend({ top: 80, bottom: 80, left: 80, right: 80, background: "white" })
    .jpeg()
    .toBuffer();
}
