import { describe, expect, test } from "vitest";
import { readBundledCatalog } from "../../src/catalog/bundled-catalog";
import { BOTTLE_CATEGORIES, WHISKEY_CATEGORIES } from "../../src/catalog/categories";
import { normalizeName, tokenizeName } from "../../src/catalog/normalize-name";

/** The common US standards of fill for distilled spirits. */
const LEGAL_SIZES_ML = [50, 100, 200, 375, 700, 720, 750, 900, 1000, 1750, 1800];

const bottles = readBundledCatalog();

function findDuplicates(values: string[]): string[] {
  return [...values].sort().filter((value, index, sorted) => value === sorted[index - 1]);
}

describe("bundled catalog", () => {
  test("has at least 2,000 products", () => {
    expect(bottles.length).toBeGreaterThanOrEqual(2000);
  });

  test.each(BOTTLE_CATEGORIES)("has at least 100 products in category %s", (category) => {
    const categoryBottles = bottles.filter((bottle) => bottle.category === category);

    expect(categoryBottles.length).toBeGreaterThanOrEqual(100);
  });

  test("gives each product a unique catalog key", () => {
    expect(findDuplicates(bottles.map((bottle) => bottle.catalogKey))).toEqual([]);
  });

  test("has at most one flagship per brand", () => {
    const flagships = bottles.filter((bottle) => bottle.isFlagship);

    expect(findDuplicates(flagships.map((bottle) => bottle.brand))).toEqual([]);
  });

  test("marks a brand's only product as its flagship", () => {
    const multiProductBrands = new Set(findDuplicates(bottles.map((bottle) => bottle.brand)));
    const onlyProducts = bottles.filter((bottle) => !multiProductBrands.has(bottle.brand));

    expect(onlyProducts.filter((bottle) => !bottle.isFlagship)).toEqual([]);
  });

  test("has one spelling per brand", () => {
    const spellings = [...new Set(bottles.map((bottle) => bottle.brand))];

    expect(findDuplicates(spellings.map((brand) => tokenizeName(brand).join("")))).toEqual([]);
  });

  test("includes the brand in each name", () => {
    const invalidBottles = bottles.filter(
      ({ name, brand }) => !normalizeName(name).includes(normalizeName(brand)),
    );

    expect(invalidBottles).toEqual([]);
  });

  test("has proofs from 15 to 190", () => {
    const invalidBottles = bottles.filter(
      ({ proof }) => proof !== null && (proof < 15 || proof > 190),
    );

    expect(invalidBottles).toEqual([]);
  });

  test("has no whiskey below the legal minimum of 80 proof", () => {
    const whiskeys = bottles.filter((bottle) => WHISKEY_CATEGORIES.includes(bottle.category));

    expect(whiskeys.filter(({ proof }) => proof !== null && proof < 80)).toEqual([]);
  });

  test("has only legal bottle sizes", () => {
    const invalidBottles = bottles.filter(
      ({ sizeMl }) => sizeMl !== null && !LEGAL_SIZES_ML.includes(sizeMl),
    );

    expect(invalidBottles).toEqual([]);
  });

  test("assigns each nickname to one product", () => {
    const nicknames = bottles.flatMap((bottle) => bottle.nicknames);

    expect(findDuplicates(nicknames.map(normalizeName))).toEqual([]);
  });

  test("uses no product name as a nickname", () => {
    const names = new Set(bottles.map((bottle) => normalizeName(bottle.name)));
    const nicknames = bottles.flatMap((bottle) => bottle.nicknames);

    expect(nicknames.filter((nickname) => names.has(normalizeName(nickname)))).toEqual([]);
  });
});
