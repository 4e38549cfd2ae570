import { sum } from "d3-array";
import { sql } from "kysely";
import type { Database } from "../../database/connect";
import { isNumber } from "../normalize-name";
import { stemWord } from "../product-identity";
import { computePhoneticKey, isTypoOf, listTranspositions } from "../typos";
import { NUMBER_WORDS } from "../vocabulary";
import type { ParsedQuery, SearchTerm } from "./parse-query";

const MIN_WORD_LENGTH = 5;
/** Most short words are one edit from some name, so they need the context of a longer query. */
const MIN_WORD_LENGTH_IN_LONG_QUERY = 3;
const MIN_LONG_QUERY_LENGTH = 7;
const MIN_MISSPELLED_PREFIX_LENGTH = 6;

function listCorrectableTerms({ terms }: ParsedQuery): SearchTerm[] {
  const isLongQuery = sum(terms, (term) => term.word.length) >= MIN_LONG_QUERY_LENGTH;
  const minLength = isLongQuery ? MIN_WORD_LENGTH_IN_LONG_QUERY : MIN_WORD_LENGTH;
  return terms.filter(
    ({ word, kind }) =>
      kind === "distinctive" &&
      !isNumber(word) &&
      !NUMBER_WORDS.has(word) &&
      word.length >= minLength,
  );
}

function isCorrection(typedWord: string, word: string): boolean {
  if (isTypoOf(typedWord, word) || typedWord === word.replace(/(?<!^)[aeiou]/g, "")) return true;
  const isLongEnough = typedWord.length >= MIN_MISSPELLED_PREFIX_LENGTH;
  return isLongEnough && isTypoOf(typedWord, word.slice(0, typedWord.length));
}

/** Adds to each term the catalog's words that it may be a misspelling or contraction of. */
export async function correctTypos(database: Database, query: ParsedQuery): Promise<ParsedQuery> {
  const correctableTerms = listCorrectableTerms(query);
  const typedWords = correctableTerms.map((term) => term.word);
  const { rows } = await sql<{ word: string }>`
    select word from find_similar_words(${typedWords}, ${typedWords.map(computePhoneticKey)}) as word
  `.execute(database);
  const terms = query.terms.map((term) => {
    if (!correctableTerms.includes(term)) return term;
    // Swapping two letters of a short word leaves too few trigrams to find it by.
    const candidates = [...rows.map((row) => row.word), ...listTranspositions(term.word)];
    const corrections = candidates.filter((word) => isCorrection(term.word, word));
    return { ...term, alternatives: [...term.alternatives, ...corrections] };
  });
  // A single misspelled word most likely means a brand.
  const correctedBrands = terms.length === 1 ? terms.flatMap((term) => term.alternatives) : [];
  return { ...query, terms, brandKeys: [...query.brandKeys, ...correctedBrands.map(stemWord)] };
}
