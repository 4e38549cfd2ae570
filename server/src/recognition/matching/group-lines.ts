import { containsRegion, isVertical } from "../geometry";
import { scoreReading } from "../ocr/decode-frames";
import type { MatchedLine } from "./find-words";

/** A label is at least this many text heights wide, however short its brand name. */
const MIN_WIDTH_TO_HEIGHT = 3;
// A label's extent around one of its lines, in label widths.
const EXTENT_SIDEWAYS = 0.5;
const EXTENT_VERTICAL = 1.6;

/** Bottles stand upright, so a label's lines are stacked even where each of them slants. */
export function groupLabelLines(anchor: MatchedLine, lines: MatchedLine[]): MatchedLine[] {
  const minWidth = MIN_WIDTH_TO_HEIGHT * anchor.height;
  const width = Math.max(anchor.length, minWidth);
  return lines.filter(
    ({ x, y }) =>
      Math.abs(x - anchor.x) <= EXTENT_SIDEWAYS * (isVertical(anchor) ? minWidth : width) &&
      Math.abs(y - anchor.y) <= EXTENT_VERTICAL * width,
  );
}

/** Keeps the best reading of text that several passes have read. */
export function removeRereadLines(lines: MatchedLine[]): MatchedLine[] {
  return lines.filter(
    (line) =>
      !lines.some(
        (other) => scoreReading(other) > scoreReading(line) && containsRegion(other, line),
      ),
  );
}
