import { sql } from "kysely";
import type { Database } from "../../database/connect";
import { isNumber } from "../normalize-name";
import { isTypoOf, listTranspositions } from "../typos";
import type { ParsedQuery, SearchTerm } from "./parse-query";

const MIN_WORD_LENGTH = 3;
const MIN_MISSPELLED_PREFIX_LENGTH = 6;

function isCorrectable({ word, kind }: SearchTerm): boolean {
  return kind === "distinctive" && !isNumber(word) && word.length >= MIN_WORD_LENGTH;
}

function isCorrection(typedWord: string, word: string): boolean {
  if (isTypoOf(typedWord, word)) return true;
  const isLongEnough = typedWord.length >= MIN_MISSPELLED_PREFIX_LENGTH;
  return isLongEnough && isTypoOf(typedWord, word.slice(0, typedWord.length));
}

/** Adds to each term the catalog's words that it may be a misspelling of. */
export async function correctTypos(database: Database, query: ParsedQuery): Promise<ParsedQuery> {
  const typedWords = query.terms.filter(isCorrectable).map((term) => term.word);
  const { rows } = await sql<{ word: string }>`
    select word from find_similar_words(${typedWords}) as word
  `.execute(database);
  const terms = query.terms.map((term) => {
    if (!isCorrectable(term)) return term;
    const corrections = rows.map((row) => row.word).filter((word) => isCorrection(term.word, word));
    // Swapping two letters of a short word leaves too few trigrams to find it by.
    const transpositions = listTranspositions(term.word).filter((word) =>
      isTypoOf(term.word, word),
    );
    return { ...term, alternatives: [...term.alternatives, ...corrections, ...transpositions] };
  });
  return { ...query, terms };
}
