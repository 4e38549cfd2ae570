import type { Box, Photo } from "@/lib/api/generated";
import { getCoverBounds } from "@/lib/photo-crop";

/** Limits the zoom: a narrower fraction of a photo has too few pixels to enlarge. */
const MIN_BOX_WIDTH = 0.03;

interface CropFrame {
  aspectRatio: number;
  /** The share of the frame's width that the box takes up. */
  boxWidthRatio: number;
}

/** The photo's bounds, in fractions of a frame that is zoomed in on `box`. */
export function getCropBounds(
  { width, height }: Pick<Photo, "width" | "height">,
  box: Box,
  frame: CropFrame,
): Box {
  const photo = { width, height, box };
  const [, , boxWidth = 1] = box;
  const [, , widthScale = 1] = getCoverBounds(photo, frame.aspectRatio);
  const zoom = frame.boxWidthRatio / (Math.max(boxWidth, MIN_BOX_WIDTH) * widthScale);
  return getCoverBounds(photo, frame.aspectRatio, Math.max(1, zoom));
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
