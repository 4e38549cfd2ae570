import { expect, test } from "vitest";
import { buildCatalogIndex } from "../../src/recognition/matching/catalog-index";
import { findWords } from "../../src/recognition/matching/find-words";
import { findSimilarTerms } from "../../src/recognition/matching/term-index";
import {
  createBottle,
  createLine,
  createTextLine,
  decodeTestFrames,
  TEST_BOTTLES,
  TEST_INDEX,
} from "./factories";

function getProbability(text: string, word: string) {
  return createLine(text).probabilityByWord.get(word) ?? 0;
}

test.each([
  ["without spaces", "WOODFORDRESERVE", "woodford"],
  ["with a wrong letter", "WOODFARD", "woodford"],
  ["that wraps around the bottle", "WOODFO", "woodford"],
  ["without its possessive", "Maker", "makers"],
  ["that a tag abbreviates", "WELLER SPCL RSV", "reserve"],
  ["whose zero was read as a letter", "AGED 1O YEARS", "10"],
])("finds a word %s", (_, text, word) => {
  expect(getProbability(text, word)).toBeGreaterThan(0.6);
});

test.each([
  ["a brand in a common word", "SINGLE BARREL", "barrell"],
  ["a number in a longer number", "1076", "107"],
  ["a number in a price", "$46.99", "46"],
  ["a number in a percentage", "46% ALC/VOL", "46"],
  ["a brand in unrelated text", "CHARDONNAY", "weller"],
])("does not find %s", (_, text, word) => {
  expect(getProbability(text, word)).toBeLessThan(0.1);
});

test("uses the letters that the model ranked second", () => {
  const frames: Record<string, number>[] = [
    { H: 0.6, W: 0.4 },
    { e: 1 },
    { l: 1 },
    { "": 1 },
    { t: 0.6, l: 0.4 },
    { e: 1 },
    { r: 1 },
  ];

  const line = findWords(TEST_INDEX.terms, { ...createTextLine(""), ...decodeTestFrames(frames) });

  expect(line.text).toBe("Helter");
  expect(line.probabilityByWord.get("weller")).toBeGreaterThan(0.9);
});

test("aligns a line with at most 50 terms of a large catalog", () => {
  const letters = [..."abcdefghijklmnopqrstuvwxyz"];
  const similarBottles = letters.flatMap((first) =>
    letters.map((second) => createBottle(`Well${first}${second}ton`, "")),
  );
  const { terms } = buildCatalogIndex([...similarBottles, ...TEST_BOTTLES]);

  const similarTerms = findSimilarTerms(terms, ["weller"]);

  expect(similarTerms).toHaveLength(50);
  expect(similarTerms[0]?.text).toBe("weller");
});
