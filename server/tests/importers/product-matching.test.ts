import { describe, expect, test } from "vitest";
import { readBundledCatalog } from "../../src/catalog/bundled-catalog";
import { BRAND_ALIASES } from "../../src/importers/catalog/brand-aliases";
import { identifyProducts } from "../../src/importers/catalog/identify-products";
import { parsePriceList } from "../../src/importers/catalog/price-list";
import { separateOmissions } from "../../src/importers/import-report";

// The rules depend on which words many brands use, so these tests need the whole catalog.
const bundledBottles = readBundledCatalog();

/** `row` is a name, optionally followed by a proof and a category. */
function findBundledName(row: string) {
  const { items } = separateOmissions(parsePriceList(`Name;Proof;Category\n${row}`, {}));
  const [identified] = identifyProducts(items, bundledBottles);
  if (!identified) throw new Error(`row "${row}" was skipped`);
  return bundledBottles.find((bottle) => bottle === identified.product)?.name;
}

describe.each<[string, [row: string, expectedName: string][]]>([
  [
    "a brand alone",
    [
      ["EAGLE RARE KY STRAIGHT BOURBON WHISKEY", "Eagle Rare 10 Year"],
      ["CASAMIGOS TEQUILA", "Casamigos Blanco"],
      ["VERY OLD BARTON;86", "Very Old Barton 86 Proof"],
      ["SMIRNOFF 80PRF", "Smirnoff No. 21 Vodka"],
    ],
  ],
  [
    "typos and synonyms",
    [
      ["EAGEL RARE 10YR 90PRF", "Eagle Rare 10 Year"],
      ["WOODFORD RESERVE DBL OAK", "Woodford Reserve Double Oaked"],
      ["BENRIACH SMOKY 12", "Benriach The Smoky Twelve"],
    ],
  ],
  [
    "a brand's alias",
    [
      ["STOLICHNAYA CUCUMBER", "Stoli Cucumber"],
      ["PLANTATION PINEAPPLE", "Planteray Stiggins' Fancy Pineapple"],
    ],
  ],
  [
    "a shortened name",
    [
      ["BAKERS 7YR;107", "Baker's 7 Year Single Barrel"],
      ["REMY MARTIN 1738", "Rémy Martin 1738 Accord Royal"],
      ["EVAN WILLIAMS 1783;86", "Evan Williams 1783 Small Batch"],
      ["MURRAY HILL CLUB;103", "Joseph Magnus Murray Hill Club"],
    ],
  ],
  [
    "an extended name",
    [
      ["EAGLE RARE 10YR FRANKFORT;90", "Eagle Rare 10 Year"],
      ["LARCENY SMALL BATCH SUPER BOWL EDITION;92", "Larceny Small Batch"],
      ["EL DORADO SPECIAL RESERVE 15YR", "El Dorado 15 Year"],
      ["WELLER SPECIAL RESERVE 7YR;90", "Weller Special Reserve"],
      ["DON JULIO 1942 ANEJO", "Don Julio 1942"],
    ],
  ],
  [
    "one bottling",
    [
      ["DON JULIO REPOSADO GIFTBOX", "Don Julio Reposado"],
      ["EAGLE RARE 10YR 2023", "Eagle Rare 10 Year"],
      ["EAGLE RARE SINGLE BARREL SELECT", "Eagle Rare 10 Year"],
      ["WELLER FULL PROOF BARREL PICK", "Weller Full Proof"],
      ["LITTLE BOOK CHAPTER 7: IN RETROSPECT", "Little Book"],
      ["MAKERS MARK WOOD FINISHING SERIES FAE-01", "Maker's Mark Wood Finishing Series"],
    ],
  ],
  [
    "a wrong value in another column",
    [
      ["HIGH WEST RENDEZVOUS;;BOURBON", "High West Rendezvous Rye"],
      ["EAGLE RARE;45", "Eagle Rare 10 Year"],
    ],
  ],
])("%s", (_topic, cases) => {
  test.each(cases)("%s is %s", (row, expectedName) => {
    expect(findBundledName(row)).toBe(expectedName);
  });
});

test.each([
  ["another age", "EAGLE RARE 14YR;90"],
  ["another proof", "EAGLE RARE;115"],
  ["another spirit", "EAGLE RARE VODKA;90"],
  ["a bourbon brand's single malt", "EAGLE RARE SINGLE MALT;90"],
  ["a rum named like a whiskey", "BARRELL PRIVATE RELEASE RUM"],
  ["a distiller's edition", "EAGLE RARE DISTILLERS EDITION;90"],
  ["a cocktail of half the proof", "ON THE ROCKS SPARKLING MARGARITA;20"],
  ["a bourbon brand's blended whiskey", "EAGLE RARE BLENDED WHISKEY;90"],
  ["another cask", "EAGLE RARE 10YR MADEIRA CASK;90"],
  ["one of two flavors", "SVEDKA PINEAPPLE;70"],
  ["a sibling product's line", "PATRON AHUMADO REPOSADO;80"],
  ["a barrel pick at another proof", "WELLER 12YR BARREL PICK;120"],
  ["a name that shortens two products", "MACALLAN 30YR;86"],
])("matches no bundled product for %s", (_description, row) => {
  expect(findBundledName(row)).toBeUndefined();
});

test("has aliases only for bundled brands", () => {
  const brands = new Set(bundledBottles.map((bottle) => bottle.brand));

  expect([...BRAND_ALIASES.keys()].filter((brand) => !brands.has(brand))).toEqual([]);
});
