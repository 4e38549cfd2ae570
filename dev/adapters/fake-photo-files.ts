import type { PhotoFilesAdapter } from "@/adapters/photo-files";

/** Keeps file names in memory, without contents. */
export function createFakePhotoFiles(): PhotoFilesAdapter {
  const fileNames = new Set<string>();
  const getUri = (fileName: string): string => `file:///documents/${fileName}`;

  return {
    save: async (_sourceUri, fileName) => {
      fileNames.add(fileName);
    },
    exists: (fileName) => fileNames.has(fileName),
    getUri,
    getFilePart: (fileName) => ({ uri: getUri(fileName), name: fileName, type: "image/jpeg" }),
    remove: async (fileName) => {
      fileNames.delete(fileName);
    },
  };
}
