import { WHISKEY_CATEGORIES } from "../categories";
import { isNumber } from "../normalize-name";
import {
  computeProductKey,
  computeWordsKey,
  getIdentityWords,
  getStandardWords,
  splitWords,
  type Product,
} from "../product-identity";

const JOINED_WORD_COUNTS = [2, 3];

export interface SearchableBottle extends Product {
  proof?: number | null;
  nicknames?: string[];
  labelPhrases?: string[];
}

/** The columns of `bottles` that are derived from the others. The migration describes each. */
export interface SearchColumns {
  productKey: string;
  nicknameKeys: string[];
  brandKey: string;
  brandWords: string;
  nameWords: string;
  searchWords: string;
}

/** Neighboring words written as one, so that "granddad" finds "Grand-Dad". */
export function listJoinedWords(words: string[]): string[] {
  return JOINED_WORD_COUNTS.flatMap((wordCount) =>
    words
      .map((_, index) => words.slice(index, index + wordCount))
      .filter((run) => run.length === wordCount && !run.some(isNumber))
      .map((run) => run.join("")),
  );
}

function listLexemes(text: string): string[] {
  return [splitWords(text), getStandardWords(text)].flatMap((words) => [
    ...words,
    ...listJoinedWords(words),
  ]);
}

export function computeSearchColumns(bottle: SearchableBottle): SearchColumns {
  const { name, brand, category, proof, nicknames = [], labelPhrases = [] } = bottle;
  const names = [name, ...nicknames];
  const firstWords = names.flatMap((text) => splitWords(text).slice(0, 1));
  const nameWords = [brand, name].flatMap((text) => [
    ...splitWords(text),
    ...getStandardWords(text),
  ]);
  const factWords = [
    ...labelPhrases.flatMap(getStandardWords),
    ...(category === "other" ? [] : [category]),
    ...(WHISKEY_CATEGORIES.includes(category) ? ["whiskey"] : []),
    ...(proof ? [String(proof)] : []),
  ];
  return {
    productKey: computeProductKey(bottle),
    nicknameKeys: nicknames.map((nickname) => computeWordsKey(getIdentityWords(nickname))),
    brandKey: getIdentityWords(brand).join(""),
    brandWords: [...listLexemes(brand), ...firstWords].join(" "),
    nameWords: nameWords.join(" "),
    searchWords: [...[brand, ...names].flatMap(listLexemes), ...factWords].join(" "),
  };
}

/** The words that a misspelled query word can be corrected to. */
export function listDictionaryWords({ name, brand, nicknames = [] }: SearchableBottle): string[] {
  const words = [name, brand, ...nicknames].flatMap(splitWords);
  return [...words, ...listJoinedWords(splitWords(brand))].filter((word) => !isNumber(word));
}
