function splitWords(text: string): Set<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Words of a product's name that its label need not print. */
export const FILLER_WORDS = splitWords(`
  the a an and of by in de del la el no year years yr label whiskey whisky
`);

/** Words that labels, boxes and tags print whatever the product, so they identify nothing. */
export const BOILERPLATE_WORDS = splitWords(`
  the and of by in de for from with this that not our your all is to at on no
  whiskey whisky bourbon scotch vodka gin rum tequila mezcal liqueur brandy cognac spirit spirits
  wine wines beer straight blended blend malt dry london agave sour mash
  kentucky tennessee canadian canada irish ireland scotland islay highland speyside mexico jalisco
  france american america usa japanese hecho puro azul
  distilled distillery distiller distillers distilling bottled bottle bottles produced product
  imported made crafted matured aged year years old since est estd established company inc ltd
  original premium finest quality smooth natural flavors flavored flavoured taste recipe brand
  proof alc alcohol vol volume liter liters litre contents contains net batch number filtered
  government warning according surgeon general women should drink alcoholic beverages during
  pregnancy because risk birth defects serving glass hand
  each sale price unit per reg regular save pack
`);
