import { interpretShelf } from "./interpret-shelf";
import { interpretSingle } from "./interpret-single";
import type { LabelRecognizer } from "./label-recognizer";
import { buildCatalogIndex } from "./matching/catalog-index";
import { loadOcrEngine } from "./ocr/ocr-engine";
import { decodeImage } from "./ocr/rgb-image";
import { readLines } from "./read-photo";

export async function createOcrLabelRecognizer(): Promise<LabelRecognizer> {
  const engine = await loadOcrEngine();
  let index = buildCatalogIndex([]);
  return {
    setCatalog(bottles) {
      index = buildCatalogIndex(bottles);
    },
    async recognizePhoto(photo, mode) {
      const image = await decodeImage(photo, mode === "single" ? 1600 : 3200);
      const lines = await readLines(engine, index, image, mode);
      return (mode === "single" ? interpretSingle : interpretShelf)(index, lines, image);
    },
  };
}
