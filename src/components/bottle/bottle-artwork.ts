import type { BottleCategory } from "@/lib/api/generated";

interface CenteredBox {
  y: number;
  width: number;
  height: number;
}

/** Coordinates are in a 60x100 view box; boxes are centered horizontally. */
interface BottleArtwork {
  outline: string;
  gradient: readonly [start: string, end: string];
  highlight: { x: number; y: number };
  cap: CenteredBox & { rx: number };
  label: CenteredBox;
}

export const BOTTLE_ARTWORK: Record<BottleCategory, BottleArtwork> = {
  bourbon: {
    outline: "M25 14h10v14c0 5 13 6 13 17v46a5 5 0 0 1-5 5H17a5 5 0 0 1-5-5V45c0-11 13-12 13-17z",
    gradient: ["#D98A2B", "#8F4310"],
    highlight: { x: 17, y: 42 },
    cap: { y: 4, width: 13, height: 12, rx: 2 },
    label: { y: 53, width: 28, height: 29 },
  },
  rye: {
    outline: "M26 12h8v18c0 4 11 5 11 10v52a4 4 0 0 1-4 4H19a4 4 0 0 1-4-4V40c0-5 11-6 11-10z",
    gradient: ["#C9722A", "#7A3212"],
    highlight: { x: 19, y: 39 },
    cap: { y: 3, width: 10, height: 15, rx: 2 },
    label: { y: 50, width: 24, height: 32 },
  },
  scotch: {
    outline:
      "M26.5 10h7c0 8 2.5 12 .5 20 0 4 9 5 9 14v48a4 4 0 0 1-4 4H21a4 4 0 0 1-4-4V44c0-9 9-10 9-14-2-8 .5-12 .5-20z",
    gradient: ["#5C7A3E", "#2B4422"],
    highlight: { x: 20.5, y: 41 },
    cap: { y: 2, width: 9, height: 13, rx: 2 },
    label: { y: 52, width: 21, height: 30 },
  },
  irish: {
    outline:
      "M26.5 10h7l1 18c.5 7 9.5 10 9.5 20v44a4 4 0 0 1-4 4H20a4 4 0 0 1-4-4V48c0-10 9-13 9.5-20z",
    gradient: ["#3F9468", "#17503A"],
    highlight: { x: 19.5, y: 44 },
    cap: { y: 3, width: 9, height: 12, rx: 2 },
    label: { y: 55, width: 23, height: 29 },
  },
  tequila: {
    outline:
      "M25.5 30h9v12c0 4 16 3 16 14l1 34a6 6 0 0 1-6 6h-31a6 6 0 0 1-6-6l1-34c0-11 16-10 16-14z",
    gradient: ["#F1D287", "#CE9A38"],
    highlight: { x: 18, y: 49 },
    cap: { y: 18, width: 15, height: 14, rx: 6 },
    label: { y: 60, width: 26, height: 24 },
  },
  mezcal: {
    outline:
      "M26 20h8v14c0 6 16 11 16 32 0 11-3 20-5 26a6 6 0 0 1-5 4H20a6 6 0 0 1-5-4c-2-6-5-15-5-26 0-21 16-26 16-32z",
    gradient: ["#C5D6B4", "#7C9C7E"],
    highlight: { x: 17, y: 49 },
    cap: { y: 11, width: 12, height: 11, rx: 3 },
    label: { y: 59, width: 25, height: 24 },
  },
  rum: {
    outline:
      "M26 16h8c0 6 3 10 1 17 0 4 14 5 14 17l-3 41a5 5 0 0 1-5 5H19a5 5 0 0 1-5-5l-3-41c0-12 14-13 14-17-2-7 1-11 1-17z",
    gradient: ["#A0522B", "#54220F"],
    highlight: { x: 16.5, y: 45 },
    cap: { y: 7, width: 11, height: 11, rx: 3 },
    label: { y: 55, width: 25, height: 27 },
  },
  gin: {
    outline:
      "M25.5 17h9v11l11 6a3 3 0 0 1 1.5 2.6V93a3 3 0 0 1-3 3H16a3 3 0 0 1-3-3V36.6a3 3 0 0 1 1.5-2.6l11-6z",
    gradient: ["#8CCBDD", "#3C86AB"],
    highlight: { x: 17, y: 38 },
    cap: { y: 8, width: 12, height: 11, rx: 1.5 },
    label: { y: 50, width: 26, height: 32 },
  },
  vodka: {
    outline:
      "M26.5 10h7v12c0 6 9.5 8 9.5 17v54a3 3 0 0 1-3 3H20a3 3 0 0 1-3-3V39c0-9 9.5-11 9.5-17z",
    gradient: ["#CFDCE8", "#8FA5BC"],
    highlight: { x: 20.5, y: 37 },
    cap: { y: 2, width: 10, height: 11, rx: 1.5 },
    label: { y: 48, width: 21, height: 34 },
  },
  other: {
    outline:
      "M26.5 14h7v18c0 10 14.5 16 14.5 36v22a6 6 0 0 1-6 6H18a6 6 0 0 1-6-6V68c0-20 14.5-26 14.5-36z",
    gradient: ["#C4683F", "#7B2A24"],
    highlight: { x: 19, y: 51 },
    cap: { y: 5, width: 10, height: 13, rx: 2 },
    label: { y: 62, width: 26, height: 24 },
  },
};

const CAP_COLORS = ["#24456F", "#7A1F26", "#2F5D3F", "#3A3A40", "#7A5630", "#5B2F5E"] as const;

/** The same brand always gets the same color. */
export function getCapColor(brandName: string): string {
  const codeSum = Array.from(brandName).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return CAP_COLORS[codeSum % CAP_COLORS.length] ?? CAP_COLORS[0];
}

/** "Eagle Rare" -> "ER", "The Macallan" -> "M" */
export function getBrandInitials(brandName: string): string {
  return brandName
    .replace(/^the\s+/i, "")
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? [])
    .slice(0, 2)
    .join("")
    .toUpperCase();
}
