import { group, rollup } from "d3-array";
import { normalizeName } from "../../catalog/normalize-name";
import { COMMON_WORDS } from "../../catalog/vocabulary";
import type { CatalogBottle } from "../label-recognizer";
import { BOILERPLATE_WORDS } from "./label-vocabulary";
import { createProduct, type Product } from "./product";
import { buildTermIndex, type TermIndex } from "./term-index";

/** A word that this many brands use has no rarity left. */
const COMMON_BRAND_COUNT = 400;
const MIN_RARITY = 0.15;
const MAX_COMMON_WORD_RARITY = 0.45;
/** A word this rare (six brands at most) makes its products candidates. */
const MIN_KEYWORD_RARITY = 0.7;
/** Shorter words turn up by chance, inside other words and in misread text. */
const DISTINCTIVE_WORD_LENGTH = 5;

export interface CatalogIndex {
  terms: TermIndex;
  /** From 1 for a word of one brand down to `MIN_RARITY` for boilerplate. */
  rarityByWord: Map<string, number>;
  /** Products by their barcodes, their brand's words and their other rare words. */
  productsByKeyword: Map<string, Product[]>;
  bundledProductsByBrand: Map<string, Product[]>;
  /** Words with which several brands mark a variant, such as "madeira" or "peach". */
  variantWords: Set<string>;
  hasBarcodes: boolean;
}

function countBrands(products: Product[]): number {
  return new Set(products.map((product) => product.brandKey)).size;
}

function isVariantWord(word: string, products: Product[]): boolean {
  // Imported names also hold origins and packaging, which labels print on every variant.
  const variants = products.filter(
    ({ isBundled, expressionWords }) => isBundled && expressionWords.includes(word),
  );
  return /^[a-z]{4}/.test(word) && !BOILERPLATE_WORDS.has(word) && countBrands(variants) > 1;
}

function computeRarity(word: string, products: Product[]): number {
  if (BOILERPLATE_WORDS.has(word)) return MIN_RARITY;
  // Imported lists spell one brand in many ways, which must not make a bundled brand look common.
  const bundledProducts = products.filter((product) => product.isBundled);
  const countedProducts = bundledProducts.length > 0 ? bundledProducts : products;
  const brandCount = countBrands(countedProducts);
  const rarity =
    Math.sqrt(Math.min(1, word.length / DISTINCTIVE_WORD_LENGTH)) *
    (1 - Math.log(brandCount) / Math.log(COMMON_BRAND_COUNT));
  // Any label may print a year or a batch number.
  const isCommon =
    COMMON_WORDS.has(word) ||
    (/^\d{1,4}$/.test(word) && !products.some(({ brandKey }) => brandKey === word));
  return Math.max(MIN_RARITY, Math.min(rarity, isCommon ? MAX_COMMON_WORD_RARITY : 1));
}

export function buildCatalogIndex(bottles: CatalogBottle[]): CatalogIndex {
  const products = [...rollup(bottles, createProduct, ({ name }) => normalizeName(name)).values()];
  const productsByWord = rollup(
    products.flatMap((product) => product.allWords.map((word) => ({ word, product }))),
    (uses) => uses.map((use) => use.product),
    (use) => use.word,
  );
  const rarityByWord = new Map<string, number>();
  for (const [word, wordProducts] of productsByWord) {
    rarityByWord.set(word, computeRarity(word, wordProducts));
  }
  const getRarity = (word: string): number => rarityByWord.get(word) ?? 0;
  const isKeyword = (word: string, { brandWords }: Product): boolean =>
    getRarity(word) >= MIN_KEYWORD_RARITY ||
    (brandWords.includes(word) && brandWords.every((other) => getRarity(other) <= getRarity(word)));
  return {
    terms: buildTermIndex(products),
    rarityByWord,
    productsByKeyword: new Map(
      Array.from(productsByWord, ([word, wordProducts]) => [
        word,
        wordProducts.filter((product) => isKeyword(word, product)),
      ]),
    ),
    bundledProductsByBrand: group(
      products.filter((product) => product.isBundled),
      (product) => product.brandKey,
    ),
    variantWords: new Set(
      [...productsByWord].filter((entry) => isVariantWord(...entry)).map(([word]) => word),
    ),
    hasBarcodes: products.some((product) => product.upcs.length > 0),
  };
}
