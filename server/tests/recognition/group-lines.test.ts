import { expect, test } from "vitest";
import { groupLabelLines, removeRereadLines } from "../../src/recognition/matching/group-lines";
import { createLine } from "./factories";

const anchor = createLine("WELLER", { x: 500, y: 500, length: 120 });

test.each([
  ["below the anchor", { x: 510, y: 600 }, 2],
  ["on the next bottle", { x: 640, y: 540 }, 1],
  ["on the shelf below", { x: 500, y: 900 }, 1],
])("groups a line %s by its distance", (_, position, expectedLineCount) => {
  const lines = [anchor, createLine("ANTIQUE", position)];

  expect(groupLabelLines(anchor, lines)).toHaveLength(expectedLineCount);
});

test("keeps the more complete of two readings of one line", () => {
  expect(removeRereadLines([createLine("WELL", { x: 480 }), anchor])).toEqual([anchor]);
});

test("keeps a small line that lies in the margin of a tall one", () => {
  const lines = [anchor, createLine("12", { y: 518, height: 12 })];

  expect(removeRereadLines(lines)).toEqual(lines);
});
