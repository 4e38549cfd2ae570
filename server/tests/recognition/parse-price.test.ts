import { expect, test } from "vitest";
import { parsePrices } from "../../src/recognition/prices/parse-price";

test.each([
  ["$44.99", 4499],
  ["$1,799.99", 179999],
  ["Each S26.85", 2685],
  ["#45.99", 4599],
  ["525.49", 2549],
  ["$525.49", 52549],
  ["129.99", 12999],
  ["$35-99", 3599],
  ["$2499", 2499],
  ["4999", 4999],
  ["1.75L $32.99", 3299],
  ["$32.99 750ML", 3299],
])("reads %j as %i cents", (text, expectedPriceCents) => {
  expect(parsePrices(text)).toEqual([expectedPriceCents]);
});

test.each([
  "1.75",
  "1.75 L",
  "1.50L",
  "90.40 PROOF",
  "45.50%",
  "1792",
  "EST. 1999",
  "100813899",
  "$150",
  "$0.99",
  "3-10-22",
])("reads no price in %j", (text) => {
  expect(parsePrices(text)).toEqual([]);
});
