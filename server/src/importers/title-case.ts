import { createWordSet } from "../catalog/vocabulary";

const LOWER_CASE_WORDS = createWordSet("and at by de del di du for in of on the to with");
const UPPER_CASE_WORDS = createWordSet("abc ii iii iv iga ipa ne ny nyc se us usa usda vo vsop xo");
/** Without vowels, but not initials. */
const CONTRACTIONS = createWordSet("blvd bldg ct ctr dr ft jr ln ltd mr mrs mt pl rd rt sq sr st");

function capitalizeWord(word: string, isFirst: boolean): string {
  if (/^\d+(st|nd|rd|th|'?s)$/.test(word)) return word;
  if (!isFirst && LOWER_CASE_WORDS.has(word)) return word;
  const [stem = "", possessive = ""] = word.split(/(?='s$)/);
  const isInitials = /^[^aeiouy]{1,4}$/.test(stem.normalize("NFD")) && !CONTRACTIONS.has(stem);
  const isCode = /\d/.test(stem) && !/[a-z]{4}/.test(stem);
  if (isInitials || isCode || UPPER_CASE_WORDS.has(stem)) {
    return stem.toUpperCase() + possessive;
  }
  return word.replace(/(?<=^|^mc|^[dlo]')\p{L}(?<!'s$)/gu, (letter) => letter.toUpperCase());
}

/** Rewrites text that is all in one letter case; mixed case is its author's choice and stays. */
export function convertToTitleCase(text: string): string {
  if (/\p{Ll}/u.test(text) && /\p{Lu}/u.test(text)) return text;
  return text
    .toLowerCase()
    .replaceAll("’", "'")
    .replace(/[\p{L}\d][\p{L}\d']*/gu, (word, offset: number) =>
      capitalizeWord(word, offset === 0),
    );
}
