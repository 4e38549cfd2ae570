export const BOTTLE_CATEGORIES = [
  "bourbon",
  "rye",
  "scotch",
  "irish",
  "tequila",
  "mezcal",
  "rum",
  "gin",
  "vodka",
  "other",
] as const;

export type BottleCategory = (typeof BOTTLE_CATEGORIES)[number];

export const WHISKEY_CATEGORIES: readonly BottleCategory[] = ["bourbon", "rye", "scotch", "irish"];
