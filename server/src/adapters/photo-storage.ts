import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

export const PHOTO_SIZES = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export interface PhotoStorage {
  /** Resolves once the files are durable. */
  writePhoto(storageKey: string, images: Record<PhotoSize, Buffer>): Promise<void>;
  readPhoto(storageKey: string, size: PhotoSize): Promise<Buffer<ArrayBuffer>>;
  deletePhoto(storageKey: string): Promise<void>;
}

export function createDirectoryPhotoStorage(photoDirectory: string): PhotoStorage {
  function getPath(storageKey: string, size: PhotoSize): string {
    return join(photoDirectory, `${storageKey}-${size}.jpg`);
  }

  return {
    async writePhoto(storageKey, images) {
      await mkdir(dirname(getPath(storageKey, "full")), { recursive: true });
      await Promise.all(
        PHOTO_SIZES.map((size) =>
          writeFile(getPath(storageKey, size), images[size], { flush: true }),
        ),
      );
    },
    readPhoto(storageKey, size) {
      return readFile(getPath(storageKey, size));
    },
    async deletePhoto(storageKey) {
      await Promise.all(PHOTO_SIZES.map((size) => rm(getPath(storageKey, size), { force: true })));
    },
  };
}
