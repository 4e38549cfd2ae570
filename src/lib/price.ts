import { CENTS_PER_DOLLAR, formatShortPrice } from "./format";

const MIN_PRICE_CENTS = 100;
const MAX_PRICE_CENTS = 10_000_000;

// A comma before three digits groups thousands. Before one or two digits it is a decimal
// separator, the only one that the decimal keypad offers in some locales.
const PRICE_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

/** Parses a typed price. Empty text is valid and gives `priceCents: null`. */
export function parsePrice(text: string): { priceCents: number | null } | { error: string } {
  const amountText = text.trim().replace(/^\$\s*/, "");
  if (amountText === "") return { priceCents: null };

  const match = PRICE_PATTERN.exec(amountText);
  if (!match) return { error: "Enter a price like 44.99" };

  const [, dollars = "", cents = ""] = match;
  const priceCents =
    Number(dollars.replaceAll(",", "")) * CENTS_PER_DOLLAR + Number(cents.padEnd(2, "0"));
  if (priceCents < MIN_PRICE_CENTS || priceCents > MAX_PRICE_CENTS) {
    return {
      error: `Enter a price from ${formatShortPrice(MIN_PRICE_CENTS)} to ${formatShortPrice(MAX_PRICE_CENTS)}`,
    };
  }
  return { priceCents };
}

/** The initial text of a price field: 4499 -> "44.99". */
export function formatPriceInput(priceCents: number | null): string {
  return priceCents === null ? "" : (priceCents / CENTS_PER_DOLLAR).toFixed(2);
}
