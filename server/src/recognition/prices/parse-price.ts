const CURRENCY = String.raw`(?:(?<currency>[$#]|(?<![A-Z])S|(?<![a-z])s) ?)?`;
const DOLLARS = String.raw`(?<![\d.,])(?<dollars>[1-9]\d?,\d{3}|[1-9]\d{0,3})`;
const NOT_A_QUANTITY = String.raw`(?![\d%]|[.,:/-]\d| ?(?:%|[MmCc]?[Ll]|[Oo][Zz]|[Pp][Rr][Oo]))`;
const PRICE_PATTERN = new RegExp(
  String.raw`${CURRENCY}${DOLLARS}(?<separator>[.,:' -]{0,2})(?<cents>\d\d)${NOT_A_QUANTITY}`,
  "g",
);
const TAG_WORD_PATTERN =
  /ea(ch)?|sale|now|only|your|price|reg(ular)?|was|save|unit|per|bottle|[\d.]+ ?m?l/gi;

function isPrice(match: RegExpExecArray): boolean {
  const { currency, dollars = "", separator = "", cents = "" } = match.groups ?? {};
  const otherText = match.input.replace(match[0], "").replace(TAG_WORD_PATTERN, "");
  const isAlone = otherText.replace(/[^a-z\d]/gi, "").length <= 1;
  if (separator.includes(".")) {
    const hasUsualCents = /9$|9[578]|[05]0/.test(cents);
    return (
      currency === "$" || cents === "99" || (isAlone && (currency !== undefined || hasUsualCents))
    );
  }
  // Without a decimal point, years, item numbers and whole-dollar prices look the same.
  if (!isAlone) return false;
  if (currency && separator) return true;
  return dollars.length >= 2 && (currency ? /9$|9[578]/ : /99/).test(cents);
}

/** Returns the prices in a line of text, in cents. */
export function parsePrices(text: string): number[] {
  return [...text.matchAll(PRICE_PATTERN)].filter(isPrice).map((match) => {
    const { currency, dollars = "", cents = "" } = match.groups ?? {};
    // A dollar sign reads as 5 or 8 far more often than a bottle costs 500 or 800 dollars.
    const hasMisreadSign = !currency && /^[58][1-9]\d$/.test(dollars);
    return Number(dollars.slice(hasMisreadSign ? 1 : 0).replace(",", "") + cents);
  });
}
