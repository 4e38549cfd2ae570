import { cross, range } from "d3-array";
import sharp from "sharp";
import type { Point } from "../src/recognition/geometry";
import type { Detection } from "../src/recognition/label-recognizer";
import { BOTTLE_GRADIENTS, renderBottle, type RenderedBottle } from "./render-bottle";
import { renderText, SANS_FONT } from "./render-text";

export type { RenderedBottle };

const MAX_ROW_COUNT = 3;
const BOTTLES_PER_ROW = 5;
// Lengths are in the units of `renderBottle`, whose bottles are 100 tall.
const ROW_HEIGHT = 128;
const MIN_COLUMN_WIDTH = 52;
const SHELF_EDGE_HEIGHT = 17;
const ASPECT_RATIO = 4 / 3;

const SHELF_GRADIENTS = `
  <radialGradient id="wall" cy=".45" r=".8">
    <stop stop-color="#54402E"/><stop offset="1" stop-color="#1E1610"/>
  </radialGradient>
  <linearGradient id="wood" x2="0" y2="1">
    <stop stop-color="#B58C5C"/><stop offset=".08" stop-color="#8F6A42"/>
    <stop offset="1" stop-color="#6A4A2B"/>
  </linearGradient>
  <linearGradient id="shadow" x2="0" y2="1">
    <stop stop-opacity=".6"/><stop offset="1" stop-opacity="0"/>
  </linearGradient>`;

interface Layout {
  width: number;
  height: number;
  shelfYs: number[];
  /** Where each bottle stands. */
  bases: Point[];
}

const priceFormat = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });

function renderPriceTag(priceCents: number): string {
  const style = { font: SANS_FONT, fontSize: 7, maxWidth: 28, color: "#16202E" };
  return `
    <rect x="-16.6" y="6" width="34" height="12" rx=".8" opacity=".3"/>
    <rect x="-17" y="5.4" width="34" height="12" rx=".8" fill="#FDFCF8"/>
    ${renderText(priceFormat.format(priceCents / 100), 13.9, style)}`;
}

function computeLayout(bottleCount: number): Layout {
  const rowCount = Math.min(MAX_ROW_COUNT, Math.max(1, Math.ceil(bottleCount / BOTTLES_PER_ROW)));
  const columnCount = Math.ceil(bottleCount / rowCount);
  const widthInColumns = columnCount + 0.3;
  const width = Math.max(rowCount * ROW_HEIGHT * ASPECT_RATIO, widthInColumns * MIN_COLUMN_WIDTH);
  const height = width / ASPECT_RATIO;
  const shelfYs = range(rowCount).map(
    (row) => height / 2 + (row + 1 - rowCount / 2) * ROW_HEIGHT - SHELF_EDGE_HEIGHT - 3,
  );
  const columnXs = range(columnCount).map(
    (column) => width / 2 + ((column - (columnCount - 1) / 2) * width) / widthInColumns,
  );
  return {
    width,
    height,
    shelfYs,
    bases: cross(shelfYs, columnXs, (y, x) => ({ x, y })).slice(0, bottleCount),
  };
}

function renderShelf(y: number, width: number): string {
  const grain = range(4).map(
    (index) =>
      `<path d="M0 ${6 + 3.4 * index}q${width / (3 + index)} -1.6 ${width / 2} 0t${width / 2} 0"
        fill="none" stroke="#3E2A16" stroke-opacity=".22" stroke-width=".35"/>`,
  );
  return `
    <g transform="translate(0 ${y})">
      <rect y="-5" width="${width}" height="8" fill="#573D24"/>
      <rect y="3" width="${width}" height="${SHELF_EDGE_HEIGHT}" fill="url(#wood)"/>
      <rect y="${3 + SHELF_EDGE_HEIGHT}" width="${width}" height="26" fill="url(#shadow)"/>
      ${grain.join("")}
    </g>`;
}

function renderPhoto(bottles: RenderedBottle[], widthPixels: number): Promise<Buffer> {
  const { width, height, shelfYs, bases } = computeLayout(bottles.length);
  const planks = range(13, width, 29).map(
    (x) => `<path d="M${x} 0v${height}" stroke="black" stroke-opacity=".2" stroke-width=".6"/>`,
  );
  const drawings = bottles.map(
    (bottle) =>
      renderBottle(bottle) + (bottle.priceCents === null ? "" : renderPriceTag(bottle.priceCents)),
  );
  const facings = bases.map(
    ({ x, y }, index) => `<g transform="translate(${x} ${y})">${drawings[index]}</g>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
      width="${widthPixels}" height="${widthPixels / ASPECT_RATIO}">
      <defs>${BOTTLE_GRADIENTS}${SHELF_GRADIENTS}</defs>
      <rect width="${width}" height="${height}" fill="url(#wall)"/>
      ${planks.join("")}
      ${shelfYs.map((y) => renderShelf(y, width)).join("")}
      ${facings.join("")}
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg({ quality: 88 }).toBuffer();
}

/** Where `renderShelfPhoto` draws each bottle, in input order. */
export function getShelfBoxes(bottleCount: number): Detection["box"][] {
  const { width, height, bases } = computeLayout(bottleCount);
  return bases.map(({ x, y }) => [(x - 24) / width, (y - 103) / height, 48 / width, 105 / height]);
}

/** Draws a JPEG of up to three shelves, with a price tag under each priced bottle. */
export function renderShelfPhoto(bottles: RenderedBottle[]): Promise<Buffer> {
  return renderPhoto(bottles, bottles.length > BOTTLES_PER_ROW ? 2400 : 1600);
}

export function renderSinglePhoto(bottle: RenderedBottle): Promise<Buffer> {
  return renderPhoto([bottle], 1280);
}
