import type { BottleCategory } from "../../catalog/categories";
import { getIdentityWords } from "../../catalog/product-identity";
import { extractSize, MAX_SIZE_ML, MIN_SIZE_ML } from "../../catalog/sizes";
import { parseDecimal, type ColumnMapping, type SourceRow } from "../columns";
import type { Omission } from "../import-report";
import { parseCsv } from "../parse-csv";
import { classifyCategory, isSpirit } from "./classify-category";
import { cleanName, findPackagingReason } from "./clean-name";

const REPLACEMENT_CHARACTER = "\uFFFD";
const TOTAL_ROW_PATTERN = /^(grand |sub)?totals?:?$/i;
const MAX_PROOF = 200;
const MAX_DESCRIPTION_LENGTH = 200;

/** Has no field for a price or for stock: sightings come only from people in stores. */
const COLUMN_NAMES = {
  name: "itemdescription productname itemname description product name brandname".split(" "),
  brand: ["brand"],
  category: ["categoryname", "category", "producttype", "liquortype", "type", "class"],
  size: "sizeml bottlevolumeml volumeml bottlesizeml bottlesize size volume ml".split(" "),
  proof: ["proof"],
  abv: ["abv", "alcoholbyvolume"],
  upc: ["upc", "upccode", "barcode", "gtin", "ean"],
};

export interface ListedBottle {
  location: string;
  name: string;
  brand: string;
  category: BottleCategory | undefined;
  isWhiskey: boolean;
  proof: number | null;
  sizeMl: number | null;
  /** As the file has it. */
  upc: string;
}

type PriceListField = keyof typeof COLUMN_NAMES;
type PriceListRow = SourceRow<PriceListField>;

/** A bare number is in milliliters, or in liters if no bottle is that small. NaN if unreadable. */
function parseSize(text: string): number {
  const numberText = text
    .replace(/(?<=\b[1-9])[,.' ](?=\d{3}([.,]0+)?\s*(ml)?$)/i, "")
    .replace(",", ".");
  const amount = Number(numberText);
  if (Number.isNaN(amount)) return extractSize(numberText).sizeMl ?? NaN;
  return Math.round(amount * 1000 <= MAX_SIZE_ML ? amount * 1000 : amount);
}

/** Null for an empty cell or 0, which lists write when they do not know. NaN if unreadable. */
function parseProof({ getValue }: PriceListRow): number | null {
  const abv = parseDecimal(getValue("abv").replace("%", "") || "0");
  const proof = getValue("proof") ? parseDecimal(getValue("proof")) : abv * 2;
  return proof === 0 ? null : proof;
}

function convertRow(row: PriceListRow): ListedBottle | Omission {
  const { location, getValue } = row;
  const [description, listCategory, size] = [
    getValue("name"),
    getValue("category"),
    getValue("size"),
  ];
  if (description.length > MAX_DESCRIPTION_LENGTH) {
    return { location, reason: `with a name over ${MAX_DESCRIPTION_LENGTH} characters` };
  }
  if (description.includes(REPLACEMENT_CHARACTER))
    return { location, reason: "with a damaged character in the name" };
  const name = cleanName(description);
  if (getIdentityWords(name).length === 0 || TOTAL_ROW_PATTERN.test(name))
    return { location, reason: "without a name" };
  const proof = parseProof(row);
  if (!isSpirit(listCategory, name, proof !== null)) {
    return { location, reason: "not a spirit (wine, beer, mixer or supplies)" };
  }
  const packagingReason = findPackagingReason(`${description} ${size}`);
  if (packagingReason) return { location, reason: packagingReason };
  const sizeMl = size ? parseSize(size) : extractSize(description).sizeMl;
  if (sizeMl !== null && !(sizeMl >= MIN_SIZE_ML && sizeMl <= MAX_SIZE_ML)) {
    return { location, reason: `with a size that is not ${MIN_SIZE_ML} to ${MAX_SIZE_ML} mL` };
  }
  if (proof !== null && !(proof > 0 && proof <= MAX_PROOF)) {
    return { location, reason: `with a proof that is not 0 to ${MAX_PROOF}` };
  }
  const category = classifyCategory(listCategory, name);
  return {
    location,
    name,
    brand: getValue("brand"),
    category,
    isWhiskey: /whisk/i.test(listCategory),
    proof,
    sizeMl,
    upc: getValue("upc"),
  };
}

export function parsePriceList(text: string, mapping: ColumnMapping): (ListedBottle | Omission)[] {
  // A store list has a name column too, and imported bottles cannot be removed.
  const requiredFieldSets: PriceListField[][] = mapping.name
    ? [["name"]]
    : [
        ["name", "size"],
        ["name", "proof"],
        ["name", "upc"],
      ];
  return parseCsv(text, { columnNames: COLUMN_NAMES, requiredFieldSets }, mapping).map(convertRow);
}
