import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { create, type Font } from "fontkit";

function loadFont(specifier: string): Font {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(specifier)));
  if (!("layout" in font)) throw new Error(`${specifier} is a font collection`);
  return font;
}

export const SERIF_FONT = loadFont("@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf");
export const SANS_FONT = loadFont("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf");

interface TextStyle {
  font: Font;
  fontSize: number;
  /** Longer text is set smaller. */
  maxWidth: number;
  color: string;
}

/** Returns SVG outlines centered on x = 0, so that no system font is needed. */
export function renderText(text: string, baselineY: number, style: TextStyle): string {
  const { glyphs, positions, advanceWidth } = style.font.layout(text, { liga: false });
  const scale = Math.min(style.fontSize / style.font.unitsPerEm, style.maxWidth / advanceWidth);
  let offsetX = -advanceWidth / 2;
  const paths = glyphs.map((glyph, glyphIndex) => {
    const path = `<path transform="translate(${offsetX})" d="${glyph.path.toSVG()}"/>`;
    offsetX += positions[glyphIndex]?.xAdvance ?? 0;
    return path;
  });
  const transform = `translate(0 ${baselineY}) scale(${scale} ${-scale})`;
  return `<g fill="${style.color}" transform="${transform}">${paths.join("")}</g>`;
}
