import sharp, { type Sharp } from "sharp";
import { assert, expect, test } from "vitest";
import { getShelfBoxes, renderShelfPhoto, renderSinglePhoto } from "../../dev/render-photo";
import { readBundledBottles } from "../../src/recognition/bundled-bottles";
import type { Detection, PhotoMode } from "../../src/recognition/label-recognizer";
import { createOcrLabelRecognizer } from "../../src/recognition/ocr-label-recognizer";
import { createBottle, TEST_BOTTLES } from "./factories";
import { renderBarcode } from "./render-barcode";

const SHELF_PRICES_CENTS = {
  "Eagle Rare 10 Year": 4499,
  "Buffalo Trace": 2799,
  "Weller Antique 107": 5999,
  "Weller Special Reserve": 2949,
  "Sazerac Rye": 3299,
  "Maker's Mark": 2685,
  "Maker's Mark 46": 3999,
  "Blanton's Single Barrel": 7499,
  "Colonel E.H. Taylor Small Batch": 5499,
  "Lagavulin 16 Year": 10999,
  "Don Julio 1942": 15900,
  "Hendrick's Gin": 3649,
  "Tito's Handmade Vodka": 1999,
  "Redbreast 12 Year": 6999,
  "Mount Gay Black Barrel": 4295,
};

const bundledBottles = readBundledBottles();
const recognizer = await createOcrLabelRecognizer();

function getBottle(name: string, priceCents: number | null = null) {
  const bottle = bundledBottles.find((candidate) => candidate.name === name);
  assert(bottle, `${name} is not in the bundled catalog`);
  return { ...bottle, priceCents };
}

function recognizePhoto(photo: Buffer, mode: PhotoMode, bottles = bundledBottles) {
  recognizer.setCatalog(bottles);
  return recognizer.recognizePhoto(photo, mode);
}

function containsCenter([left, top, width, height]: Detection["box"], box: Detection["box"]) {
  const [x, y] = [box[0] + box[2] / 2, box[1] + box[3] / 2];
  return x > left && x < left + width && y > top && y < top + height;
}

test("reads the product, price and position of 15 bottles on a shelf", async () => {
  const bottles = Object.entries(SHELF_PRICES_CENTS).map((entry) => getBottle(...entry));

  const detections = await recognizePhoto(await renderShelfPhoto(bottles), "shelf");

  const detectionsByPosition = getShelfBoxes(15).map((bottleBox) =>
    detections
      .filter(({ box, confidence }) => confidence >= 0.6 && containsCenter(bottleBox, box))
      .map(({ candidateIds: [id], priceCents }) => ({ id, priceCents })),
  );
  expect(detections).toHaveLength(15);
  expect(detectionsByPosition).toEqual(bottles.map(({ id, priceCents }) => [{ id, priceCents }]));
});

test("reads a single bottle with its proof and price", async () => {
  const photo = await renderSinglePhoto(getBottle("Eagle Rare 10 Year", 4499));

  const detections = await recognizePhoto(photo, "single");

  expect(detections).toMatchObject([{ brand: "Eagle Rare", proof: 90, priceCents: 4499 }]);
  expect(detections[0]?.candidateIds[0]).toBe("eagle-rare-10-year:750");
});

test.each([
  ["greyscale", (image: Sharp) => image.toColourspace("b-w").jpeg()],
  ["CMYK", (image: Sharp) => image.toColourspace("cmyk").jpeg()],
  ["16-bit", (image: Sharp) => image.toColourspace("rgb16").png()],
  ["translucent", (image: Sharp) => image.ensureAlpha(0.7).png()],
  ["translucent greyscale", (image: Sharp) => image.toColourspace("b-w").ensureAlpha(0.7).png()],
])("reads a %s photo", async (_, convertImage) => {
  const image = sharp(await renderSinglePhoto(getBottle("Eagle Rare 10 Year")));

  const detections = await recognizePhoto(
    await convertImage(image).toBuffer(),
    "single",
    TEST_BOTTLES,
  );

  expect(detections).toMatchObject([{ brand: "Eagle Rare" }]);
});

test("gives the box in the upright image for EXIF orientation 6", async () => {
  const photo = await sharp(await renderSinglePhoto(getBottle("Buffalo Trace")))
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const [detection] = await recognizePhoto(photo, "single");

  assert(detection);
  expect(containsCenter([0.45, 0.5, 0.1, 0.2], detection.box)).toBe(true);
});

test("is not confident of Eagle Rare 17 when the catalog has only Eagle Rare 10", async () => {
  const photo = await renderSinglePhoto({ ...getBottle("Eagle Rare 17 Year"), proof: null });

  const [detection] = await recognizePhoto(photo, "single", TEST_BOTTLES);

  expect(detection?.candidateIds).toEqual(["Eagle Rare 10 Year"]);
  expect(detection?.confidence).toBeLessThan(0.6);
});

test("returns the name on a label that is not in the catalog", async () => {
  const photo = await renderSinglePhoto({ ...createBottle("Copper Heron", ""), priceCents: null });

  expect(await recognizePhoto(photo, "single")).toMatchObject([
    { label: "Copper Heron", candidateIds: [] },
  ]);
});

test("matches a bottle that a user added to the catalog", async () => {
  const bottle = createBottle("Copper Heron", "", { isBundled: false });
  const photo = await renderSinglePhoto({ ...bottle, priceCents: null });

  const [detection] = await recognizePhoto(photo, "single", [...bundledBottles, bottle]);

  expect(detection?.candidateIds[0]).toBe("Copper Heron");
});

test("identifies a bottle by its barcode alone", async () => {
  const [detection] = await recognizePhoto(
    await renderBarcode("012345678905"),
    "single",
    TEST_BOTTLES,
  );

  expect(detection?.candidateIds[0]).toBe("Weller Full Proof");
  expect(detection?.confidence).toBeGreaterThan(0.9);
});

test.each([
  ["single", 400, 300],
  ["shelf", 400, 300],
  ["single", 1, 1],
  ["shelf", 1, 1],
  ["single", 1, 20_000],
  ["single", 20_000, 1],
  ["shelf", 3000, 2],
  ["shelf", 2, 3000],
] as const)("finds nothing in a blank %s photo of %i x %i pixels", async (mode, width, height) => {
  const photo = await sharp({ create: { width, height, channels: 3, background: "gray" } })
    .jpeg()
    .toBuffer();

  expect(await recognizePhoto(photo, mode, TEST_BOTTLES)).toEqual([]);
});
