import { extractSize } from "../../catalog/sizes";

const MULTIPACK_PATTERN =
  /(\b|\d)(packs?|pks?|pak|cans?|cn)\b|\b(variety|sampler|bucket|calendar|assorted|combo|tray)\b/i;
const GIFT_SET_PATTERN =
  /\bw ?\/|\b(vap|gift|kit|set)\b|\b(with|w) .*\b(glass(es)?|cups?|mugs?|flask|shaker|bag|box)\b/i;

/** What a list says about its own stock and packaging, and not about the product. */
const ANNOTATION_PATTERNS = [
  // Highly allocated, special order on hand, barrel pick, contract manufacturer.
  /^((HA|SOOH|BP|CM)\s+)+/i,
  /\((?!\s*(blanco|silver|gold|reposado|anejo|blue|black|red)\s*\))[^)]*(\)|$)/gi,
  /\b(use ((\w+ )?code|\d)|do not use).*$/i,
  /\b(disco|dno|pet|plastic|rtd|rts|buy the barrel|barrel (only|program)|lt\.? ?wgt)\b\.?/gi,
  /(?<=.)\btravell?er\b/gi,
  // Bottles per case: "12/CS", "6/750ML".
  /\b\d+\/(cs\b|(?=[\d.]+\s*(ml|l)\b))/gi,
  // Oregon's color class, after the tequila's own class.
  /(?<=\b(blanco|silver|plata|reposado|anejo|1942) (tequila )?)(white|gold|gld)\b(?=( teq(uila)?)?\W*$)/gi,
  // A barrel's serial number.
  /[-#\s]\s*\d{5,}\b/g,
];

const REWRITES: [RegExp, string][] = [
  [/''|`/g, "'"],
  [/[\s-]*\b(\d+)[\s-]*(yrs?|years?|yo|y)\b\.?([\s-]+old\b)?/gi, " $1 YEAR"],
  [/\b(\d+)\s*((prf|pf|pr|proof|p)\b\.?|°)/gi, "$1 PROOF"],
  [/\s-+|-+\s|[,()"*]\s|\s[("*]/g, " "],
  [/\s+/g, " "],
  [/^[\s"*-]+|[\s",)/&*-]+$/g, ""],
];

/** Why the listed item is not a single bottle, if it is not. */
export function findPackagingReason(description: string): string | undefined {
  if (MULTIPACK_PATTERN.test(description)) return "a multipack or can";
  return GIFT_SET_PATTERN.test(description) ? "a gift set" : undefined;
}

/** The product's name, without its size or the list's annotations. */
export function cleanName(description: string): string {
  const bareText = ANNOTATION_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, " "),
    description,
  );
  return REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    extractSize(bareText).text,
  );
}
