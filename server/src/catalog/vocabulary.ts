export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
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
export const STANDARD_SPELLINGS: ReadonlyMap<string, string> = new Map(
  Object.entries({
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
  }).flatMap(([spelling, variants]) => variants.split(" ").map((variant) => [variant, spelling])),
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
  ..."one two three four five six seven eight nine ten eleven twelve"
    .split(" ")
    .map((word, index) => [word, String(index + 1)]),
];
