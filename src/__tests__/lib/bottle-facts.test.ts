import { formatBottleFacts } from "@/lib/bottle-facts";

test.each([
  [{ category: "bourbon", proof: 90, sizeMl: 750 }, "Bourbon · 90 proof · 750 mL"],
  [{ category: "gin", proof: 94.6, sizeMl: 1750 }, "Gin · 94.6 proof · 1.75 L"],
  [{ category: "other", proof: 80, sizeMl: null }, "80 proof"],
  [{ category: "rye", proof: null, sizeMl: null }, "Rye"],
] as const)("formats %j as %s", (bottle, expectedText) => {
  expect(formatBottleFacts(bottle)).toBe(expectedText);
});
