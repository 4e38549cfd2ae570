import { greatest, groups, sort } from "d3-array";
import { createDetection, type ImageSize } from "./create-detection";
import { getBoundingBox } from "./geometry";
import type { Detection } from "./label-recognizer";
import type { CatalogIndex } from "./matching/catalog-index";
import { findLabels, listProductLines, MIN_LABEL_SCORE } from "./matching/find-labels";
import type { MatchedLine } from "./matching/find-words";
import { matchLabel, type LabelMatch } from "./matching/match-label";
import { getCoverage } from "./matching/score-product";
import { findPriceTags, type PriceTag } from "./prices/find-price-tags";
import { pairTags } from "./prices/pair-tags";

interface Facing {
  match: LabelMatch;
  priceCents: number | null;
}

function findFacings(index: CatalogIndex, lines: MatchedLine[]): Facing[] {
  const tags = findPriceTags(lines);
  const matchesByTag = new Map<PriceTag, LabelMatch>();
  for (const tag of tags) {
    const match = matchLabel(index, tag.textLines);
    if (match && match.score >= MIN_LABEL_SCORE) matchesByTag.set(tag, match);
  }
  const tagLines = new Set([
    ...tags.map((tag) => tag.priceLine),
    ...[...matchesByTag.keys()].flatMap((tag) => tag.textLines),
  ]);
  const labels = findLabels(
    index,
    lines.filter((line) => !tagLines.has(line)),
  ).map((match) => ({ match, box: getBoundingBox(listProductLines(match)) }));
  const tagsByLabel = pairTags(labels, tags, ({ match }, tag) => {
    const tagMatch = matchesByTag.get(tag);
    return !tagMatch || tagMatch.product.brandKey === match.product.brandKey;
  });
  const facings = labels.map((label) => {
    const tag = tagsByLabel.get(label);
    if (!tag) return { match: label.match, priceCents: null };
    matchesByTag.delete(tag);
    const match =
      matchLabel(index, [...label.match.lines, ...tag.textLines], listProductLines(label.match)) ??
      label.match;
    return { match: { ...match, lines: label.match.lines }, priceCents: tag.priceCents };
  });
  return [
    ...facings,
    ...[...matchesByTag].map(([{ priceCents }, match]) => ({ match, priceCents })),
  ];
}

export function interpretShelf(
  index: CatalogIndex,
  lines: MatchedLine[],
  image: ImageSize,
): Detection[] {
  const facings = sort(findFacings(index, lines), ({ match }) => -match.confidence);
  const kept: Facing[] = [];
  for (const facing of facings) {
    const { product, confidence, evidence } = facing.match;
    const isBrandOnly =
      confidence < 0.6 &&
      getCoverage(index, evidence, product.expressionWords) < 0.5 &&
      facing.priceCents === null;
    const same = kept.find(
      ({ match }) =>
        match.product === product || (isBrandOnly && match.product.brandKey === product.brandKey),
    );
    if (same) same.priceCents ??= facing.priceCents;
    else kept.push(facing);
  }
  return kept.map(({ match, priceCents }) => createDetection(match, priceCents, image));
}
