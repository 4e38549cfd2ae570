import { greatest, sort } from "d3-array";
import { containsPoint, isVertical, toRegionCoordinates } from "../geometry";
import type { MatchedLine } from "../matching/find-words";
import { removeRereadLines } from "../matching/group-lines";
import { parsePrices } from "./parse-price";

const MIN_PRICE_CONFIDENCE = 0.75;
const MIN_CONFIDENCE_WITHOUT_POINT = 0.86;
// A tag's dimensions, in heights of its largest price.
const TAG_EXTENT_ABOVE = 2.2;
const TAG_EXTENT_BELOW = 1.5;
const MAX_TAG_TEXT_HEIGHT = 1.5;
const MAX_CAPTION_OFFSET = 1.2;
/** A price this much taller than the tag's others is the one that the shopper pays. */
const DOMINANT_HEIGHT_RATIO = 1.25;
const UNIT_CAPTION_PATTERN = /^(unit ?price|per ?(oz|ounce|lit|qt|quart)\w*)$/i;
const SALE_PATTERN = /sale|now|your/i;
const OTHER_AMOUNT_PATTERN = /reg|was|save|off|unit|per\b|\/ ?(oz|l|ml)|\d ?for/i;

export interface PriceTag {
  /** Null when the tag has several prices and none is clearly the bottle's. */
  priceCents: number | null;
  priceLine: MatchedLine;
  /** The tag's other lines, which often name the product. */
  textLines: MatchedLine[];
}

interface PricedLine {
  line: MatchedLine;
  priceCents: number;
}

function isReliable({ text, confidence }: MatchedLine): boolean {
  return confidence >= (text.includes(".") ? MIN_PRICE_CONFIDENCE : MIN_CONFIDENCE_WITHOUT_POINT);
}

function getPriceText({ text, hasRaisedCents }: MatchedLine): string {
  return hasRaisedCents ? text.replace(/\d\d$/, ".$&") : text;
}

function isOnTag(priceLine: MatchedLine, line: MatchedLine): boolean {
  const { x, y } = toRegionCoordinates(priceLine, line);
  return (
    Math.abs(x) < (priceLine.length + line.length) / 2 &&
    y > -TAG_EXTENT_ABOVE * priceLine.height &&
    y < TAG_EXTENT_BELOW * priceLine.height &&
    line.height < MAX_TAG_TEXT_HEIGHT * priceLine.height
  );
}

function isUnitPriceCaption(caption: MatchedLine, priceLine: MatchedLine): boolean {
  if (!UNIT_CAPTION_PATTERN.test(caption.text)) return false;
  const { x, y } = toRegionCoordinates(priceLine, caption);
  return Math.abs(x) < priceLine.length / 2 && Math.abs(y) < MAX_CAPTION_OFFSET * priceLine.height;
}

/** Joins whole dollars with the smaller cents that were detected as a line of their own. */
function joinSplitCents(lines: MatchedLine[]): MatchedLine[] {
  return lines.map((dollars) => {
    if (!/^[$S]?\d{1,4}\.?$/.test(dollars.text)) return dollars;
    const cents = lines.find((line) => {
      const { x, y } = toRegionCoordinates(dollars, line);
      const isAdjacent =
        x > dollars.length / 4 && x < (dollars.length + line.length) / 2 + line.height / 2;
      return (
        /^\d\d$/.test(line.text) &&
        line.height < dollars.height &&
        isAdjacent &&
        y < 0 &&
        y > -dollars.height / 2
      );
    });
    return cents ? { ...dollars, text: `${dollars.text}.${cents.text}` } : dollars;
  });
}

function choosePrice(prices: PricedLine[]): number | null {
  const payablePrices = prices.filter(({ line }) => !OTHER_AMOUNT_PATTERN.test(line.text));
  const salePrice = payablePrices.find(({ line }) => SALE_PATTERN.test(line.text));
  if (salePrice) return salePrice.priceCents;
  const tallest = greatest(payablePrices, ({ line }) => line.height);
  if (!tallest) return null;
  const isDominant = payablePrices.every(
    ({ line, priceCents }) =>
      priceCents === tallest.priceCents ||
      line.height * DOMINANT_HEIGHT_RATIO < tallest.line.height,
  );
  return isDominant ? tallest.priceCents : null;
}

export function findPriceTags(lines: MatchedLine[]): PriceTag[] {
  const prices = removeRereadLines(joinSplitCents(lines))
    .filter((line) => isReliable(line) && !isVertical(line))
    .filter((line) => !lines.some((caption) => isUnitPriceCaption(caption, line)))
    .flatMap((line) => parsePrices(getPriceText(line)).map((priceCents) => ({ line, priceCents })));
  const textLines = lines.filter(
    (line) => !prices.some((price) => containsPoint(price.line, line)),
  );
  const remainingPrices = new Set(sort(prices, ({ line }) => -line.height));
  const tags: PriceTag[] = [];
  for (const { line: priceLine } of remainingPrices) {
    const tagPrices = [...remainingPrices].filter(({ line }) => isOnTag(priceLine, line));
    for (const price of tagPrices) remainingPrices.delete(price);
    tags.push({
      priceCents: choosePrice(tagPrices),
      priceLine,
      textLines: textLines.filter((line) => isOnTag(priceLine, line)),
    });
  }
  return tags;
}
