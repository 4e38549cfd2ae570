import { expect, test } from "vitest";
import { findTextRegions } from "../../src/recognition/ocr/find-text-regions";

const SIDE_PIXELS = 100;

function findRegions(isText: (x: number, y: number) => boolean, probability = 0.9) {
  const probabilities = Float32Array.from({ length: SIDE_PIXELS ** 2 }, (_, index) =>
    isText(index % SIDE_PIXELS, Math.floor(index / SIDE_PIXELS)) ? probability : 0,
  );
  return findTextRegions(probabilities, SIDE_PIXELS);
}

const isInBar = (x: number, y: number) => x >= 20 && x < 80 && y >= 10 && y < 16;

test("finds the center of each separate line", () => {
  const regions = findRegions((x, y) => isInBar(x, y) || isInBar(x, y - 30));

  expect(regions).toMatchObject([
    { x: 50, y: 13 },
    { x: 50, y: 43 },
  ]);
});

test("grows the model's shrunken core to the height of the letters", () => {
  expect(findRegions(isInBar)[0]?.height).toBeCloseTo(16.4, 1);
});

test("measures the slant of a line", () => {
  const [region] = findRegions((x, y) => isInBar(x, y - x / 2));

  expect(region?.angle).toBeCloseTo(0.46, 1);
});

test("measures the curvature of an arched line", () => {
  const [region] = findRegions((x, y) => isInBar(x, y - 0.01 * (x - 50) ** 2));

  expect(region?.curvature).toBeCloseTo(0.01, 3);
});

test("treats a nearly square component as horizontal", () => {
  expect(findRegions((x, y) => x < 8 && y < 10)[0]?.angle).toBe(0);
});

test("keeps components at opposite edges apart", () => {
  expect(findRegions((x, y) => y < 5 && (x < 20 || x >= 80))).toHaveLength(2);
});

test("ignores a faint component", () => {
  expect(findRegions(isInBar, 0.35)).toEqual([]);
});
