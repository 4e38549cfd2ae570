export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Maps each of a spelling's space-separated variants to that spelling. */
export function createSpellingMap(
  variantsBySpelling: Record<string, string>,
): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(variantsBySpelling).flatMap(([spelling, variants]) =>
      variants.split(" ").map((variant) => [variant, spelling]),
    ),
  );
}

/** Words that one source prints and the next omits, so they never tell two products apart. */
export const STOP_WORDS = createWordSet(`
  the and of in by with de no year aged kentucky straight whiskey flavored brand
`);

/** Words that people add to a name or leave out: "Double Black Label", "Barrel Proof Batch". */
export const FILLER_WORDS = createWordSet(
  "label batch edition release series finish finished liqueur proof",
);

/** Words for a type of spirit. "Rye" is absent: a brand's rye is another product than its bourbon. */
export const SPIRIT_WORDS = createWordSet(`
  whiskey bourbon scotch irish tequila mezcal rum gin vodka brandy cognac liqueur schnapps
`);

/** Words that the names of many brands share, so that matching them identifies no brand. */
export const COMMON_WORDS = createWordSet(`
  old new single double triple small barrel cask strength bottled bond reserve select special
  limited private store pick malt blend blended rye oak
  original black white red blue green gold silver blanco reposado anejo extra dry spiced american
  canadian distillery company
`);

/** Shelf-tag abbreviations and variant spellings that have one meaning. */
export const STANDARD_SPELLINGS = createSpellingMap({
  anniversary: "anniv",
  barrel: "bbl brl brrl barrl barrels",
  batch: "btch",
  black: "blk",
  blended: "blnd",
  bottled: "btl btld bttl bottle",
  "bottled in bond": "bib",
  bourbon: "bbn brbn bourb",
  brothers: "bros",
  captain: "capt",
  chocolate: "choc",
  colonel: "col",
  company: "co",
  double: "dbl",
  edition: "ed",
  family: "fam",
  flavored: "flav flvd flavoured",
  junior: "jr",
  kentucky: "ky",
  "kentucky straight bourbon": "ksb ksbw",
  label: "lbl",
  limited: "ltd",
  liqueur: "liq liquer",
  mezcal: "mescal",
  mount: "mt",
  no: "number",
  original: "orig",
  proof: "pf prf",
  reposado: "repo",
  reserve: "res rsv rsrv rsve",
  select: "sel",
  single: "sgl sngl",
  small: "sml",
  special: "spec spcl",
  st: "saint",
  straight: "strt",
  tennessee: "tenn tn",
  tequila: "teq",
  vodka: "vod vdka",
  whiskey: "whisky whiskies whsky whsk wsky",
  white: "wht",
  year: "years yr yrs yo",
});

const UNIT_WORDS = "one two three four five six seven eight nine".split(" ");

/** The words for 1 to 30, with their digits. Two words are joined: "twentyone". */
export const NUMBER_WORDS: ReadonlyMap<string, string> = new Map(
  [
    ...UNIT_WORDS,
    ..."ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(" "),
    "twenty",
    ...UNIT_WORDS.map((word) => `twenty${word}`),
    "thirty",
  ].map((word, index) => [word, String(index + 1)]),
);

/** Phrases that a query may use for one another. Unlike spellings, they can differ in meaning. */
export const SYNONYM_GROUPS: readonly (readonly string[])[] = [
  ["sb", "sib", "single barrel"],
  ["sb", "smb", "small batch"],
  ["sm", "single malt"],
  ["bp", "barrel proof", "barrel strength", "cask strength", "cs"],
  ["fp", "full proof"],
  ["le", "limited edition"],
  ["bottled in bond", "bonded"],
  ["blanco", "silver", "plata"],
  ["px", "pedro ximenez"],
  ...NUMBER_WORDS,
  // A brand's nickname applies to all of its products.
  ["bt", "buffalo trace"],
  ["ec", "elijah craig"],
  ["eht", "eh taylor"],
  ["ew", "evan williams"],
  ["henny", "hennessy"],
  ["hh", "heaven hill"],
  ["jd", "jack daniels"],
  ["jw", "johnnie walker"],
  ["kc", "knob creek"],
  ["mm", "makers mark"],
  ["ogd", "old grand dad"],
  ["rr", "russells reserve"],
  ["wr", "woodford reserve"],
  ["wt", "wild turkey"],
];
