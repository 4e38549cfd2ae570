import { createDetection, type Facing } from "./create-detection";
import { containsPoint, getBoundingBox, type Box, type ImageSize } from "./geometry";
import type { Detection } from "./label-recognizer";
import type { CatalogIndex } from "./matching/catalog-index";
import { findLabels, findUnknownLabels, MIN_LABEL_SCORE } from "./matching/find-labels";
import type { MatchedLine } from "./matching/find-words";
import { matchLabel, type LabelMatch } from "./matching/match-label";
import { mergeFacings } from "./merge-facings";
import { findPriceTags, type PriceTag } from "./prices/find-price-tags";
import { pairTags } from "./prices/pair-tags";

interface ShelfTag extends PriceTag {
  /** The product that the tag's own text names. */
  match: LabelMatch | null;
}

interface ShelfLabel {
  lines: MatchedLine[];
  box: Box;
  match: LabelMatch | null;
}

function findShelfTags(index: CatalogIndex, lines: MatchedLine[]): ShelfTag[] {
  return findPriceTags(lines).map((tag) => {
    const match = matchLabel(index, tag.textLines);
    return { ...tag, match: match && match.score >= MIN_LABEL_SCORE ? match : null };
  });
}

function findShelfLabels(
  index: CatalogIndex,
  lines: MatchedLine[],
  tags: ShelfTag[],
): ShelfLabel[] {
  const excludeTagLines = (excludedTags: ShelfTag[]): MatchedLine[] =>
    lines.filter(
      (line) =>
        !tags.some((tag) => containsPoint(tag.priceLine, line)) &&
        !excludedTags.some((tag) => tag.textLines.includes(line)),
    );
  const matches = findLabels(index, excludeTagLines(tags.filter((tag) => tag.match)));
  return [
    ...matches.map((match) => ({ lines: match.productLines, match })),
    ...findUnknownLabels(excludeTagLines(tags), matches).map((labelLines) => ({
      lines: labelLines,
      match: null,
    })),
  ].map((label) => ({ ...label, box: getBoundingBox(label.lines) }));
}

function canPair(label: ShelfLabel, tag: ShelfTag): boolean {
  return !tag.match || tag.match.product.brandKey === label.match?.product.brandKey;
}

/** The tag's text can settle which of its brand's products a label shows. */
function joinTag(index: CatalogIndex, { lines, match }: ShelfLabel, tag: ShelfTag): Facing {
  return {
    lines,
    match: match && matchLabel(index, [...new Set([...match.lines, ...tag.textLines])], lines),
    priceCents: tag.priceCents,
  };
}

export function interpretShelf(
  index: CatalogIndex,
  lines: MatchedLine[],
  image: ImageSize,
): Detection[] {
  const tags = findShelfTags(index, lines);
  const labels = findShelfLabels(index, lines, tags);
  const tagsByLabel = pairTags(labels, tags, canPair);
  const labelFacings = labels.map((label) => {
    const tag = tagsByLabel.get(label);
    return tag ? joinTag(index, label, tag) : { ...label, priceCents: null };
  });
  const pairedTags = new Set(tagsByLabel.values());
  const tagFacings = tags
    .filter((tag) => !pairedTags.has(tag))
    .flatMap(({ match, priceCents }) =>
      match ? { lines: match.productLines, match, priceCents } : [],
    );
  return mergeFacings([...labelFacings, ...tagFacings]).map((facing) =>
    createDetection(facing, image),
  );
}
