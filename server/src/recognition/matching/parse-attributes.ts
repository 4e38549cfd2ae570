const BOTTLE_SIZES_ML = [50, 100, 200, 375, 500, 700, 750, 1000, 1750];
const MILLILITERS_BY_UNIT: Record<string, number> = { ml: 1, cl: 10, l: 1000 };
const MIN_PROOF = 30;
const MAX_PROOF = 190;

export function parseAge(text: string): number | null {
  const match = /(?<![\d.])([1-9]\d?)[\s-]*(?:year|yr)|aged\s*([1-9]\d?)(?![\d.%])/i.exec(text);
  return match ? Number(match[1] ?? match[2]) : null;
}

/** Reads a stated proof, or else doubles the alcohol by volume. */
export function parseProof(text: string): number | null {
  const proof = /(?<![\d.])(\d{2,3}(?:\.\d)?) ?pr[o0]{2}/i.exec(text)?.[1];
  const percentage = /(?<![\d.])(\d{2}(?:\.\d\d?)?) ?% ?(?:alc|vol|abv)/i.exec(
    text.replace(/alc\.(?=\d)/gi, " "),
  )?.[1];
  const values = [Number(proof), 2 * Number(percentage)];
  return values.find((value) => value >= MIN_PROOF && value <= MAX_PROOF) ?? null;
}

export function parseSizeMl(text: string): number | null {
  const matches = text.toLowerCase().matchAll(/(?<![\d.])(\d+(?:\.\d+)?) ?(ml|cl|l(?=it|\b))/g);
  const sizes = [...matches].map(
    ([, amount, unit = ""]) => Number(amount) * (MILLILITERS_BY_UNIT[unit] ?? 0),
  );
  return sizes.find((sizeMl) => BOTTLE_SIZES_ML.includes(sizeMl)) ?? null;
}
