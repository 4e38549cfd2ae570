/**
 * Splits a name into lower-case ASCII words and numbers, without accents or apostrophes.
 * Search, the duplicate check and label matching all compare these tokens.
 */
export function tokenizeName(text: string): string[] {
  const asciiText = text
    .replace(/['’‘`´ʼ]/g, "")
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase();
  return asciiText.match(/[a-z]+|\d+(?:\.\d+)?/g) ?? [];
}

export function normalizeName(text: string): string {
  return tokenizeName(text).join(" ");
}
