import { expect, test } from "vitest";
import { pairTags } from "../../src/recognition/prices/pair-tags";
import { createLine } from "./factories";

function createLabelAt(x: number, y: number) {
  return { box: { left: x - 60, top: y - 40, right: x + 60, bottom: y + 40 } };
}

function createTagAt(x: number, y: number, priceCents: number) {
  return { priceCents, priceLine: createLine("$00.00", { x, y, height: 20 }), textLines: [] };
}

function listPrices(
  labels: ReturnType<typeof createLabelAt>[],
  tags: ReturnType<typeof createTagAt>[],
) {
  const tagsByLabel = pairTags(labels, tags, () => true);
  return labels.map((label) => tagsByLabel.get(label)?.priceCents ?? null);
}

test("pairs a label with the tag below it, not a nearer one above", () => {
  const tags = [createTagAt(200, 220, 1000), createTagAt(200, 450, 2000)];

  expect(listPrices([createLabelAt(200, 300)], tags)).toEqual([2000]);
});

test("follows a shelf that slopes across the photo", () => {
  const labels = [createLabelAt(200, 300), createLabelAt(350, 380)];
  const tags = [createTagAt(220, 450, 1000), createTagAt(370, 530, 2000)];

  expect(listPrices(labels, tags)).toEqual([1000, 2000]);
});

test("does not give a bottle its neighbor's tag", () => {
  const labels = [createLabelAt(200, 300), createLabelAt(330, 300)];

  expect(listPrices(labels, [createTagAt(240, 450, 1000)])).toEqual([1000, null]);
});

test("does not reach a tag on the next shelf down", () => {
  expect(listPrices([createLabelAt(200, 300)], [createTagAt(200, 900, 1000)])).toEqual([null]);
});
