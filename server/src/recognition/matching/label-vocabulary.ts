import { BOTTLE_CATEGORIES } from "../../catalog/categories";
import { createWordSet, SPIRIT_WORDS } from "../../catalog/vocabulary";

/** Words of a product's name that its label need not print. */
export const FILLER_WORDS = createWordSet(`
  the an and of by in de del la el no year years yr label whiskey whisky
`);

/** Words that mark a label as wine or beer. */
const OTHER_DRINK_WORDS = createWordSet(`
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

export const NUMBERS_BY_WORD = new Map(
  [
    ...createWordSet(`
      three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
      seventeen eighteen nineteen twenty
    `),
  ].map((word, index) => [word, index + 3]),
);
