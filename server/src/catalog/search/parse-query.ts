import { isInitial, isNumber, isReleaseYear } from "../normalize-name";
import { computeWordsKey, getIdentityWords, splitWords, stemWord } from "../product-identity";
import { extractSize } from "../sizes";
import {
  COMMON_WORDS,
  FILLER_WORDS,
  SPIRIT_WORDS,
  STANDARD_SPELLINGS,
  STOP_WORDS,
  SYNONYM_GROUPS,
} from "../vocabulary";
import { listJoinedWords } from "./search-columns";

const MAX_TERM_COUNT = 16;
const MIN_DISTINCTIVE_WORD_LENGTH = 3;
const MIN_INFLECTED_WORD_LENGTH = 4;
/** A fifth is the standard size, which ranks first anyway. */
const FIFTH_PATTERN = /\b(a )?fifth of\b/i;
const COMPOUND_NUMBER_PATTERN =
  /\b(twenty)[\s-]+(one|two|three|four|five|six|seven|eight|nine)\b/gi;

/**
 * - `optional`: a stop word, a filler, an initial or a release year, which a result may lack.
 * - `spirit`: a type of spirit, which a bottle's category satisfies as well as its name.
 * - `common`: a number, two letters or a word that many brands use.
 * - `distinctive`: any other word.
 */
type TermKind = "optional" | "spirit" | "common" | "distinctive";

/** One word of a query, with the indexed words that satisfy it. */
export interface SearchTerm {
  word: string;
  kind: TermKind;
  spellings: string[];
  prefixes: string[];
  /** Synonyms, and the corrections of a typo. */
  alternatives: string[];
}

export interface ParsedQuery {
  terms: SearchTerm[];
  sizeMl: number | null;
  /** Equals a bottle's product key or nickname key when the query is that whole name. */
  wordsKey: string;
  /** Includes a bottle's brand key when the query has that whole brand. */
  brandKeys: string[];
}

function removeSpaces(phrase: string): string {
  return phrase.replaceAll(" ", "");
}

function classifyWord(word: string, index: number): TermKind {
  if (STOP_WORDS.has(word) || FILLER_WORDS.has(word)) return "optional";
  if (isInitial(word) || isReleaseYear(word)) return "optional";
  if (SPIRIT_WORDS.has(word)) return "spirit";
  if (word.split(" ").some((part) => COMMON_WORDS.has(part))) return "common";
  // A number names a brand only at the start: "1792 Full Proof".
  const isDistinctive = isNumber(word) ? index === 0 : word.length >= MIN_DISTINCTIVE_WORD_LENGTH;
  return isDistinctive ? "distinctive" : "common";
}

function createTerm(word: string, index: number, words: string[]): SearchTerm {
  const standardSpelling = STANDARD_SPELLINGS.get(word) ?? word;
  const joinedWords = listJoinedWords(words.slice(Math.max(index - 1, 0), index + 2));
  const inflections =
    isNumber(word) || word.length < MIN_INFLECTED_WORD_LENGTH ? [] : [stemWord(word), `${word}s`];
  const synonyms = SYNONYM_GROUPS.filter((group) => group.includes(standardSpelling)).flat();
  return {
    word,
    kind: classifyWord(standardSpelling, index),
    spellings: [word, removeSpaces(standardSpelling), ...inflections, ...joinedWords],
    prefixes: isNumber(word) ? [] : [word, ...joinedWords],
    alternatives: synonyms.map(removeSpaces),
  };
}

export function parseQuery(query: string): ParsedQuery {
  const { text, sizeMl } = extractSize(query.replace(FIFTH_PATTERN, " "));
  // Alone, "mini" or "pint" is the start of a name.
  const nameText = splitWords(text).length > 0 ? text : query;
  const terms = splitWords(nameText.replace(COMPOUND_NUMBER_PATTERN, "$1$2"))
    .slice(0, MAX_TERM_COUNT)
    .map(createTerm);
  const hasRequiredTerm = terms.some((term) => term.kind !== "optional");
  const identityWords = getIdentityWords(nameText);
  return {
    terms: hasRequiredTerm ? terms : terms.map((term) => ({ ...term, kind: "common" })),
    sizeMl,
    wordsKey: computeWordsKey(identityWords),
    brandKeys: [...identityWords, ...listJoinedWords(identityWords)],
  };
}
