export const JPEG_QUALITY = 0.8;

/** React Native's FormData streams a file that is described by this object. */
interface NativeFilePart {
  uri: string;
  name: string;
  type: string;
}

export type FilePart = Blob | NativeFilePart;

/** Files are addressed by name because iOS changes the document directory's path on update. */
export interface PhotoFilesAdapter {
  /** Stores `sourceUri` as a JPEG whose longer side is at most `maxSidePixels`. */
  save: (sourceUri: string, fileName: string, maxSidePixels: number) => Promise<void>;
  exists: (fileName: string) => boolean;
  getUri: (fileName: string) => string;
  getFilePart: (fileName: string) => FilePart;
  /** Does nothing if the file does not exist. */
  remove: (fileName: string) => Promise<void>;
}
