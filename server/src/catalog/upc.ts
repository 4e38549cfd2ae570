const UPC_LENGTH = 13;

/** UPC-A, EAN-8, EAN-13 and GTIN-14 differ only by leading zeros. */
export function normalizeUpc(digits: string): string {
  return digits.replace(/^0+/, "").padStart(UPC_LENGTH, "0");
}

export function hasValidCheckDigit(normalizedUpc: string): boolean {
  const weightedDigits = [...normalizedUpc].map(
    (digit, index) => Number(digit) * (index % 2 ? 3 : 1),
  );
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}
