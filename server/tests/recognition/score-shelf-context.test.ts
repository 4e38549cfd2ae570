import { expect, test } from "vitest";
import { createProduct } from "../../src/recognition/matching/product";
import { scoreShelfContext } from "../../src/recognition/matching/score-shelf-context";
import { createBottle } from "./factories";

const bourbon = createProduct([createBottle("Weller", "Special Reserve")]);
const sibling = createProduct([createBottle("Weller", "Full Proof")]);
const otherBourbon = createProduct([createBottle("Bulleit", "Bourbon")]);
const gin = createProduct([createBottle("Beefeater", "Gin", { category: "gin" })]);

test("raises a product beside another brand of its category", () => {
  expect(scoreShelfContext(bourbon, { products: [otherBourbon], otherDrinkCount: 0 })).toBe(1);
});

test.each([
  ["another category", gin],
  ["its own brand", sibling],
])("does not raise a product beside %s", (_, neighbor) => {
  expect(scoreShelfContext(bourbon, { products: [neighbor], otherDrinkCount: 0 })).toBe(0);
});

test("lowers a product among wines", () => {
  expect(scoreShelfContext(bourbon, { products: [], otherDrinkCount: 4 })).toBe(-4);
});
