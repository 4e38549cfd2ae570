import { interpretShelf } from "./interpret-shelf";
import { interpretSingle } from "./interpret-single";
import type { LabelRecognizer } from "./label-recognizer";
import { buildCatalogIndex } from "./matching/catalog-index";
import { loadOcrEngine } from "./ocr/ocr-engine";
import { decodeImage } from "./ocr/rgb-image";
import { readBarcodeLines } from "./read-barcodes";
import { readShelfPhoto, readSinglePhoto } from "./read-photo";

const PIPELINES = {
  single: { maxSidePixels: 1600, readPhoto: readSinglePhoto, interpretLines: interpretSingle },
  shelf: { maxSidePixels: 3200, readPhoto: readShelfPhoto, interpretLines: interpretShelf },
};

export async function createOcrLabelRecognizer(): Promise<LabelRecognizer> {
  const engine = await loadOcrEngine();
  let currentIndex = buildCatalogIndex([]);
  return {
    setCatalog(bottles) {
      currentIndex = buildCatalogIndex(bottles);
    },
    async recognizePhoto(photo, mode) {
      // One photo sees one catalog, even if `setCatalog` is called meanwhile.
      const index = currentIndex;
      const { maxSidePixels, readPhoto, interpretLines } = PIPELINES[mode];
      const image = await decodeImage(photo, maxSidePixels);
      const textLines = await readPhoto({ engine, index, image });
      const barcodeLines = index.hasBarcodes ? await readBarcodeLines(image) : [];
      return interpretLines(index, [...textLines, ...barcodeLines], image);
    },
  };
}
