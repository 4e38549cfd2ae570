import { formatPriceComparison } from "@/lib/price-comparison";

test.each([
  [4500, 5000, true, "$5 under median"],
  [159, 199, true, "$0.40 under median"],
  [4501, 5000, false, "Typical price"],
  [5499, 5000, false, "Typical price"],
  [5500, 5000, false, "$5 over median"],
  [4500, null, false, undefined],
  [null, 5000, false, undefined],
])(
  "compares %p cents with a median of %p",
  (priceCents, medianPriceCents, isGoodPrice, expectedText) => {
    expect(formatPriceComparison({ priceCents, isGoodPrice, bottle: { medianPriceCents } })).toBe(
      expectedText,
    );
  },
);
