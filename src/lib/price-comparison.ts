import type { Bottle, Sighting } from "./api/generated";
import { CENTS_PER_DOLLAR, formatPrice, formatRoundedPrice } from "./format";

/** Mirrors the margin under the median from which the server calls a price good. */
const HIGH_PRICE_PERCENT = 110;

type PricedSighting = Pick<Sighting, "priceCents" | "isGoodPrice"> & {
  bottle: Pick<Bottle, "medianPriceCents">;
};

/** "$6 under median", "Typical price" or "$15 over median"; undefined without both prices. */
export function formatPriceComparison(sighting: PricedSighting): string | undefined {
  const { priceCents, isGoodPrice } = sighting;
  const { medianPriceCents } = sighting.bottle;
  if (priceCents === null || medianPriceCents === null) return undefined;

  const differenceCents = Math.abs(priceCents - medianPriceCents);
  const difference =
    differenceCents < CENTS_PER_DOLLAR
      ? formatPrice(differenceCents)
      : formatRoundedPrice(differenceCents);
  if (isGoodPrice) return `${difference} under median`;
  const isHighPrice = priceCents * 100 >= medianPriceCents * HIGH_PRICE_PERCENT;
  return isHighPrice ? `${difference} over median` : "Typical price";
}
