import { least } from "d3-array";
import type { Box } from "../geometry";
import type { PriceTag } from "./find-price-tags";

// How far a tag can be from its label, in label widths.
const MAX_OFFSET_SIDEWAYS = 1;
const MAX_OFFSET_BELOW = 3.5;
/** A sideways offset points to another bottle sooner than a downward one. */
const SIDEWAYS_WEIGHT = 3;

function getTagDistance(label: Box, { priceLine }: PriceTag): number {
  const width = Math.max(label.right - label.left, priceLine.length);
  const offsetX = Math.abs(priceLine.x - (label.left + label.right) / 2);
  const offsetY = priceLine.y - (label.top + label.bottom) / 2;
  const isInRange =
    offsetX <= MAX_OFFSET_SIDEWAYS * width && offsetY > 0 && offsetY <= MAX_OFFSET_BELOW * width;
  return isInRange ? Math.hypot(SIDEWAYS_WEIGHT * offsetX, offsetY) : Infinity;
}

export function findNearestTag<Tag extends PriceTag>(label: Box, tags: Tag[]): Tag | null {
  const tag = least(tags, (candidate) => getTagDistance(label, candidate));
  return tag && getTagDistance(label, tag) < Infinity ? tag : null;
}

/** Pairs a label and a tag below it when each is the other's nearest. */
export function pairTags<Label extends { box: Box }, Tag extends PriceTag>(
  labels: Label[],
  tags: Tag[],
  canPair: (label: Label, tag: Tag) => boolean,
): Map<Label, Tag> {
  const tagsByLabel = new Map<Label, Tag>();
  for (const label of labels) {
    const tag = findNearestTag(
      label.box,
      tags.filter((candidate) => canPair(label, candidate)),
    );
    if (!tag) continue;
    const pairableLabels = labels.filter((candidate) => canPair(candidate, tag));
    const nearestLabel = least(pairableLabels, ({ box }) => getTagDistance(box, tag));
    if (nearestLabel === label) tagsByLabel.set(label, tag);
  }
  return tagsByLabel;
}
