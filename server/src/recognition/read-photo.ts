import { quantile } from "d3-array";
import { getImageBox, padBox } from "./geometry";
import { matchSingleLabel } from "./interpret-single";
import type { MatchedLine } from "./matching/find-words";
import { readLines, type PhotoContext, type ReadingPass } from "./read-lines";

/** Further passes rarely change a match that has this share of the catalog's odds. */
const CERTAIN_CATALOG_SHARE = 0.88;
const SINGLE_OVERVIEW = { maxPixelCount: 250_000, maxFrameCount: 400 };
const SINGLE_DETAIL = { maxPixelCount: 520_000, maxFrameCount: 250 };
const SINGLE_LARGE_TYPE = { maxPixelCount: 60_000, maxFrameCount: 80 };
// The margins that a single bottle's detail pass leaves out, as shares of the photo's sides.
const DETAIL_MARGIN_X = 0.2;
const DETAIL_MARGIN_Y = 0.1;

const SHELF_OVERVIEW = { maxPixelCount: 300_000, maxFrameCount: 300 };
const SHELF_DETAIL = { minPixelCount: 800_000, maxPixelCount: 3_400_000, maxFrameCount: 4000 };
/** The detail pass enlarges a shelf until its larger text is this tall. */
const DETAIL_TEXT_HEIGHT_PIXELS = 44;
const LARGE_TEXT_QUANTILE = 0.75;
/** With fewer lines, the labels were too small for the overview and it saw only signs. */
const MIN_OVERVIEW_LINE_COUNT = 8;

/** Most labels are certain after the first pass. The others look for smaller and larger type. */
export async function readSinglePhoto(context: PhotoContext): Promise<MatchedLine[]> {
  const { index, image } = context;
  const wholeArea = getImageBox(image);
  const centerArea = padBox(
    wholeArea,
    -DETAIL_MARGIN_X * image.width,
    -DETAIL_MARGIN_Y * image.height,
  );
  const passes: ReadingPass[] = [
    { area: wholeArea, ...SINGLE_OVERVIEW },
    { area: centerArea, ...SINGLE_DETAIL },
    { area: wholeArea, ...SINGLE_LARGE_TYPE },
  ];
  let lines: MatchedLine[] = [];
  for (const pass of passes) {
    lines = await readLines(context, pass, lines);
    if ((matchSingleLabel(index, lines, image)?.catalogShare ?? 0) >= CERTAIN_CATALOG_SHARE) break;
  }
  return lines;
}

/** The overview reads large type, and shows how much to enlarge the photo for the rest. */
export async function readShelfPhoto(context: PhotoContext): Promise<MatchedLine[]> {
  const { image } = context;
  const area = getImageBox(image);
  const lines = await readLines(context, { area, ...SHELF_OVERVIEW }, []);

  const largeTextHeight = quantile(lines, LARGE_TEXT_QUANTILE, (line) => line.height) ?? 0;
  const zoom =
    lines.length < MIN_OVERVIEW_LINE_COUNT ? Infinity : DETAIL_TEXT_HEIGHT_PIXELS / largeTextHeight;
  const pixelCount = Math.max(image.width * image.height * zoom ** 2, SHELF_DETAIL.minPixelCount);
  const maxPixelCount = Math.min(pixelCount, SHELF_DETAIL.maxPixelCount);
  return readLines(
    context,
    { area, maxPixelCount, maxFrameCount: SHELF_DETAIL.maxFrameCount },
    lines,
  );
}
