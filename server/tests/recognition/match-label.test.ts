import { expect, test } from "vitest";
import { buildCatalogIndex } from "../../src/recognition/matching/catalog-index";
import { matchLabel } from "../../src/recognition/matching/match-label";
import {
  createBarcodeLine,
  createBottle,
  createLabel,
  TEST_BOTTLES,
  TEST_INDEX,
} from "./factories";

function matchTexts(texts: string[], index = TEST_INDEX) {
  const match = matchLabel(index, createLabel(texts, {}, index));
  const names = match?.candidates.map((product) => product.defaultBottle.name) ?? [];
  return { names, confidence: match?.confidence ?? 0 };
}

test.each([
  [["Maker's Mark", "BOURBON"], "Maker's Mark"],
  [["Maker's Mark", "46", "BOURBON"], "Maker's Mark 46"],
  [["WELLER", "AGED 12 YEARS"], "Weller 12 Year"],
  [["Heller", "THE ORIGINAL WHEATED BOURBON", "ANTIQUE 107"], "Weller Antique 107"],
  [["WELLER", "FULL", "PROOF"], "Weller Full Proof"],
  [["BULLEIT", "STRAIGHT RYE WHISKEY"], "Bulleit Rye"],
  [["WOODFORD RESERVE", "DOUBLE OAKED"], "Woodford Reserve Double Oaked"],
  [["WOODFORD RESERVE", "DOUBLE DOUBLE OAKED"], "Woodford Reserve Double Double Oaked"],
])("is confident that %j is %s", (texts, expectedName) => {
  const { names, confidence } = matchTexts(texts);

  expect(names[0]).toBe(expectedName);
  expect(confidence).toBeGreaterThan(0.6);
});

test("finds a product by its label phrases when the brand is illegible", () => {
  expect(matchTexts(["STAR HILL FARM", "LORETTO"]).names[0]).toBe("Maker's Mark");
});

test("finds a product by the name of a bottle that was merged into it", () => {
  const bottle = createBottle("Marshland", "Bourbon", { nicknames: ["Copper Heron"] });
  const index = buildCatalogIndex([bottle, ...TEST_BOTTLES]);

  expect(matchTexts(["COPPER HERON"], index).names).toEqual(["Marshland Bourbon"]);
});

test("tells siblings apart by proof", () => {
  const index = buildCatalogIndex([
    createBottle("Wild Turkey", "Longbranch", { proof: 86 }),
    createBottle("Wild Turkey", "Rare Breed", { proof: 116.8 }),
  ]);

  expect(matchTexts(["WILD TURKEY", "58.4% ALC/VOL"], index).names[0]).toBe(
    "Wild Turkey Rare Breed",
  );
});

test("prefers a barcode to the label's text", () => {
  const barcodeLine = createBarcodeLine("0012345678905");

  const match = matchLabel(TEST_INDEX, [
    ...createLabel(["WELLER", "SPECIAL RESERVE"]),
    barcodeLine,
  ]);

  expect(match?.product.defaultBottle.name).toBe("Weller Full Proof");
});

test("prefers a bundled product to an imported one with the same words", () => {
  const importedBottle = createBottle("Bulleit", "Rye Whiskey", {
    category: "rye",
    isBundled: false,
  });
  const index = buildCatalogIndex([importedBottle, ...TEST_BOTTLES]);

  expect(matchTexts(["BULLEIT", "RYE WHISKEY"], index).names[0]).toBe("Bulleit Rye");
});

test("is not confident of an imported product whose name shortens a bundled one", () => {
  const index = buildCatalogIndex([
    createBottle("Balvenie", "Caribbean Rum Cask Finish Edition", { category: "scotch" }),
    createBottle("Balvenie", "Caribbean", { category: "scotch", isBundled: false }),
  ]);
  const texts = ["BALVENIE", "CARIBBEAN", "SINGLE MALT SCOTCH WHISKY", "PRODUCT OF SCOTLAND"];

  expect(matchTexts(texts, index).confidence).toBeLessThan(0.6);
});

test("stays confident of a label with a word that only imported names share", () => {
  const index = buildCatalogIndex([
    ...TEST_BOTTLES,
    createBottle("Marshland", "Handcrafted", { isBundled: false }),
    createBottle("Copper Heron", "Handcrafted", { isBundled: false }),
  ]);

  expect(matchTexts(["Maker's Mark", "HANDCRAFTED", "BOURBON"], index).confidence).toBeGreaterThan(
    0.6,
  );
});

test("offers three siblings, the flagship first, when only the brand is legible", () => {
  const { names } = matchTexts(["WELLER"]);

  expect(names).toEqual(["Weller Special Reserve", "Weller 12 Year", "Weller Full Proof"]);
});

test.each([
  ["only the brand", ["WELLER", "BOURBON"]],
  ["an age that the catalog lacks", ["EAGLE RARE", "17 YEARS OLD", "BOURBON"]],
  ["a bare age that the catalog lacks", ["EAGLE RARE", "17", "BOURBON"]],
  ["an age after the brand that the catalog lacks", ["Eagle Rare 17", "BOURBON"]],
  ["a proof that the catalog lacks", ["Maker's Mark", "BOURBON", "110 PROOF"]],
])("is not confident of a label with %s", (_, texts) => {
  expect(matchTexts(texts).confidence).toBeLessThan(0.6);
});

test("is not confident of a label with a finish that only other brands list", () => {
  const index = buildCatalogIndex([
    ...TEST_BOTTLES,
    createBottle("Balvenie", "Madeira Cask"),
    createBottle("Tyrconnell", "Madeira Cask"),
  ]);

  expect(matchTexts(["Maker's Mark", "MADEIRA CASK", "BOURBON"], index).confidence).toBeLessThan(
    0.6,
  );
});

test("matches nothing to boilerplate", () => {
  expect(matchTexts(["KENTUCKY STRAIGHT", "BOURBON WHISKEY"]).names).toEqual([]);
});
