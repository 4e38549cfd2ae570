const MIN_PRICE_CENTS = 100;

const CURRENCY = String.raw`(?<currency>[$#]|(?<![A-Z]{2})[Ss])? ?`;
const NOT_A_QUANTITY = String.raw`(?![\d%]|[.,:/-]\d| ?(?:%|[MmCc]?[Ll]|[Oo][Zz]|[Pp][Rr][Oo0]))`;
const PRICE_PATTERN = new RegExp(
  String.raw`${CURRENCY}(?<![\d.,])(?<dollars>[1-9]\d?,\d{3}|[1-9]\d{0,3})(?<separator>[.,:' -]{0,2})(?<cents>\d\d)${NOT_A_QUANTITY}`,
  "g",
);
const TAG_WORD_PATTERN =
  /each|ea|sale|now|only|your|price|reg(ular)?|was|save|unit|per|bottle|\d+ ?ml|[\d.]+ ?l/gi;

export interface ParsedPrice {
  priceCents: number;
  hasCurrencySign: boolean;
}

function toPrice(match: RegExpExecArray): ParsedPrice | null {
  const { currency, dollars = "", separator = "", cents = "" } = match.groups ?? {};
  const otherText = match.input.replace(match[0], "").replace(TAG_WORD_PATTERN, "");
  const isAlone = otherText.replace(/[^a-z\d]/gi, "").length <= 1;
  if (currency !== "$" && !isAlone && !(separator === "." && cents === "99")) return null;

  // Years, item numbers and whole-dollar prices also look like digits without a decimal point.
  const isPointless = !separator.includes(".");
  if (isPointless && !(currency ? /9$|9[578]/ : /99/).test(cents) && !(currency && separator))
    return null;
  if (separator === "" && dollars.length < 2) return null;

  // A dollar sign reads as 5 or 8 far more often than a bottle costs 500 or 800 dollars.
  const hasMisreadSign = !currency && /^[58][1-9]\d$/.test(dollars);
  const priceCents = Number(dollars.slice(hasMisreadSign ? 1 : 0).replace(",", "") + cents);
  if (priceCents < MIN_PRICE_CENTS || (priceCents === 175 && !currency)) return null;
  return { priceCents, hasCurrencySign: currency !== undefined };
}

export function parsePrices(text: string): ParsedPrice[] {
  const digitText = text.replace(/(?<=\d)[Oo](?=[\d.])|(?<=\.\d)[Oo]/g, "0");
  return [...digitText.matchAll(PRICE_PATTERN)].flatMap((match) => toPrice(match) ?? []);
}
