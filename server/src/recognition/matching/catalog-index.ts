import { group, rollup } from "d3-array";
import { normalizeName, tokenizeName } from "../../catalog/normalize-name";
import type { CatalogBottle } from "../label-recognizer";
import { BOILERPLATE_WORDS, FILLER_WORDS } from "./label-vocabulary";
import { parseAge } from "./parse-attributes";
import { buildTermIndex, listWordSequences, type Term, type TermIndex } from "./term-index";

/** The frequency of a boilerplate word, on the scale of products that print it. */
const BOILERPLATE_FREQUENCY = 150;
/** An imported or user-made product counts for less: it is rarer, and its name is unchecked. */
const UNBUNDLED_FREQUENCY = 0.1;
/** A word that this many brands use has no rarity left. */
const COMMON_BRAND_COUNT = 400;
const MIN_RARITY = 0.15;
const MIN_KEYWORD_RARITY = 0.7;

/** One name in the catalog, in all its sizes. */
export interface Product {
  /** The bottle that stands for the product when the photo shows no size. */
  defaultBottle: CatalogBottle;
  bottles: CatalogBottle[];
  brandKey: string;
  brandWords: string[];
  /** The words of the name that tell the product from others of its brand. */
  expressionWords: string[];
  phrases: string[][];
  ageYears: number | null;
  isFlagship: boolean;
}

export interface CatalogIndex {
  terms: TermIndex;
  /** From 1 for a word of one brand down to `MIN_RARITY` for boilerplate. */
  rarityByWord: Map<string, number>;
  /** Products by their brand's words and their other rare words. */
  productsByKeyword: Map<string, Product[]>;
  productsByBrand: Map<string, Product[]>;
  bottlesByUpc: Map<string, CatalogBottle>;
}

function listSignificantWords(text: string, excludedWords: string[] = []): string[] {
  const isExcluded = (word: string): boolean =>
    FILLER_WORDS.has(word) || excludedWords.some((other) => word === other || word === `${other}s`);
  return [...new Set(tokenizeLabel(text))].filter((word) => !isExcluded(word));
}

/** Joins initials, as in "E.H. Taylor" and "J&B", since one letter matches almost any text. */
function tokenizeLabel(text: string): string[] {
  const joinedText = normalizeName(text).replace(/(?<=\b[a-z]) (?=[a-z]\b)|\./g, "");
  return tokenizeName(joinedText).filter((word) => /\d|../.test(word));
}

function createProduct(bottles: CatalogBottle[]): Product {
  const defaultBottle = bottles.reduce((best, bottle) =>
    bottle.sizeMl === 750 && best.sizeMl !== 750 ? bottle : best,
  );
  const { name, brand } = defaultBottle;
  const brandWords = listSignificantWords(brand);
  const expressionWords = listSignificantWords(name, brandWords);
  const phrases = [...new Set(bottles.flatMap((bottle) => bottle.labelPhrases))];
  return {
    defaultBottle,
    bottles,
    brandKey: brandWords.join(""),
    brandWords,
    expressionWords,
    phrases: phrases.map((text) => listSignificantWords(text, [...brandWords, ...expressionWords])),
    ageYears: parseAge(name),
    isFlagship: bottles.some((bottle) => bottle.isFlagship),
  };
}

function listTerms(products: Product[]): Iterable<Term> {
  const termsByKey = new Map<string, Term>();
  const addTerm = (key: string, frequency: number): void => {
    const words = key.split(" ");
    const term = termsByKey.get(key) ?? { text: words.join(""), words, frequency: 0 };
    term.frequency += frequency;
    termsByKey.set(key, term);
  };
  for (const word of BOILERPLATE_WORDS) addTerm(word, BOILERPLATE_FREQUENCY);
  for (const { bottles, defaultBottle } of products) {
    const texts = [
      defaultBottle.brand,
      defaultBottle.name,
      ...bottles.flatMap((bottle) => bottle.labelPhrases),
    ];
    const sequences = texts.flatMap((text) => listWordSequences(tokenizeLabel(text)));
    for (const key of new Set(sequences.map((words) => words.join(" ")))) {
      addTerm(key, defaultBottle.isBundled ? 1 : UNBUNDLED_FREQUENCY);
    }
  }
  return termsByKey.values();
}

export function listProductWords(product: Product): string[] {
  return [
    ...new Set([...product.brandWords, ...product.expressionWords, ...product.phrases.flat()]),
  ];
}

function computeRarity(word: string, products: Product[]): number {
  if (BOILERPLATE_WORDS.has(word)) return MIN_RARITY;
  const brandCount = new Set(products.map((product) => product.brandKey)).size;
  // Short words turn up by chance, in other words and in misread text.
  const lengthFactor = Math.min(1, (word.length + 2) / (5 + 2));
  return Math.max(
    MIN_RARITY,
    lengthFactor * (1 - Math.log(brandCount) / Math.log(COMMON_BRAND_COUNT)),
  );
}

export function buildCatalogIndex(bottles: CatalogBottle[]): CatalogIndex {
  const products = [...rollup(bottles, createProduct, ({ name }) => normalizeName(name)).values()];
  const productsByWord = rollup(
    products.flatMap((product) => listProductWords(product).map((word) => ({ word, product }))),
    (uses) => uses.map((use) => use.product),
    (use) => use.word,
  );
  const rarityByWord = new Map<string, number>();
  const productsByKeyword = new Map<string, Product[]>();
  for (const [word, wordProducts] of productsByWord) {
    const rarity = computeRarity(word, wordProducts);
    rarityByWord.set(word, rarity);
    productsByKeyword.set(
      word,
      wordProducts.filter(
        ({ brandWords }) =>
          rarity >= MIN_KEYWORD_RARITY || (rarity > MIN_RARITY && brandWords.includes(word)),
      ),
    );
  }
  return {
    terms: buildTermIndex(listTerms(products)),
    rarityByWord,
    productsByKeyword,
    productsByBrand: group(products, (product) => product.brandKey),
    bottlesByUpc: new Map(bottles.flatMap((bottle) => bottle.upcs.map((upc) => [upc, bottle]))),
  };
}
