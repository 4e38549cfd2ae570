import { BOTTLE_CATEGORIES } from "../../catalog/categories";
import { createWordSet, NUMBER_WORDS, SPIRIT_WORDS } from "../../catalog/vocabulary";

/** Words of a product's name that its label need not print. */
export const UNPRINTED_WORDS = createWordSet(`
  the an and of by in de del la el no year years yr label whiskey whisky
`);

/** Words that mark a label as wine or beer. */
export const OTHER_DRINK_WORDS = createWordSet(`
  cabernet sauvignon merlot chardonnay pinot riesling moscato zinfandel brut prosecco
  vineyards cellars winery lager brewery seltzer
`);

/** Words that state the kind of drink. */
export const CATEGORY_WORDS = [
  ...BOTTLE_CATEGORIES.filter((category) => category !== "other"),
  ...OTHER_DRINK_WORDS,
];

/** Words that labels, boxes and tags print whatever the product, so they identify nothing. */
export const BOILERPLATE_WORDS = new Set([
  ...SPIRIT_WORDS,
  ...OTHER_DRINK_WORDS,
  ...createWordSet(`
    the and of by in de for from with this not our all no
    whisky spirit spirits wine straight blended blend malt dry london agave sour mash
    kentucky tennessee canadian canada ireland scotland islay highland speyside mexico jalisco
    france american america usa japanese hecho
    distilled distillery distiller distillers distilling bottled bottle produced product
    imported made crafted matured aged year years old since est estd established company inc ltd
    original premium finest quality smooth natural flavors flavored taste recipe brand
    proof alc alcohol vol volume liter litre contents contains filtered
    government warning according surgeon general women should drink alcoholic beverages during
    pregnancy because risk birth defects serving glass each sale price
  `),
]);

/** Ages that labels spell out. "One" and "two" are mostly prose. */
export const AGES_BY_WORD = new Map([...NUMBER_WORDS].filter(([, digits]) => Number(digits) > 2));
