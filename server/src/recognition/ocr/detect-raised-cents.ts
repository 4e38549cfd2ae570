import { max, range, sum } from "d3-array";
import { FRAME_WIDTH_PIXELS } from "./crop-line";
import type { DecodedText } from "./decode-frames";
import type { ModelInput } from "./load-model";

/** A row is inked when its edges reach this share of the strongest row's. */
const MIN_INK_RATIO = 0.3;
/** Raised cents end above the dollars' baseline by this share of the dollars' height. */
const MIN_RAISE_RATIO = 0.15;

function findInkRows(
  { planes, width, height }: ModelInput,
  firstFrame: number,
  lastFrame: number,
): { top: number; bottom: number } {
  const columns = range(firstFrame * FRAME_WIDTH_PIXELS, (lastFrame + 1) * FRAME_WIDTH_PIXELS - 1);
  const getGreen = (row: number, column: number): number =>
    planes[(height + row) * width + column] ?? 0;
  const edgeSums = range(height).map((row) =>
    sum(columns, (column) => Math.abs(getGreen(row, column + 1) - getGreen(row, column))),
  );
  const isInked = (edgeSum: number): boolean => edgeSum > MIN_INK_RATIO * (max(edgeSums) ?? 0);
  return { top: edgeSums.findIndex(isInked), bottom: edgeSums.findLastIndex(isInked) };
}

/** Whether the line is a number whose last two digits are a superscript, as in 49⁹⁹. */
export function detectRaisedCents(
  crop: ModelInput,
  { text, characterFrames }: DecodedText,
): boolean {
  const digits = /^\D{0,2}(\d{3,6})$/.exec(text)?.[1];
  if (!digits) return false;
  const frames = characterFrames.slice(-digits.length);
  const [lastDollarFrame = 0, firstCentFrame = 0, lastCentFrame = 0] = frames.slice(-3);
  const dollars = findInkRows(crop, frames[0] ?? 0, lastDollarFrame);
  const cents = findInkRows(crop, firstCentFrame, lastCentFrame);
  const dollarsHeight = dollars.bottom - dollars.top;
  const minDifference = MIN_RAISE_RATIO * dollarsHeight;
  return (
    dollars.bottom - cents.bottom > minDifference &&
    dollarsHeight - (cents.bottom - cents.top) > minDifference
  );
}
