import { BOTTLE_CATEGORIES, WHISKEY_CATEGORIES } from "../../catalog/categories";
import { isNumber } from "../../catalog/normalize-name";
import { getSpiritWords } from "../../catalog/product-identity";
import { createWordSet } from "../../catalog/vocabulary";
import type { Comparison } from "./compare-names";
import type { ListedBottle } from "./price-list";

// A wrong match gives a bundled bottle another product's barcode, which is worse than a duplicate
// that a moderator can merge. So the words of both names must be accounted for.

/** Makers change a product's proof by a few points without renaming it. */
const MAX_PROOF_DIFFERENCE = 6;

const GRADE_WORDS = createWordSet(`
  small batch select selection collection reserve reserva special gran grand estate signature
  vintage fine limited
`);
const BARREL_WORDS = createWordSet("single barrel strength");
const FINISH_WORDS = createWordSet("cask finish finished smoked");
/** One bundled product stands for all releases of a series. */
const SERIES_NAME_PATTERN = / (Collection|Series)$/;
const OTHER_WHISKEY_PATTERN =
  /^(?!.*bourbon).*(single malt|spirit blend|(american|blended|malt) whisk)/i;

interface MatchContext {
  /** The words that several brands use to name a variant. */
  descriptiveWords: ReadonlySet<string>;
  /** The listed name's words that another product has, if it has at least as many of them. */
  contestedWords: string[];
}

/** "Sinatra" and "1738" name one product, while "Peach" and "12" describe many. */
function isProperName(word: string, { descriptiveWords }: MatchContext): boolean {
  return isNumber(word) ? /^\d{4}$/.test(word) : !descriptiveWords.has(word);
}

function sharesNameOrAge({ sharedWords }: Comparison, context: MatchContext): boolean {
  return sharedWords.some((word) => isNumber(word) || isProperName(word, context));
}

/** Lists file ryes as bourbons, and disagree on the type of a flavored product. */
function canIgnoreType(
  listed: ListedBottle,
  comparison: Comparison,
  context: MatchContext,
): boolean {
  const { bottle, sharedWords, hasEqualProof } = comparison;
  const isIdentified =
    sharedWords.length > 2 ||
    sharedWords.some((word) => bottle.category === "other" || isProperName(word, context));
  // A flavored or blended whiskey has the category "other", and its name may state no type.
  const mayBeWhiskey = bottle.category === "other" && getSpiritWords(bottle.name).length === 0;
  const isTypeUnstated = getSpiritWords(listed.name).every(
    (word) => word === "whiskey" || (word === "bourbon" && mayBeWhiskey),
  );
  return isIdentified && (hasEqualProof || isTypeUnstated);
}

function hasCompatibleType(listed: ListedBottle, { bottle, sharedWords }: Comparison): boolean {
  if (bottle.category === "bourbon" && OTHER_WHISKEY_PATTERN.test(listed.name)) return false;
  if (sharedWords.includes(bottle.category)) return true;
  const listedWords = getSpiritWords(listed.name);
  const bottleWords = getSpiritWords(bottle.name);
  const knownWords = [...bottleWords, bottle.category];
  if (listedWords.some((word) => word !== "whiskey" && knownWords.includes(word))) return true;
  if (BOTTLE_CATEGORIES.some((category) => listedWords.includes(category))) return false;
  if (bottle.category === "other") {
    return listedWords.length === 0 || bottleWords.every((word) => listedWords.includes(word));
  }
  if (listed.category) return listed.category === bottle.category;
  return !listed.isWhiskey || WHISKEY_CATEGORIES.includes(bottle.category);
}

/** True for "Rémy Martin 1738" without "Accord Royal"; false for "Pineapple" without "Mango". */
function canIgnoreMissingWords(comparison: Comparison, context: MatchContext): boolean {
  const { bottle, missingWords } = comparison;
  if (sharesNameOrAge(comparison, context)) return true;
  const variantWords = missingWords.filter((word) => !GRADE_WORDS.has(word));
  if (variantWords.length === 0) return true;
  const lacksNoVariant = variantWords.every(
    (word) => BARREL_WORDS.has(word) || isProperName(word, context),
  );
  return comparison.hasEqualProof && (bottle.isFlagship || lacksNoVariant);
}

/** True for "12 Year Special Reserve" and "Mango Fusion"; false for "12 Year Jamaican Cask". */
function canIgnoreExtraWords(comparison: Comparison, context: MatchContext): boolean {
  const { bottle, differentWords, extraWords, missingWords, sharedWords } = comparison;
  const { hasEqualProof, proofDifference } = comparison;
  if (extraWords.length === 0) return true;
  if (SERIES_NAME_PATTERN.test(bottle.name)) return missingWords.length === 0;
  const isIdentified = sharesNameOrAge(comparison, context);
  const variantWords = extraWords.filter((word) => !(isIdentified && GRADE_WORDS.has(word)));
  if (variantWords.length === 0) return missingWords.length === 0;
  const namesVariant =
    differentWords.some((word) => FINISH_WORDS.has(word)) ||
    variantWords.some(
      (word) => !isProperName(word, context) || context.contestedWords.includes(word),
    );
  if (namesVariant || missingWords.some((word) => !GRADE_WORDS.has(word))) return false;
  if (isIdentified) return hasEqualProof || proofDifference === undefined;
  // Several extra words name another product, unless they name a commemorative edition.
  const isShortAddition = variantWords.length === 1 || differentWords.includes("edition");
  return hasEqualProof && isShortAddition && sharedWords.some((word) => word !== bottle.category);
}

/** Whether the listed name can mean the compared bottle. */
export function isMatch(
  listed: ListedBottle,
  comparison: Comparison,
  context: MatchContext,
): boolean {
  const { bottle, extraWords, missingWords, sharedWords, proofDifference = 0 } = comparison;
  if (proofDifference > MAX_PROOF_DIFFERENCE) return false;
  const hasSameWords = extraWords.length + missingWords.length === 0;
  // A name without its brand needs more evidence: "Murray Hill Club" at 103 proof.
  const isRelated =
    listed.brand === bottle.brand
      ? sharedWords.length > 0
      : sharedWords.length > 1 &&
        extraWords.length === 0 &&
        comparison.hasEqualProof &&
        sharesNameOrAge(comparison, context);
  const hasSimilarWords =
    isRelated &&
    canIgnoreMissingWords(comparison, context) &&
    canIgnoreExtraWords(comparison, context);
  if (!hasSameWords && !hasSimilarWords) return false;
  return hasCompatibleType(listed, comparison) || canIgnoreType(listed, comparison, context);
}
