import { least } from "d3-array";
import type { Box } from "../geometry";
import type { PriceTag } from "./find-price-tags";

// How far a tag can be from its label, in label widths.
const MAX_OFFSET_SIDEWAYS = 1;
const MAX_OFFSET_BELOW = 3;
/** A sideways offset points to another bottle sooner than a downward one. */
const SIDEWAYS_WEIGHT = 3;

export function getTagDistance(label: Box, { priceLine }: PriceTag): number {
  const width = Math.max(label.right - label.left, priceLine.length);
  const offsetX = Math.abs(priceLine.x - (label.left + label.right) / 2) / width;
  const offsetY = (priceLine.y - label.bottom) / width;
  const isInReach = offsetX <= MAX_OFFSET_SIDEWAYS && offsetY > 0 && offsetY <= MAX_OFFSET_BELOW;
  return isInReach ? width * Math.hypot(SIDEWAYS_WEIGHT * offsetX, offsetY) : Infinity;
}

/** Pairs a label and a tag below it when each is the other's nearest. */
export function pairTags<Label extends { box: Box }>(
  labels: Label[],
  tags: PriceTag[],
  canPair: (label: Label, tag: PriceTag) => boolean,
): Map<Label, PriceTag> {
  const tagsByLabel = new Map<Label, PriceTag>();
  for (const label of labels) {
    const tag = least(
      tags.filter((tag) => canPair(label, tag)),
      (tag) => getTagDistance(label.box, tag),
    );
    if (!tag || getTagDistance(label.box, tag) === Infinity) continue;
    const nearestLabel = least(
      labels.filter((other) => canPair(other, tag)),
      ({ box }) => getTagDistance(box, tag),
    );
    if (nearestLabel === label) tagsByLabel.set(label, tag);
  }
  return tagsByLabel;
}
