import { createDetection, type ImageSize } from "./create-detection";
import type { Detection } from "./label-recognizer";
import type { CatalogIndex } from "./matching/catalog-index";
import type { MatchedLine } from "./matching/find-words";
import { matchLabel } from "./matching/match-label";
import { findPriceTags } from "./prices/find-price-tags";

export function interpretSingle(
  index: CatalogIndex,
  lines: MatchedLine[],
  image: ImageSize,
): Detection[] {
  const match = matchLabel(index, lines);
  const tags = findPriceTags(lines);
  const priceCents = tags.length === 1 ? (tags[0]?.priceCents ?? null) : null;
  return match && match.score > -2 ? [createDetection(match, priceCents, image)] : [];
}
