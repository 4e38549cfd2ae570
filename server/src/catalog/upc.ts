const UPC_LENGTH = 13;

/** UPC-E, which small bottles carry, omits zeros. Its seventh digit says which ones. */
const UPC_E_EXPANSIONS: [RegExp, string][] = [
  [/^(0\d\d)(\d{3})([0-2])(\d)$/, "$1 $3 0000 $2 $4"],
  [/^(0\d{3})(\d\d)3(\d)$/, "$1 00000 $2 $3"],
  [/^(0\d{4})(\d)4(\d)$/, "$1 00000 $2 $3"],
  [/^(0\d{5})([5-9]\d)$/, "$1 0000 $2"],
];

/** UPC-A, EAN-8, EAN-13 and GTIN-14 differ only by leading zeros. */
export function normalizeUpc(digits: string): string {
  const expanded = UPC_E_EXPANSIONS.reduce(
    (text, [pattern, layout]) => text.replace(pattern, layout),
    digits,
  );
  return expanded.replaceAll(" ", "").replace(/^0+/, "").padStart(UPC_LENGTH, "0");
}

export function hasValidCheckDigit(normalizedUpc: string): boolean {
  const weightedDigits = [...normalizedUpc].map(
    (digit, index) => Number(digit) * (index % 2 ? 3 : 1),
  );
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}
