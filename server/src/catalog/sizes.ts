export const STANDARD_SIZE_ML = 750;
export const MIN_SIZE_ML = 20;
export const MAX_SIZE_ML = 6000;

const SIZE_PATTERNS: { pattern: RegExp; unitMl: number }[] = [
  { pattern: /(\d*\.?\d+)\s*mls?\b/gi, unitMl: 1 },
  { pattern: /(\d*\.?\d+)\s*cl\b/gi, unitMl: 10 },
  { pattern: /(?<![\d.])([1-6]|\d?\.\d+)\s*(?:l|ltr?|liters?|litres?)\b/gi, unitMl: 1000 },
  { pattern: /(\d*\.?\d+)(?:z|\s*oz)\b/gi, unitMl: 29.5735 },
  { pattern: /\b(375|750|1750)\b/g, unitMl: 1 },
  { pattern: /\b(?:1\.75|handle|half gallon)\b/gi, unitMl: 1750 },
  { pattern: /\b(?:liter|litre)\b/gi, unitMl: 1000 },
  { pattern: /\bhalf pint\b/gi, unitMl: 200 },
  { pattern: /\bpint\b/gi, unitMl: 375 },
  { pattern: /\bmini(?:ature)?s?\b/gi, unitMl: 50 },
];

/** Separates a size such as "750ML", "1.75 L" or "handle" from the rest of the text. */
export function extractSize(text: string): { text: string; sizeMl: number | null } {
  let sizeMl: number | null = null;
  let remainingText = text;
  for (const { pattern, unitMl } of SIZE_PATTERNS) {
    const [match] = remainingText.matchAll(pattern);
    if (!match) continue;
    sizeMl ??= Math.round(Number(match[1] ?? 1) * unitMl);
    remainingText = remainingText.replace(pattern, " ");
  }
  return { text: remainingText, sizeMl };
}

/** No requested size matches any, and a stored bottle without a size has the standard one. */
export function isSameSize(
  requestedMl: number | null,
  storedMl: number | null | undefined,
): boolean {
  return requestedMl === null || requestedMl === (storedMl ?? STANDARD_SIZE_ML);
}
