import { zUpc } from "./api/generated/zod.gen";

/** Returns the digits if `text` has the form of a barcode. The server verifies the check digit. */
export function parseBarcode(text: string): string | undefined {
  return zUpc.safeParse(text.replace(/[\s-]/g, "")).data;
}

/** UPC-A and EAN-13 write the same barcode with a different number of leading zeros. */
export function isSameBarcode(firstUpc: string | null, secondUpc: string): boolean {
  return firstUpc !== null && Number(firstUpc) === Number(secondUpc);
}
