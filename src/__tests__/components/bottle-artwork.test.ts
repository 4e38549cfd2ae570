import { getBrandInitials } from "@/components/bottle/bottle-artwork";

test.each([
  ["Eagle Rare", "ER"],
  ["The Macallan", "M"],
  ["Smith & Cross", "SC"],
  ["Old Rip Van Winkle", "OR"],
  ["Écosse", "É"],
])("abbreviates the brand %s as %s", (brandName, expectedInitials) => {
  expect(getBrandInitials(brandName)).toBe(expectedInitials);
});
