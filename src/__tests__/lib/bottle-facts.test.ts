import { formatBottleFacts } from "@/lib/bottle-facts";

test.each([
  [{ category: "bourbon", proof: 90, sizeMl: 750 }, "Bourbon · 90\u00A0proof · 750\u00A0mL"],
  [{ category: "gin", proof: 94.6, sizeMl: 1750 }, "Gin · 94.6\u00A0proof · 1.75\u00A0L"],
  [{ category: "other", proof: 80, sizeMl: null }, "80\u00A0proof"],
  [{ category: "rye", proof: null, sizeMl: null }, "Rye"],
] as const)("formats %j as %s", (bottle, expectedText) => {
  expect(formatBottleFacts(bottle)).toBe(expectedText);
});
