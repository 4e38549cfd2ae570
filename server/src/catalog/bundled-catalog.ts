import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "csv-parse/sync";
import { z } from "zod";
import { DATA_DIRECTORY } from "../data-directory";
import { BOTTLE_CATEGORIES, type BottleCategory } from "./categories";
import { tokenizeName } from "./normalize-name";

const CATALOG_DIRECTORY = join(DATA_DIRECTORY, "catalog");

/** What all sizes of a bundled product share. */
export interface BundledProduct {
  name: string;
  brand: string;
  category: BottleCategory;
  proof: number | null;
  isAllocated: boolean;
  /** The product that the brand's name means when nothing else is said. */
  isFlagship: boolean;
  nicknames: string[];
  /** Distinctive text on the label that is not part of the name. */
  labelPhrases: string[];
}

export interface BundledBottle extends BundledProduct {
  /** Identifies the row across seeds: its normalized name and size. */
  catalogKey: string;
  sizeMl: number | null;
}

const optionalNumberSchema = z
  .string()
  .transform((text) => (text === "" ? null : Number(text)))
  .pipe(z.number().positive().nullable());
const markerSchema = z.enum(["y", ""]).transform((text) => text === "y");
const listSchema = z.string().transform((text) => text.split("|").filter(Boolean));

const rowSchema = z.object({
  name: z.string().min(1),
  brand: z.string().min(1),
  category: z.enum(BOTTLE_CATEGORIES),
  proof: optionalNumberSchema,
  sizeMl: optionalNumberSchema,
  isAllocated: markerSchema,
  isFlagship: markerSchema,
  nicknames: listSchema,
  labelPhrases: listSchema,
});

function readCatalogFile(fileName: string): BundledBottle[] {
  const records = parse(readFileSync(join(CATALOG_DIRECTORY, fileName)), { columns: true });
  return records.map((record, recordIndex) => {
    const { data: row, error } = rowSchema.safeParse(record);
    if (error) throw new Error(`${fileName} line ${recordIndex + 2}: ${z.prettifyError(error)}`);
    return { ...row, catalogKey: `${tokenizeName(row.name).join("-")}:${row.sizeMl ?? ""}` };
  });
}

export function readBundledCatalog(): BundledBottle[] {
  const fileNames = readdirSync(CATALOG_DIRECTORY).filter((fileName) => fileName.endsWith(".csv"));
  return fileNames.sort().flatMap(readCatalogFile);
}
