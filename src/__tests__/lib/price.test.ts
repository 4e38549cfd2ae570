import { formatPriceInput, parsePrice } from "@/lib/price";

test.each([
  ["49,99", 4999],
  ["$1,299.99", 129999],
  ["1,299", 129900],
  ["19.99", 1999],
  ["45", 4500],
  ["45.", 4500],
  [" $ 45.5 ", 4550],
  ["1", 100],
  ["100,000", 10_000_000],
  ["", null],
])("parses %p as %p cents", (text, expectedPriceCents) => {
  expect(parsePrice(text)).toEqual({ priceCents: expectedPriceCents });
});

test.each(["0.99", "100000.01"])("rejects %p as out of range", (text) => {
  expect(parsePrice(text)).toEqual({ error: "Enter a price from $1 to $100,000" });
});

test.each(["abc", "-5", "1e3", "44.999", "1.2.3", "12,34,567"])(
  "rejects %p as malformed",
  (text) => {
    expect(parsePrice(text)).toEqual({ error: "Enter a price like 44.99" });
  },
);

test.each([
  [4500, "45.00"],
  [null, ""],
])("formats %p cents as the input text %p", (priceCents, expectedText) => {
  expect(formatPriceInput(priceCents)).toBe(expectedText);
});
