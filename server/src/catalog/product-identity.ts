import type { BottleCategory } from "./categories";
import { isNumber, joinInitials, tokenizeName } from "./normalize-name";
import { extractSize } from "./sizes";
import { SPIRIT_WORDS, STANDARD_SPELLINGS, STOP_WORDS } from "./vocabulary";

export interface Product {
  name: string;
  brand: string;
  category: BottleCategory;
}

/** The words of a name as written, with initials joined and "12 years old" as "12 year". */
export function splitWords(text: string): string[] {
  const tokens = tokenizeName(
    text.replace(/(?<=\d)[\s-]*(y|yrs?|years?)\b([\s.-]*(old|o)\b)?/gi, " year "),
  );
  // "J and B" equals "J&B". As the last token, "and" may be the start of a longer word.
  return joinInitials(
    tokens.filter((token, index) => token !== "and" || index === tokens.length - 1),
  );
}

/** The words of a name, with abbreviations written out. */
export function getStandardWords(text: string): string[] {
  return splitWords(text).flatMap((word) => STANDARD_SPELLINGS.get(word)?.split(" ") ?? word);
}

/** Lists disagree on possessives and plurals: "Buchanan", "Buchanans", "Buchanan's". */
export function stemWord(word: string): string {
  return word.replace(/(?<=[a-z]{3})s+$/, "");
}

/** In "Rum Cask", the word names a finish and not the spirit. */
function isSpiritWord(word: string, index: number, words: string[]): boolean {
  const followingText = words.slice(index + 1).join(" ");
  return (
    SPIRIT_WORDS.has(word) &&
    !/^(finish|(cask|barrel)(?! (strength|proof|select)))/.test(followingText)
  );
}

/** The words that tell a product from others of its spirit type. */
export function getIdentityWords(text: string): string[] {
  return getStandardWords(text)
    .filter((word, index, words) => !STOP_WORDS.has(word) && !isSpiritWord(word, index, words))
    .map(stemWord)
    .filter((word, index, words) => !(word === "proof" && isNumber(words[index - 1] ?? "")));
}

/** The name, with the brand before it unless it has the brand already. */
export function getFullName({ name, brand }: Pick<Product, "name" | "brand">): string {
  const hasBrand = getIdentityWords(name).join("").includes(getIdentityWords(brand).join(""));
  return hasBrand ? name : `${brand} ${name}`;
}

/** The name's identity words, and those that only the brand or the category states. */
function getProductWords({ name, brand, category }: Product): string[] {
  const nameWords = getIdentityWords(extractSize(name).text);
  const brandWords = getIdentityWords(brand).filter((word) => !nameWords.join("").includes(word));
  const isRyeImplied = category === "rye" && !nameWords.includes("rye");
  return [...brandWords, ...nameWords, ...(isRyeImplied ? ["rye"] : [])];
}

/**
 * A look-up key that ignores word order and spacing: the sorted letters, then the numbers.
 * Anagrams share a key, so `isSameProduct` confirms a match.
 */
export function computeWordsKey(words: string[]): string {
  const letters = [...words.filter((word) => !isNumber(word)).join("")];
  return [letters.sort().join(""), ...words.filter(isNumber).sort()].join(" ");
}

export function computeProductKey(product: Product): string {
  return computeWordsKey(getProductWords(product));
}

export function getSpiritWords(text: string): string[] {
  return getStandardWords(text).filter(isSpiritWord);
}

/** False for a brand's gin and its vodka, and for its peach brandy and its peach schnapps. */
function isSameSpirit(first: Product, second: Product): boolean {
  const [firstWords, secondWords] = [getSpiritWords(first.name), getSpiritWords(second.name)];
  if (firstWords.join() === secondWords.join()) return true;
  if (first.category !== second.category) return false;
  if (first.category !== "other" || firstWords.length === 0 || secondWords.length === 0)
    return true;
  return firstWords.some((word) => secondWords.includes(word));
}

/** True for "Patrón Añejo" and "ANEJO TEQ PATRON", in any size. */
export function isSameProduct(first: Product, second: Product): boolean {
  const [firstWords, secondWords] = [getProductWords(first), getProductWords(second)];
  const hasSameWords =
    firstWords.join("") === secondWords.join("") ||
    firstWords.toSorted().join() === secondWords.toSorted().join();
  return hasSameWords && isSameSpirit(first, second);
}
