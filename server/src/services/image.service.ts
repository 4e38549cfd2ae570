import pLimit from "p-limit";
import sharp, { type Sharp } from "sharp";
import { ApiError } from "../api-error";

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
const MAX_PIXEL_COUNT = 64_000_000;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];
const FULL_SIZE = { maxSidePixels: 3200, quality: 88 };
const THUMBNAIL_SIZE = { maxSidePixels: 480, quality: 75 };

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);
// Each image in progress holds tens of megabytes, so a process encodes one at a time.
const runExclusively = pLimit(1);

interface Jpeg {
  data: Buffer;
  width: number;
  height: number;
}

function throwUnsupportedError(cause: unknown): never {
  throw new ApiError("photo_unsupported", "file is not a complete JPEG, PNG or WebP image", {
    cause,
  });
}

async function encodeJpeg(
  image: Sharp,
  { maxSidePixels, quality }: typeof FULL_SIZE,
): Promise<Jpeg> {
  const pipeline = image
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    // Optimized coding buffers the whole image instead of streaming it.
    .jpeg({ quality, optimizeCoding: false });
  const { data, info } = await runExclusively(() => pipeline.toBuffer({ resolveWithObject: true }));
  return { data, width: info.width, height: info.height };
}

/** Checks an upload and re-encodes it as an upright JPEG without metadata. */
export async function normalizeImage(file: File): Promise<Jpeg> {
  if (file.size > MAX_PHOTO_BYTES) {
    throw new ApiError(
      "photo_too_large",
      `file has ${file.size} bytes; the limit is ${MAX_PHOTO_BYTES}`,
    );
  }
  if (file.size === 0) throw new ApiError("photo_unsupported", "file is empty");
  const image = sharp(await file.arrayBuffer(), { failOn: "error", limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwUnsupportedError);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError("photo_unsupported", `file format is ${format}`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      "photo_too_large",
      `file has ${width}x${height} pixels; the limit is ${MAX_PIXEL_COUNT}`,
    );
  }
  return encodeJpeg(image, FULL_SIZE).catch(throwUnsupportedError);
}

export async function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  return (await encodeJpeg(sharp(jpeg), THUMBNAIL_SIZE)).data;
}
