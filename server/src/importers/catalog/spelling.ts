import { greatest, group, rollup } from "d3-array";
import { tokenizeName } from "../../catalog/normalize-name";
import { createSpellingMap, STANDARD_SPELLINGS } from "../../catalog/vocabulary";
import { convertToTitleCase } from "../title-case";

/** Standard spellings that would misprint a label: "Scotch Whisky", "Stagg Jr.", "Number Juan". */
const LITERAL_WORD_PATTERN = /^(whisky|jr|co|number|bottle|barrels|saint|years)$/;
/** Abbreviations and typos that are unambiguous in a price list, but not in a query or on a label. */
const LIST_SPELLINGS = createSpellingMap({
  anniversary: "aniv aniversary",
  cabernet: "cab",
  collection: "coll",
  estate: "est",
  flavored: "fl flv",
  limited: "limit",
  malt: "mlt",
  margarita: "marg",
  organic: "org",
  premium: "prem",
  private: "priv pvt prvt",
  release: "rel",
  silver: "sliver",
  single: "sng",
  straight: "str striaght",
  strawberry: "strwb strwbry",
  whiskey: "why wky whk whky",
});
const MIN_RESPELLED_WORD_LENGTH = 4;

function expandAbbreviations(name: string): string {
  return name
    .toLowerCase()
    .replace(/(?<=\s)([a-z]+)\.?(?=\s|$)/g, (text, word: string) =>
      LITERAL_WORD_PATTERN.test(word)
        ? text
        : (STANDARD_SPELLINGS.get(word) ?? LIST_SPELLINGS.get(word) ?? text),
    );
}

/** Returns a function that writes a listed name the way that `bundledNames` spell their words. */
export function createNameSpeller(bundledNames: string[]): (name: string) => string {
  const words = bundledNames
    .flatMap((name) => name.split(" "))
    .filter((word) => /^\p{L}+$/u.test(word));
  const spellings = rollup(
    words.filter((word) => word.length >= MIN_RESPELLED_WORD_LENGTH),
    (variants) => greatest(group(variants, String).values(), (uses) => uses.length)?.[0],
    (word) => tokenizeName(word).join(""),
  );
  return (name) =>
    convertToTitleCase(expandAbbreviations(name)).replace(
      /\p{L}+/gu,
      (word) => spellings.get(word.toLowerCase()) ?? word,
    );
}
