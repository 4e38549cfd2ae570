import { joinDetails } from "./format";

const MILLILITERS_PER_LITER = 1000;

export const CATEGORY_LABELS = {
  bourbon: "Bourbon",
  rye: "Rye",
  scotch: "Scotch",
  tequila: "Tequila",
  irish: "Irish",
  mezcal: "Mezcal",
  rum: "Rum",
  gin: "Gin",
  vodka: "Vodka",
  other: "Other",
};

export type BottleCategory = keyof typeof CATEGORY_LABELS;

/** "750 mL", "1.75 L" */
export function formatSize(sizeMl: number): string {
  return sizeMl < MILLILITERS_PER_LITER ? `${sizeMl} mL` : `${sizeMl / MILLILITERS_PER_LITER} L`;
}

/** "Bourbon · 90 proof · 750 mL" */
export function formatBottleFacts(bottle: {
  category: BottleCategory;
  proof: number | null;
  sizeMl: number | null;
}): string {
  return joinDetails([
    CATEGORY_LABELS[bottle.category],
    bottle.proof !== null && `${bottle.proof} proof`,
    bottle.sizeMl !== null && formatSize(bottle.sizeMl),
  ]);
}
