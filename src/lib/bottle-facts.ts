import type { Bottle, BottleCategory } from "./api/generated";
import { zBottleCategory } from "./api/generated/zod.gen";
import { joinDetails } from "./format";
import { NO_BREAK_SPACE } from "./line-breaks";

const MILLILITERS_PER_LITER = 1000;

export const CATEGORY_LABELS: Record<BottleCategory, string> = {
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

/** In the order of CATEGORY_LABELS: the most hunted categories first. */
export const CATEGORY_OPTIONS = Object.entries(CATEGORY_LABELS).map(([category, label]) => ({
  value: zBottleCategory.parse(category),
  label,
}));

/** "750 mL", "1.75 L" */
export function formatSize(sizeMl: number): string {
  return sizeMl < MILLILITERS_PER_LITER
    ? `${sizeMl}${NO_BREAK_SPACE}mL`
    : `${sizeMl / MILLILITERS_PER_LITER}${NO_BREAK_SPACE}L`;
}

/** "Bourbon · 90 proof · 750 mL" */
export function formatBottleFacts(bottle: Pick<Bottle, "category" | "proof" | "sizeMl">): string {
  const measures = joinDetails([
    bottle.proof !== null && `${bottle.proof}${NO_BREAK_SPACE}proof`,
    bottle.sizeMl !== null && formatSize(bottle.sizeMl),
  ]);
  // "Other" describes nothing, so it appears only when there is no other fact.
  if (bottle.category === "other" && measures) return measures;
  return joinDetails([CATEGORY_LABELS[bottle.category], measures]);
}
