import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { JPEG_QUALITY, type PhotoFilesAdapter } from "../photo-files";

const DIRECTORY_NAME = "photos";

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** Returns the URI of an upright JPEG without metadata in the cache directory. */
async function encodeJpeg(sourceUri: string, maxSidePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSidePixels) {
    context.resize(width > height ? { width: maxSidePixels } : { height: maxSidePixels });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A decoded photo holds about 50 MB of native memory until it is released or collected.
  [original, resized, context].forEach((sharedObject) => sharedObject.release());
  return uri;
}

export const photoFiles: PhotoFilesAdapter = {
  save: async (sourceUri, fileName, maxSidePixels) => {
    const jpeg = new File(await encodeJpeg(sourceUri, maxSidePixels));
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await jpeg.move(getFile(fileName), { overwrite: true });
  },
  exists: (fileName) => getFile(fileName).exists,
  getUri: (fileName) => getFile(fileName).uri,
  getFilePart: (fileName) => ({ uri: getFile(fileName).uri, name: fileName, type: "image/jpeg" }),
  remove: async (fileName) => {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
