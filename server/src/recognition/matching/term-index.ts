import { pairs, range, sort } from "d3-array";

const MAX_CANDIDATE_COUNT = 60;

/** A word, or adjacent words, that a label can print. */
export interface Term {
  /** The words without spaces, because OCR drops about a quarter of them. */
  text: string;
  words: string[];
  /** How many products print the term. */
  frequency: number;
}

export type TermIndex = Map<string, Term[]>;

function listTrigrams(text: string): string[] {
  return range(text.length - 2).map((index) => text.slice(index, index + 3));
}

/** Returns each word, each adjacent pair and the whole phrase. */
export function listWordSequences(words: string[]): string[][] {
  return [...words.map((word) => [word]), ...pairs(words), ...(words.length > 2 ? [words] : [])];
}

export function buildTermIndex(terms: Iterable<Term>): TermIndex {
  const termsByTrigram: TermIndex = new Map();
  for (const term of terms) {
    for (const trigram of new Set(listTrigrams(` ${term.text} `))) {
      const indexedTerms = termsByTrigram.get(trigram) ?? [];
      indexedTerms.push(term);
      termsByTrigram.set(trigram, indexedTerms);
    }
  }
  return termsByTrigram;
}

/** Returns a fixed number of terms, those with the largest share of their trigrams in `words`. */
export function findSimilarTerms(index: TermIndex, words: string[]): Term[] {
  const trigrams = new Set([words.join(""), ...words].flatMap((word) => listTrigrams(` ${word} `)));
  const sharedCounts = new Map<Term, number>();
  for (const trigram of trigrams) {
    for (const term of index.get(trigram) ?? []) {
      sharedCounts.set(term, (sharedCounts.get(term) ?? 0) + 1);
    }
  }
  const rankedTerms = sort(
    sharedCounts,
    ([term, sharedCount]) => -(sharedCount / term.text.length) * term.frequency ** 0.2,
  );
  return rankedTerms.slice(0, MAX_CANDIDATE_COUNT).map(([term]) => term);
}
