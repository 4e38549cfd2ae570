import type { BottleCategory } from "../../catalog/categories";
import { getStandardWords } from "../../catalog/product-identity";

/** In order of precedence: a "rum cask bourbon" is a bourbon, and an "Irish gin" a gin. */
const CATEGORY_PATTERNS: [BottleCategory, RegExp][] = [
  ["other", /\b(liqueur|cordial|schnapps|cocktail|rtd|triple sec|brand(y|ies)$|cognac$|cream$)/],
  ["bourbon", /\bbourbon\b(?! (barrel|cask))/],
  ["scotch", /\bscotch\b/],
  ["mezcal", /\bmezcal\b(?! (barrel|cask))/],
  ["tequila", /\btequilas?\b(?! (barrel|cask))/],
  ["vodka", /\bvodkas?\b/],
  ["gin", /\bgins?\b/],
  ["rye", /\brye\b(?! cask)/],
  ["rum", /\brh?ums?\b(?! (barrel|cask|finish))/],
  ["irish", /\birish\b/],
  ["other", /\b(canadian|japanese|armagnac|grappa|pisco|cachaca|soju|moonshine|neutral)\b/],
];

const OTHER_SPIRIT_PATTERN =
  /\b(whiskey|spirits?|liquor|single malt|bond|grain alcohol|aperitif)\b/;
const NON_SPIRIT_CATEGORY_PATTERN =
  /\b(wines?|beers?|ciders?|sake|seltzer|malt based?|non alcoholic|mixers?|supplies|accessories)\b/;
const NON_SPIRIT_NAME_PATTERN =
  /\b(wine|beer|ale|lager|ipa|cab|cabernet|chard|chardonnay|merlot|pinot|sauvignon|zinfandel|brut)\b(?! (barrel|cask|finish))/;

function standardizeText(text: string): string {
  return getStandardWords(text).join(" ");
}

function findCategory(text: string): BottleCategory | undefined {
  const standardText = standardizeText(text);
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(standardText))?.[0];
}

/** Undefined where the list says only "whiskey" or "special order", and the name does not tell. */
export function classifyCategory(listCategory: string, name: string): BottleCategory | undefined {
  const category = findCategory(listCategory);
  // Lists misfile spirits, but "Rum Punch" among the cocktails is not a rum.
  return category === "other" ? category : (findCategory(name) ?? category);
}

/** Lists also file wine under a country or a color, so an unknown category needs other evidence. */
export function isSpirit(listCategory: string, name: string, hasProof: boolean): boolean {
  const categoryText = standardizeText(listCategory);
  if (NON_SPIRIT_CATEGORY_PATTERN.test(categoryText)) return false;
  if (findCategory(listCategory) || OTHER_SPIRIT_PATTERN.test(categoryText) || hasProof)
    return true;
  if (NON_SPIRIT_NAME_PATTERN.test(standardizeText(name))) return false;
  return listCategory === "" || findCategory(name) !== undefined;
}
