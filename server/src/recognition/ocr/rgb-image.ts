import sharp, { type Sharp } from "sharp";
import type { Box } from "../geometry";

// Cached operations would keep the pixels of earlier photos in memory.
sharp.cache(false);

/** Interleaved 8-bit red, green and blue samples. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

async function toRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Decodes a photo upright, scaled down to at most `maxSidePixels`. */
export function decodeImage(photo: Buffer, maxSidePixels: number): Promise<RgbImage> {
  return toRgbImage(
    sharp(photo)
      .autoOrient()
      .resize(maxSidePixels, maxSidePixels, {
        fit: "inside",
        withoutEnlargement: true,
        kernel: "cubic",
      })
      .flatten({ background: "white" })
      .toColourspace("srgb"),
  );
}

export function resizeArea(
  image: RgbImage,
  { left, top, right, bottom }: Box,
  width: number,
  height: number,
): Promise<RgbImage> {
  return toRgbImage(
    sharp(image.data, { raw: { width: image.width, height: image.height, channels: 3 } })
      .extract({ left, top, width: right - left, height: bottom - top })
      .resize(width, height, { fit: "fill" }),
  );
}
