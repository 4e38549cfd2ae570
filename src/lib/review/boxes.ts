import type { Box, Photo } from "@/lib/api/generated";
import { getCoverBounds } from "@/lib/photo-crop";

/** The share of a crop's width or height that its box takes up. */
const CROP_FILL_RATIO = 0.92;

/** The photo's bounds, in fractions of a frame that shows all of `box` as large as possible. */
export function getCropBounds(
  { width, height }: Pick<Photo, "width" | "height">,
  box: Box,
  frameAspectRatio: number,
): Box {
  const photo = { width, height, box };
  const [, , boxWidth = 1, boxHeight = 1] = box;
  const [, , widthScale = 1, heightScale = 1] = getCoverBounds(photo, frameAspectRatio);
  const zoom = CROP_FILL_RATIO / Math.max(boxWidth * widthScale, boxHeight * heightScale);
  return getCoverBounds(photo, frameAspectRatio, Math.max(1, zoom));
}

/** The detections' indexes, row by row from the top and from left to right within a row. */
export function getReadingOrder(detections: { box: Box }[]): number[] {
  const entries = detections
    .map(({ box }, index) => {
      const [x = 0, y = 0, , height = 0] = box;
      return { index, x, centerY: y + height / 2, bottom: y + height };
    })
    .sort((first, second) => first.centerY - second.centerY);

  const rows: (typeof entries)[] = [];
  for (const entry of entries) {
    const row = rows.at(-1);
    if (row?.some(({ bottom }) => entry.centerY < bottom)) row.push(entry);
    else rows.push([entry]);
  }
  return rows.flatMap((row) =>
    row.sort((first, second) => first.x - second.x).map(({ index }) => index),
  );
}
