import { distance } from "fastest-levenshtein";
import { isNumber } from "./normalize-name";

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** The word with each pair of neighboring letters swapped. */
export function listTranspositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
  );
}

/** The consonants as they sound: equal for "hendrix" and "hendricks", or "rair" and "rare". */
export function computePhoneticKey(word: string): string {
  return word
    .replace(/ph/g, "f")
    .replace(/x/g, "ks")
    .replace(/c(?=[eiy])|z/g, "s")
    .replace(/ch|[cq]/g, "k")
    .replace(/(.)\1+/g, "$1")
    .replace(/(?<!^)[aeiouyh]/g, "");
}

export function isOneEditApart(first: string, second: string): boolean {
  return distance(first, second) === 1 || listTranspositions(first).includes(second);
}

/** Whether `typedWord` is a plausible misspelling of `word`. A number never is. */
export function isTypoOf(typedWord: string, word: string): boolean {
  const length = Math.max(typedWord.length, word.length);
  if (isNumber(typedWord) || isNumber(word) || length < MIN_LENGTH_FOR_ONE_EDIT) return false;
  const maxEditCount = length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const editCount = distance(typedWord, word);
  if (editCount !== maxEditCount + 1) return editCount <= maxEditCount;
  return (
    listTranspositions(typedWord).includes(word) ||
    computePhoneticKey(typedWord) === computePhoneticKey(word)
  );
}
