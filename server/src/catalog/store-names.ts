import { distance } from "fastest-levenshtein";
import { tokenizeName } from "./normalize-name";
import { createSpellingMap, createWordSet } from "./vocabulary";

const GENERIC_WORDS = createWordSet(
  "the and liquor liquors wine wines spirit spirits beer beverage beverages store shop inc llc",
);
const ABBREVIATIONS = createSpellingMap({
  st: "street saint",
  ave: "avenue",
  rd: "road",
  mt: "mount",
});
const CHARACTERS_PER_TYPO = 6;

function getDistinctiveWords(name: string): string[] {
  const words = tokenizeName(name).map((word) => ABBREVIATIONS.get(word) ?? word);
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return distinctiveWords.length > 0 ? distinctiveWords : words;
}

/** True for "Total Wine" and "Total Wine & More"; false for "Oak Liquors" and "Elm Liquors". */
export function isSameStoreName(firstName: string, secondName: string): boolean {
  const firstWords = getDistinctiveWords(firstName);
  const secondWords = getDistinctiveWords(secondName);
  // A name in another script has no tokens.
  if (firstWords.length === 0 || secondWords.length === 0) return firstName === secondName;
  const sharedWordCount = firstWords.filter((word) => secondWords.includes(word)).length;
  if (sharedWordCount >= Math.min(firstWords.length, secondWords.length)) return true;
  const [firstText, secondText] = [firstWords.join(""), secondWords.join("")];
  return distance(firstText, secondText) <= firstText.length / CHARACTERS_PER_TYPO;
}
