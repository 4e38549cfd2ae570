import { pairs, range } from "d3-array";
import { tokenizeName } from "../../catalog/normalize-name";
import { BOILERPLATE_WORDS, CATEGORY_WORDS } from "./label-vocabulary";
import type { Product } from "./product";

/** However large the catalog, a line is aligned with only this many terms. */
const MAX_SIMILAR_TERM_COUNT = 50;
// How often a term is printed, in units of one ordinary bundled product that prints it.
const BOILERPLATE_FREQUENCY = 50;
const FLAGSHIP_FREQUENCY = 3;
const UNBUNDLED_FREQUENCY = 0.1;
/** Small, so that frequency decides only between terms of similar spelling. */
const FREQUENCY_EXPONENT = 0.2;

/** A word, or adjacent words, that a label can print. */
interface Term {
  /** The words without spaces, because OCR drops about a quarter of them. */
  text: string;
  words: string[];
  frequency: number;
}

/** Terms by the trigrams of their text. */
export type TermIndex = Map<string, Term[]>;

function listTrigrams(text: string): string[] {
  const paddedText = ` ${text} `;
  return range(text.length).map((index) => paddedText.slice(index, index + 3));
}

/** Returns each word, each adjacent pair and the whole phrase. */
function listWordSequences(words: string[]): string[] {
  return [...words, ...pairs(words).map((pair) => pair.join(" ")), words.join(" ")];
}

function listTerms(products: Product[]): Iterable<Term> {
  const termsByKey = new Map<string, Term>();
  const addTerm = (key: string, frequency: number, words = key.split(" ")): void => {
    const term = termsByKey.get(key) ?? { text: key.replace(/[ ']/g, ""), words, frequency: 0 };
    term.frequency += frequency;
    termsByKey.set(key, term);
  };
  for (const word of new Set([...BOILERPLATE_WORDS, ...CATEGORY_WORDS])) {
    addTerm(word, BOILERPLATE_FREQUENCY);
  }
  for (const { printedTexts, defaultBottle, isBundled, isFlagship } of products) {
    const frequency = (isBundled ? 1 : UNBUNDLED_FREQUENCY) * (isFlagship ? FLAGSHIP_FREQUENCY : 1);
    const keys = isBundled ? printedTexts.flatMap(listWordSequences) : printedTexts.flat();
    for (const key of new Set(keys)) addTerm(key, frequency);
    // The small "'s" of a brand such as Tito's is often lost.
    const possessives = tokenizeName(defaultBottle.brand.match(/\w{4,}['’]s\b/)?.[0] ?? "");
    for (const word of possessives) addTerm(`${word.slice(0, -1)}'`, frequency, [word]);
  }
  return termsByKey.values();
}

export function buildTermIndex(products: Product[]): TermIndex {
  const index: TermIndex = new Map();
  for (const term of listTerms(products)) {
    // Short numbers are only ever matched exactly.
    if (/^\d{1,3}$/.test(term.text)) continue;
    for (const trigram of new Set(listTrigrams(term.text))) {
      const terms = index.get(trigram) ?? [];
      terms.push(term);
      index.set(trigram, terms);
    }
  }
  return index;
}

/** Returns the terms with the largest share of their trigrams in `words`, favoring common ones. */
export function findSimilarTerms(index: TermIndex, words: string[]): Term[] {
  const sharedCounts = new Map<Term, number>();
  for (const trigram of new Set([words.join(""), ...words].flatMap(listTrigrams))) {
    for (const term of index.get(trigram) ?? []) {
      sharedCounts.set(term, (sharedCounts.get(term) ?? 0) + 1);
    }
  }
  const candidates = Array.from(sharedCounts, ([term, sharedCount]) => ({
    term,
    similarity: (sharedCount / term.text.length) * term.frequency ** FREQUENCY_EXPONENT,
  }));
  return candidates
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_SIMILAR_TERM_COUNT)
    .map(({ term }) => term);
}
