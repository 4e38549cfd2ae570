import sharp from "sharp";
import { expect, test } from "vitest";
import { readBarcodes } from "../../src/recognition/read-barcodes";
import { renderBarcode } from "./render-barcode";

test.each([
  ["UPCA", "012345678905", "0012345678905"],
  ["UPCE", "01234565", "0012345000065"],
  ["EAN13", "4006381333931", "4006381333931"],
] as const)("reads %s as 13 digits", async (format, digits, expectedCode) => {
  expect(await readBarcodes(await renderBarcode(digits, format))).toEqual([expectedCode]);
});

test("reads a sideways barcode in a greyscale photo", async () => {
  const image = await sharp(await renderBarcode("012345678905"))
    .rotate(90)
    .toColourspace("b-w")
    .toBuffer();

  expect(await readBarcodes(image)).toEqual(["0012345678905"]);
});

test("returns no codes for a photo without a barcode", async () => {
  const image = await sharp({
    create: { width: 200, height: 200, channels: 3, background: "white" },
  })
    .jpeg()
    .toBuffer();

  expect(await readBarcodes(image)).toEqual([]);
});
