import type { TextRegion } from "../../src/recognition/geometry";
import type { CatalogBottle } from "../../src/recognition/label-recognizer";
import { buildCatalogIndex } from "../../src/recognition/matching/catalog-index";
import { findWords } from "../../src/recognition/matching/find-words";
import { decodeFrames, parseAlphabet } from "../../src/recognition/ocr/decode-frames";

const CHARACTERS = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));
const ALPHABET = parseAlphabet(CHARACTERS.join("\n"));

/** Decodes frames given as probabilities by character, where "" is the CTC blank. */
export function decodeTestFrames(frames: Record<string, number>[]) {
  const output = frames.flatMap((frame) =>
    ALPHABET.classes.map(({ character }) => frame[character] ?? 0),
  );
  return decodeFrames(Float32Array.from(output), ALPHABET);
}

/** A line that the model read with certainty. */
export function createTextLine(text: string, region: Partial<TextRegion> = {}) {
  const height = region.height ?? 40;
  return {
    x: 500,
    y: 500,
    angle: 0,
    curvature: 0,
    height,
    length: 0.5 * height * text.length,
    ...region,
    ...decodeTestFrames([...text].flatMap((character) => [{ [character]: 1 }, { "": 1 }])),
    hasRaisedCents: false,
  };
}

export function createBottle(
  brand: string,
  expression: string,
  overrides: Partial<CatalogBottle> = {},
): CatalogBottle {
  const name = `${brand} ${expression}`.trim();
  return {
    id: name,
    name,
    brand,
    category: "bourbon",
    proof: null,
    sizeMl: 750,
    isFlagship: false,
    isBundled: true,
    nicknames: [],
    labelPhrases: [],
    upcs: [],
    ...overrides,
  };
}

const WELLER_PHRASES = { labelPhrases: ["The Original Wheated Bourbon"] };

export const TEST_BOTTLES = [
  createBottle("Eagle Rare", "10 Year", { isFlagship: true, proof: 90 }),
  createBottle("Weller", "Special Reserve", { isFlagship: true, proof: 90, ...WELLER_PHRASES }),
  createBottle("Weller", "12 Year", { proof: 90, ...WELLER_PHRASES }),
  createBottle("Weller", "Antique 107", { proof: 107, ...WELLER_PHRASES }),
  createBottle("Weller", "Full Proof", { proof: 114, upcs: ["0012345678905"], ...WELLER_PHRASES }),
  createBottle("Maker's Mark", "", {
    isFlagship: true,
    proof: 90,
    labelPhrases: ["Star Hill Farm", "Loretto"],
  }),
  createBottle("Maker's Mark", "", { id: "Maker's Mark 1.75 L", sizeMl: 1750, isBundled: false }),
  createBottle("Maker's Mark", "46", { proof: 94 }),
  createBottle("Bulleit", "Bourbon", { isFlagship: true }),
  createBottle("Bulleit", "Rye", { category: "rye" }),
  createBottle("Blanton's", "Single Barrel", { isFlagship: true }),
  createBottle("Barrell", "Bourbon"),
  createBottle("Woodford Reserve", "Double Oaked"),
  createBottle("Woodford Reserve", "Double Double Oaked"),
];

export const TEST_INDEX = buildCatalogIndex(TEST_BOTTLES);
export const IMAGE_SIZE = { width: 1000, height: 1000 };

export function createLine(text: string, region: Partial<TextRegion> = {}, index = TEST_INDEX) {
  return findWords(index.terms, createTextLine(text, region));
}

export function createBarcodeLine(upc: string, region: Partial<TextRegion> = {}) {
  return { ...createLine("", region), probabilityByWord: new Map([[upc, 1]]) };
}

/** Stacks `texts` below a point, the first in large type. */
export function createLabel(texts: string[], { x = 500, y = 400 } = {}, index = TEST_INDEX) {
  return texts.map((text, row) =>
    createLine(text, { x, y: y + 35 * row, height: row === 0 ? 40 : 20 }, index),
  );
}
