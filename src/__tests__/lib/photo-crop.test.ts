import { getCoverBounds, getFrameAspectRatio } from "@/lib/photo-crop";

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

test.each([
  ["a small box gets a wide frame", [0, 0, 0.2, 0.2], 16 / 9],
  ["a tall box gets a taller frame", [0, 0, 0.2, 0.6], 4 / 3],
  ["a photo without a box gets a taller frame", null, 4 / 3],
])("%s", (_name, box, expectedAspectRatio) => {
  expect(getFrameAspectRatio({ width: 1600, height: 1200, box })).toBe(expectedAspectRatio);
});
