import type { Box, SightingPhoto } from "./api/generated";

type BoxedPhoto = Pick<SightingPhoto, "width" | "height" | "box">;

const WIDE_ASPECT_RATIO = 16 / 9;
const TALL_ASPECT_RATIO = 4 / 3;
/** Leaves room for the outline and the price tag. */
const MAX_BOX_HEIGHT_FRACTION = 0.6;

/** A wide frame, unless the photo's box would fill too much of its height. */
export function getFrameAspectRatio(photo: BoxedPhoto): number {
  const [, , , boxHeight = 1] = photo.box ?? [];
  const [, , , heightScale = 1] = getCoverBounds(photo, WIDE_ASPECT_RATIO);
  return boxHeight * heightScale > MAX_BOX_HEIGHT_FRACTION ? TALL_ASPECT_RATIO : WIDE_ASPECT_RATIO;
}

/** Centers the point at `focus` (a fraction of the photo) without exposing the photo's edge. */
function getOffset(scale: number, focus: number): number {
  return Math.min(0, Math.max(1 - scale, 0.5 - focus * scale));
}

/** The photo's bounds, in fractions of a frame that it covers, with its box nearest the center. */
export function getCoverBounds(photo: BoxedPhoto, frameAspectRatio: number, zoom = 1): Box {
  const [x = 0, y = 0, width = 1, height = 1] = photo.box ?? [];
  const photoAspectRatio = photo.width / photo.height;
  const widthScale = zoom * Math.max(1, photoAspectRatio / frameAspectRatio);
  const heightScale = zoom * Math.max(1, frameAspectRatio / photoAspectRatio);
  return [
    getOffset(widthScale, x + width / 2),
    getOffset(heightScale, y + height / 2),
    widthScale,
    heightScale,
  ];
}
