import sharp from "sharp";
import { expect, test } from "vitest";
import { renderText, SANS_FONT } from "../../dev/render-text";
import { getImageBox } from "../../src/recognition/geometry";
import { loadOcrEngine } from "../../src/recognition/ocr/ocr-engine";
import { decodeImage } from "../../src/recognition/ocr/rgb-image";
import { findPriceTags } from "../../src/recognition/prices/find-price-tags";
import { readLines } from "../../src/recognition/read-lines";
import { TEST_INDEX } from "./factories";

const engine = await loadOcrEngine();

function drawText(text: string, transform: string, fontSize = 32) {
  const style = { font: SANS_FONT, fontSize, maxWidth: 1000, color: "black" };
  return `<g transform="${transform}">${renderText(text, 0, style)}</g>`;
}

async function readDrawing(drawing: string, { sidePixels = 320, maxFrameCount = 1000 } = {}) {
  const svg = `<svg width="${sidePixels}" height="${sidePixels}">${drawing}</svg>`;
  const image = await decodeImage(await sharp(Buffer.from(svg)).png().toBuffer(), sidePixels);
  const pass = { area: getImageBox(image), maxPixelCount: sidePixels ** 2, maxFrameCount };
  return readLines({ engine, index: TEST_INDEX, image }, pass, []);
}

test.each([0, 25, 90, -90])("reads text that is rotated by %i degrees", async (degrees) => {
  const lines = await readDrawing(drawText("BOURBON", `translate(160 160) rotate(${degrees})`));

  expect(lines).toMatchObject([{ text: "BOURBON" }]);
});

test("finds a line in the overlap of two strips once, at its position", async () => {
  const lines = await readDrawing(drawText("BOURBON", "translate(200 412)"), { sidePixels: 800 });

  expect(lines).toMatchObject([
    { text: "BOURBON", x: expect.closeTo(200, -1), y: expect.closeTo(400, -1) },
  ]);
});

test("spends a small frame budget on the largest type", async () => {
  const drawing =
    drawText("bottled in Kentucky", "translate(160 80)", 16) +
    drawText("WELLER", "translate(160 200)", 48);

  expect(await readDrawing(drawing, { maxFrameCount: 40 })).toMatchObject([{ text: "WELLER" }]);
});

test.each([
  ["$7", 194, 745],
  ["$47", 216, 4745],
  ["$147", 230, 14745],
  ["$47", 232, 4745],
])("reads %s with superscript cents at x = %i", async (dollars, centsX, expectedPriceCents) => {
  const lines = await readDrawing(
    drawText(dollars, "translate(130 180)", 64) + drawText("45", `translate(${centsX} 158)`, 34),
  );

  expect(findPriceTags(lines)).toMatchObject([{ priceCents: expectedPriceCents }]);
});

test("does not take level digits for cents", async () => {
  const lines = await readDrawing(drawText("$745", "translate(160 180)", 64));

  expect(findPriceTags(lines)).toEqual([]);
});
