import { getCoverBounds } from "@/lib/photo-crop";

test.each([
  ["centers a photo without a box", null, [0, -1.5, 1, 4]],
  ["centers the box", [0, 0.625, 1, 0.25], [0, -2.5, 1, 4]],
  ["stops at the top edge", [0, 0, 1, 0.125], [0, 0, 1, 4]],
  ["stops at the bottom edge", [0, 0.875, 1, 0.125], [0, -3, 1, 4]],
])("%s", (_name, box, expectedBounds) => {
  expect(getCoverBounds({ width: 500, height: 1000, box }, 2)).toEqual(expectedBounds);
});

test("crops a photo that is wider than the frame horizontally", () => {
  expect(getCoverBounds({ width: 4000, height: 1000, box: [0.75, 0, 0.25, 1] }, 2)).toEqual([
    -1, 0, 2, 1,
  ]);
});
