import { expect, test } from "vitest";
import { findPriceTags } from "../../src/recognition/prices/find-price-tags";
import { createLine } from "./factories";

function readStackedPrices(upperText: string, lowerText: string, lowerHeight = 40) {
  const lines = [createLine(upperText), createLine(lowerText, { y: 540, height: lowerHeight })];
  return findPriceTags(lines).map((tag) => tag.priceCents);
}

test.each([
  ["REG $19.99", "SALE $14.99"],
  ["WAS $19.99", "$14.99"],
  ["SAVE $5.00", "$14.99"],
  ["$19.99 PER LITER", "$14.99"],
  ["2 FOR $25.00", "$14.99"],
])("takes the payable price from %j over %j", (upperText, lowerText) => {
  expect(readStackedPrices(upperText, lowerText)).toEqual([1499]);
});

test("takes the clearly larger of two unlabelled prices", () => {
  expect(readStackedPrices("$14.99", "$19.99", 20)).toEqual([1499]);
});

test("gives no price for two unlabelled prices of one size", () => {
  expect(readStackedPrices("$14.99", "$19.99")).toEqual([null]);
});

test("skips a price under a unit price caption", () => {
  const tags = findPriceTags([
    createLine("UNIT PRICE", { x: 350, y: 470, height: 16 }),
    createLine("$19.99", { x: 350 }),
    createLine("YOUR PRICE", { y: 470, height: 16 }),
    createLine("$14.99"),
  ]);

  expect(tags).toMatchObject([{ priceCents: 1499 }]);
});

test("joins dollars with raised cents that are a separate line", () => {
  const lines = [createLine("$47"), createLine("45", { x: 542, y: 490, height: 20 })];

  expect(findPriceTags(lines)).toMatchObject([{ priceCents: 4745 }]);
});

test("keeps neighboring tags apart", () => {
  const lines = [createLine("$14.99"), createLine("$19.99", { x: 650 })];

  expect(findPriceTags(lines)).toMatchObject([{ priceCents: 1499 }, { priceCents: 1999 }]);
});

test("holds the name above the price but not the label above the tag", () => {
  const [tag] = findPriceTags([
    createLine("BULLEIT", { y: 300 }),
    createLine("BULLEIT RYE", { y: 465, height: 16 }),
    createLine("$29.99"),
  ]);

  expect(tag?.textLines).toMatchObject([{ text: "BULLEIT RYE" }]);
});

test("ignores a price that was read with low confidence", () => {
  expect(findPriceTags([{ ...createLine("$14.99"), confidence: 0.6 }])).toEqual([]);
});
