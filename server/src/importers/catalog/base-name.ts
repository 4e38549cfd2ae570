/** Parts of a name that describe one bottling of a product. */
const BOTTLING_PATTERNS = [
  // A store's barrel pick.
  / (single barrel select|sbs|btb|barrel (pick|buy)|private barrel|(?<!single )barrel)$/i,
  // A numbered release, with its title: "Chapter 5: The Invitation", "2nd Edition", "VII".
  / ((?<!small )batch|chapter|lot|vol|season)\b[ .#]*\d.*$/i,
  / \d+(st|nd|rd|th) (edition|release)\b/i,
  / (ii|iii|iv|vii|viii|ix|x(?=:|$))\b.*$/i,
  /(?<= (pact|edition)) (no\b|#)?[ .]*\d+$| \d+\.\d$/i,
  // One batch's proof.
  /(?<= (strength|proof)) \d+ proof| \d+\.\d+ proof/i,
  / barrel finish$/i,
  // Packaging.
  / (giftbox|gb|art box|can+ister|tin|decanter|traypack|general release|ready.to.(drink|serve)|r-t-d)\b/gi,
  / (holiday|lunar new year)( label| \d{4})?$/i,
];

/** The name without a barrel pick, a release number or packaging. */
export function getBaseName(name: string): string {
  return BOTTLING_PATTERNS.reduce((text, pattern) => text.replace(pattern, ""), name);
}
