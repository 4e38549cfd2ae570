import { getIdentityWords } from "../../catalog/product-identity";
import { isTypoOf } from "../../catalog/typos";
import { NUMBER_WORDS } from "../../catalog/vocabulary";

const MIN_MISSPELLED_WORD_LENGTH = 5;

/** Words that a list adds to a name, or leaves out, without meaning another product. */
const OMISSIBLE_WORDS = new Set(
  getIdentityWords(`
    original classic premium label edition series finish finished blended blend handmade imported
    organic london dry distillery distilling distilled company spirits grande amber
    infused natural joven artesanal traditional liquor liquore herbal aperitif cocktail
    release malt twist tw junior colonel flask square ceramic di del la le
    strait amer us american canadian japanese tennessee texas french swedish polish italian mexican english
    british scottish welsh indian danish german greek russian dutch dominican vi islay highland speyside
  `),
);
const OMISSIBLE_PHRASE_PATTERN =
  /\b(single malt|sm|(100 )?agave|cask(?= finish|$)|gluten free|sour mash|distiller(?! edition)|a)\b/g;

const SYNONYMS: [RegExp, string][] = [
  [/\b(silver|plata|white)\b/g, "blanco"],
  [/\bproof\b/g, "strength"],
  [/\bcask(?= strength)/g, "barrel"],
  [/\bsb\b/g, "single barrel"],
  [/\b(bonded|bottled bond)\b/g, "bond"],
  [/\boaked\b/g, "oak"],
  [/\bakvavit\b/g, "aquavit"],
];

/** The identity words of a name, with one spelling for each number and each set of synonyms. */
export function getComparedWords(text: string): string[] {
  const words = getIdentityWords(text).map((word) => NUMBER_WORDS.get(word) ?? word);
  return SYNONYMS.reduce((name, [pattern, word]) => name.replace(pattern, word), words.join(" "))
    .split(" ")
    .filter(Boolean);
}

export function removeOmissibleWords(words: string[]): string[] {
  const text = words.join(" ").replace(OMISSIBLE_PHRASE_PATTERN, "");
  return text.split(" ").filter((word) => word !== "" && !OMISSIBLE_WORDS.has(word));
}

function isSameWord(first: string, second: string): boolean {
  if (first === second) return true;
  const isLongEnough = Math.min(first.length, second.length) >= MIN_MISSPELLED_WORD_LENGTH;
  // "Rosado" is only two edits from "Reposado".
  const hasSimilarLength = Math.abs(first.length - second.length) <= 1;
  return isLongEnough && hasSimilarLength && first[0] === second[0] && isTypoOf(first, second);
}

/** Removes one occurrence per word, so that "Double Double Oaked" differs from "Double Oaked". */
export function subtractWords(words: string[], otherWords: string[]): string[] {
  return otherWords.reduce((remainingWords, otherWord) => {
    const index = remainingWords.findIndex((word) => isSameWord(word, otherWord));
    return index === -1 ? remainingWords : remainingWords.toSpliced(index, 1);
  }, words);
}
