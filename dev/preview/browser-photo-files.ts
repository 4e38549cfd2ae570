import { JPEG_QUALITY, type PhotoFilesAdapter } from "@/adapters/photo-files";

async function encodeJpeg(sourceUri: string, maxSidePixels: number): Promise<Blob> {
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const resized = await createImageBitmap(bitmap, {
    resizeWidth: Math.round(bitmap.width * scale),
    resizeHeight: Math.round(bitmap.height * scale),
    resizeQuality: "high",
  });
  const canvas = new OffscreenCanvas(resized.width, resized.height);
  canvas.getContext("2d")?.drawImage(resized, 0, 0);
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}

/** Keeps photos in the browser's Cache Storage, where they survive a reload. */
export async function createBrowserPhotoFiles(): Promise<PhotoFilesAdapter> {
  const cache = await caches.open("photo-files");
  const files = new Map<string, { file: File; uri: string }>();

  function addFile(fileName: string, contents: Blob): void {
    const file = new File([contents], fileName, { type: "image/jpeg" });
    files.set(fileName, { file, uri: URL.createObjectURL(file) });
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) addFile(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    save: async (sourceUri, fileName, maxSidePixels) => {
      const jpeg = await encodeJpeg(sourceUri, maxSidePixels);
      await cache.put(`/${fileName}`, new Response(jpeg));
      addFile(fileName, jpeg);
    },
    exists: (fileName) => files.has(fileName),
    getUri: (fileName) => files.get(fileName)?.uri ?? "",
    getFilePart: (fileName) => {
      const entry = files.get(fileName);
      if (!entry) throw new Error(`Photo file ${fileName} does not exist`);
      return entry.file;
    },
    remove: async (fileName) => {
      await cache.delete(`/${fileName}`);
      files.delete(fileName);
    },
  };
}
