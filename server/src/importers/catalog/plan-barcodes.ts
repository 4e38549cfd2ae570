import { group } from "d3-array";
import { hasValidCheckDigit, normalizeUpc } from "../../catalog/upc";
import { separateOmissions, type Omission } from "../import-report";
import type { PlannedRow } from "./plan-bottles";

/** Spreadsheets drop a barcode's leading zeros, and may add decimals. */
const UPC_PATTERN = /^'?0*(\d{8,13})([.,]0+)?$/;

export interface PlannedBarcode {
  location: string;
  upc: string;
  bottleId: string;
}

function parseBarcode({ listed, bottle }: PlannedRow): PlannedBarcode | Omission {
  const { location } = listed;
  const [, digits] = UPC_PATTERN.exec(listed.upc.replace(/[\s-]/g, "")) ?? [];
  if (!digits) return { location, reason: "not 8 to 13 digits" };
  const upc = normalizeUpc(digits);
  if (!hasValidCheckDigit(upc)) return { location, reason: "with a wrong check digit" };
  return { location, upc, bottleId: bottle.mergedInto ?? bottle.id };
}

/** The barcodes to add, and the ones left out. `storedBottleIds` is keyed by barcode. */
export function planBarcodes(
  rows: PlannedRow[],
  storedBottleIds: ReadonlyMap<string, string>,
): (PlannedBarcode | Omission)[] {
  const { items, omissions } = separateOmissions(
    rows.filter((row) => row.listed.upc).map(parseBarcode),
  );
  const results = [...group(items, (item) => item.upc)].flatMap<PlannedBarcode | Omission>(
    ([upc, claims]) => {
      const bottleIds = new Set(claims.map((claim) => claim.bottleId));
      const omitClaims = (reason: string): Omission[] =>
        claims.map(({ location }) => ({ location, reason }));
      if (bottleIds.size > 1) return omitClaims("listed for different bottles");
      const storedBottleId = storedBottleIds.get(upc);
      if (!storedBottleId) return claims.slice(0, 1);
      return bottleIds.has(storedBottleId) ? [] : omitClaims("attached to another bottle");
    },
  );
  return [...omissions, ...results];
}
