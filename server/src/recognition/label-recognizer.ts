import type { BottleCategory } from "../catalog/categories";

export const PHOTO_MODES = ["single", "shelf"] as const;
export type PhotoMode = (typeof PHOTO_MODES)[number];

/** What label matching needs to know about a catalog bottle. */
export interface CatalogBottle {
  id: string;
  name: string;
  brand: string;
  category: BottleCategory;
  proof: number | null;
  sizeMl: number | null;
  isFlagship: boolean;
  /** False for a bottle that an importer or a user created. */
  isBundled: boolean;
  nicknames: string[];
  labelPhrases: string[];
  /** 13-digit barcodes. */
  upcs: string[];
}

export interface Detection {
  /** The text that was read from the label. */
  label: string;
  brand: string | null;
  proof: number | null;
  priceCents: number | null;
  /** x, y, width and height, as fractions of the upright image. */
  box: [number, number, number, number];
  /** The probability that the first candidate is the right product. */
  confidence: number;
  /** Up to three bottle ids, best first. Empty when the label is not in the catalog. */
  candidateIds: string[];
}

export interface LabelRecognizer {
  /** Replaces the bottles that labels are matched against. */
  setCatalog(bottles: CatalogBottle[]): void;
  /** Returns every detection, most confident first; at most one in single mode. */
  recognizePhoto(image: Buffer, mode: PhotoMode): Promise<Detection[]>;
}
