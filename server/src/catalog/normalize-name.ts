/** Letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_SPELLINGS: Record<string, string> = { æ: "ae", ł: "l", ø: "o", œ: "oe", ß: "ss" };

/**
 * Splits a name into lower-case ASCII words and numbers, without accents or apostrophes.
 * Search, the duplicate check and label matching all compare these tokens.
 */
export function tokenizeName(text: string): string[] {
  const asciiText = text
    .replace(/['’‘‛`´ʼʻ′＇™]/g, "")
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/[æłøœß]/g, (letter) => ASCII_SPELLINGS[letter] ?? letter);
  return asciiText.match(/[a-z]+|\d+(?:\.\d+)?/g) ?? [];
}

export function normalizeName(text: string): string {
  return tokenizeName(text).join(" ");
}

export function isNumber(token: string): boolean {
  return /^\d/.test(token);
}

export function isReleaseYear(token: string): boolean {
  return /^20\d\d$/.test(token);
}

export function isInitial(token: string): boolean {
  return /^[a-z]$/.test(token);
}

/** Turns each run of single letters into one token, so that "E.H." equals "EH". */
export function joinInitials(tokens: string[]): string[] {
  const text = tokens.join(" ").replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, "");
  return text.split(" ").filter(Boolean);
}
