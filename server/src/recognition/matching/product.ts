import { pairs } from "d3-array";
import { normalizeName, tokenizeName } from "../../catalog/normalize-name";
import { STANDARD_SIZE_ML } from "../../catalog/sizes";
import type { CatalogBottle } from "../label-recognizer";
import { UNPRINTED_WORDS } from "./label-vocabulary";
import { parseAge } from "./parse-attributes";

/** One name in the catalog, in all its sizes. */
export interface Product {
  /** The bottle that stands for the product when the photo shows no size. */
  defaultBottle: CatalogBottle;
  bottles: CatalogBottle[];
  brandKey: string;
  brandWords: string[];
  /** The words of the name that tell the product from others of its brand. */
  expressionWords: string[];
  /** Adjacent words of the expression, such as "single barrel". */
  expressionPairs: string[];
  phrases: string[][];
  /** The brand, expression and phrase words, and the barcodes. */
  allWords: string[];
  /** The brand, the name and each phrase as printed, `UNPRINTED_WORDS` included. */
  printedTexts: string[][];
  upcs: string[];
  ageYears: number | null;
  isFlagship: boolean;
  isBundled: boolean;
}

/** Joins initials, as in "E.H. Taylor" and "J&B", since one letter matches almost any text. */
function tokenizeLabel(text: string): string[] {
  const joinedText = normalizeName(text).replace(/(?<=\b[a-z]) (?=[a-z]\b)|\./g, "");
  return tokenizeName(joinedText).filter((word) => /\d|../.test(word));
}

function listSignificantWords(words: string[], excludedWords: string[]): string[] {
  const isExcluded = (word: string): boolean =>
    UNPRINTED_WORDS.has(word) ||
    excludedWords.some((other) => word === other || word === `${other}s`);
  return [...new Set(words)].filter((word) => !isExcluded(word));
}

export function createProduct(bottles: CatalogBottle[]): Product {
  const getPreference = ({ sizeMl, isBundled }: CatalogBottle): number =>
    sizeMl === STANDARD_SIZE_ML ? 2 : Number(isBundled);
  const defaultBottle = bottles.reduce((best, bottle) =>
    getPreference(bottle) > getPreference(best) ? bottle : best,
  );
  const brand = tokenizeLabel(defaultBottle.brand);
  const name = tokenizeLabel(defaultBottle.name);
  // A label can print a name without the brand, such as that of a bottle merged into this one.
  // Nicknames of one word are mostly initials, which no label prints.
  const aliases = [...new Set(bottles.flatMap((bottle) => bottle.nicknames))]
    .filter((nickname) => nickname.includes(" "))
    .map(tokenizeLabel)
    .filter((words) => !words.some((word) => brand.includes(word)));
  const labelPhrases = [...defaultBottle.labelPhrases.map(tokenizeLabel), ...aliases];
  const brandWords = listSignificantWords(brand, []);
  // "Double Double Oaked" differs from "Double Oaked" only by the repetition.
  const repetitions = pairs(name)
    .filter(([first, second]) => first === second)
    .map((pair) => pair.join(" "));
  const expressionWords = [...listSignificantWords(name, brandWords), ...repetitions];
  const phrases = labelPhrases.map((words) => listSignificantWords(words, [...brand, ...name]));
  const upcs = bottles.flatMap((bottle) => bottle.upcs);
  return {
    defaultBottle,
    bottles,
    brandKey: brandWords.join(""),
    brandWords,
    expressionWords,
    expressionPairs: pairs(name)
      .filter((pair) => pair.every((word) => expressionWords.includes(word) || word === "label"))
      .map((pair) => pair.join(" ")),
    phrases,
    allWords: [...new Set([...brandWords, ...expressionWords, ...phrases.flat(), ...upcs])],
    printedTexts: [brand, name, ...labelPhrases],
    upcs,
    ageYears: parseAge(defaultBottle.name),
    isFlagship: bottles.some((bottle) => bottle.isFlagship),
    isBundled: bottles.some((bottle) => bottle.isBundled),
  };
}
