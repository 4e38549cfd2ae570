import { group } from "d3-array";
import { expect, test } from "vitest";
import { readBundledCatalog } from "../../src/catalog/bundled-catalog";
import { tokenizeName } from "../../src/catalog/normalize-name";
import { computeProductKey, isSameProduct } from "../../src/catalog/product-identity";

function createProduct(name: string) {
  return { name, brand: "", category: "other" as const };
}

test.each([
  ["Añejo™ Høst", ["anejo", "host"]],
  ["WT101 116.8", ["wt", "101", "116.8"]],
])("tokenizes %s", (text, expectedTokens) => {
  expect(tokenizeName(text)).toEqual(expectedTokens);
});

test.each([
  ["The Glenlivet 12 Years Old", "GLENLIVET 12YR"],
  ["WhistlePig 10", "Whistle Pig 10"],
  ["Buchanan's DeLuxe", "Buchanan Deluxe Scotch Whisky"],
  ["Heaven Hill Bottled in Bond", "HEAVEN HILL BIB"],
  ["Hennessy V.S.", "Hennessy VS"],
])("%s is the same product as %s", (first, second) => {
  expect(isSameProduct(createProduct(first), createProduct(second))).toBe(true);
});

test.each([
  ["Redbreast 12", "Redbreast 21"],
  ["Crown Royal", "Crown Royal Rye"],
  ["Arrow Peach Brandy", "Arrow Peach Schnapps"],
  ["Woodford Double Oaked", "Woodford Double Double Oaked"],
  ["Templeton Rum Cask", "Templeton Tequila Cask"],
  ["Arrow Lemon", "Arrow Melon"],
])("%s is another product than %s", (first, second) => {
  expect(isSameProduct(createProduct(first), createProduct(second))).toBe(false);
});

test("tells all bundled products apart", () => {
  const keyGroups = [...group(readBundledCatalog(), computeProductKey).values()];

  const duplicates = keyGroups.flatMap((bottles) =>
    bottles.filter((bottle) =>
      bottles.some((other) => other !== bottle && isSameProduct(bottle, other)),
    ),
  );

  expect(duplicates.map((bottle) => bottle.name)).toEqual([]);
});
