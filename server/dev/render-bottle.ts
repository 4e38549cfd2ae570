import { sum } from "d3-array";
import type { BottleCategory } from "../src/catalog/categories";
import { renderText, SANS_FONT, SERIF_FONT } from "./render-text";

export interface RenderedBottle {
  name: string;
  brand: string;
  category: BottleCategory;
  proof: number | null;
  priceCents: number | null;
}

// A bottle is 100 units tall and stands on the origin.
const ROUND_OUTLINE =
  "M-5-90h10l.8 16C6-67 21-68 21-55V-5q0 5-5 5h-32q-5 0-5-5v-50c0-13 15-12 15.2-19z";
const SQUARE_OUTLINE = "M-4.5-90h9v19c0 5 16 4 16 11V-3q0 3-3 3h-35q-3 0-3-3v-57c0-7 16-6 16-11z";
const TAPERED_OUTLINE =
  "M-4.5-90h9c0 7 3 10 1 18 0 6 17 4 17 16L20.5-4q0 4-4 4h-33q-4 0-4-4l-2-52c0-12 17-10 17-16-2-8 1-11 1-18z";

const STYLES: Record<BottleCategory, { outline: string; color: string; caption: string }> = {
  bourbon: { outline: ROUND_OUTLINE, color: "#C4701C", caption: "BOURBON WHISKEY" },
  rye: { outline: SQUARE_OUTLINE, color: "#AE551C", caption: "RYE WHISKEY" },
  scotch: { outline: TAPERED_OUTLINE, color: "#4C6B33", caption: "SCOTCH WHISKY" },
  irish: { outline: ROUND_OUTLINE, color: "#2F6B45", caption: "IRISH WHISKEY" },
  tequila: { outline: TAPERED_OUTLINE, color: "#E2B957", caption: "TEQUILA" },
  mezcal: { outline: SQUARE_OUTLINE, color: "#B9C4AE", caption: "MEZCAL" },
  rum: { outline: TAPERED_OUTLINE, color: "#8A3F17", caption: "RUM" },
  gin: { outline: SQUARE_OUTLINE, color: "#5E9DB5", caption: "GIN" },
  vodka: { outline: ROUND_OUTLINE, color: "#AFC0C9", caption: "VODKA" },
  other: { outline: SQUARE_OUTLINE, color: "#B8681F", caption: "" },
};
const INK_COLORS = ["#1B2F4B", "#7A1F24", "#27503A", "#26221F", "#5A3418"];

export const BOTTLE_GRADIENTS = `
  <linearGradient id="glass">
    <stop stop-opacity=".55"/><stop offset=".1" stop-opacity=".08"/>
    <stop offset=".24" stop-color="#FFE9B8" stop-opacity=".34"/>
    <stop offset=".5" stop-color="#FFE9B8" stop-opacity="0"/>
    <stop offset=".88" stop-opacity=".38"/><stop offset="1" stop-opacity=".6"/>
  </linearGradient>
  <linearGradient id="fill-level" x2="0" y2="1">
    <stop offset=".15" stop-color="#3A332C" stop-opacity=".8"/>
    <stop offset=".155" stop-color="#FFE9B8" stop-opacity=".4"/>
    <stop offset=".17" stop-color="#FFE9B8" stop-opacity="0"/>
    <stop offset=".95" stop-opacity=".25"/>
    <stop offset=".965" stop-color="#FFE9B8" stop-opacity=".4"/><stop offset="1" stop-opacity=".4"/>
  </linearGradient>
  <linearGradient id="paper">
    <stop stop-color="#E6D9BE"/><stop offset=".25" stop-color="#FDF7E9"/>
    <stop offset=".65" stop-color="#F8EFDB"/><stop offset="1" stop-color="#D9CAAB"/>
  </linearGradient>`;

/** Splits `text` at the space nearest its middle when it is too long for one line. */
function wrapText(text: string, maxLength: number): string[] {
  const [breakIndex] = [...text.matchAll(/ /g)]
    .map((match) => match.index)
    .sort(
      (first, second) => Math.abs(first - text.length / 2) - Math.abs(second - text.length / 2),
    );
  if (text.length <= maxLength || breakIndex === undefined) return text ? [text] : [];
  return [text.slice(0, breakIndex), text.slice(breakIndex + 1)];
}

function renderLabel({ name, brand, category, proof }: RenderedBottle, color: string): string {
  const brandEnd = name.includes(brand) ? name.indexOf(brand) + brand.length : name.length;
  const titleLength = `${name} `.indexOf(" ", brandEnd);
  const rows = [
    ...wrapText(name.slice(0, titleLength), 9).map((text) => ({ text, fontSize: 7 })),
    ...wrapText(name.slice(titleLength).trim(), 15).map((text) => ({ text, fontSize: 4.2 })),
  ];
  const lineSpacing = 1.2;
  let baselineY = -37.5 - (lineSpacing * sum(rows, (row) => row.fontSize)) / 2;
  const nameRows = rows.map(({ text, fontSize }) => {
    baselineY += lineSpacing * fontSize;
    const style = { font: SERIF_FONT, fontSize, maxWidth: 29, color };
    return renderText(text, baselineY - 0.25 * fontSize, style);
  });
  const captionStyle = { font: SANS_FONT, fontSize: 2.7, maxWidth: 28, color: "#5B4A36" };
  return `
    <rect x="-18" y="-54" width="36" height="46" rx="1.5" fill="url(#paper)"/>
    <rect x="-16.6" y="-52.6" width="33.2" height="43.2" rx=".8" fill="none"
      stroke="${color}" stroke-width=".35"/>
    ${nameRows.join("")}
    <path d="M-7-21h14" stroke="#B98A3A" stroke-width=".4"/>
    ${renderText(STYLES[category].caption, -16.2, captionStyle)}
    ${proof === null ? "" : renderText(`${proof} PROOF`, -11.8, captionStyle)}`;
}

export function renderBottle(bottle: RenderedBottle): string {
  const { outline, color } = STYLES[bottle.category];
  const brandHash = sum(bottle.brand, (character) => character.charCodeAt(0));
  const inkColor = INK_COLORS[brandHash % INK_COLORS.length] ?? "black";
  const cap = `x="-6.2" y="-100" width="12.4" height="15" rx="1.8"`;
  return `
    <ellipse rx="25" ry="2.4" opacity=".45"/>
    <path d="${outline}" fill="${color}"/>
    <path d="${outline}" fill="url(#fill-level)"/>
    <path d="${outline}" fill="url(#glass)" stroke="#FFE9B8" stroke-opacity=".25" stroke-width=".35"/>
    <path d="M-16.5-57.5q1-3.5 7-5.5M-2.4-83v9" fill="none" stroke="white" stroke-opacity=".5"
      stroke-width="1.3" stroke-linecap="round"/>
    <rect ${cap} fill="${inkColor}"/>
    <path d="M-6.2-88h12.4" stroke="#D9AE5B" stroke-width="1"/>
    <rect ${cap} fill="url(#glass)" stroke="#FFE9B8" stroke-opacity=".2" stroke-width=".3"/>
    ${renderLabel(bottle, inkColor)}`;
}
